from dataclasses import replace

import pytest

from dev.sample_briefs import FAMILY_CAST, build_brief
from engines.writing.interface import UnsupportedLanguageError
from engines.writing.selection import split_plot_id

each_age = pytest.mark.parametrize("age", [3, 7, 11])


def write_regenerations(writer, idea_text, age):
    brief = build_brief(idea_text, age)
    return [writer.write_outline(replace(brief, regeneration_count=count)) for count in range(4)]


@each_age
def test_title_names_the_ideas_subject(writer, age):
    assert "Cloud" in writer.write_outline(build_brief("a brave little cloud", age)).title


@each_age
def test_setting_is_the_ideas_place(writer, age):
    assert "Mars" in writer.write_outline(build_brief("a hamster on Mars", age)).setting


def test_characters_are_the_cast_and_then_the_ideas_creature(writer):
    outline = writer.write_outline(build_brief("a grumpy narwhal", 4, FAMILY_CAST))

    assert [c.cast_id for c in outline.characters] == [*(m.id for m in FAMILY_CAST), None]
    assert outline.characters[-1].description.startswith("A grumpy narwhal")


def test_trait_selects_a_plot_about_it(writer):
    briefs = [build_brief("a brave little cloud", 4, seed=str(seed)) for seed in range(20)]

    assert {split_plot_id(writer.write_outline(brief).plot_id)[0] for brief in briefs} == {
        "bossy_wind"
    }


def test_another_language_is_refused(writer):
    with pytest.raises(UnsupportedLanguageError):
        writer.write_outline(build_brief("Un conejo que tiene miedo de la lluvia", 4))


@each_age
def test_regenerations_use_four_plots(writer, age):
    outlines = write_regenerations(writer, "a walrus", age)

    assert len({split_plot_id(outline.plot_id)[0] for outline in outlines}) == 4


@pytest.mark.parametrize(
    "idea_text",
    ["a walrus", "she won't brush her teeth", "Mia finds a key. It opens a box. A frog hops out."],
)
def test_regenerations_differ_in_title_and_characters(writer, idea_text):
    outlines = write_regenerations(writer, idea_text, 4)

    assert len({outline.title for outline in outlines}) == 4
    assert len({outline.characters for outline in outlines}) == 4


@each_age
def test_ten_books_from_one_idea_use_ten_plots(writer, age):
    plot_ids = ()
    for index in range(10):
        brief = replace(build_brief("a rabbit", age, seed=str(index)), recent_plot_ids=plot_ids)
        plot_ids = (writer.write_outline(brief).plot_id, *plot_ids)

    assert len({split_plot_id(plot_id)[0] for plot_id in plot_ids}) == 10


@pytest.mark.parametrize(
    ("idea_text", "expected_species"),
    [("a narwhal", "whale"), ("a puffin", "penguin"), ("Elsa", "human"), ("a snorfle", "monster")],
)
def test_invented_character_has_the_nearest_artwork(writer, idea_text, expected_species):
    brief = build_brief(idea_text, 4)
    character = writer.write_outline(brief).characters[1]

    assert writer.get_character_appearance(brief, character).species == expected_species


def test_creature_with_no_near_artwork_is_not_drawn(writer):
    brief = build_brief("a spider", 4)

    assert writer.get_character_appearance(brief, writer.write_outline(brief).characters[1]) is None


def test_vocabulary_has_single_lower_case_words(writer):
    assert {"narwhal", "trampoline", "guinea", "elsa"} <= writer.get_vocabulary()


@each_age
def test_lesson_asked_for_twice_gives_another_plot(writer, age):
    brief = build_brief("she won't share her toys", age)
    first_id = writer.write_outline(brief).plot_id
    second_id = writer.write_outline(replace(brief, recent_plot_ids=(first_id,))).plot_id

    assert split_plot_id(first_id)[0] != split_plot_id(second_id)[0]
