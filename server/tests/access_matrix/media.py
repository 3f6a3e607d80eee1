from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import build_field, create_point
from tests.media.samples import build_photo, upload_photo


def create_field_photo(team):
    media_id = upload_photo(team.owner)["id"]
    create_point(team.owner, fields=[build_field("Photos", "image", [media_id])])
    return media_id


def build_upload(team, actor):
    return {"files": {"file": ("photo.jpg", build_photo())}}


def build_listing(team, actor):
    return {"params": {"id": create_field_photo(team)}}


def build_download(team, actor):
    return {"path": f"/media/{create_field_photo(team)}"}


def build_thumbnail_download(team, actor):
    return {"path": f"/media/{create_field_photo(team)}/thumbnail"}


CASES = [
    RouteCase("POST", "/media", build_upload, **expect_for_all(201)),
    RouteCase("GET", "/media", build_listing),
    RouteCase("GET", "/media/{media_id}", build_download, stranger=404),
    RouteCase("GET", "/media/{media_id}/thumbnail", build_thumbnail_download, stranger=404),
]
