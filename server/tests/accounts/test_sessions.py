from datetime import timedelta

import pytest

from accounts.tasks import purge_expired_credentials
from tests.support.inspection import get_error
from tests.support.parent import Parent


def refresh_token(parent):
    return Parent(parent.post("/auth/refresh").json()["token"])


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_lasts_ninety_days(clock, parent, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert parent.get("/account").status_code == expected_status


def test_refresh_extends_the_session(clock, parent):
    clock.shift(timedelta(days=80))
    refreshed = refresh_token(parent)
    clock.shift(timedelta(days=80))
    purge_expired_credentials()

    assert refreshed.get("/account").status_code == 200


def test_earlier_token_survives_a_refresh_whose_response_was_lost(parent):
    refresh_token(parent)

    assert parent.get("/account").status_code == 200


def test_sign_out_ends_every_token_of_that_session(clock, parent):
    clock.shift(60)
    refresh_token(parent).post("/auth/sign-out")

    assert get_error(parent.get("/account")) == (401, "not_authenticated")


def test_sign_out_leaves_another_phone_signed_in(parent):
    second_phone = Parent.create("sam@example.com")

    parent.post("/auth/sign-out")

    assert second_phone.get("/account").status_code == 200


def test_altered_token_is_refused(parent, other_parent):
    signature = other_parent.token.rpartition(".")[2]
    altered = Parent(f"{parent.token.rpartition('.')[0]}.{signature}")

    assert get_error(altered.get("/account")) == (401, "not_authenticated")
