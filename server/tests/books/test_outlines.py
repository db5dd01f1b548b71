from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from books.models import StoryRequest
from books.tasks import purge_abandoned_requests
from dev.fixture_engines import FixtureWriter
from engines.writing.interface import UnsupportedLanguageError
from tests.support.inspection import get_error


def regenerate_outline(parent, outline):
    return parent.post(f"/outline/{outline['requestId']}/regenerate")


def test_outline_is_free(parent):
    parent.create_outline()

    assert parent.get_balance() == 10


def test_outline_marks_the_child_as_the_hero(parent):
    child = parent.create_member()

    characters = parent.create_outline(child, castIds=[child["id"]])["characters"]

    assert [item["castId"] for item in characters if item["isHero"]] == [child["id"]]


def test_outline_prices_every_allowed_length(parent):
    options = parent.create_outline(parent.create_member(age=6))["lengthOptions"]

    assert options == [{"pageCount": count, "creditCost": count} for count in range(8, 17)]


def test_outline_pictures_are_drawn_on_request(parent, client):
    outline = parent.create_outline()

    urls = [outline["coverUrl"], outline["characters"][0]["portraitUrl"]]
    assert [client.get(url)["Content-Type"] for url in urls] == ["image/webp"] * 2


@pytest.mark.parametrize(
    "change",
    [{"ideaText": " ab "}, {"ideaText": "x" * 1001}, {"pageCount": 5}, {"pageCount": 13}],
)
def test_input_outside_its_limits_is_refused(parent, change):
    assert list(parent.request_outline(**change).json()["fields"]) == list(change)


def test_hero_must_be_a_child(parent):
    response = parent.request_outline(parent.create_member(role="pet"))

    assert list(response.json()["fields"]) == ["childId"]


def test_sixth_member_is_refused(parent):
    cast_ids = [parent.create_member()["id"] for _ in range(5)]

    assert list(parent.request_outline(castIds=cast_ids).json()["fields"]) == ["castIds"]


def test_flagged_idea_is_not_stored(parent):
    assert get_error(parent.request_outline(ideaText="unsuitable")) == (422, "flagged")
    assert not StoryRequest.objects.exists()


def test_idea_in_another_language_is_refused(parent):
    with patch.object(FixtureWriter, "write_outline", side_effect=UnsupportedLanguageError):
        assert get_error(parent.request_outline()) == (422, "language_unsupported")


def test_regeneration_replaces_the_outline(parent):
    outline = parent.create_outline()

    assert regenerate_outline(parent, outline).json()["title"] != outline["title"]


def test_regeneration_lowers_the_remaining_count(parent):
    assert (
        regenerate_outline(parent, parent.create_outline()).json()["remainingRegenerationCount"]
        == 2
    )


def test_fourth_regeneration_is_refused(parent):
    outline = parent.create_outline()

    assert [regenerate_outline(parent, outline).status_code for _ in range(4)] == [
        200,
        200,
        200,
        409,
    ]


def test_confirmed_outline_cannot_be_regenerated(parent):
    assert get_error(regenerate_outline(parent, parent.create_book())) == (
        409,
        "regeneration_limit",
    )


def test_writer_is_told_the_heros_recent_plots(parent):
    child = parent.create_member()
    parent.create_book(child)

    outline = parent.create_outline(child)

    assert StoryRequest.objects.get(id=outline["requestId"]).recent_plot_ids == ["plot-0"]


def test_only_unconfirmed_requests_are_purged_after_a_week(clock, parent):
    book = parent.create_book()
    parent.create_outline()
    clock.shift(timedelta(days=8))

    purge_abandoned_requests()

    assert str(StoryRequest.objects.get().id) == book["requestId"]


@pytest.mark.parametrize("field", ["title", "setting"])
def test_flagged_edit_is_named(parent, field):
    response = parent.confirm_outline(parent.create_outline(), **{field: "unsuitable"})

    assert list(response.json()["fields"]) == [field]


def test_flagged_edit_costs_nothing(parent):
    parent.confirm_outline(parent.create_outline(), title="unsuitable")

    assert parent.get_balance() == 10


@pytest.mark.parametrize(
    ("character", "expected_field"),
    [
        ({"name": "Bo", "description": "unsuitable"}, "characters.2.description"),
        ({"name": "unsuitable"}, "characters.2.name"),
        ({"name": ""}, "characters.2.name"),
        ({"name": "Bo", "castId": str(uuid4())}, "characters"),
    ],
)
def test_invalid_added_character_is_named(parent, character, expected_field):
    outline = parent.create_outline()

    response = parent.confirm_outline(outline, characters=[*outline["characters"], character])

    assert list(response.json()["fields"]) == [expected_field]


def test_hero_cannot_be_removed(parent):
    response = parent.confirm_outline(parent.create_outline(), characters=[{"name": "Bo"}])

    assert get_error(response) == (400, "validation_error")


def test_shorter_book_can_be_chosen_at_confirmation(parent):
    book = parent.create_book(parent.create_member(age=6), pageCount=10)

    assert (book["pageCount"], book["creditCost"]) == (10, 10)
