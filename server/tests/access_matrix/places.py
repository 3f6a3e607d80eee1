from tests.access_matrix.route_case import RouteCase

CASES = [RouteCase("GET", "/places/search", lambda team, actor: {"params": {"q": "Munich"}})]
