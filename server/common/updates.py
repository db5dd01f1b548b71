"""Messages to an account's open WebSockets. Delivery is best effort, since clients also poll."""

import logging
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"


def build_update(
    *, book_id: UUID | None = None, cast_id: UUID | None = None, has_balance_changed: bool = False
) -> dict[str, Any]:
    return {
        "bookIds": [str(book_id)] if book_id else [],
        "castIds": [str(cast_id)] if cast_id else [],
        "hasBalanceChanged": has_balance_changed,
    }


def publish_book_update(*, user_id: UUID, book_id: UUID) -> None:
    _publish(user_id, {"type": "send.update", "update": build_update(book_id=book_id)})


def publish_cast_update(*, user_id: UUID, cast_id: UUID) -> None:
    _publish(user_id, {"type": "send.update", "update": build_update(cast_id=cast_id)})


def publish_balance_update(*, user_id: UUID) -> None:
    _publish(user_id, {"type": "send.update", "update": build_update(has_balance_changed=True)})


def publish_session_end(*, user_id: UUID, session_id: UUID) -> None:
    _publish(user_id, {"type": "end.session", "session_id": str(session_id)})


def _publish(user_id: UUID, message: dict[str, Any]) -> None:
    def send_message() -> None:
        try:
            async_to_sync(channel_layers["default"].group_send)(get_group_name(user_id), message)
        except RedisError:
            logger.warning("The channel layer did not accept %s", message["type"], exc_info=True)

    transaction.on_commit(send_message)
