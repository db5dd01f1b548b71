"""The only writer of the ledger. Each function locks the balance, re-checks and appends."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import F, OuterRef, QuerySet, Subquery, Sum
from django.shortcuts import get_object_or_404

from common.updates import publish_balance_update
from credits.errors import InsufficientCreditsError
from credits.models import CreditBalance, CreditSource, CreditTransaction, TransactionKind

SIGNUP_CREDIT_COUNT = 10


def lock_balance(*, user_id: UUID) -> CreditBalance:
    """Serialise the account's changes until the transaction ends.

    Take this lock before any lock on one of the account's other rows, to prevent deadlocks.
    """
    return get_object_or_404(CreditBalance.objects.select_for_update(), user_id=user_id)


@transaction.atomic
def grant_signup_credits(*, user_id: UUID) -> None:
    balance = CreditBalance.objects.create(user_id=user_id)
    _append_event(balance, TransactionKind.SIGNUP_GRANT, {CreditSource.FREE: SIGNUP_CREDIT_COUNT})


@transaction.atomic
def grant_pack(*, user_id: UUID, credit_count: int, ref_id: str, description: str) -> None:
    balance = lock_balance(user_id=user_id)
    deltas = {CreditSource.PACK: credit_count}
    _append_event(balance, TransactionKind.PACK, deltas, ref_id, description)


@transaction.atomic
def top_up_subscription(*, user_id: UUID, allowance: int, ref_id: str, description: str) -> None:
    balance = lock_balance(user_id=user_id)
    deltas = {CreditSource.SUBSCRIPTION: max(0, allowance - balance.subscription)}
    _append_event(balance, TransactionKind.SUBSCRIPTION_GRANT, deltas, ref_id, description)


@transaction.atomic
def reserve_credits(*, user_id: UUID, book_id: UUID, credit_count: int, description: str) -> None:
    balance = lock_balance(user_id=user_id)
    if balance.total < credit_count:
        raise InsufficientCreditsError
    deltas = {}
    remaining_count = credit_count
    for source in CreditSource:
        spent_count = min(remaining_count, getattr(balance, source))
        deltas[source] = -spent_count
        remaining_count -= spent_count
    _append_event(balance, TransactionKind.BOOK_RESERVE, deltas, str(book_id), description)


@transaction.atomic
def refund_reservation(*, user_id: UUID, book_id: UUID, description: str) -> None:
    """Return the book's outstanding reservation to its sources. A repeat returns nothing."""
    balance = lock_balance(user_id=user_id)
    sums = _get_book_rows(book_id).values_list("source").annotate(Sum("delta"))
    deltas = {CreditSource(source): -delta_sum for source, delta_sum in sums}
    _append_event(balance, TransactionKind.BOOK_REFUND, deltas, str(book_id), description)


def clear_book_descriptions(*, book_id: UUID) -> None:
    _get_book_rows(book_id).update(description="")


def list_events(*, user_id: UUID) -> QuerySet[CreditTransaction]:
    """Return each event's first row, with the sum of all its rows as `event_delta`."""
    event_delta = (
        CreditTransaction.objects.filter(event_id=OuterRef("id"))
        .values("event_id")
        .annotate(delta_sum=Sum("delta"))
        .values("delta_sum")
    )
    first_rows = CreditTransaction.objects.filter(user_id=user_id, id=F("event_id"))
    return first_rows.annotate(event_delta=Subquery(event_delta))


def _get_book_rows(book_id: UUID) -> QuerySet[CreditTransaction]:
    return CreditTransaction.objects.filter(ref_id=str(book_id))


def _append_event(
    balance: CreditBalance,
    kind: TransactionKind,
    deltas: Mapping[CreditSource, int],
    ref_id: str | None = None,
    description: str = "",
) -> None:
    event_id = uuid4()
    nonzero_deltas = {source: delta for source, delta in deltas.items() if delta}
    for index, (source, delta) in enumerate(nonzero_deltas.items()):
        CreditTransaction.objects.create(
            id=uuid4() if index else event_id,
            event_id=event_id,
            user_id=balance.user_id,
            kind=kind,
            source=source,
            delta=delta,
            ref_id=ref_id,
            description=description,
        )
        setattr(balance, source, getattr(balance, source) + delta)
    balance.save()
    publish_balance_update(user_id=balance.user_id)
