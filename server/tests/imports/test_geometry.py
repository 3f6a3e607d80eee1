import pytest

from tests.factories import build_polygon, build_position, build_ring
from tests.imports.samples import (
    DUTCH_GRID_ORIGIN,
    DUTCH_GRID_SQUARE,
    build_feature,
    build_geojson,
    build_shapefile_members,
    build_zip,
)

LINE = {"type": "LineString", "coordinates": [[5, 52], [6, 53]]}
ONE_METRE_DEGREES = 1e-5


def convert_geometries(convert, *geometries, **members):
    return convert(".geojson", build_geojson(*map(build_feature, geometries), **members))


def test_preview_has_counts_size_and_bounds(convert):
    report = convert_geometries(convert, build_polygon(), build_position(6, 51)).report

    assert (report.area_count, report.spot_count) == (1, 1)
    assert report.total_area_ha == pytest.approx(76.41, abs=0.01)
    assert report.bbox == (5, 51, 6, 52.01)
    assert [outline.type for outline in report.outlines] == ["Polygon", "Point"]


def test_self_intersection_is_repaired_with_a_note(convert):
    bow_tie = {"type": "Polygon", "coordinates": [[[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]]]}

    result = convert_geometries(convert, bow_tie)

    assert len(result.points[0].geometry.coordinates) == 2
    assert result.get_notes() == {"repaired": 1}


def test_extra_ordinates_are_dropped_and_an_open_ring_is_closed(convert):
    ring = [[*position, 12, 0] for position in build_ring()[:-1]]

    result = convert_geometries(convert, {"type": "Polygon", "coordinates": [ring]})

    assert result.points[0].geometry.model_dump(mode="json") == build_polygon()


def test_geometry_collection_keeps_its_polygons(convert):
    parts = [build_polygon(), LINE, build_polygon(west=6), build_position()]

    result = convert_geometries(convert, {"type": "GeometryCollection", "geometries": parts})

    assert [point.geometry.type for point in result.points] == ["MultiPolygon"]
    assert result.get_notes() == {"parts_dropped": 1}


def test_multi_point_becomes_a_spot_each(convert):
    result = convert_geometries(convert, {"type": "MultiPoint", "coordinates": [[5, 52], [6, 53]]})

    assert result.get_positions() == [(5, 52), (6, 53)]


def test_unusable_geometries_are_skipped_with_a_reason(convert):
    flat_area = {"type": "Polygon", "coordinates": [[[0, 0], [1, 1], [2, 2], [0, 0]]]}
    features = map(build_feature, [build_position(), LINE, flat_area, {"type": "Circle"}])

    result = convert(".geojson", build_geojson(*features, {"type": "Feature", "geometry": None}))

    assert result.get_skips() == [
        (2, "line"),
        (3, "invalid_geometry"),
        (4, "invalid_geometry"),
        (5, "no_geometry"),
    ]


def test_file_of_only_lines_fails_and_lists_them(convert):
    result = convert(".geojson", build_geojson(build_feature(LINE, name="Ditch")))

    assert (result.report.failure, result.get_skips()) == ("nothing_to_import", [(1, "line")])
    assert result.report.skipped_features[0].name == "Ditch"


def test_skipped_line_changes_neither_the_columns_nor_their_types(convert):
    line = build_feature(LINE, size="long", surface="Gravel")

    result = convert(".geojson", build_geojson(build_feature(size=3.5), line))

    assert [column.label for column in result.report.columns] == ["size"]
    assert result.get_fields() == [("size", "number", "3.5")]


def test_shapefile_is_reprojected_with_the_datum_shift(convert):
    content = build_zip(build_shapefile_members([DUTCH_GRID_SQUARE], crs="EPSG:28992"))

    report = convert(".zip", content).report

    assert report.bbox[:2] == pytest.approx(DUTCH_GRID_ORIGIN, abs=ONE_METRE_DEGREES)
    assert report.total_area_ha == pytest.approx(1, abs=0.001)


def test_geojson_is_reprojected_from_its_named_system(convert):
    crs = {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::28992"}}

    result = convert_geometries(convert, build_position(155_000, 463_000), crs=crs)

    assert result.get_positions() == [pytest.approx(DUTCH_GRID_ORIGIN, abs=ONE_METRE_DEGREES)]


def test_grid_coordinates_without_a_system_ask_for_one(convert):
    result = convert_geometries(convert, build_position(155_000, 463_000))

    assert result.report.question.kind == "coordinateSystem"


def test_unknown_datum_asks_instead_of_misplacing_the_features(convert):
    crs = "+proj=tmerc +lon_0=7.3 +ellps=bessel"
    content = build_zip(build_shapefile_members([DUTCH_GRID_SQUARE], crs=crs))

    assert convert(".zip", content).report.question.kind == "coordinateSystem"


def test_outlines_are_a_sample_of_a_large_file(convert):
    report = convert_geometries(convert, *[build_position()] * 600).report

    assert (report.spot_count, len(report.outlines)) == (600, 300)


def test_area_across_the_antimeridian_is_skipped_with_the_reason(convert):
    ring = [[179.9, -17], [-179.9, -17], [-179.9, -16.9], [179.9, -16.9], [179.9, -17]]

    result = convert_geometries(
        convert, build_polygon(), {"type": "Polygon", "coordinates": [ring]}
    )

    assert "180° meridian" in result.report.skipped_features[0].detail
