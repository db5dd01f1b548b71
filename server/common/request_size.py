"""ASGI middleware that refuses an oversized body before Django spools it to disk."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from common.error_responses import build_error_response
from common.errors import PayloadTooLargeError

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class RequestSizeLimit:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        declared_byte_count = int(dict(scope["headers"]).get(b"content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if max(declared_byte_count, received_byte_count) > settings.MAX_REQUEST_BYTES:
                raise PayloadTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except PayloadTooLargeError as error:
            response = build_error_response(error)
            headers = [(b"content-type", b"application/json")]
            await send(
                {"type": "http.response.start", "status": error.status_code, "headers": headers}
            )
            await send({"type": "http.response.body", "body": response.content})
