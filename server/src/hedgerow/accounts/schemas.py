from pydantic import Field

from hedgerow.auth.schemas import Password
from hedgerow.core.schemas import Schema
from hedgerow.sso.schemas import SsoProof


class AccountStats(Schema):
    """What deleting the account affects."""

    point_count: int
    shared_with_count: int = Field(description="People who can see any of the user's points.")


class AccountDeletion(Schema):
    """Carries `password`, or `sso` from a sign-on that was started as a re-authentication."""

    password: Password | None = None
    sso: SsoProof | None = None
    keep_posts: bool = Field(description="Keeps posts and comments on other owners' points.")
