"""Random histories of one account, checked against an independent model of what it paid for."""

from datetime import timedelta
from uuid import uuid4

from django.db.models import Sum
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from accounts.models import User
from billing.products import PRODUCTS
from credits.models import CreditBalance, CreditSource, CreditTransaction
from tests.support.parent import Parent


class LedgerMachine(RuleBasedStateMachine):
    receipts = Bundle("receipts")
    books = Bundle("books")

    def __init__(self, worker, clock):
        super().__init__()
        self.worker = worker
        self.clock = clock
        self.parent = Parent.create(f"{uuid4()}@example.com")
        self.child = self.parent.create_member()
        self.granted_count = 10
        self.deleted_ready_cost = 0

    def get_stored_balance(self):
        return CreditBalance.objects.get(user=self.parent.user_id)

    @rule(target=receipts, product_id=st.sampled_from(["pack_30", "monthly_120"]))
    def purchase_or_renew(self, product_id):
        self.clock.shift(1)
        self.granted_count += PRODUCTS[product_id].credit_count
        if product_id == "monthly_120":
            self.granted_count -= min(120, self.get_stored_balance().subscription)
        receipt = (product_id, uuid4())
        assert self.parent.purchase(*receipt).status_code == 200
        return receipt

    @rule(receipt=receipts)
    def replay_receipt(self, receipt):
        assert self.parent.purchase(*receipt).status_code == 200

    @rule(
        target=books,
        page_count=st.integers(6, 12),
        title=st.sampled_from(["Fine", "[fail]", "[fail-once]"]),
    )
    def reserve_book(self, page_count, title):
        is_affordable = self.parent.get_balance() >= page_count
        outline = self.parent.create_outline(self.child, pageCount=page_count)
        response = self.parent.confirm_outline(outline, title=title)
        assert response.status_code == (201 if is_affordable else 402)
        return response.json() if is_affordable else multiple()

    @rule(task_count=st.integers(1, 20))
    def run_tasks(self, task_count):
        for _ in range(task_count):
            self.worker.run_next(min(1, len(self.worker.tasks)))

    @rule(book=books)
    def retry_book(self, book):
        assert self.parent.post(f"/books/{book['id']}/retry").status_code in (202, 402, 409)

    @rule(book=consumes(books))
    def delete_book(self, book):
        if self.parent.get_book(book)["status"] == "ready":
            self.deleted_ready_cost += book["creditCost"]
        assert self.parent.delete(f"/books/{book['id']}").status_code == 204

    @rule(day_count=st.integers(1, 400))
    def pass_time_without_losing_pack_credits(self, day_count):
        pack_count = self.get_stored_balance().pack
        self.clock.shift(timedelta(days=day_count))
        self.parent = Parent.create(User.objects.get(id=self.parent.user_id).email)
        assert self.get_stored_balance().pack == pack_count

    @invariant()
    def check_each_source_is_its_ledger_sum_and_not_negative(self):
        rows = CreditTransaction.objects.filter(user=self.parent.user_id)
        sums = dict(rows.values_list("source").annotate(Sum("delta")))
        balance = self.get_stored_balance()
        for source in CreditSource:
            assert getattr(balance, source) == sums.get(source, 0) >= 0

    @invariant()
    def check_each_book_that_did_not_fail_is_paid_for_once(self):
        books = self.parent.get("/books").json()["results"]
        paid_count = sum(book["creditCost"] for book in books if book["status"] != "failed")
        assert (
            self.parent.get_balance() == self.granted_count - paid_count - self.deleted_ready_cost
        )

    def teardown(self):
        self.worker.take_all()


def test_ledger_stays_consistent_through_any_history(client, worker, clock):
    run_state_machine_as_test(
        lambda: LedgerMachine(worker, clock),
        settings=settings(derandomize=True, deadline=None, max_examples=25, stateful_step_count=25),
    )
