import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework_simplejwt.exceptions import InvalidToken

from accounts.authentication import SessionTokenAuthentication
from accounts.sessions import get_session_id
from common.updates import build_update, get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Streams the ids of an account's changed objects. The first message is `{"token": ...}`."""

    session_id: UUID | None = None
    is_closing = False

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        self.is_closing = True
        await super().close(code, reason)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # Messages that were in transit still arrive, and replying after a close is an error.
        if not self.is_closing or message["type"] == "websocket.disconnect":
            await super().dispatch(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session_id:
            return
        self.timeout_task.cancel()
        authentication = SessionTokenAuthentication()
        try:
            token = authentication.get_validated_token(_parse_token(text_data))
            user = await database_sync_to_async(authentication.get_user)(token)
        except InvalidToken:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        self.session_id = get_session_id(token)
        # Channels leaves each group in `self.groups` on disconnect.
        self.groups = [get_group_name(user.id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.send_update({"update": build_update()})

    async def send_update(self, message: dict[str, Any]) -> None:
        await self.send(json.dumps(message["update"]))

    async def end_session(self, message: dict[str, Any]) -> None:
        if message["session_id"] == str(self.session_id):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close()


def _parse_token(message: str | None) -> bytes:
    try:
        return str(json.loads(message or "")["token"]).encode()
    except (ValueError, KeyError, TypeError, RecursionError) as error:
        raise InvalidToken("The first message must be a JSON object with a token.") from error
