from typing import Annotated

from pydantic import Field, StringConstraints

from hedgerow.auth.schemas import Token
from hedgerow.core.schemas import Schema


class SsoProvider(Schema):
    name: str


class AuthProviders(Schema):
    sso: SsoProvider | None = Field(description="Null when the operator has configured none.")


class SsoStart(Schema):
    redirect_uri: Annotated[str, StringConstraints(max_length=500)]
    code_challenge: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")] = Field(
        description="The unpadded base64url SHA-256 of the verifier (PKCE method S256)."
    )
    is_reauthentication: bool = Field(
        default=False, description="Makes the provider ask for credentials again."
    )


class SsoAuthorization(Schema):
    authorization_url: str


class SsoProof(Schema):
    code: Token
    code_verifier: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
