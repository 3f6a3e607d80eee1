from functools import partial

import pytest

from tests.factories import (
    create_friend_request,
    create_friendship,
    create_group,
    create_point,
    create_share,
    create_user,
    generate_id,
    read_error,
    read_field_errors,
    read_json,
)
from tests.processes import run_in_parallel


@pytest.fixture
def other(client):
    return create_user(client, "Sam")


def list_friendships(user):
    return read_json(user.get("/friendships"))["items"]


def answer_request(user, request, status):
    return user.patch(f"/friendships/{request['id']}", json={"status": status})


def test_request_reaches_the_addressee(user, other, events):
    create_friend_request(user, other)

    [request] = list_friendships(other)

    assert (request["status"], request["user"]["displayName"]) == ("pending", "Robin")
    assert events.get_types(other) == ["friendships_changed"]


def test_repeated_request_is_the_same_request(user, other):
    assert create_friend_request(user, other) == create_friend_request(user, other)


def test_crossed_requests_become_one_friendship(user, other):
    run_in_parallel(
        [partial(create_friend_request, user, other), partial(create_friend_request, other, user)]
    )

    assert [friendship["status"] for friendship in list_friendships(user)] == ["accepted"]


def test_requester_cannot_accept(user, other):
    response = answer_request(user, create_friend_request(user, other), "accepted")

    assert read_error(response) == (403, "forbidden")


def test_declined_request_disappears_and_can_be_sent_again(user, other):
    read_json(answer_request(other, create_friend_request(user, other), "declined"))

    assert list_friendships(user) == list_friendships(other) == []
    assert create_friend_request(other, user)["status"] == "pending"


def test_friendship_cannot_be_declined_afterwards(user, other):
    response = answer_request(other, create_friendship(user, other), "declined")

    assert list(read_field_errors(response)) == ["status"]


def test_requester_can_cancel(user, other):
    read_json(user.delete(f"/friendships/{create_friend_request(user, other)['id']}"))

    assert list_friendships(other) == []


def test_addressee_must_be_another_existing_user(user):
    assert user.post("/friendships", json={"addresseeId": user.id}).status_code == 422
    assert user.post("/friendships", json={"addresseeId": generate_id()}).status_code == 404


def test_removal_impact_lists_both_directions(user, other):
    friendship = create_friendship(user, other)
    given_share = create_share(user, other, point=create_point(user))
    received_share = create_share(other, user, "editor")
    own_group, joined_group = create_group(user, [other]), create_group(other, [user], "Pickers")
    create_group(user, name="Unrelated")

    assert read_json(user.get(f"/friendships/{friendship['id']}/removal-impact")) == {
        "givenShares": [given_share],
        "receivedShares": [received_share],
        "ownGroups": [{"id": own_group["id"], "name": "Crew"}],
        "joinedGroups": [{"id": joined_group["id"], "name": "Pickers"}],
    }


def test_removal_ends_shares_and_memberships_in_both_directions(user, other, events):
    friendship = create_friendship(user, other)
    for owner, grantee in ((user, other), (other, user)):
        create_share(owner, grantee)
        create_share(owner, create_group(owner, [grantee]))
    events.clear()

    read_json(user.delete(f"/friendships/{friendship['id']}"))

    for person in (user, other):
        assert [owner["id"] for owner in person.get("/owners").json()["items"]] == [person.id]
        assert [group["members"] for group in person.get("/groups").json()["items"]] == [[]]
        assert "shares_changed" in events.get_types(person)


def test_share_that_races_a_removal_does_not_survive_it(user, other):
    for _ in range(5):
        path = f"/friendships/{create_friendship(user, other)['id']}"
        body = {"id": generate_id(), "granteeUserId": other.id}

        run_in_parallel([partial(other.delete, path), partial(user.post, "/shares", json=body)])

        assert user.get("/shares").json()["items"] == []
