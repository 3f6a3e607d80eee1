import re
from collections.abc import Iterable, Iterator
from xml.etree.ElementTree import Element, SubElement, tostring

from hedgerow.exports.values import describe_value
from hedgerow.points.geometry import Geometry, Position, Rings, get_polygons
from hedgerow.points.schemas import Point

# KML colours are alpha, blue, green, red. Without a style, Google Earth fills areas opaque white.
HEADER = """<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Hedgerow</name>
<Style id="point"><LineStyle><color>ffffffff</color><width>2</width></LineStyle>\
<PolyStyle><color>665b806a</color></PolyStyle></Style>
"""
FOOTER = "</Document></kml>\n"
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_kml(points: Iterable[Point]) -> Iterator[str]:
    yield HEADER
    for point in points:
        yield NON_XML_CHARACTERS.sub(" ", tostring(_build_placemark(point), "unicode")) + "\n"
    yield FOOTER


def _build_placemark(point: Point) -> Element:
    placemark = Element("Placemark")
    SubElement(placemark, "name").text = point.name
    SubElement(placemark, "styleUrl").text = "#point"
    extended_data = SubElement(placemark, "ExtendedData")
    for field in point.fields:
        data = SubElement(extended_data, "Data", name=field.label)
        SubElement(data, "value").text = describe_value(field.value)
    _add_geometry(placemark, point.geometry)
    return placemark


def _add_geometry(placemark: Element, geometry: Geometry) -> None:
    if geometry.type == "Point":
        _add_coordinates(SubElement(placemark, "Point"), [geometry.coordinates])
        return
    parent = placemark if geometry.type == "Polygon" else SubElement(placemark, "MultiGeometry")
    for rings in get_polygons(geometry):
        _add_rings(SubElement(parent, "Polygon"), rings)


def _add_rings(polygon: Element, rings: Rings) -> None:
    for index, ring in enumerate(rings):
        boundary = SubElement(polygon, "innerBoundaryIs" if index else "outerBoundaryIs")
        _add_coordinates(SubElement(boundary, "LinearRing"), ring)


def _add_coordinates(parent: Element, positions: list[Position]) -> None:
    SubElement(parent, "coordinates").text = " ".join(f"{x},{y}" for x, y in positions)
