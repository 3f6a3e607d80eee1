from io import BytesIO

import av
import pytest

from tests.factories import read_field_errors, read_json
from tests.media.samples import (
    LOCATION_TAG,
    build_video,
    download_image,
    draw_picture,
    find_marked_corner,
    send_upload,
    upload_and_download,
    upload_video,
)


def decode_first_frame(content):
    with av.open(BytesIO(content)) as video:
        return next(video.decode(video=0)).to_image()


def download_video(user, media):
    return av.open(BytesIO(user.get(f"/media/{media['id']}").content))


@pytest.mark.parametrize(
    ("container", "codec", "expected_mime"),
    [
        ("mp4", "libx264", "video/mp4"),
        ("mov", "libx264", "video/quicktime"),
        ("webm", "libvpx", "video/webm"),
    ],
)
def test_video_keeps_its_frames_and_loses_its_location(user, container, codec, expected_mime):
    content = build_video(container, duration_sec=3, codec=codec)
    assert "location" in str(av.open(BytesIO(content)).metadata).lower()

    media = read_json(send_upload(user, content))

    assert (media["kind"], media["mime"], media["durationSec"]) == ("video", expected_mime, 3)
    with download_video(user, media) as video:
        assert "location" not in str(video.metadata).lower()
        assert len(list(video.decode(video=0))) == 3


def build_video_with_two_sound_tracks(container):
    output = BytesIO()
    with av.open(output, "w", container) as video:
        video.metadata["comment"] = LOCATION_TAG
        picture = video.add_stream("libx264", rate=1, width=64, height=32)
        sounds = [video.add_stream("aac", rate=8000) for _ in range(2)]
        silence = av.AudioFrame("s16", "stereo", 1024)
        silence.sample_rate = 8000
        for _ in range(5):
            video.mux(picture.encode(av.VideoFrame.from_image(draw_picture())))
        video.mux(picture.encode())
        for sound in sounds:
            video.mux(sound.encode(silence) + sound.encode())
    return output.getvalue()


@pytest.mark.parametrize("container", ["matroska", "avi", "mp4"])
def test_video_file_keeps_its_frames_and_sound_and_loses_its_location(user, container):
    content = build_video_with_two_sound_tracks(container)
    assert LOCATION_TAG.encode() in content

    served_content = upload_and_download(user, content)

    assert LOCATION_TAG.encode() not in served_content
    with av.open(BytesIO(served_content)) as video:
        assert (len(list(video.decode(video=0))), len(video.streams.audio)) == (5, 2)


def test_uncompressed_avi_keeps_its_pixels(user):
    content = build_video("avi", codec="rawvideo")

    served_content = upload_and_download(user, content)

    assert decode_first_frame(served_content) == decode_first_frame(content)


@pytest.mark.parametrize("container", ["matroska", "avi"])
def test_container_that_phones_cannot_play_is_not_a_video(user, container):
    response = send_upload(user, build_video(container), kind="video")

    assert "Use MP4, MOV or WebM" in read_field_errors(response)["file"]


@pytest.mark.parametrize(
    ("rotation", "is_mirrored", "expected_size", "expected_corner"),
    [
        (0, False, (64, 32), "top left"),
        (-90, False, (32, 64), "top right"),
        (90, False, (32, 64), "bottom left"),
        (180, False, (64, 32), "bottom right"),
        (0, True, (64, 32), "top right"),
        (-90, True, (32, 64), "top left"),
    ],
)
def test_poster_is_rotated_exactly_once(
    user, rotation, is_mirrored, expected_size, expected_corner
):
    media = read_json(send_upload(user, build_video(rotation=rotation, is_mirrored=is_mirrored)))

    poster = download_image(user, f"/media/{media['id']}/thumbnail")
    assert (media["width"], media["height"]) == poster.size == expected_size
    assert find_marked_corner(poster) == expected_corner


def test_portrait_video_keeps_its_rotation(user):
    media = read_json(send_upload(user, build_video(rotation=-90)))

    with download_video(user, media) as video:
        frame = next(video.decode(video=0))
    assert (frame.width, frame.height, frame.rotation) == (64, 32, -90)


def test_hevc_video_has_the_tag_that_ios_plays(user):
    media = read_json(send_upload(user, build_video("mov", codec="libx265")))

    with download_video(user, media) as video:
        assert video.streams.video[0].cctx.codec_tag == "hvc1"


def test_duration_limit_is_three_minutes(user, list_stored_files):
    response = send_upload(user, build_video(duration_sec=181))

    assert "3 minutes" in read_field_errors(response)["file"]
    assert list_stored_files() == []
    assert send_upload(user, build_video(duration_sec=180)).status_code == 201


def test_video_without_its_index_is_refused(user):
    content = build_video()

    response = send_upload(user, content[: content.index(b"moov") - 4])

    assert read_field_errors(response) == {"file": "This video is damaged or incomplete."}


def test_video_without_its_last_bytes_is_refused(user):
    # A stored video has its index first.
    content = user.get(f"/media/{upload_video(user)['id']}").content

    response = send_upload(user, content[:-5])

    assert read_field_errors(response) == {"file": "This video is damaged or incomplete."}


def test_video_without_frames_is_refused(user):
    # FFmpeg skips a box of an unknown type, here the picture's table of sample sizes.
    content = build_video_with_two_sound_tracks("mp4").replace(b"stsz", b"free", 1)

    response = send_upload(user, content)

    assert read_field_errors(response) == {"file": "This video is damaged or incomplete."}


def test_webm_without_its_second_half_is_refused(user):
    content = build_video("webm", duration_sec=60, codec="libvpx")

    response = send_upload(user, content[: len(content) // 2])

    assert read_field_errors(response) == {"file": "This video is damaged or incomplete."}


def test_sound_recording_is_a_file(user):
    output = BytesIO()
    with av.open(output, "w", "mp4") as recording:
        stream = recording.add_stream("aac", rate=8000)
        frame = av.AudioFrame("s16", "stereo", 1024)
        frame.sample_rate = 8000
        recording.mux(stream.encode(frame) + stream.encode())

    media = read_json(send_upload(user, output.getvalue(), "memo.m4a"))

    assert (media["kind"], media["fileName"]) == ("file", "memo.m4a")
