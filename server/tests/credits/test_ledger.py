from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError

from books.lifecycle import Attempt, fail_attempt
from books.models import BookErrorCode
from credits.models import CreditBalance, CreditTransaction
from credits.services import grant_pack, refund_reservation, reserve_credits
from tests.support.concurrency import get_status_codes, run_concurrently
from tests.support.inspection import get_error


def get_sources(parent):
    return CreditBalance.objects.values("subscription", "free", "pack").get(user=parent.user_id)


def reserve_for_new_book(parent, credit_count):
    book_id = uuid4()
    reserve_credits(
        user_id=parent.user_id, book_id=book_id, credit_count=credit_count, description="A book"
    )
    return book_id


@pytest.fixture
def subscriber(parent):
    parent.purchase("pack_30")
    parent.purchase("monthly_120")
    return parent


@pytest.fixture
def failed_book(parent, worker):
    book = parent.create_book(title="[fail-once]")
    worker.run_all()
    return book


@pytest.mark.parametrize(
    ("credit_count", "expected"),
    [
        (100, {"subscription": 20, "free": 10, "pack": 30}),
        (125, {"subscription": 0, "free": 5, "pack": 30}),
        (160, {"subscription": 0, "free": 0, "pack": 0}),
    ],
)
def test_spending_order_is_subscription_free_pack(subscriber, credit_count, expected):
    reserve_for_new_book(subscriber, credit_count)

    assert get_sources(subscriber) == expected


def test_refund_returns_each_part_to_its_source(subscriber):
    book_id = reserve_for_new_book(subscriber, 135)

    refund_reservation(user_id=subscriber.user_id, book_id=book_id, description="")

    assert get_sources(subscriber) == {"subscription": 120, "free": 10, "pack": 30}


def test_history_shows_a_reservation_across_sources_as_one_line(subscriber):
    reserve_for_new_book(subscriber, 135)

    assert [(line["kind"], line["delta"]) for line in subscriber.get_history()] == [
        ("book_reserve", -135),
        ("subscription_grant", 120),
        ("pack", 30),
        ("signup_grant", 10),
    ]


def test_history_pages_hold_every_event_once(clock, parent):
    for _ in range(35):
        clock.shift(timedelta(seconds=1))
        parent.purchase("pack_30")

    first_page = parent.get("/credits/transactions").json()
    second_page = parent.get(first_page["next"]).json()

    assert len({line["id"] for line in first_page["results"] + second_page["results"]}) == 36
    assert second_page["next"] is None


def test_unaffordable_book_changes_nothing(parent):
    response = parent.confirm_outline(parent.create_outline(pageCount=11))

    assert get_error(response) == (402, "insufficient_credits")
    assert parent.get_balance() == 10
    assert parent.get("/books").json()["results"] == []


def test_two_simultaneous_books_with_credit_for_one_give_one_201_and_one_402(parent):
    first, second = parent.create_outline(), parent.create_outline()

    responses = run_concurrently(
        lambda: parent.confirm_outline(first), lambda: parent.confirm_outline(second)
    )

    assert get_status_codes(responses) == [201, 402]
    assert parent.get_balance() == 2


def test_double_tap_makes_one_book_and_charges_once(subscriber):
    outline = subscriber.create_outline()

    responses = run_concurrently(*[lambda: subscriber.confirm_outline(outline)] * 2)

    assert get_status_codes(responses) == [200, 201]
    assert subscriber.get_balance() == 152


def test_repeat_returns_the_book_even_when_the_balance_is_now_too_low(parent):
    outline = parent.create_outline()
    book = parent.confirm_outline(outline).json()

    assert parent.confirm_outline(outline).json()["id"] == book["id"]


def test_failure_refunds_the_book(parent, failed_book):
    line = parent.get_history()[0]

    assert (line["kind"], line["delta"], line["refId"]) == ("book_refund", 8, failed_book["id"])
    assert parent.get_balance() == 10


def test_failure_handler_that_runs_twice_refunds_once(parent):
    attempt = Attempt(parent.create_book()["id"], 1)

    run_concurrently(*[lambda: fail_attempt(attempt, BookErrorCode.TIMED_OUT)] * 2)

    assert parent.get_balance() == 10


def test_retried_book_is_paid_for_once(parent, failed_book, worker):
    parent.post(f"/books/{failed_book['id']}/retry")
    worker.run_all()

    assert parent.get_book(failed_book)["status"] == "ready"
    assert parent.get_balance() == 2


def test_simultaneous_retries_reserve_once(parent, failed_book):
    parent.purchase("pack_30")

    responses = run_concurrently(*[lambda: parent.post(f"/books/{failed_book['id']}/retry")] * 2)

    assert get_status_codes(responses) == [202, 409]
    assert parent.get_balance() == 32


def test_retry_is_refused_once_the_refund_is_spent(parent, failed_book):
    parent.create_book()

    response = parent.post(f"/books/{failed_book['id']}/retry")

    assert get_error(response) == (402, "insufficient_credits")


def test_deleting_an_unfinished_book_refunds_it(parent):
    parent.delete(f"/books/{parent.create_book()['id']}")

    assert parent.get_balance() == 10


def test_deleting_a_failed_book_does_not_refund_it_twice(parent, failed_book):
    parent.delete(f"/books/{failed_book['id']}")

    assert parent.get_balance() == 10


def test_deleting_a_ready_book_refunds_nothing(parent, worker):
    book = parent.create_book()
    worker.run_all()

    parent.delete(f"/books/{book['id']}")

    assert parent.get_balance() == 2


def test_simultaneous_failure_and_deletion_refund_once(parent):
    book = parent.create_book()

    run_concurrently(
        lambda: fail_attempt(Attempt(book["id"], 1), BookErrorCode.TIMED_OUT),
        lambda: parent.delete(f"/books/{book['id']}"),
    )

    assert parent.get_balance() == 10


def test_deleting_a_book_clears_its_title_from_the_history(parent, failed_book):
    parent.delete(f"/books/{failed_book['id']}")

    assert {line["description"] for line in parent.get_history()} == {""}


def test_database_refuses_a_negative_balance(parent):
    with pytest.raises(IntegrityError):
        CreditBalance.objects.update(free=-1)


def test_database_refuses_a_second_signup_grant(parent):
    grant = CreditTransaction.objects.get()
    grant.id = uuid4()

    with pytest.raises(IntegrityError):
        grant.save()


def test_database_refuses_a_second_grant_for_a_store_transaction(parent, other_parent):
    grant_pack(user_id=parent.user_id, credit_count=30, ref_id="hash", description="")

    with pytest.raises(IntegrityError):
        grant_pack(user_id=other_parent.user_id, credit_count=30, ref_id="hash", description="")


@pytest.mark.parametrize("change", [{"delta": 99}, {"description": "Edited"}])
def test_database_refuses_to_edit_the_ledger(parent, change):
    with pytest.raises(IntegrityError):
        CreditTransaction.objects.update(**change)
