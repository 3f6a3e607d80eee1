import numpy as np
import pytest
import shapely

from hedgerow.imports.reading import archive, source
from tests.imports.samples import (
    build_farm_geojson,
    build_kml,
    build_placemark,
    build_shapefile_members,
    build_zip,
    write_layer,
)

SQUARE = shapely.box(5, 52, 5.01, 52.01)
GPX = """<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="52.1" lon="5.1"><ele>3.5</ele><name>Gate</name></wpt>
<trk><name>Walk</name><trkseg><trkpt lat="52" lon="5"/><trkpt lat="53" lon="5"/></trkseg></trk>
</gpx>"""


def build_named_shapefile(name, **options):
    columns = {"name": np.array([name], dtype=object)}
    return build_zip(build_shapefile_members([SQUARE], columns, **options))


def test_kml_reads_every_folder_without_style_columns(convert):
    data = (
        '<Data name="Soil pH"><value>6.5</value></Data><Data name="Code"><value>070</value></Data>'
    )
    gate = build_placemark("Gate", f"<visibility>1</visibility><ExtendedData>{data}</ExtendedData>")
    inner_folder = f"<Folder><name>Yard</name>{build_placemark('Well')}</Folder>"

    result = convert(".kml", build_kml(f"<Folder><name>Yard</name>{gate}{inner_folder}</Folder>"))

    assert result.get_names() == ["Gate", "Well"]
    assert result.get_positions() == [(5.1, 52.1)] * 2
    assert result.get_fields(0) == [("Soil pH", "number", "6.5"), ("Code", "text", "070")]
    assert result.get_fields(1) == []


def test_kml_keeps_schema_columns_named_like_standard_ones(convert):
    schema = '<Schema id="s"><SimpleField name="End" type="string"/></Schema>'
    data = '<SchemaData schemaUrl="#s"><SimpleData name="End">North</SimpleData></SchemaData>'
    placemark = build_placemark("Gate", f"<ExtendedData>{data}</ExtendedData>")

    assert convert(".kml", build_kml(schema + placemark)).get_fields() == [("End", "text", "North")]


def test_kmz_reads_any_kml_member_but_not_macos_metadata(convert):
    members = {"Farm.KML": build_kml(build_placemark("Gate")), "__MACOSX/._Farm.KML": b"\0\5"}

    assert convert(".kmz", build_zip(members)).get_names() == ["Gate"]


def test_kmz_may_link_to_its_own_members(convert):
    link = "<NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink>"
    members = {"doc.kml": build_kml(link), "layers/a.kml": build_kml(build_placemark("Gate"))}

    assert convert(".kmz", build_zip(members)).get_names() == ["Gate"]


def test_kml_ground_overlay_is_not_an_area(convert):
    box = "<north>53</north><south>52</south><east>6</east><west>5</west>"
    overlay = f"<GroundOverlay><name>Scan</name><LatLonBox>{box}</LatLonBox></GroundOverlay>"

    assert convert(".kml", build_kml(overlay + build_placemark("Gate"))).get_names() == ["Gate"]


def test_gpx_imports_waypoints_and_skips_tracks(convert):
    result = convert(".gpx", GPX)

    assert result.get_names() == ["Gate"]
    assert result.get_fields() == [("Elevation", "number", "3.5")]
    assert result.get_skips() == [(2, "line")]


def test_geopackage_reads_every_layer(convert, tmp_path):
    path = tmp_path / "farm.gpkg"
    write_layer(path, [SQUARE], layer="plots")
    write_layer(path, [shapely.Point(155_000, 463_000)], layer="wells", crs="EPSG:28992")

    report = convert(".gpkg", path.read_bytes()).report

    assert (report.area_count, report.spot_count) == (1, 1)


@pytest.mark.parametrize("columns", [("Name", "name"), ("field_name", "well")])
def test_each_layer_is_named_by_its_own_column(convert, tmp_path, columns):
    path = tmp_path / "farm.gpkg"
    write_layer(path, [SQUARE], {columns[0]: ["Long Meadow"]}, layer="plots")
    write_layer(path, [SQUARE.centroid], {columns[1]: ["North Well"]}, layer="wells")

    assert convert(".gpkg", path.read_bytes()).get_names() == ["Long Meadow", "North Well"]


