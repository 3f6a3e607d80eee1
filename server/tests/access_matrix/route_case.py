from collections.abc import Callable
from dataclasses import dataclass

# In the order in which they call a route, so that the owner's destructive call is the last.
ACTORS = ("stranger", "viewer", "editor", "owner")


@dataclass(frozen=True)
class RouteCase:
    """The status that each member of a `Team` gets from one route.

    `build_request(team, actor)` runs once per actor. It creates what the call needs and returns the
    options of `ApiUser.request`, with `path` if the route has parameters. An anonymous call must
    get 401, unless `is_public`.
    """

    method: str
    route: str
    build_request: Callable[..., dict] = lambda team, actor: {}
    owner: int = 200
    editor: int = 200
    viewer: int = 200
    stranger: int = 200
    is_public: bool = False


def expect_for_all(status_code):
    return dict.fromkeys(ACTORS, status_code)
