import pytest

from dev.stack.client import AccountClient
from dev.stack.stack import run_stack


@pytest.fixture(scope="module")
def stack():
    with run_stack(STALL_TIMEOUT_SECONDS="10") as stack:
        yield stack


@pytest.fixture
def account(stack):
    return AccountClient(stack)
