"""Turns every failure into an `ErrorBody` response."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hedgerow.core import errors
from hedgerow.core.database import TRANSIENT_DATABASE_ERRORS
from hedgerow.core.request_logging import REQUEST_ID_HEADER, current_request_id
from hedgerow.core.tracebacks import describe_exception

logger = logging.getLogger(__name__)

VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "too_long": "Use at most {max_length:,} items.",
    "value_error": "{error}",
}


def build_error_response(error: errors.ApiError) -> JSONResponse:
    body = errors.ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_defaults=True), error.status_code, error.headers)


def describe_validation_error(detail: Mapping[str, Any]) -> str:
    """Return the user's message for one entry of a Pydantic `errors()` list."""
    context = detail.get("ctx", {})
    if detail["type"] == "string_too_short" and context["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    template = VALIDATION_MESSAGES.get(detail["type"])
    return template.format(**context) if template else str(detail["msg"])


def _get_error_path(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    is_whole_source = not path or detail["type"] == "json_invalid"
    return str(source) if is_whole_source else ".".join(map(str, path))


def _convert_http_exception(error: HTTPException) -> errors.ApiError:
    match error.status_code:
        case 404:
            return errors.NotFoundError(error.detail)
        case 405:
            return errors.MethodNotAllowedError(error.detail, headers=dict(error.headers or {}))
        case 413:
            return errors.PayloadTooLargeError(error.detail)
        case _:
            return errors.ValidationFailedError({"body": error.detail})


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(request: Request, error: errors.ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = {
            _get_error_path(detail): describe_validation_error(detail) for detail in error.errors()
        }
        return build_error_response(errors.ValidationFailedError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(_convert_http_exception(error))

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", describe_exception(error.__cause__ or error))
        return build_error_response(errors.ServiceUnavailableError("The database is unavailable."))

    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # This handler runs outside the middleware that adds the header.
        headers = {REQUEST_ID_HEADER: current_request_id.get()}
        return build_error_response(errors.InternalError("Internal server error.", headers=headers))
