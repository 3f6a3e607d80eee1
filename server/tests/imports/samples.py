"""Builds small files in each import format."""

import io
import json
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZipFile

import numpy as np
import pyogrio
import shapely

from tests.factories import build_polygon, build_position

# A square of 100 m with its corner at the origin of the Dutch grid, in Amersfoort.
DUTCH_GRID_SQUARE = shapely.box(155_000, 463_000, 155_100, 463_100)
DUTCH_GRID_ORIGIN = (5.387204, 52.155172)


def build_feature(geometry=None, **properties):
    return {"type": "Feature", "geometry": geometry or build_position(), "properties": properties}


def build_geojson(*features, **members):
    return json.dumps({"type": "FeatureCollection", **members, "features": features}).encode()


def build_farm_geojson():
    return build_geojson(
        build_feature(build_polygon(), name="Long Meadow", crop="Wheat"),
        build_feature(build_position(), name="Gate", crop=None),
    )


def build_zip(members):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def write_layer(path, shapes, columns=None, crs="EPSG:4326", **options):
    """Write or append a layer. A column is a list, or a masked array for typed nulls."""
    arrays = [np.ma.asarray(values) for values in (columns or {}).values()]
    pyogrio.raw.write(
        path,
        shapely.to_wkb(shapes),
        [array.data for array in arrays],
        list(columns or {}),
        field_mask=[np.ma.getmaskarray(array) for array in arrays],
        geometry_type=shapes[0].geom_type,
        crs=crs,
        **options,
    )


def build_shapefile_members(shapes, columns=None, omitted_suffixes=(), **options):
    with TemporaryDirectory() as directory:
        write_layer(Path(directory, "plots.shp"), shapes, columns, **options)
        paths = [path for path in Path(directory).iterdir() if path.suffix not in omitted_suffixes]
        return {path.name: path.read_bytes() for path in paths}


def build_placemark(name, content=""):
    point = "<Point><coordinates>5.1,52.1,12</coordinates></Point>"
    return f"<Placemark><name>{name}</name>{content}{point}</Placemark>"


def build_kml(content, prolog=""):
    document = f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{content}</Document></kml>'
    return f'<?xml version="1.0" encoding="UTF-8"?>{prolog}{document}'.encode()
