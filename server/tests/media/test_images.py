import struct

import pytest
from PIL import Image

from tests.factories import read_field_errors, read_json
from tests.media.samples import (
    LOCATION_TAG,
    build_photo,
    download_image,
    draw_picture,
    encode_image,
    find_marked_corner,
    send_upload,
)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (64, 32), "top left"),
        (2, (64, 32), "top right"),
        (3, (64, 32), "bottom right"),
        (5, (32, 64), "top left"),
        (6, (32, 64), "top right"),
        (7, (32, 64), "bottom right"),
        (8, (32, 64), "bottom left"),
    ],
)
def test_photo_and_thumbnail_are_rotated_exactly_once(
    user, image_format, orientation, expected_size, expected_corner
):
    media = read_json(send_upload(user, build_photo(image_format, orientation)))

    assert (media["width"], media["height"]) == expected_size
    for path in (f"/media/{media['id']}", f"/media/{media['id']}/thumbnail"):
        image = download_image(user, path)
        assert (image.size, find_marked_corner(image)) == (expected_size, expected_corner)
        assert not image.getexif()


@pytest.mark.parametrize("kind", ["image", "file"])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF"])
def test_photo_loses_its_location(user, image_format, kind):
    media = read_json(send_upload(user, build_photo(image_format), kind=kind))

    path = f"/media/{media['id']}"
    assert not download_image(user, path).getexif()
    assert LOCATION_TAG.encode() not in user.get(path).content


def test_heic_becomes_jpeg(user):
    media = read_json(send_upload(user, build_photo("HEIF"), "IMG_1.HEIC"))

    assert (media["mime"], media["fileName"]) == ("image/jpeg", "IMG_1.jpg")
    assert download_image(user, f"/media/{media['id']}").format == "JPEG"


def test_type_and_size_come_from_the_bytes(user):
    media = read_json(send_upload(user, build_photo("PNG"), "clip.mp4"))

    assert (media["kind"], media["mime"], media["fileName"]) == ("image", "image/png", "clip.png")
    assert media["sizeBytes"] == len(user.get(f"/media/{media['id']}").content)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGBA", "PNG"), ("P", "GIF"), ("I;16", "PNG"), ("CMYK", "JPEG"), ("L", "JPEG")],
)
def test_every_color_mode_gets_a_thumbnail(user, mode, image_format):
    media = read_json(send_upload(user, encode_image(Image.new(mode, (8, 8)), image_format)))

    assert download_image(user, f"/media/{media['id']}/thumbnail").mode == "RGB"


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_truncated_photo_is_refused(user, list_stored_files, image_format):
    content = build_photo(image_format, size=(400, 400))

    response = send_upload(user, content[: len(content) * 3 // 4])

    assert read_field_errors(response) == {"file": "This photo is damaged or incomplete."}
    assert list_stored_files() == []


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("kind", ["image", "file"])
def test_photo_with_an_unreadable_orientation_is_refused(user, kind):
    # One EXIF entry: the orientation, as 3 values that lie beyond the data.
    exif = b"Exif\0\0MM\0*" + struct.pack(">IHHHIII", 8, 1, 0x112, 3, 3, 0x60000, 0)

    response = send_upload(user, encode_image(draw_picture(), "PNG", exif=exif), kind=kind)

    assert read_field_errors(response) == {"file": "This photo is damaged or incomplete."}


def test_truncated_tiled_heic_is_refused(user):
    content = encode_image(Image.effect_noise((256, 256), 60), "HEIF", tile_size=64)
    assert send_upload(user, content).status_code == 201

    response = send_upload(user, content[: len(content) // 2])

    assert read_field_errors(response) == {"file": "This photo is damaged or incomplete."}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side", [11_000, 16_000])
def test_photo_over_the_pixel_limit_is_refused(user, side):
    response = send_upload(user, encode_image(Image.new("1", (side, side)), "PNG"))

    assert "120 megapixels" in read_field_errors(response)["file"]
