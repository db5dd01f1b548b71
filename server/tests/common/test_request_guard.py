import json

import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator

from config.asgi import application


@async_to_sync
async def get_messages(scope, first_message, message_count):
    communicator = ApplicationCommunicator(application, scope)
    await communicator.send_input(first_message)
    messages = [await communicator.receive_output(10) for _ in range(message_count)]
    if scope["type"] == "websocket":
        await communicator.send_input({"type": "websocket.disconnect", "code": 1006})
    await communicator.wait(10)
    return messages


def patch_account(parent, *, content_type="application/json"):
    """Send a body with no Content-Length, as a chunked request does. Return the response body."""
    headers = {
        "host": "testserver",
        "authorization": f"Bearer {parent.token}",
        "content-type": content_type,
    }
    scope = {
        "type": "http",
        "method": "PATCH",
        "path": "/account",
        "headers": [(name.encode(), value.encode()) for name, value in headers.items()],
    }
    request = {"type": "http.request", "body": b'{"voiceId": "ash"}'}
    return json.loads(get_messages(scope, request, 2)[1]["body"])


def test_chunked_body_is_read(parent):
    assert patch_account(parent)["voiceId"] == "ash"


@pytest.mark.parametrize("parameter", ["charset=utf-8", "charset=UTF-8", 'charset="utf8"'])
def test_utf8_charset_is_accepted(parent, parameter):
    assert patch_account(parent, content_type=f"application/json; {parameter}")["voiceId"] == "ash"


@pytest.mark.parametrize("parameter", ["charset=hex", "charset=idna", "name*=unknown''%41"])
def test_other_encoding_is_a_validation_error(parent, parameter):
    body = patch_account(parent, content_type=f"application/json; {parameter}")

    assert (body["code"], list(body["fields"])) == ("validation_error", ["body"])


def test_socket_on_an_unknown_path_is_refused(client):
    scope = {"type": "websocket", "path": "/ws/unknown", "headers": []}

    assert get_messages(scope, {"type": "websocket.connect"}, 1) == [{"type": "websocket.close"}]
