from uuid import UUID

import pytest
from sqlalchemy import delete, func, select

from hedgerow.tracks.models import TrackPointRecord, TrackRecord
from hedgerow.users.models import UserRecord
from tests.factories import read_error, read_field_errors, read_json
from tests.tracks.factories import build_track, build_walk, create_track, send_points


def update_track(owner, track, **changes):
    return owner.patch(f"/tracks/{track['id']}", json=changes)


def count_rows(resources, model):
    with resources.begin_session() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_new_track_is_recording_and_empty(user):
    track = create_track(user, startedAt="2026-05-04T10:00:00+02:00")

    assert track["startedAt"] == "2026-05-04T08:00:00Z"
    assert (track["state"], track["pointCount"], track["distanceM"]) == ("recording", 0, 0)


def test_repeated_create_returns_the_track_even_after_a_rename(user):
    body = build_track()
    update_track(user, create_track(user, **body), name="North hedge")

    assert create_track(user, **body)["name"] == "North hedge"
    assert len(read_json(user.get("/tracks"))["items"]) == 1


def test_deleted_id_cannot_be_used_again(user):
    body = build_track()
    user.delete(f"/tracks/{create_track(user, **body)['id']}")

    assert read_error(user.post("/tracks", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"name": "x" * 61},
        {"startedAt": "2026-05-04T08:00:00"},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
    ],
)
def test_invalid_create_names_the_field(user, overrides):
    response = user.post("/tracks", json=build_track(**overrides))

    assert read_field_errors(response).keys() == overrides.keys()


def test_list_pages_newest_first(user):
    for day in (2, 3, 1):
        create_track(user, name=f"Day {day}", startedAt=f"2026-05-0{day}T08:00:00Z")

    first_page = read_json(user.get("/tracks", params={"limit": 2}))
    last_page = read_json(user.get("/tracks", params={"cursor": first_page["nextCursor"]}))

    names = [track["name"] for track in first_page["items"] + last_page["items"]]
    assert names == ["Day 3", "Day 2", "Day 1"]


def test_sharing_points_shares_no_tracks(team):
    create_track(team.owner)

    assert read_json(team.editor.get("/tracks"))["items"] == []


def test_save_stores_name_end_and_duration(user):
    track = create_track(user)
    changes = {
        "name": "Dyke",
        "state": "saved",
        "endedAt": "2026-05-04T09:00:00Z",
        "durationSec": 95,
    }

    update_track(user, track, **changes)

    assert read_json(user.get(f"/tracks/{track['id']}")) == track | changes


def test_save_without_an_end_time_sets_one(user):
    assert read_json(update_track(user, create_track(user), state="saved"))["endedAt"] is not None


def test_paused_track_can_record_again(user):
    track = create_track(user)
    update_track(user, track, state="paused")

    assert read_json(update_track(user, track, state="recording"))["state"] == "recording"


def test_saved_track_cannot_record_again(user):
    track = create_track(user)
    update_track(user, track, state="saved")

    assert "state" in read_field_errors(update_track(user, track, state="recording"))


def test_track_cannot_end_before_it_starts(user):
    response = update_track(user, create_track(user), endedAt="2026-05-04T07:59:59Z")

    assert "endedAt" in read_field_errors(response)


def test_delete_removes_the_points(user, resources):
    track = create_track(user)
    send_points(user, track, build_walk(3))

    user.delete(f"/tracks/{track['id']}")

    assert count_rows(resources, TrackPointRecord) == 0


def test_deleting_the_account_deletes_its_tracks(user, resources):
    send_points(user, create_track(user), build_walk(3))

    with resources.begin_session() as session:
        session.execute(delete(UserRecord).filter_by(id=UUID(user.id)))

    assert (count_rows(resources, TrackRecord), count_rows(resources, TrackPointRecord)) == (0, 0)
