import pytest

from tests.imports.samples import build_kml, build_placemark

CROP_DATA = '<ExtendedData><Data name="Crop"><value>Wheat</value></Data></ExtendedData>'
ARCGIS_TEMPLATE = """<html><head><META http-equiv="Content-Type" content="text/html"></head>
<body style="margin:0px"><table>
<tr style="font-weight:bold"><td>Gate</td></tr>
<tr><td><table>{rows}</table></td></tr>
</table></body><script>function changeImage(a, b) {{ return a < b; }}</script></html>"""


def build_described_kml(description, content=""):
    return build_kml(
        build_placemark("Gate", f"<description><![CDATA[{description}]]></description>{content}")
    )


def build_arcgis_table(*rows):
    return ARCGIS_TEMPLATE.format(
        rows="".join(f"<tr>\n<td>{label}</td>\n<td>{value}</td>\n</tr>" for label, value in rows)
    )


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        ("pH <6 & <unknown>\nsee a<b", "pH <6 & <unknown>\nsee a<b"),
        ("<b>Wet</b>\n corner<br>Rye &amp;&nbsp;oats", "Wet corner\nRye & oats"),
        ("<style>p {margin: 0}</style><P>One<ul><li>Two<li>Three</ul>", "One\nTwo\nThree"),
        ('<a href="https://a.example/1">Report</a> due', "Report (https://a.example/1) due"),
        ('<a href="https://a.example/1">https://a.example/1</a>', "https://a.example/1"),
        ('<img src="https://a.example/1.jpg"/>Gap', "https://a.example/1.jpg\nGap"),
        ("<table><tr><td>2025<td>Rye<td>7 t</table>Estimate", "2025 | Rye | 7 t\nEstimate"),
    ],
    ids=["plain", "inline", "blocks", "link", "bare link", "image", "wide table"],
)
def test_description_becomes_plain_text(convert, description, expected_text):
    result = convert(".kml", build_described_kml(description))

    assert result.get_fields() == [("Description", "text", expected_text)]


def test_markup_outside_cdata_becomes_plain_text(convert):
    placemark = build_placemark("Gate", "<description><p>Wet <b>corner</b></p></description>")

    result = convert(".kml", build_kml(placemark))

    assert result.get_fields() == [("Description", "text", "Wet corner")]


def test_arcgis_table_becomes_typed_fields(convert):
    table = build_arcgis_table(
        ("Field Name", "Field Value"),
        ("Code", "070"),
        ("Hectares", "3.5"),
        ("Sown", "10/14/2026"),
        ("Tenant", "&lt;Null&gt;"),
    )

    assert convert(".kml", build_described_kml(table)).get_fields() == [
        ("Code", "text", "070"),
        ("Hectares", "number", "3.5"),
        ("Sown", "date", "2026-10-14"),
        ("Tenant", "text", None),
    ]


@pytest.mark.parametrize(
    "description",
    ["Crop: Wheat<br>", build_arcgis_table(("Crop", "Wheat"))],
    ids=["My Maps", "ArcGIS"],
)
def test_description_that_repeats_the_extended_data_adds_nothing(convert, description):
    result = convert(".kml", build_described_kml(description, CROP_DATA))

    assert result.get_fields() == [("Crop", "text", "Wheat")]


def test_rows_with_one_label_and_different_values_are_all_kept(convert):
    table = build_arcgis_table(("Crop", "Rye"), ("Crop", "Oats"))

    result = convert(".kml", build_described_kml(table, CROP_DATA))

    assert [value for _, _, value in result.get_fields()] == ["Wheat", "Rye", "Oats"]


def test_gpx_description_becomes_plain_text(convert):
    waypoint = '<wpt lat="52" lon="5"><name>Gate</name><desc>Wet&lt;br&gt;corner</desc></wpt>'

    result = convert(".gpx", f'<gpx version="1.1">{waypoint}</gpx>')

    assert result.get_fields() == [("Description", "text", "Wet\ncorner")]
