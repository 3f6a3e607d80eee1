from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence, PngImagePlugin

from tests.factories import read_field_errors
from tests.media.samples import (
    LOCATION_TAG,
    build_photo,
    draw_picture,
    encode_image,
    send_upload,
    upload_and_download,
)


def build_animation(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: LOCATION_TAG.encode()}
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_itxt("XML:com.adobe.xmp", LOCATION_TAG)
    return encode_image(
        draw_picture(),
        image_format,
        save_all=True,
        append_images=[Image.effect_noise((64, 32), 60).convert("RGB")],
        duration=[100, 700],
        exif=exif.tobytes(),
        xmp=LOCATION_TAG.encode(),
        pnginfo=text_chunks,
    )


def decode_frames(content):
    frames = ImageSequence.Iterator(Image.open(BytesIO(content)))
    return [(frame.tobytes(), frame.info["duration"]) for frame in frames]


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_animated_file_loses_its_location_and_keeps_its_frames(user, image_format):
    content = build_animation(image_format)
    assert content.count(LOCATION_TAG.encode()) == 2

    served_content = upload_and_download(user, content)

    assert LOCATION_TAG.encode() not in served_content
    assert decode_frames(served_content) == decode_frames(content)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_file_keeps_only_the_orientation_of_its_exif(user, image_format):
    served_content = upload_and_download(user, build_photo(image_format, orientation=6))

    image = Image.open(BytesIO(served_content))
    assert (image.size, dict(image.getexif())) == ((64, 32), {ExifTags.Base.Orientation: 6})


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_truncated_file_is_refused(user, image_format):
    response = send_upload(user, build_animation(image_format)[:-40], kind="file")

    assert read_field_errors(response) == {"file": "This photo is damaged or incomplete."}


def test_animated_avif_file_is_refused_instead_of_losing_frames(user):
    response = send_upload(user, build_animation("AVIF"), kind="file")

    assert "animation" in read_field_errors(response)["file"]
