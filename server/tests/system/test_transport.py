"""Behaviour that needs the real ASGI server and Redis."""

import json
from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.inspection import get_error

MEGABYTE = bytes(1024 * 1024)


def open_socket(stack):
    return connect(f"{stack.url.replace('http', 'ws')}/ws/updates", proxy=None)


def test_socket_announces_a_workers_progress(stack, account):
    with open_socket(stack) as socket:
        socket.send(json.dumps({"token": account.token}))
        socket.recv(30)
        book = account.confirm_outline(account.create_outline())
        account.wait_for_outcome(book)
        # Confirmation and generation each announce the book, and each page does so once.
        updates = [json.loads(socket.recv(30)) for _ in range(book["pageCount"] + 4)]

    assert sum(update["bookIds"] == [book["id"]] for update in updates) >= book["pageCount"]


def test_idle_socket_still_receives_updates(stack, account):
    with open_socket(stack) as socket:
        socket.send(json.dumps({"token": account.token}))
        # Reads the pending updates, then idles for longer than the Redis socket timeout.
        with suppress(TimeoutError):
            while True:
                socket.recv(6)

        account.buy_pack()

        assert json.loads(socket.recv(30))["hasBalanceChanged"] is True


def test_socket_with_no_token_is_closed_without_a_message(stack):
    with open_socket(stack) as socket, pytest.raises(ConnectionClosed):
        socket.recv(30)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(account, is_chunked):
    chunks = [MEGABYTE] * 30

    response = account.http.post(
        "/transcribe", content=iter(chunks) if is_chunked else b"".join(chunks)
    )

    assert get_error(response) == (413, "payload_too_large")
