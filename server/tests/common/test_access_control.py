"""Every operation in the OpenAPI file, called with no token and with another account's ids."""

import pytest
import yaml
from django.conf import settings

from tests.support.images import encode_image
from tests.support.inspection import get_error

PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify"}
SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
OPERATIONS = [
    (method, path)
    for path, methods in SCHEMA["paths"].items()
    for method in methods
    if path not in PUBLIC_PATHS
]


@pytest.fixture
def ids(parent, worker):
    child = parent.create_member()
    book = parent.create_book(child)
    worker.run_all()
    return {"memberId": child["id"], "bookId": book["id"], "requestId": book["requestId"]}


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_operation_requires_a_token(client, method, path):
    any_id = "00000000-0000-4000-8000-000000000000"
    url = path.format(memberId=any_id, bookId=any_id, requestId=any_id)

    assert get_error(getattr(client, method)(url)) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), [item for item in OPERATIONS if "{" in item[1]])
def test_another_accounts_id_in_a_path_is_not_found(other_parent, ids, method, path):
    url = path.format(**ids)
    if path.endswith("/photo"):
        response = other_parent.upload(url, "photo", encode_image())
    else:
        response = other_parent.request(method, url, {"title": "Mine"})

    assert get_error(response) == (404, "not_found")


def test_another_accounts_child_cannot_be_the_hero(other_parent, ids):
    assert get_error(other_parent.request_outline({"id": ids["memberId"]})) == (404, "not_found")


def test_another_accounts_member_cannot_star(other_parent, ids):
    assert get_error(other_parent.request_outline(castIds=[ids["memberId"]])) == (404, "not_found")


def test_another_accounts_outline_cannot_be_confirmed(parent, other_parent):
    assert get_error(other_parent.confirm_outline(parent.create_outline())) == (404, "not_found")


def test_lists_hold_only_the_accounts_own_rows(other_parent, ids):
    assert other_parent.get("/cast").json() == []
    assert other_parent.get("/books").json()["results"] == []
    assert len(other_parent.get_history()) == 1


def test_responses_stay_out_of_http_caches(parent):
    assert parent.get("/cast")["Cache-Control"] == "no-store"
