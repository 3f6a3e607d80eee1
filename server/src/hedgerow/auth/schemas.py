from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized
from hedgerow.users.schemas import Account


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.lower(), check_deliverability=False).normalized
    except EmailNotValidError:
        raise ValueError("Enter a valid e-mail address.") from None


Email = Annotated[
    str,
    StringConstraints(max_length=254),
    Field(json_schema_extra={"format": "email"}),
    Normalized,
    AfterValidator(normalize_email),
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]
Token = Annotated[str, StringConstraints(max_length=2000)]


class Registration(Schema):
    email: Email
    password: NewPassword


class Credentials(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class Tokens(Schema):
    access_token: str
    refresh_token: str


class AuthResult(Tokens):
    user: Account


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Annotated[str, StringConstraints(min_length=1, max_length=20), Normalized]
    new_password: NewPassword
