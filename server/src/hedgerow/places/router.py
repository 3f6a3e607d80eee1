from typing import Annotated

from fastapi import APIRouter, Query

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.places import service
from hedgerow.places.schemas import Place, PlaceQuery

router = APIRouter(prefix="/places", tags=["places"])


@router.get("/search")
def search_places(
    session: DatabaseSession, user_id: CurrentUserId, q: Annotated[PlaceQuery, Query()]
) -> list[Place]:
    """Find towns and villages by the start of any of their names, ignoring case and accents."""
    return [Place.model_validate(place) for place in service.search_places(session, q)]
