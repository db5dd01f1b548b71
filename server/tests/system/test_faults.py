"""Faults in real processes. Each ends with a correct ledger and no book left generating."""

import subprocess
import sys

import pytest

from dev.stack.client import AccountClient
from dev.stack.processes import wait_until
from dev.stack.stack import SERVER_DIRECTORY
from tests.support.inspection import list_files

PAID_OUTCOME = ("ready", 2, 2)
REFUNDED_OUTCOME = ("failed", 10, 10)


@pytest.fixture
def book(account):
    """A book with at least one finished page."""
    book = account.confirm_outline(account.create_outline())
    wait_until(lambda: account.get_book(book)["pagesDone"])
    return book


def get_totals(account):
    """Return the balance and the ledger's sum."""
    history = account.call("GET", "/credits/transactions")["results"]
    return account.call("GET", "/account")["creditBalance"], sum(line["delta"] for line in history)


def get_outcome(account, book):
    return account.wait_for_outcome(book)["status"], *get_totals(account)


def restart_service(service):
    service.stop()
    service.start()


def wait_for_earlier_tasks(account):
    """Return once a task that is enqueued now has run, and so all earlier ones have started."""
    member = account.call("POST", "/cast", name="Biscuit", role="pet")
    wait_until(lambda: account.call("GET", f"/cast/{member['id']}")["portraitId"])


def test_worker_killed_mid_book(stack, account, book):
    restart_service(stack.worker)

    assert get_outcome(account, book) == PAID_OUTCOME


def test_task_delivered_twice(stack, account):
    stack.worker.stop()
    book = account.confirm_outline(account.create_outline())
    arguments = ["call", "books.tasks.advance_book", f'--args=["{book["id"]}", 1]']
    command = [sys.executable, "-m", "celery", "-A", "config", *arguments]
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=stack.environment, check=True)
    stack.worker.start()

    assert get_outcome(account, book) == PAID_OUTCOME


def test_redis_down_at_confirm(stack, account):
    outline = account.create_outline()
    stack.redis.stop()
    try:
        book = account.confirm_outline(outline)
    finally:
        stack.redis.start()

    assert get_outcome(account, book) == PAID_OUTCOME


def test_redis_restarted_mid_book(stack, account, book):
    restart_service(stack.redis)

    assert get_outcome(account, book) == PAID_OUTCOME


def test_postgresql_restarted_mid_book(stack, account, book):
    restart_service(stack.postgres)

    assert get_outcome(account, book) == PAID_OUTCOME


def test_storage_failing(stack, account):
    # A file in place of the books directory fails every write, for root too.
    account_directory = stack.media_directory / "accounts" / account.account_id
    account_directory.mkdir(parents=True, exist_ok=True)
    blocking_file = account_directory / "books"
    blocking_file.touch()

    outcome = get_outcome(account, account.confirm_outline(account.create_outline()))
    blocking_file.unlink()

    assert outcome == REFUNDED_OUTCOME


def test_book_deleted_mid_generation(stack, account, book):
    account.call("DELETE", f"/books/{book['id']}")
    wait_for_earlier_tasks(account)

    books_directory = stack.media_directory / "accounts" / account.account_id / "books"
    assert wait_until(lambda: list_files(books_directory) == [])
    assert get_totals(account) == (10, 10)


def test_account_deleted_mid_generation(stack, account, book):
    account.call("DELETE", "/account")
    wait_for_earlier_tasks(AccountClient(stack))

    account_directory = stack.media_directory / "accounts" / account.account_id
    assert wait_until(lambda: list_files(account_directory) == [])


def test_logs_hold_no_code_token_idea_or_name(stack):
    account = AccountClient(stack, child_name="Philippa")
    outline = account.create_outline("a narwhal with a trombone")
    account.wait_for_outcome(account.confirm_outline({**outline, "title": "Philippa [fail]"}))
    wait_until(lambda: "RuntimeError" in stack.read_application_logs())

    logs = stack.read_application_logs()
    secrets = [account.code, account.token, account.email, "narwhal", "Philippa"]
    assert [secret for secret in secrets if secret in logs] == []
