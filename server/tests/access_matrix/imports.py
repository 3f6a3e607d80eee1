from uuid import UUID

from hedgerow.imports.models import ImportRecord
from hedgerow.imports.schemas import ImportStatus
from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import generate_id
from tests.imports.samples import build_farm_geojson

OWNER_ONLY = {"editor": 404, "viewer": 404, "stranger": 404}


def build_import_request(suffix="", status=ImportStatus.READY, **options):
    def build_request(team, actor):
        import_id = generate_id()
        record = ImportRecord(
            id=UUID(import_id), owner_id=UUID(team.owner.id), file_name="farm.kml", status=status
        )
        with team.owner.client.app.state.resources.begin_session() as session:
            session.add(record)
        return {"path": f"/imports/{import_id}{suffix}", **options}

    return build_request


CASES = [
    RouteCase(
        "POST",
        "/imports",
        lambda team, actor: {"files": {"file": ("farm.geojson", build_farm_geojson())}},
        **expect_for_all(201),
    ),
    RouteCase("GET", "/imports"),
    RouteCase("GET", "/imports/{import_id}", build_import_request(), **OWNER_ONLY),
    RouteCase("DELETE", "/imports/{import_id}", build_import_request(), owner=204, **OWNER_ONLY),
    RouteCase(
        "PUT",
        "/imports/{import_id}/options",
        build_import_request("/options", json={}),
        **OWNER_ONLY,
    ),
    RouteCase(
        "POST",
        "/imports/{import_id}/commit",
        build_import_request("/commit", json={}),
        **OWNER_ONLY,
    ),
    RouteCase(
        "POST",
        "/imports/{import_id}/undo",
        build_import_request("/undo", ImportStatus.COMMITTED),
        **OWNER_ONLY,
    ),
    RouteCase("GET", "/coordinate-systems", lambda team, actor: {"params": {"x": 5, "y": 52}}),
    RouteCase("GET", "/exports/points"),
    RouteCase("GET", "/exports/history"),
]
