from enum import StrEnum
from typing import ClassVar

from pydantic import ConfigDict, Field

from hedgerow.core.schemas import Schema


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    INVALID_CREDENTIALS = "invalid_credentials"
    TOKEN_INVALID = "token_invalid"
    ACCOUNT_DELETED = "account_deleted"
    EMAIL_TAKEN = "email_taken"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    VERSION_CONFLICT = "version_conflict"
    ID_CONFLICT = "id_conflict"
    STATE_CONFLICT = "state_conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class ErrorBody(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: dict[str, str] = Field(
        default_factory=dict,
        description="Messages for the user, keyed by dotted path, such as `fields.2.value`.",
    )


class ApiError(Exception):
    """An error that becomes an `ErrorBody` response and rolls the transaction back."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(
        self,
        message: str,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.field_errors = field_errors or {}
        self.headers = headers


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"Invalid value for {', '.join(field_errors)}.", field_errors)


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


class TokenInvalidError(ApiError):
    status_code = 401
    code = ErrorCode.TOKEN_INVALID

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(TokenInvalidError):
    """Tells a phone to erase the tracks and drafts that it keeps for a mere revocation."""

    code = ErrorCode.ACCOUNT_DELETED


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED


class EmailTakenError(ApiError):
    status_code = 409
    code = ErrorCode.EMAIL_TAKEN


class VersionConflictError(ApiError):
    status_code = 409
    code = ErrorCode.VERSION_CONFLICT


class IdConflictError(ApiError):
    status_code = 409
    code = ErrorCode.ID_CONFLICT


class StateConflictError(ApiError):
    status_code = 409
    code = ErrorCode.STATE_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
