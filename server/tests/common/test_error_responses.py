import logging
from base64 import b64encode
from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework.test import APIClient

from common.log_formatting import RedactingFormatter
from tests.support.inspection import get_error


def post_raw(client, body):
    return client.post("/auth/code", body, content_type="application/json")


def test_health_answers_head_with_no_token(client):
    assert client.head("/health").status_code == 204


def test_unknown_path_uses_the_error_format(client):
    assert get_error(client.get("/books/not-a-uuid")) == (404, "not_found")


def test_unknown_method_uses_the_error_format(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", ["{", "[]", "null", "[" * 30_000, b"\xff", '{"email": "\\ud800"}'])
def test_malformed_json_is_a_validation_error(client, body):
    assert get_error(post_raw(client, body)) == (400, "validation_error")


def test_json_above_64_kb_is_refused(client):
    assert get_error(post_raw(client, " " * 70_000)) == (413, "payload_too_large")


@pytest.mark.parametrize("content", [b"\xff", b"o=-1", b"p=x", b"p=9999-12-31T23:59:59-23:00"])
def test_malformed_cursor_is_a_validation_error(parent, content):
    response = parent.request("get", "/books", {"cursor": b64encode(content).decode()})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["cursor"])


def test_request_for_an_unknown_host_changes_nothing(client, parent):
    headers = {"Authorization": f"Bearer {parent.token}", "Host": "other.example.com"}

    client.post("/cast", {"name": "Bo", "role": "pet"}, format="json", headers=headers)

    assert parent.get("/cast").json() == []


def test_health_answers_a_load_balancer_that_names_no_allowed_host(client):
    assert client.get("/health", headers={"Host": "other.example.com"}).status_code == 204


def test_database_outage_is_a_503(parent):
    with patch("accounts.services.get_account", side_effect=OperationalError):
        assert get_error(parent.get("/account")) == (503, "service_unavailable")


def test_unexpected_error_uses_the_error_format(client):
    with patch("accounts.sign_in.send_code", side_effect=RuntimeError):
        response = APIClient(raise_request_exception=False).post(
            "/auth/code", {"email": "sam@example.com"}, format="json"
        )

    assert get_error(response) == (500, "server_error")


def test_logged_exception_has_its_type_but_not_its_message():
    error = KeyError("Maya")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (KeyError, error, None)})

    assert RedactingFormatter().format(record) == "Failed\nbuiltins.KeyError"


def test_logged_path_omits_a_media_signature():
    record = logging.makeLogRecord({"msg": "Failed: %s", "args": ("/media/files/a:b/photo.jpg",)})

    assert RedactingFormatter().format(record) == "Failed: /media/files/[redacted]/photo.jpg"
