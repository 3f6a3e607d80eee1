import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence

from tests.factories import read_field_errors
from tests.media.samples import (
    LOCATION_TAG,
    draw_picture,
    encode_image,
    send_upload,
    upload_and_download,
)

XMP = f"<x:xmpmeta><rdf:RDF>{LOCATION_TAG}</rdf:RDF></x:xmpmeta>".encode()
GEOTIFF_TIE_POINT_TAG = 33922
TIE_POINT = (0.0, 0.0, 0.0, 126000.0, 491000.0, 0.0)


def build_tiff(picture, **options):
    tags = {
        ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSAreaInformation: LOCATION_TAG.encode()},
        ExifTags.Base.XMLPacket: XMP,
        GEOTIFF_TIE_POINT_TAG: TIE_POINT,
    }
    return encode_image(picture, "TIFF", tiffinfo=tags, **options)


@pytest.mark.parametrize(
    ("picture", "options"),
    [
        pytest.param(draw_picture(), {}, id="little-endian"),
        pytest.param(Image.new("I;16B", (8, 8), 700), {}, id="big-endian"),
        pytest.param(draw_picture(), {"big_tiff": True}, id="BigTIFF"),
    ],
)
def test_tiff_loses_its_location_and_keeps_its_pixels_and_georeferencing(user, picture, options):
    content = build_tiff(picture, **options)
    assert content.count(LOCATION_TAG.encode()) == 2

    served_content = upload_and_download(user, content)

    assert LOCATION_TAG.encode() not in served_content
    image = Image.open(BytesIO(served_content))
    assert image.getexif().get_ifd(ExifTags.IFD.GPSInfo) == {}
    assert image.tag_v2[GEOTIFF_TIE_POINT_TAG] == TIE_POINT
    assert image.tobytes() == picture.tobytes()


def test_olympus_raw_photo_loses_its_location(user):
    content = b"IIRO" + build_tiff(draw_picture())[4:]

    assert LOCATION_TAG.encode() not in upload_and_download(user, content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_tiff(draw_picture())[:40], id="truncated"),
        pytest.param(b"II*\x00" + struct.pack("<IHI", 8, 0, 8), id="cyclic"),
    ],
)
def test_tiff_with_unreadable_tags_is_refused(user, content):
    response = send_upload(user, content, kind="file")

    assert read_field_errors(response) == {"file": "This photo is damaged or incomplete."}


def test_gif_file_loses_its_location_and_keeps_its_frames(user):
    frame = Image.new("RGB", (64, 32))
    content = encode_image(draw_picture(), "GIF", save_all=True, append_images=[frame], comment=XMP)

    served_content = upload_and_download(user, content)

    assert LOCATION_TAG.encode() not in served_content
    assert len(ImageSequence.all_frames(Image.open(BytesIO(served_content)))) == 2
