from datetime import UTC, datetime, timedelta
from math import degrees

from hedgerow.tracks.distance import EARTH_RADIUS_M
from tests.factories import generate_id, read_json

START_TIME = datetime(2026, 5, 4, 8, 0, tzinfo=UTC)


def build_track(**overrides):
    return {
        "id": generate_id(),
        "name": "Row check",
        "startedAt": "2026-05-04T08:00:00Z",
    } | overrides


def create_track(owner, **overrides):
    return read_json(owner.post("/tracks", json=build_track(**overrides)))


def build_track_point(seq, north_m=0.0, segment_index=0, **overrides):
    """A point `north_m` metres north of 52, 5, taken `seq` seconds after the start."""
    return {
        "seq": seq,
        "segmentIndex": segment_index,
        "lat": 52 + degrees(north_m / EARTH_RADIUS_M),
        "lng": 5.0,
        "accuracyM": 4.0,
        "t": (START_TIME + timedelta(seconds=seq)).strftime("%Y-%m-%dT%H:%M:%SZ"),
    } | overrides


def build_walk(point_count):
    """Points 10 m apart in a straight line."""
    return [build_track_point(seq, north_m=10 * seq) for seq in range(point_count)]


def send_points(owner, track, points):
    return owner.post(f"/tracks/{track['id']}/points", json={"points": points})


def read_points(owner, track):
    return read_json(owner.get(f"/tracks/{track['id']}/points"))["items"]
