"""Takes a file through the import routes."""

from tests.factories import read_json
from tests.imports.samples import build_farm_geojson


def send_file(user, content=None, file_name="farm.geojson", **parameters):
    content = build_farm_geojson() if content is None else content
    return user.post("/imports", files={"file": (file_name, content)}, data=parameters)


def run_job(user, tasks, response):
    """Run the job that `response` started, and return the import afterwards."""
    import_id = read_json(response)["id"]
    tasks.run_all()
    return read_json(user.get(f"/imports/{import_id}"))


def preview_file(user, tasks, content=None, file_name="farm.geojson"):
    return run_job(user, tasks, send_file(user, content, file_name))


def import_file(user, tasks, content=None, file_name="farm.geojson", **body):
    preview = preview_file(user, tasks, content, file_name)
    return run_job(user, tasks, user.post(f"/imports/{preview['id']}/commit", json=body))


def list_points(user):
    points = read_json(user.get(f"/owners/{user.id}/points"))["points"]
    return sorted(points, key=lambda point: point["name"])


def list_names(user):
    return [point["name"] for point in list_points(user)]
