from xml.etree import ElementTree

from hedgerow.tracks import queries
from tests.tracks.factories import build_track_point, create_track, send_points

NAMESPACES = {"": "http://www.topografix.com/GPX/1/1"}


def export_track(owner, track):
    response = owner.get(f"/tracks/{track['id']}/gpx")
    assert response.headers["content-type"] == "application/gpx+xml"
    return ElementTree.fromstring(response.content)


def test_point_has_decimal_coordinates_and_utc_time(user):
    track = create_track(user)
    send_points(user, track, [build_track_point(0, lng=0.00001, t="2026-05-04T10:00:00.5+02:00")])

    point = export_track(user, track).find("trk/trkseg/trkpt", NAMESPACES)

    assert point.attrib == {"lat": "52.00000000", "lon": "0.00001000"}
    assert point.findtext("time", namespaces=NAMESPACES) == "2026-05-04T08:00:00.500Z"


def test_each_segment_is_one_trkseg_across_pages(user, monkeypatch):
    monkeypatch.setattr(queries, "POINT_PAGE_SIZE", 2)
    track = create_track(user)
    send_points(user, track, [build_track_point(seq, segment_index=seq // 3) for seq in range(5)])

    segments = export_track(user, track).findall("trk/trkseg", NAMESPACES)

    assert [len(segment) for segment in segments] == [3, 2]


def test_name_stays_text(user):
    track = create_track(user, name="Łąka <b> & \x07东 ]]>")

    name = export_track(user, track).findtext("trk/name", namespaces=NAMESPACES)

    assert name == "Łąka <b> & 东 ]]>"
