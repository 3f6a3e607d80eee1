from tests.factories import generate_id, read_json
from tests.media.samples import upload_photo


def build_post(author, point=None, **overrides):
    """A post with one photo, on `point` or else on a new spot."""
    target = {"pointId": point["id"]} if point else {"newSpot": {"lat": 52.005, "lng": 5.005}}
    body = {"id": generate_id(), "caption": "Blocked drain", **target, **overrides}
    if "mediaIds" not in body:
        body["mediaIds"] = [upload_photo(author)["id"]]
    return body


def create_post(author, point=None, **overrides):
    return read_json(author.post("/posts", json=build_post(author, point, **overrides)))


def build_comment(body="On my way"):
    return {"id": generate_id(), "body": body}


def create_comment(author, post, body="On my way"):
    return read_json(author.post(f"/posts/{post['id']}/comments", json=build_comment(body)))


def get_post(user, post):
    return read_json(user.get(f"/posts/{post['id']}"))


def list_comments(user, post):
    return read_json(user.get(f"/posts/{post['id']}/comments"))["items"]


def list_feed_ids(user):
    return [post["id"] for post in read_json(user.get("/posts"))["items"]]


def list_own_points(user):
    return read_json(user.get(f"/owners/{user.id}/points"))["points"]
