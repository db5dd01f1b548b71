from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import default_storage
from django.db import OperationalError

from common.storage import save_file
from tests.support.inspection import get_error


@pytest.fixture
def url(client):
    save_file("accounts/1/narration.m4a", b"0123456789")
    return default_storage.url("accounts/1/narration.m4a")


def test_signed_url_serves_the_file_with_no_token(client, url):
    response = client.get(url)

    assert (response.content, response["Content-Type"]) == (b"0123456789", "audio/mp4")


@pytest.mark.parametrize(
    ("byte_range", "expected"),
    [
        ("bytes=2-4", (206, b"234", "bytes 2-4/10")),
        ("bytes=7-", (206, b"789", "bytes 7-9/10")),
        ("bytes=-2", (206, b"89", "bytes 8-9/10")),
        ("bytes=10-", (416, b"", "bytes */10")),
    ],
)
def test_range_request_gets_that_range(client, url, byte_range, expected):
    response = client.get(url, headers={"Range": byte_range})

    assert (response.status_code, response.content, response["Content-Range"]) == expected


def test_url_expires_after_an_hour(clock, client, url):
    clock.shift(timedelta(minutes=61))

    assert get_error(client.get(url)) == (403, "signature_invalid")


def test_altered_url_is_refused(client, url):
    assert client.get(url.replace("/files/", "/files/x")).status_code == 403


def test_signature_is_refused_on_another_route(client, url):
    assert client.get(url.replace("/files/", "/voices/")).status_code == 403


def test_deleted_file_is_not_found(client, url):
    default_storage.delete("accounts/1/narration.m4a")

    assert get_error(client.get(url)) == (404, "not_found")


@pytest.mark.parametrize("byte_range", ["bytes=-100", "bytes=0-1,5-6"])
def test_long_suffix_or_several_ranges_get_the_whole_file(client, url, byte_range):
    assert client.get(url, headers={"Range": byte_range}).content == b"0123456789"


def test_database_outage_is_a_503(client, parent):
    cover_url = parent.create_outline()["coverUrl"]

    with patch("django.db.models.QuerySet.first", side_effect=OperationalError):
        assert get_error(client.get(cover_url)) == (503, "service_unavailable")


def test_only_the_servers_user_can_read_a_file(url, media_root):
    assert (media_root / "accounts/1/narration.m4a").stat().st_mode & 0o077 == 0
