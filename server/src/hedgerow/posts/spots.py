"""The spot that "New spot here" creates with a post."""

from uuid import UUID, uuid4

import regex
from sqlalchemy.orm import Session

from hedgerow.core.errors import ValidationFailedError
from hedgerow.points.geometry import PointGeometry
from hedgerow.points.schemas import PointCreate
from hedgerow.points.service import create_point
from hedgerow.posts.schemas import NewSpot
from hedgerow.shares.schemas import ShareCreate
from hedgerow.shares.service import create_share

MAX_NAME_LENGTH = 40
DEFAULT_NAME = "Post spot"
GRAPHEME_PATTERN = regex.compile(r"\X")


def build_spot_name(caption: str) -> str:
    """Return the whole graphemes within the first 40 code points of `caption`, on one line."""
    name = ""
    for grapheme in GRAPHEME_PATTERN.findall(" ".join(caption.split())):
        if len(name) + len(grapheme) > MAX_NAME_LENGTH:
            break
        name += grapheme
    return name.rstrip() or DEFAULT_NAME


def create_spot(session: Session, user_id: UUID, spot: NewSpot, caption: str) -> UUID:
    """Create the spot and its optional share, and return the spot's id."""
    point_id = uuid4()
    geometry = PointGeometry(type="Point", coordinates=(spot.lng, spot.lat))
    point = PointCreate(id=point_id, name=build_spot_name(caption), geometry=geometry)
    create_point(session, user_id, point)
    if spot.share_with_user_id:
        share = ShareCreate(id=uuid4(), grantee_user_id=spot.share_with_user_id, point_id=point_id)
        try:
            create_share(session, user_id, share)
        except ValidationFailedError as error:
            message = error.field_errors["granteeUserId"]
            raise ValidationFailedError({"newSpot.shareWithUserId": message}) from None
    return point_id
