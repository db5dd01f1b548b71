import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from dev.readability import get_reading_grade
from dev.story_measures import (
    SampleBook,
    SampleIdea,
    find_missing_keywords,
    is_pasted,
    list_shared_fractions,
)


def build_book(text, idea_text="", keywords=()):
    return SampleBook(SampleIdea(idea_text, 4, "", keywords), (text,))


def test_grade_follows_the_flesch_kincaid_formula():
    assert get_reading_grade("The cat sat on the mat.") == pytest.approx(-1.45)


def test_keyword_matches_an_inflection_but_not_a_substring():
    book = build_book("The mice danced in a catalogue.", keywords=("mouse", "dance", "cat"))

    assert find_missing_keywords(book) == ["cat"]


def test_verbatim_idea_counts_as_pasted():
    assert is_pasted(build_book("A hen who wants to fly came.", "a hen who wants to fly"))


def test_shared_fraction_is_of_the_shorter_book():
    assert list_shared_fractions([build_book("One. Two."), build_book("One. Six. Ten.")]) == [0.5]


def test_command_reports_a_missing_keyword(tmp_path):
    path = tmp_path / "ideas.json"
    path.write_text(json.dumps([{"idea": "a yak", "age": 4, "expectedKeywords": ["zeppelin"]}]))
    output = StringIO()

    call_command("measure_stories", path, stdout=output)

    assert "zeppelin: a yak" in output.getvalue()


def test_command_names_an_unreadable_file(tmp_path):
    with pytest.raises(CommandError, match=r"missing\.json"):
        call_command("measure_stories", tmp_path / "missing.json")
