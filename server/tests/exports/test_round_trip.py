from tests.factories import build_field, build_position, build_ring, create_point
from tests.imports.api import import_file, list_points
from tests.media.samples import upload_photo

ONE_PART_AREA = {
    "type": "MultiPolygon",
    "coordinates": [[build_ring(5.123456789012345), build_ring(5.125, 52.002, 0.001)]],
}


def list_contents(user):
    return [
        (
            point["name"],
            point["geometry"],
            [(field["label"], field["type"], field["value"]) for field in point["fields"]],
        )
        for point in list_points(user)
    ]


def reimport_points(owner, importer, tasks, file_format="geojson"):
    content = owner.get("/exports/points", params={"format": file_format}).content
    assert import_file(importer, tasks, content, f"points.{file_format}")["status"] == "committed"


def test_geojson_export_imports_unchanged(team, tasks):
    area_fields = [
        build_field("Yield", "number", "999999999999999999.999999999"),
        build_field("name", "text", "=SUM(A1)\n2026-03-01"),
        build_field("2024", "number", "0.000000001"),
        build_field("Code", "text", "12"),
        build_field("Sown", "date", "1066-10-14"),
        build_field("Harvest", "date", None),
        build_field("Photos", "image", None),
        build_field("two  spaces " + "é" * 28, "number", "-100"),
    ]
    spot_fields = [build_field("code", "number", None), build_field("Yield", "text", "2026-03-01")]
    create_point(team.owner, name="東の畑 🌾", geometry=ONE_PART_AREA, fields=area_fields)
    create_point(team.owner, name="070", geometry=build_position(-180, 1e-9), fields=spot_fields)
    create_point(team.owner, name="No items")

    reimport_points(team.owner, team.stranger, tasks)

    assert list_contents(team.stranger) == list_contents(team.owner)


def test_import_links_only_the_importers_own_media(team, tasks):
    photo_id = upload_photo(team.owner)["id"]
    original = create_point(team.owner, fields=[build_field("Photos", "image", [photo_id])])

    reimport_points(team.owner, team.stranger, tasks)
    reimport_points(team.owner, team.owner, tasks)
    team.owner.delete(f"/points/{original['id']}")

    assert list_contents(team.owner)[0][2] == [("Photos", "image", [photo_id])]
    assert team.owner.get(f"/media/{photo_id}").status_code == 200
    assert list_contents(team.stranger)[0][2] == [("Photos", "image", None)]
    assert team.stranger.get(f"/media/{photo_id}").status_code == 404


def test_kml_export_is_read_by_gdal(team, tasks):
    fields = [
        build_field("Crop & <use>", "text", "Oats\x01rye"),
        build_field("pH", "number", "6.5"),
    ]
    area = {"type": "Polygon", "coordinates": ONE_PART_AREA["coordinates"][0]}
    create_point(team.owner, name="Tom's <field>", geometry=area, fields=fields)

    reimport_points(team.owner, team.stranger, tasks, "kml")

    assert list_contents(team.stranger) == [
        ("Tom's <field>", area, [("Crop & <use>", "text", "Oats rye"), ("pH", "number", "6.5")])
    ]
