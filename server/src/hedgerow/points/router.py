from uuid import UUID

from fastapi import APIRouter, Response

from hedgerow.auth.dependencies import AccessClaims, CurrentUserId, open_read_connection
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.responses import EncodedJsonResponse
from hedgerow.points import service
from hedgerow.points.detail import read_point_detail
from hedgerow.points.schemas import PointCreate, PointDetail, PointUpdate

router = APIRouter(prefix="/points", tags=["points"])


@router.post("", status_code=201, response_model=PointDetail)
def create_point(session: DatabaseSession, user_id: CurrentUserId, body: PointCreate) -> Response:
    service.create_point(session, user_id, body)
    detail = read_point_detail(session.connection(), user_id, body.id)
    return EncodedJsonResponse(detail, status_code=201)


@router.get("/{point_id}", response_model=PointDetail)
def get_point(resources: AppResources, claims: AccessClaims, point_id: UUID) -> Response:
    with open_read_connection(resources, claims) as connection:
        return EncodedJsonResponse(read_point_detail(connection, claims.user_id, point_id))


@router.patch("/{point_id}", response_model=PointDetail)
def update_point(
    session: DatabaseSession, user_id: CurrentUserId, point_id: UUID, body: PointUpdate
) -> Response:
    service.update_point(session, user_id, point_id, body)
    return EncodedJsonResponse(read_point_detail(session.connection(), user_id, point_id))


@router.delete("/{point_id}", status_code=204)
def delete_point(session: DatabaseSession, user_id: CurrentUserId, point_id: UUID) -> None:
    service.delete_point(session, user_id, point_id)
