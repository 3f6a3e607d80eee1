import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from hedgerow.auth.dependencies import get_sessionless_user_id
from hedgerow.auth.tokens import TokenClaims, TokenKind, decode_token
from hedgerow.core.dependencies import AppResources
from hedgerow.core.errors import TokenInvalidError
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.events.hub import CloseCode, EventHub, Subscriber
from hedgerow.events.schemas import Event, EventType, SocketAuthentication

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
# The app cannot see protocol pings, so an idle socket sends an event of its own.
HEARTBEAT_INTERVAL_SECONDS = 20


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    """Take `{accessToken}`, answer with a `ready` event, then send the user's events."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await _serve_socket(websocket, resources, websocket.app.state.event_hub)
        except (TokenInvalidError, ValidationError):
            close_code = CloseCode.TOKEN_INVALID
        except (TimeoutError, SQLAlchemyError):
            close_code = CloseCode.TRY_AGAIN
        await websocket.close(close_code)


async def _serve_socket(websocket: WebSocket, resources: Resources, hub: EventHub) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        authentication = SocketAuthentication.model_validate_json(await _receive_text(websocket))
        claims = decode_token(resources.settings, TokenKind.ACCESS, authentication.access_token)
        await hub.is_subscribed.wait()

    # Subscribing first means that a revocation is seen either by the check or as a broadcast.
    with hub.add_subscriber(claims) as subscriber:
        await run_in_threadpool(get_sessionless_user_id, claims, resources)
        await websocket.send_text(Event(type=EventType.READY).model_dump_json())
        return await _relay_until_closed(websocket, subscriber, claims)


async def _relay_until_closed(
    websocket: WebSocket, subscriber: Subscriber, claims: TokenClaims
) -> CloseCode:
    tasks = [
        asyncio.create_task(_send_messages(websocket, subscriber)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    lifetime_seconds = (claims.expires_at - get_current_time()).total_seconds()
    try:
        finished_tasks, _ = await asyncio.wait(
            tasks, timeout=lifetime_seconds, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        for task in tasks:
            task.cancel()
    results = await asyncio.gather(*finished_tasks)
    return results[0] if results else CloseCode.TOKEN_INVALID


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    while isinstance(message := await _wait_for_message(subscriber), str):
        await websocket.send_text(message)
    return message


async def _wait_for_message(subscriber: Subscriber) -> str | CloseCode:
    """Return the next queued message, or a heartbeat when none arrives in time."""
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await subscriber.messages.get()
    except TimeoutError:
        return Event(type=EventType.HEARTBEAT).model_dump_json()


async def _wait_for_disconnect(websocket: WebSocket) -> CloseCode:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message; a binary one counts as empty."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
