from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from billing.verification import VerifiedReceipt
from dev.sandbox_verifier import SandboxReceiptVerifier
from tests.support.concurrency import get_status_codes, run_concurrently
from tests.support.inspection import get_error
from tests.support.parent import Parent


def patch_verifier(receipt):
    return patch.object(SandboxReceiptVerifier, "verify_receipt", return_value=receipt)


def test_products_are_three_packs_and_a_subscription(parent):
    assert parent.get("/billing/products").json() == [
        {"id": "pack_30", "kind": "pack", "creditCount": 30},
        {"id": "pack_80", "kind": "pack", "creditCount": 80},
        {"id": "pack_200", "kind": "pack", "creditCount": 200},
        {"id": "monthly_120", "kind": "subscription", "creditCount": 120},
    ]


def test_pack_adds_its_credits(parent):
    assert parent.purchase("pack_80").json()["creditBalance"] == 90


def test_repeated_receipt_changes_nothing(parent):
    parent.purchase("pack_30", "first")

    assert parent.purchase("pack_30", "first").json()["creditBalance"] == 40


def test_receipt_sent_twice_at_the_same_moment_is_credited_once(parent):
    responses = run_concurrently(*[lambda: parent.purchase("pack_30", "first")] * 2)

    assert get_status_codes(responses) == [200, 200]
    assert parent.get_balance() == 40


def test_receipt_is_credited_to_one_of_two_simultaneous_accounts(parent, other_parent):
    responses = run_concurrently(
        lambda: parent.purchase("pack_30", "first"),
        lambda: other_parent.purchase("pack_30", "first"),
    )

    assert get_status_codes(responses) == [200, 409]
    assert parent.get_balance() + other_parent.get_balance() == 50


def test_receipt_cannot_be_reused_after_its_account_is_deleted(parent, worker):
    parent.purchase("pack_30", "first")
    parent.delete("/account")
    worker.run_all()

    response = Parent.create("sam@example.com").purchase("pack_30", "first")

    assert get_error(response) == (409, "receipt_already_used")


def test_receipt_that_granted_nothing_still_belongs_to_its_account(parent, other_parent):
    parent.purchase("monthly_120", "first")
    parent.purchase("monthly_120", "second")

    assert other_parent.purchase("monthly_120", "second").status_code == 409


def test_unconfirmed_receipt_is_refused(parent):
    body = {"platform": "sandbox", "productId": "pack_30", "receipt": "forged"}

    assert get_error(parent.post("/billing/verify", body)) == (400, "receipt_invalid")


def test_receipt_for_another_product_is_refused(parent):
    with patch_verifier(VerifiedReceipt("pack_30", "first")):
        assert get_error(parent.purchase("pack_200")) == (400, "receipt_invalid")


def test_server_with_no_verifier_accepts_no_receipt(parent, settings):
    settings.RECEIPT_VERIFIER = None

    assert get_error(parent.purchase("pack_30")) == (503, "billing_unavailable")


def test_renewal_tops_up_to_the_allowance(clock, parent):
    parent.purchase("monthly_120")
    parent.create_book()
    clock.shift(timedelta(days=30))

    assert parent.purchase("monthly_120").json()["subscriptionCreditBalance"] == 120


def test_restored_older_receipt_is_not_a_renewal(parent):
    parent.purchase("monthly_120")
    parent.create_book()

    with patch_verifier(VerifiedReceipt("monthly_120", "older", timezone.now())):
        account = parent.purchase("monthly_120").json()

    assert (account["subscriptionCreditBalance"], account["subscriptionStatus"]) == (112, "active")


def test_new_account_has_no_subscription(parent):
    assert parent.get("/account").json()["subscriptionStatus"] == "none"


@pytest.mark.parametrize(
    ("day_count", "expected"), [(29, "active"), (30, "grace"), (36, "grace"), (37, "expired")]
)
def test_subscription_status_follows_the_dates(clock, parent, day_count, expected):
    parent.purchase("monthly_120")
    clock.shift(timedelta(days=day_count))

    assert parent.get("/account").json()["subscriptionStatus"] == expected


def test_credits_left_at_expiry_stay_usable(clock, parent):
    parent.purchase("monthly_120")
    clock.shift(timedelta(days=60))

    parent.create_book()

    assert parent.get("/account").json()["subscriptionCreditBalance"] == 112
