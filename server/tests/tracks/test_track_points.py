from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hedgerow.tracks import queries
from tests.factories import read_field_errors, read_json
from tests.tracks.factories import (
    build_track_point,
    build_walk,
    create_track,
    read_points,
    send_points,
)


@pytest.fixture
def track(user):
    return create_track(user)


def test_distance_is_the_haversine_sum(user, track):
    points = [build_track_point(0, lat=0, lng=179.5), build_track_point(1, lat=0, lng=-179.5)]

    assert read_json(send_points(user, track, points))["distanceM"] == pytest.approx(111_195.08)


def test_no_distance_joins_segments(user, track):
    positions = [(0, 0), (100, 0), (2100, 1), (2200, 1)]
    points = [build_track_point(seq, *position) for seq, position in enumerate(positions)]

    assert read_json(send_points(user, track, points))["distanceM"] == pytest.approx(200)


def test_repeated_batch_changes_nothing(user, track):
    first_result = read_json(send_points(user, track, build_walk(5)))

    assert read_json(send_points(user, track, build_walk(5))) == first_result


def test_first_copy_of_a_seq_stays(user, track):
    send_points(user, track, [build_track_point(0), build_track_point(0, north_m=50)])
    send_points(user, track, [build_track_point(0, north_m=90)])

    assert read_points(user, track) == [build_track_point(0)]


def test_saved_track_accepts_batches(user, track):
    user.patch(f"/tracks/{track['id']}", json={"state": "saved"})

    assert read_json(send_points(user, track, build_walk(3)))["pointCount"] == 3


def test_parallel_overlapping_batches_store_each_point_once(user, track):
    points = build_walk(40)
    batches = [points[start : start + 10] for start in range(0, 40, 5)]

    with ThreadPoolExecutor(len(batches)) as executor:
        list(executor.map(lambda batch: read_json(send_points(user, track, batch)), batches))

    result = read_json(user.get(f"/tracks/{track['id']}"))
    assert (result["pointCount"], result["distanceM"]) == (40, pytest.approx(390))


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.lists(st.integers(0, 29), max_size=12), min_size=1, max_size=5))
def test_batches_in_any_order_give_the_result_of_one_batch(user, seq_batches):
    def build_points(seqs):
        return [build_track_point(seq, seq * 37 % 101, segment_index=seq // 12) for seq in seqs]

    expected_points = build_points(sorted({seq for seqs in seq_batches for seq in seqs}))
    expected = read_json(send_points(user, create_track(user), expected_points))
    track = create_track(user)

    for seqs in seq_batches:
        result = read_json(send_points(user, track, build_points(seqs)))

    assert read_points(user, track) == expected_points
    assert result["pointCount"] == len(expected_points)
    assert result["distanceM"] == pytest.approx(expected["distanceM"], abs=1e-6)


def test_batch_holds_at_most_1000_points(user, track):
    assert "1,000" in read_field_errors(send_points(user, track, build_walk(1001)))["points"]
    assert read_json(send_points(user, track, build_walk(1000)))["pointCount"] == 1000


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 90.1), ("lng", -181), ("lat", "NaN"), ("accuracyM", -1), ("seq", 1_000_000)],
)
def test_invalid_point_rejects_the_whole_batch(user, track, name, value):
    response = send_points(
        user, track, [build_track_point(0), build_track_point(1) | {name: value}]
    )

    assert f"points.1.{name}" in read_field_errors(response)
    assert read_points(user, track) == []


def test_points_page_in_seq_order(user, track, monkeypatch):
    monkeypatch.setattr(queries, "POINT_PAGE_SIZE", 3)
    send_points(user, track, build_walk(5)[::-1])
    path = f"/tracks/{track['id']}/points"

    first_page = read_json(user.get(path))
    last_page = read_json(user.get(path, params={"cursor": first_page["nextCursor"]}))

    assert first_page["items"] + last_page["items"] == build_walk(5)
    assert last_page["nextCursor"] is None
