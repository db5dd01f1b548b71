import json
from contextlib import asynccontextmanager

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator

from accounts.consumers import UpdatesConsumer
from tests.support.parent import Parent

UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}


@asynccontextmanager
async def open_socket(first_message):
    socket = ApplicationCommunicator(UpdatesConsumer.as_asgi(), {"type": "websocket"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(10)
    await socket.send_input({"type": "websocket.receive", "text": first_message})
    yield socket
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(10)


@async_to_sync
async def get_first_reply(first_message):
    async with open_socket(first_message) as socket:
        return await socket.receive_output(10)


@async_to_sync
async def get_reply_after(parent, *actions):
    """Return the first message that `parent` receives after `actions` have run."""
    async with open_socket(json.dumps({"token": parent.token})) as socket:
        await socket.receive_output(10)
        for action in actions:
            await sync_to_async(action)()
        return await socket.receive_output(10)


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "[]", "text", '{"token": null}'])
def test_invalid_first_message_closes_the_socket(client, message):
    assert get_first_reply(message) == UNAUTHENTICATED_CLOSE


def test_book_progress_is_announced(parent, worker):
    outline = parent.create_outline()
    worker.run_all()
    book = parent.confirm_outline(outline).json()

    reply = get_reply_after(parent, worker.run_next)

    assert json.loads(reply["text"])["bookIds"] == [book["id"]]


def test_another_accounts_change_is_not_announced(parent, other_parent):
    reply = get_reply_after(parent, other_parent.create_member, lambda: parent.purchase("pack_30"))

    assert json.loads(reply["text"]) == {"bookIds": [], "castIds": [], "hasBalanceChanged": True}


def test_sign_out_closes_the_socket(parent):
    assert get_reply_after(parent, lambda: parent.post("/auth/sign-out")) == UNAUTHENTICATED_CLOSE


def test_account_deletion_on_another_phone_closes_the_socket(parent):
    second_phone = Parent.create("sam@example.com")

    reply = get_reply_after(parent, lambda: second_phone.delete("/account"))

    assert reply == UNAUTHENTICATED_CLOSE


@async_to_sync
async def get_replies(*messages):
    async with open_socket(messages[0]) as socket:
        for message in messages[1:]:
            await socket.send_input({"type": "websocket.receive", "text": message})
    return [socket.output_queue.get_nowait() for _ in range(socket.output_queue.qsize())]


def test_refused_socket_ignores_the_messages_that_were_in_transit(parent):
    replies = get_replies("text", "text", json.dumps({"token": parent.token}))

    assert replies == [UNAUTHENTICATED_CLOSE]
