from tests.factories import create_friendship, create_point, create_share, read_json


def get_audience_names(user, **parameters):
    audience = read_json(user.get("/post-audience", params=parameters))
    return [member["displayName"] for member in audience["users"]]


def create_point_shared_with_stranger(team):
    point = create_point(team.owner)
    create_friendship(team.owner, team.stranger)
    create_share(team.owner, team.stranger, point=point)
    return point


def test_audience_of_a_point_is_everyone_else_who_sees_it(team):
    point = create_point_shared_with_stranger(team)

    assert get_audience_names(team.editor, pointId=point["id"]) == ["Owner", "Stranger", "Viewer"]


def test_audience_of_a_new_spot_omits_single_point_shares(team):
    create_point_shared_with_stranger(team)

    assert get_audience_names(team.owner) == ["Editor", "Viewer"]


def test_audience_of_a_new_spot_omits_those_who_share_with_me(team):
    assert get_audience_names(team.editor) == []
