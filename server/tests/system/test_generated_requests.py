"""Valid and invalid requests generated from the OpenAPI file by Schemathesis."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.stack.client import AccountClient

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
INVALID_VALUES = ["a\0b", "\ud800", "x" * 5000, "x" * 70_000, 10**30, -1, 1.5, True, None, [], {}]

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")


@pytest.fixture
def ids(account):
    """Real ids, so that requests get past the look-up and reach each rule."""
    account.buy_pack()
    book = account.confirm_outline(account.create_outline())
    return {
        "memberId": account.child["id"],
        "childId": account.child["id"],
        "bookId": book["id"],
        "requestId": account.create_outline()["requestId"],
    }


def send_case(case, stack, account):
    headers = {"Authorization": f"Bearer {account.token}"}
    case.call_and_validate(base_url=stack.url, headers=headers, checks=CHECKS)


@schema.parametrize()
@settings(derandomize=True, deadline=None, max_examples=25, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, stack, account, ids):
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update({name: ids[name] for name in ids.keys() & values.keys()})

    send_case(case, stack, account)


def test_wrong_value_in_any_field_gives_a_documented_response(stack):
    account = AccountClient(stack)
    member = {"name": "Theo", "role": "child", "age": 6, "pronouns": "he", "appearanceNote": ""}
    idea = {"ideaText": "an owl", "childId": account.child["id"], "castIds": [], "pageCount": 8}
    valid_bodies = {
        ("POST", "/auth/verify"): {"email": "sam@example.com", "code": "123456"},
        ("PATCH", "/account"): {"voiceId": "ash", "narrationSpeed": 1},
        ("POST", "/cast"): member,
        ("POST", "/outline"): idea,
        ("POST", "/books"): account.create_outline(),
        ("POST", "/billing/verify"): {"platform": "ios", "productId": "pack_30", "receipt": "r"},
    }

    for (method, path), body in valid_bodies.items():
        for field in body:
            for value in INVALID_VALUES:
                case = schema[path][method].Case(
                    body={**body, field: value}, media_type="application/json"
                )
                send_case(case, stack, account)
