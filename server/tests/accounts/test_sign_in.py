import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.db import connection
from rest_framework.test import APIClient
from rest_framework.throttling import ScopedRateThrottle

from accounts.models import SignInChallenge
from accounts.tasks import purge_expired_credentials
from config import settings as production_settings
from tests.support.concurrency import get_status_codes, run_concurrently
from tests.support.inspection import get_error
from tests.support.parent import Parent

pytestmark = pytest.mark.usefixtures("client")

EMAIL = "sam@example.com"
RESEND_INTERVAL = timedelta(seconds=30)


def request_code(email=EMAIL, **headers):
    return APIClient().post("/auth/code", {"email": email}, format="json", headers=headers)


def receive_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def submit_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, format="json")


def submit_wrong_codes(code, count):
    return [submit_code(f"{(int(code) + 1) % 10**6:06}") for _ in range(count)]


def test_first_sign_in_creates_an_account_with_ten_credits():
    result = submit_code(receive_code()).json()

    assert result["isNew"] is True
    assert Parent(result["token"]).get_balance() == 10


def test_second_sign_in_grants_no_more_credits(parent):
    result = submit_code(receive_code()).json()

    assert result["isNew"] is False
    assert parent.get_balance() == 10


@pytest.mark.parametrize(
    "typed",
    [" Sam@Example.com ", "sam@example.com\n", "\u200bSAM@example.com", "sam＠ｅxample.com"],
)
def test_address_as_typed_reaches_the_same_account(parent, typed):
    result = submit_code(receive_code(typed), typed).json()

    assert result["accountId"] == str(parent.user_id)


@pytest.mark.parametrize(
    "address", ["", "sam", "sam@", "a@b.com\nBcc: c@d.com", "a\0@b.com", "a@b\ufffd.com"]
)
def test_invalid_address_is_refused(address):
    assert "email" in request_code(address).json()["fields"]


def test_known_and_unknown_addresses_get_the_same_response(parent):
    known, unknown = request_code(), request_code("new@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_message_has_the_code_in_text_and_html():
    code = receive_code()

    html, content_type = mail.outbox[0].alternatives[0]
    assert content_type == "text/html"
    assert code in html


def test_code_is_not_stored_in_plain_text():
    code = receive_code()

    assert code not in SignInChallenge.objects.get().code_hash


def test_code_with_a_leading_zero_works():
    with patch("secrets.randbelow", return_value=12345):
        assert receive_code() == "012345"

    assert submit_code("012345").status_code == 200


@pytest.mark.parametrize(
    "pasted", ["123 456", " 123456\n", "123-456", "123\u00a0456", "１２３４５６"]
)
def test_pasted_code_works(pasted):
    with patch("secrets.randbelow", return_value=123456):
        request_code()

    assert submit_code(pasted).status_code == 200


def test_wrong_code_is_refused():
    assert get_error(submit_wrong_codes(receive_code(), 1)[0]) == (400, "code_invalid")


def test_code_is_refused_for_another_address():
    assert get_error(submit_code(receive_code(), "alex@example.com")) == (400, "code_invalid")


def test_code_works_once():
    code = receive_code()
    submit_code(code)

    assert get_error(submit_code(code)) == (400, "code_invalid")


def test_code_works_once_when_sent_twice_at_the_same_moment():
    code = receive_code()

    responses = run_concurrently(lambda: submit_code(code), lambda: submit_code(code))

    assert get_status_codes(responses) == [200, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(clock, age_seconds, expected_status):
    code = receive_code()
    clock.shift(age_seconds)

    assert submit_code(code).status_code == expected_status


def test_resend_replaces_the_code(clock):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code()
        clock.shift(RESEND_INTERVAL)
        request_code()

    assert [submit_code(code).status_code for code in ("111111", "222222")] == [400, 200]


def test_resend_inside_thirty_seconds_reports_the_remaining_time(clock):
    request_code()
    clock.shift(12)

    response = request_code()

    assert get_error(response) == (429, "resend_throttled")
    assert response["Retry-After"] == "18"


def test_simultaneous_first_requests_send_one_message():
    responses = run_concurrently(request_code, request_code)

    assert get_status_codes(responses) == [204, 429]
    assert len(mail.outbox) == 1


def test_eleventh_code_in_an_hour_is_refused(clock):
    for _ in range(10):
        receive_code()
        clock.shift(RESEND_INTERVAL)

    assert request_code()["Retry-After"] == str(55 * 60)


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_attempts_end_a_code(failure_count, expected_status):
    code = receive_code()
    submit_wrong_codes(code, failure_count)

    assert submit_code(code).status_code == expected_status


def test_resend_does_not_reset_the_hourly_failure_count(clock):
    for _ in range(2):
        submit_wrong_codes(receive_code(), 5)
        clock.shift(RESEND_INTERVAL)

    assert get_error(submit_code(receive_code())) == (429, "too_many_attempts")


def test_failures_stop_counting_after_an_hour(clock):
    submit_wrong_codes(receive_code(), 10)
    clock.shift(timedelta(hours=1))

    assert submit_code(receive_code()).status_code == 200


def test_simultaneous_wrong_attempts_are_all_counted():
    code = receive_code()

    run_concurrently(*[lambda: submit_wrong_codes(code, 1)] * 5)

    assert get_error(submit_code(code)) == (400, "code_invalid")


@pytest.mark.parametrize("failure", [ConnectionRefusedError, SMTPServerDisconnected, TimeoutError])
def test_smtp_outage_gives_a_clear_error(failure):
    with patch("accounts.sign_in.send_mail", side_effect=failure):
        assert get_error(request_code()) == (503, "mail_unavailable")


def test_smtp_outage_allows_an_immediate_resend():
    with patch("accounts.sign_in.send_mail", side_effect=ConnectionRefusedError):
        request_code()

    assert submit_code(receive_code()).status_code == 200


def test_smtp_outage_keeps_the_earlier_code_valid(clock):
    code = receive_code()
    clock.shift(RESEND_INTERVAL)
    with patch("accounts.sign_in.send_mail", side_effect=ConnectionRefusedError):
        request_code()

    assert submit_code(code).status_code == 200


def test_slow_mail_server_holds_no_database_connection():
    held_connections = []

    with patch("accounts.sign_in.send_mail") as send_mail:
        send_mail.side_effect = lambda **options: held_connections.append(connection.connection)
        request_code()

    assert held_connections == [None]


def test_smtp_outage_does_not_revive_an_ended_code(clock):
    code = receive_code()
    submit_wrong_codes(code, 5)
    clock.shift(RESEND_INTERVAL)
    with patch("accounts.sign_in.send_mail", side_effect=ConnectionRefusedError):
        request_code()

    assert get_error(submit_code(code)) == (400, "code_invalid")


def test_one_ip_address_gets_twenty_requests_a_minute_whatever_it_forwards(clock, monkeypatch):
    rates = production_settings.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]
    monkeypatch.setattr(ScopedRateThrottle, "THROTTLE_RATES", rates)

    responses = [
        request_code(f"parent{index}@example.com", x_forwarded_for=f"192.0.2.{index}")
        for index in range(21)
    ]

    assert get_status_codes(responses) == [204] * 20 + [429]


def test_address_is_forgotten_once_its_limits_have_lapsed(clock):
    request_code()
    clock.shift(timedelta(minutes=61))

    purge_expired_credentials()

    assert not SignInChallenge.objects.exists()
