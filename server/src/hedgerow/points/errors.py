from uuid import UUID

from hedgerow.core.errors import NotFoundError


class PointNotFoundError(NotFoundError):
    """One message for a missing point and an invisible one, so that callers cannot tell which."""

    def __init__(self, point_id: UUID) -> None:
        super().__init__(f"Point {point_id} does not exist.")
