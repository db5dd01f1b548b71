import os
import subprocess
import sys
from dataclasses import replace
from pathlib import Path

import pytest

from dev.sample_briefs import FAMILY_CAST, build_brief, parse_cast
from engines.writing.bands import get_age_band

each_age = pytest.mark.parametrize("age", [3, 7, 11])
OWN_PLOT = "A mole digs a tunnel. He finds a lantern. Mia lights it. Then they eat pancakes."
PRINT_STORY = """
from dev.sample_briefs import FAMILY_CAST, build_brief
from engines.writing.writer import PlotWriter
writer, brief = PlotWriter(), build_brief("a pirate, a hipo and a kite", 7, FAMILY_CAST)
print(ascii(writer.write_story(brief, writer.write_outline(brief))))
"""


@each_age
def test_each_listed_thing_is_in_the_shortest_book(write_text, age):
    page_count = get_age_band(age).min_page_count
    text = write_text("llama, tuba, jelly, skateboard", age, page_count=page_count)

    assert [word for word in ("llama", "tuba", "jelly", "skateboard") if word not in text] == []


def test_parents_framing_is_not_story_text(write_text):
    text = write_text("Help Mia get ready for her baby brother arriving in March", 3)

    assert "baby brother" in text
    assert "get ready for" not in text


@each_age
def test_excluded_creature_is_absent(write_book, age):
    for request_number in range(10):
        story = write_book("a meadow, no rabbits", age, request_id=str(request_number))

        assert not any("rabbit" in page.text for page in story.pages)


def test_branded_name_stays_as_typed(write_text):
    assert "Peppa Pig" in write_text("Peppa Pig at the beach")


def test_cast_member_has_one_appearance_on_every_page(write_book):
    story = write_book("a fox", 7, FAMILY_CAST)
    figures = {(c.cast_id, c.appearance) for page in story.pages for c in page.scene.characters}

    assert {figure for figure in figures if figure[0]} == {
        (m.id, m.appearance) for m in FAMILY_CAST
    }


def test_pet_does_not_talk(write_text):
    text = write_text("a fox", 7, FAMILY_CAST)

    assert "Rex" in text
    assert "said Rex" not in text


def test_name_is_never_read_as_a_template(write_text):
    assert "{friend}<a|b>" in write_text("a fox", members=parse_cast("{friend}<a|b>:child:she"))


def test_retry_changes_the_wording(write_text):
    assert write_text(OWN_PLOT, 7, attempt_number=1) != write_text(OWN_PLOT, 7, attempt_number=2)


def test_story_keeps_its_outlines_plot_after_more_books_are_made(writer):
    brief = build_brief("a fox", 7)
    outline = writer.write_outline(brief)
    later_brief = replace(brief, recent_plot_ids=(outline.plot_id,))

    assert writer.write_story(later_brief, outline) == writer.write_story(brief, outline)


def test_story_is_the_same_in_another_process(writer):
    brief = build_brief("a pirate, a hipo and a kite", 7, FAMILY_CAST)
    result = subprocess.run(
        [sys.executable, "-c", PRINT_STORY],
        cwd=Path(__file__).parents[3],
        env={**os.environ, "PYTHONHASHSEED": "1"},
        capture_output=True,
        text=True,
        check=True,
    )

    assert result.stdout.strip() == ascii(writer.write_story(brief, writer.write_outline(brief)))


def test_named_vehicle_carries_the_cast(write_book):
    story = write_book("a submarine trip with an octopus", 6)

    assert "submarine" in {page.scene.vehicle for page in story.pages}


def test_pet_and_a_grownup_are_at_the_bedside(write_book):
    scene = write_book("a fox", 3, FAMILY_CAST).pages[-1].scene

    assert [figure.cast_id for figure in scene.characters] == ["cast-0", "cast-4", "cast-1"]


def test_parent_who_is_away_does_not_join_in(write_book):
    story = write_book("Mum is going away for work and Sam misses her", 7, FAMILY_CAST)

    assert not any(c.cast_id == "cast-1" for page in story.pages for c in page.scene.characters)


@pytest.mark.parametrize(
    ("idea_text", "expected_phrase"),
    [
        ("red and yellow and blue", "red, yellow and blue"),
        ("a yeti on a rainy day", "rainy day"),
        ("ninja grandmas", "ninja grandma"),
        ("detective Mia and a trophy", "detective"),
    ],
)
def test_subject_that_fills_no_slot_is_named(write_text, idea_text, expected_phrase):
    assert expected_phrase in write_text(idea_text, 7)
