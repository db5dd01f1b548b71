from uuid import uuid4

import pytest

from tests.support.inspection import get_error


@pytest.mark.parametrize("name", ["Zoë", "D’Arcy", "美咲", "<b>O'Neil</b>", "x" * 30])
def test_name_survives_unchanged(parent, name):
    assert parent.get_member(parent.create_member(name=name))["name"] == name


@pytest.mark.parametrize(
    "typed",
    [
        "  Zoë   Mae ",
        "Zoe\u0308 Mae",
        "Zoë\u00a0Mae\u200b",
        "Zoë\nMae",
        "Zoë Mae\ufffc",
        "Zoe\u200b\u0308 Mae\x9d",
    ],
)
def test_name_as_typed_equals_the_clean_name(parent, typed):
    assert parent.create_member(name=typed)["name"] == "Zoë Mae"


@pytest.mark.parametrize("name", ["", "  ", "\u200b", "x" * 31])
def test_invalid_name_is_refused(parent, name):
    assert list(parent.add_member(name=name).json()["fields"]) == ["name"]


@pytest.mark.parametrize(
    ("role", "age"), [("child", 1), ("child", 13), ("child", None), ("sibling", 18)]
)
def test_age_outside_the_roles_range_is_refused(parent, role, age):
    assert list(parent.add_member(role=role, age=age).json()["fields"]) == ["age"]


def test_changing_to_an_adult_role_clears_the_age(parent):
    member = parent.create_member()

    assert parent.patch(f"/cast/{member['id']}", {"role": "parent"}).json()["age"] is None


def test_pronouns_default_to_they(parent):
    assert parent.create_member()["pronouns"] == "they"


@pytest.mark.parametrize(
    ("role", "age", "expected"),
    [
        ("child", 4, (6, 8, 12)),
        ("child", 5, (8, 12, 16)),
        ("sibling", 9, (12, 16, 20)),
        ("sibling", 0, (None, None, None)),
        ("sibling", 13, (None, None, None)),
        ("pet", None, (None, None, None)),
    ],
)
def test_page_counts_follow_the_age(parent, role, age, expected):
    member = parent.create_member(role=role, age=age)

    assert (member["minPageCount"], member["defaultPageCount"], member["maxPageCount"]) == expected


def test_flagged_note_is_refused(parent):
    response = parent.add_member(appearanceNote="unsuitable")

    assert get_error(response) == (422, "flagged")
    assert list(response.json()["fields"]) == ["appearanceNote"]


def test_repeated_request_adds_one_member(parent):
    member_id = str(uuid4())
    parent.create_member(id=member_id)

    assert parent.add_member(id=member_id).status_code == 200
    assert len(parent.get("/cast").json()) == 1


def test_another_accounts_member_id_cannot_be_reused(parent, other_parent):
    member = other_parent.create_member()

    assert get_error(parent.add_member(id=member["id"], name="Theo")) == (404, "not_found")


def test_thirty_first_member_is_refused(parent):
    for _ in range(30):
        parent.create_member()

    assert get_error(parent.add_member()) == (409, "cast_limit")


def test_members_wear_different_colours_by_default(parent):
    members = [parent.create_member() for _ in range(5)]

    assert len({member["appearance"]["outfitColor"] for member in members}) == 5