def test_geopackage_values_stay_exact_beside_nulls(convert, tmp_path):
    values = {
        "parcel": np.int64(10**17 + 1),
        "rate": np.float32(0.1),
        "organic": True,
        "sown": np.datetime64("2026-03-01"),
    }
    columns = {name: np.ma.array([value] * 2, mask=[0, 1]) for name, value in values.items()}
    write_layer(tmp_path / "farm.gpkg", [SQUARE] * 2, columns)

    result = convert(".gpkg", (tmp_path / "farm.gpkg").read_bytes())

    assert result.get_fields(0) == [
        ("parcel", "number", "100000000000000001"),
        ("rate", "number", "0.1"),
        ("organic", "text", "true"),
        ("sown", "date", "2026-03-01"),
    ]
    assert [value for _, _, value in result.get_fields(1)] == [None] * 4


@pytest.mark.parametrize(
    "options", [{"encoding": "CP1251"}, {"encoding": "UTF-8", "omitted_suffixes": [".cpg"]}]
)
def test_shapefile_text_is_decoded(convert, options):
    assert convert(".zip", build_named_shapefile("Нива", **options)).get_names() == ["Нива"]


def test_shapefile_in_an_undeclared_legacy_encoding_asks(convert):
    content = build_named_shapefile("Нива", encoding="CP1251", omitted_suffixes=[".cpg"])

    assert convert(".zip", content).get_choices()["cp1251"] == "Нива"
    assert convert(".zip", content, encoding="cp1251").get_names() == ["Нива"]


def test_archive_reads_each_dataset_and_reports_other_data_files(convert):
    shapefile = {
        f"../2026/{name}": data for name, data in build_shapefile_members([SQUARE]).items()
    }
    members = {**shapefile, "farm.geojson": build_farm_geojson(), "codes.csv": "a,b"}

    result = convert(".zip", build_zip(members))

    assert (result.report.area_count, result.report.spot_count) == (2, 1)
    assert result.get_notes() == {"files_ignored": 1}


@pytest.mark.parametrize(
    ("suffix", "content", "failure"),
    [
        (".geojson", " ", "empty"),
        (".geojson", '{"type": "FeatureCollection", "features": []}', "empty"),
        (".geojson", build_farm_geojson()[:-20], "corrupt"),
        (".geojson", "[" * 100_000, "corrupt"),
        (".json", '{"settings": {}}', "unsupported"),
        (".kml", build_kml(""), "empty"),
        (".kml", build_kml(build_placemark("Gate"))[:-20], "corrupt"),
        (".xml", "<html/>", "unsupported"),
        (".gpkg", "not a database", "corrupt"),
        (".zip", build_zip({"farm.geojson": build_farm_geojson()})[:-30], "corrupt"),
        (".zip", build_zip({"plots.shp": "not a shapefile"}), "corrupt"),
        (".zip", build_zip({"notes.pdf": "text"}), "unsupported"),
        (".zip", build_zip({"plots.dbf": "table"}), "shapefile_incomplete"),
        (".shp", "geometry", "shapefile_incomplete"),
        (".xlsx", build_zip({"xl/workbook.xml": "<workbook/>"}), "unsupported"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 25 else "content",
)
def test_unusable_file_fails(convert, suffix, content, failure):
    assert convert(suffix, content).report.failure == failure


def test_shapefile_needs_no_index_file(convert):
    content = build_named_shapefile("Long Meadow", omitted_suffixes=[".shx"])

    assert convert(".zip", content).get_names() == ["Long Meadow"]


@pytest.mark.parametrize("name", ["plots.dbf", "plots.shp"])
def test_truncated_shapefile_fails_instead_of_losing_features(convert, name):
    members = build_shapefile_members([SQUARE] * 5, {"plot": [1, 2, 3, 4, 5]})
    members[name] = members[name][:-30]

    assert convert(".zip", build_zip(members)).report.failure == "corrupt"


def test_archive_over_the_unpacked_limit_fails(convert, monkeypatch):
    monkeypatch.setattr(archive, "MAX_UNPACKED_BYTES", 1000)

    result = convert(".zip", build_zip({"a.csv": "0" * 600, "b.csv": "0" * 600}))

    assert result.report.failure == "unpacked_too_large"


@pytest.mark.parametrize(
    ("suffix", "content"),
    [
        (".csv", "lat,lon\n1,1\n2,2"),
        (".geojson", build_farm_geojson()),
        (".kml", build_kml(build_placemark("Gate") * 2)),
        (".zip", build_zip({"a.csv": "lat,lon\n1,1", "b.csv": "lat,lon\n2,2"})),
    ],
    ids=["csv", "geojson", "kml", "zip"],
)
def test_file_over_the_feature_limit_fails(convert, monkeypatch, suffix, content):
    monkeypatch.setattr(source, "MAX_FEATURE_COUNT", 1)

    assert convert(suffix, content).report.failure == "too_many_features"
