import struct
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.sidedata.sidedata import Type as SideDataType
from av.stream import Stream
from PIL.Image import Image, Transpose

from hedgerow.core.uploads import FULL_DISK_ERRNOS
from hedgerow.media.formats import AVI, BINARY, MP4, QUICKTIME, Content, StoredFormat
from hedgerow.media.limits import RejectedFileError, check_pixel_count

# Naming the demuxers keeps FFmpeg from reading an upload as a playlist of other files or URLs.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska,avi"}
MAX_MISSING_SEC = 1
# By the signs of the display matrix's a, b, c and d.
TRANSPOSITIONS = {
    (-1, 0, 0, 1): Transpose.FLIP_LEFT_RIGHT,
    (1, 0, 0, -1): Transpose.FLIP_TOP_BOTTOM,
    (-1, 0, 0, -1): Transpose.ROTATE_180,
    (0, 1, -1, 0): Transpose.ROTATE_270,
    (0, -1, 1, 0): Transpose.ROTATE_90,
    (0, 1, 1, 0): Transpose.TRANSPOSE,
    (0, -1, -1, 0): Transpose.TRANSVERSE,
}
AXIS_SWAPS = (Transpose.ROTATE_90, Transpose.ROTATE_270, Transpose.TRANSPOSE, Transpose.TRANSVERSE)


class DamagedVideoError(RejectedFileError):
    def __init__(self) -> None:
        super().__init__("This video is damaged or incomplete.")


def convert_video(
    source_path: Path, output_path: Path, stored_format: StoredFormat, *, keeps_all_sound: bool
) -> Content:
    """Copy the picture and sound, without decoding, into a container that has no metadata.

    Tags and data tracks, which hold the location, stay behind. Sound alone is not copied.
    """
    options = {"movflags": "+faststart"} if stored_format in (MP4, QUICKTIME) else {}
    try:
        with _open_input(source_path) as source:
            if not source.streams.video:
                return Content(BINARY)
            with av.open(output_path, "w", stored_format.name, options) as output:
                _copy_packets(source, output, keeps_all_sound)
        # The copy's header is measured from the packets; the upload's can be wrong.
        duration_sec = _read_duration_sec(output_path)
        if duration_sec < _read_duration_sec(source_path) - MAX_MISSING_SEC:
            raise DamagedVideoError
        frame = _decode_first_frame(output_path)
    except (av.FFmpegError, ValueError, IndexError) as error:
        if getattr(error, "errno", None) in FULL_DISK_ERRNOS:
            raise
        raise DamagedVideoError from None
    is_swapped = _get_transposition(frame) in AXIS_SWAPS
    width, height = (frame.height, frame.width) if is_swapped else (frame.width, frame.height)
    return Content(stored_format, width, height, round(duration_sec, 3))


def read_poster(path: Path) -> Image:
    """Return the first frame as a player shows it."""
    frame = _decode_first_frame(path)
    transposition = _get_transposition(frame)
    image = frame.to_image()
    return image if transposition is None else image.transpose(transposition)


def _open_input(path: Path) -> InputContainer:
    return av.open(path, "r", container_options=INPUT_OPTIONS)


def _copy_packets(source: InputContainer, output: OutputContainer, keeps_all_sound: bool) -> None:
    video = source.streams.video[0]
    video_copy = output.add_stream_from_template(video, opaque=True)
    if output.format.name == AVI.name:
        video_copy.cctx.codec_tag = video.cctx.codec_tag  # Names the layout of uncompressed frames.
    elif video.name == "hevc" and output.format.name in (MP4.name, QUICKTIME.name):
        video_copy.cctx.codec_tag = "hvc1"  # iOS does not play the default tag, hev1.
    copies: dict[int, Stream] = {video.index: video_copy}
    # A track without `cctx`, such as an iPhone's spatial audio, has a codec that FFmpeg lacks.
    further_tracks = [audio for audio in source.streams.audio[1:] if keeps_all_sound and audio.cctx]
    for audio in [*source.streams.audio[:1], *further_tracks]:
        copies[audio.index] = output.add_stream_from_template(audio, opaque=True)

    for packet in source.demux(tuple(copies)):
        if packet.is_corrupt:
            raise DamagedVideoError
        # AVI has only `dts`, and Matroska only `pts`. The end-of-stream packet has neither.
        if packet.pts is not None or packet.dts is not None:
            packet.stream = copies[packet.stream_index]
            output.mux(packet)


def _read_duration_sec(path: Path) -> float:
    with _open_input(path) as container:
        return (container.duration or 0) / av.time_base


def _decode_first_frame(path: Path) -> av.VideoFrame:
    with _open_input(path) as source:
        video = source.streams.video[0]
        check_pixel_count(video.cctx.width, video.cctx.height)
        video.cctx.thread_count = 1
        for frame in source.decode(video):
            return frame
    raise DamagedVideoError


def _get_transposition(frame: av.VideoFrame) -> Transpose | None:
    matrix = frame.side_data.get(SideDataType.DISPLAYMATRIX)
    if matrix is None:
        return None
    a, b, _, c, d, *_ = ((value > 0) - (value < 0) for value in struct.unpack("9i", bytes(matrix)))
    return TRANSPOSITIONS.get((a, b, c, d))
