"""A file's references to another file or URL are refused and never followed."""

import select
import socket

import pytest

from hedgerow.imports import sandbox
from hedgerow.imports.schemas import ImportOptions
from tests.imports.samples import (
    build_farm_geojson,
    build_feature,
    build_geojson,
    build_kml,
    build_placemark,
    build_zip,
)


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server


@pytest.fixture(params=["url", "file"])
def target(request, listener, tmp_path):
    """The address of this test's own listener, or the path of its own importable file."""
    if request.param == "url":
        return f"http://127.0.0.1:{listener.getsockname()[1]}/farm.geojson"
    (tmp_path / "farm.geojson").write_bytes(build_farm_geojson())
    return str(tmp_path / "farm.geojson")


def has_connection(listener):
    readable_sockets, _, _ = select.select([listener], [], [], 0)
    return bool(readable_sockets)


def build_vrt(target):
    layer = f'<OGRVRTLayer name="farm"><SrcDataSource>{target}</SrcDataSource></OGRVRTLayer>'
    return f"<OGRVRTDataSource>{layer}</OGRVRTDataSource>".encode()


def build_network_link(target):
    link = f"<NetworkLink><Link><href>{target}</href></Link></NetworkLink>"
    return build_kml(build_placemark("Gate") + link)


def build_entity(target):
    return build_kml(build_placemark("&x;"), f'<!DOCTYPE kml [<!ENTITY x SYSTEM "{target}">]>')


def build_external_doctype(target):
    return build_kml(build_placemark("Gate"), f'<!DOCTYPE kml SYSTEM "{target}">')


def build_crs_link(target):
    return build_geojson(build_feature(), crs={"type": "link", "properties": {"href": target}})


def build_zipped_network_link(target):
    return build_zip({"doc.kml": build_network_link(target)})


def run_sandboxed(directory, file_name, content):
    (directory / "upload").write_bytes(content)
    features_path = directory / "features.jsonl"
    return sandbox.run_converter(directory / "upload", file_name, ImportOptions(), features_path)


@pytest.mark.parametrize(
    ("suffix", "build_content"),
    [
        (".vrt", build_vrt),
        (".kml", build_vrt),
        (".kml", build_network_link),
        (".kmz", build_zipped_network_link),
        (".kml", build_entity),
        (".kml", build_external_doctype),
        (".geojson", build_crs_link),
    ],
)
def test_reference_is_refused(convert, listener, target, suffix, build_content):
    assert convert(suffix, build_content(target)).report.failure == "external_reference"
    assert not has_connection(listener)


def test_vrt_disguised_as_another_format_finds_no_driver(listener, target, tmp_path):
    assert run_sandboxed(tmp_path, "farm.gpkg", build_vrt(target)).failure == "corrupt"
    assert not has_connection(listener)


def test_allowed_driver_works_in_the_sandbox(tmp_path):
    report = run_sandboxed(tmp_path, "Farm.KML", build_kml(build_placemark("Gate")))

    assert report.spot_count == 1


def test_converter_is_stopped_at_the_timeout(tmp_path, monkeypatch):
    monkeypatch.setattr(sandbox, "TIMEOUT_SECONDS", 0.01)

    assert run_sandboxed(tmp_path, "farm.geojson", build_farm_geojson()).failure == "too_complex"
