"""ASGI middleware for the checks that must run before Django reads a request."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters

from common.error_responses import build_error_response
from common.errors import InvalidInputError, PayloadTooLargeError

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class RequestGuard:
    """Refuses a body that is not UTF-8, or that is oversized, before Django spools it to disk."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        declared_byte_count = int(headers.get(b"content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if max(declared_byte_count, received_byte_count) > settings.MAX_REQUEST_BYTES:
                raise PayloadTooLargeError
            if b"content-length" not in headers and not message.get("more_body"):
                # DRF treats a request with no Content-Length, such as a chunked one, as empty.
                length_header = (b"content-length", str(received_byte_count).encode())
                scope["headers"] = [*scope["headers"], length_header]
            return message

        try:
            _require_utf8(headers.get(b"content-type", b"").decode("latin-1"))
            await self.application(scope, receive_within_limit, send)
        except (InvalidInputError, PayloadTooLargeError) as error:
            await send(
                {
                    "type": "http.response.start",
                    "status": error.status_code,
                    "headers": [(b"content-type", b"application/json")],
                }
            )
            await send({"type": "http.response.body", "body": build_error_response(error).content})


def _require_utf8(content_type: str) -> None:
    """Django would decode with any codec that `content_type` names, even one such as `hex`."""
    try:
        _, parameters = parse_header_parameters(content_type)
    except ValueError as error:
        raise InvalidInputError(fields={"body": ["Content-Type is malformed."]}) from error
    if parameters.get("charset", "utf-8").lower() not in ("utf-8", "utf8"):
        raise InvalidInputError(fields={"body": ["The Content-Type charset must be utf-8."]})
