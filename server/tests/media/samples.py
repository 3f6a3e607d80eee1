"""Generates small photos and videos, and uploads them."""

from io import BytesIO

import av
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from tests.factories import read_json

register_heif_opener()

LOCATION_TAG = "+52.4100+004.9700/"
MARKER_COLOR = (255, 0, 0)


def draw_picture(size=(64, 32)):
    """Return a green picture whose top left quarter is red."""
    picture = Image.new("RGB", size, (0, 160, 0))
    picture.paste(MARKER_COLOR, (0, 0, size[0] // 2, size[1] // 2))
    return picture


def find_marked_corner(image):
    corners = {
        "top left": (2, 2),
        "top right": (image.width - 3, 2),
        "bottom left": (2, image.height - 3),
        "bottom right": (image.width - 3, image.height - 3),
    }
    pixels = image.convert("RGB")
    return max(corners, key=lambda corner: pixels.getpixel(corners[corner])[0])


def encode_image(picture, image_format, **options):
    output = BytesIO()
    picture.save(output, image_format, **options)
    return output.getvalue()


def build_photo(image_format="JPEG", orientation=1, size=(64, 32)):
    """Return a photo with a location in its EXIF and XMP."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 24.0, 36.0)}
    xmp = f"<x:xmpmeta>{LOCATION_TAG}</x:xmpmeta>".encode()
    return encode_image(draw_picture(size), image_format, exif=exif.tobytes(), xmp=xmp)


def build_video(container="mp4", duration_sec=2, rotation=0, is_mirrored=False, codec="libx264"):
    """Return a video of one frame per second with a location. `rotation` is counterclockwise."""
    output = BytesIO()
    with av.open(output, "w", container) as video:
        video.metadata["location"] = LOCATION_TAG
        stream = video.add_stream(codec, rate=1, width=64, height=32)
        stream.set_display_rotation(rotation, hflip=is_mirrored)
        for _ in range(duration_sec):
            video.mux(stream.encode(av.VideoFrame.from_image(draw_picture())))
        video.mux(stream.encode())
    return output.getvalue()


def send_upload(user, content, file_name="photo.jpg", kind=None, **form):
    params = {"kind": kind} if kind else {}
    return user.post("/media", params=params, data=form, files={"file": (file_name, content)})


def upload_photo(user):
    return read_json(send_upload(user, build_photo()))


def upload_video(user):
    return read_json(send_upload(user, build_video(), "clip.mp4"))


def upload_document(user):
    return read_json(send_upload(user, b"%PDF-1.7 soil report", "report.pdf"))


def upload_and_download(user, content):
    media = read_json(send_upload(user, content, kind="file"))
    return user.get(f"/media/{media['id']}").content


def download_image(user, path):
    response = user.get(path)
    assert response.status_code == 200, response.text
    return Image.open(BytesIO(response.content))
