from pydantic import Field

from hedgerow.auth.schemas import Password
from hedgerow.core.schemas import Schema
from hedgerow.sso.schemas import SsoProof


class AccountStats(Schema):
    area_count: int
    spot_count: int
    total_area_m2: float
    friend_count: int
    incoming_request_count: int
    group_count: int = Field(description="Groups that the user owns or belongs to.")
    shared_with_count: int = Field(description="People who can see any of the user's points.")


class AccountDeletion(Schema):
    """Carries `password`, or `sso` from a sign-on that was started as a re-authentication."""

    password: Password | None = None
    sso: SsoProof | None = None
    keep_posts: bool = Field(description="Keeps posts and comments on other owners' points.")
