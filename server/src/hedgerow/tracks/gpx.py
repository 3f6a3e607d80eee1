import re
from collections.abc import Iterator
from uuid import UUID
from xml.sax.saxutils import escape

from hedgerow.core.resources import Resources
from hedgerow.tracks.queries import list_points
from hedgerow.tracks.schemas import TrackPoint

GPX_MEDIA_TYPE = "application/gpx+xml"
# XML 1.0 cannot represent these characters, even as references.
_ILLEGAL_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def generate_gpx(resources: Resources, track_id: UUID, name: str) -> Iterator[str]:
    """Yield a GPX 1.1 document in parts, with one `trkseg` per segment."""
    yield (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        '<gpx version="1.1" creator="Hedgerow" xmlns="http://www.topografix.com/GPX/1/1">\n'
        f"<trk><name>{escape(_ILLEGAL_XML_CHARACTERS.sub('', name))}</name>\n<trkseg>\n"
    )
    segment_index: int | None = None
    for points in _read_point_pages(resources, track_id):
        lines = []
        for point in points:
            if segment_index not in (None, point.segment_index):
                lines.append("</trkseg>\n<trkseg>\n")
            segment_index = point.segment_index
            lines.append(_format_point(point))
        yield "".join(lines)
    yield "</trkseg>\n</trk>\n</gpx>\n"


def _read_point_pages(resources: Resources, track_id: UUID) -> Iterator[list[TrackPoint]]:
    """Hold no database connection while a slow client reads a page."""
    cursor = None
    while True:
        with resources.begin_session() as session:
            page = list_points(session, track_id, cursor)
        yield page.items
        if (cursor := page.next_cursor) is None:
            return


def _format_point(point: TrackPoint) -> str:
    time = point.t.isoformat(timespec="milliseconds").replace("+00:00", "Z")
    return f'<trkpt lat="{point.lat:.8f}" lon="{point.lng:.8f}"><time>{time}</time></trkpt>\n'
