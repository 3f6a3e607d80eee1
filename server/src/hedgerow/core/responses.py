from fastapi import Response


class EncodedJsonResponse(Response):
    """A response whose content is already JSON, so that it skips validation and serialisation."""

    media_type = "application/json"
