import pytest

from dev.sample_briefs import SOLO_CAST, build_brief
from engines.writing.parsing.parser import parse_idea


def get_genre(idea_text):
    return parse_idea(idea_text, build_brief(idea_text, 6, SOLO_CAST).cast).genre


@pytest.mark.parametrize(
    ("idea_text", "expected_genre"),
    [
        ("it rains spaghetti", "oddity"),
        ("the day the colours ran away", "missing"),
        ("I am a superhero", "role"),
        ("a submarine trip", "ride"),
        ("pirates and a volcano", "treasure"),
        ("mystery at the lighthouse", "mystery"),
        ("building a treehouse", "building"),
        ("exploring the jungle", "expedition"),
        ("Diwali", "celebration"),
    ],
)
def test_idea_gets_its_genre(idea_text, expected_genre):
    assert get_genre(idea_text) == expected_genre


@pytest.mark.parametrize(
    "idea_text",
    ["the dog ran away", "everyone is mean to me", "I am a big sister", "a fox explores the city"],
)
def test_similar_wording_gets_no_genre(idea_text):
    assert get_genre(idea_text) is None


@pytest.mark.parametrize("age", [3, 6, 10])
def test_missing_topic_is_on_most_pages(write_book, age):
    pages = write_book("the day the colours ran away", age).pages

    assert sum("the colours" in page.text for page in pages) > len(pages) / 2
