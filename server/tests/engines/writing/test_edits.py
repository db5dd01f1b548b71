from dataclasses import replace

import pytest

from dev.sample_briefs import FAMILY_CAST, build_brief
from engines.writing.bands import get_age_band
from engines.writing.interface import OutlineCharacter

each_age = pytest.mark.parametrize("age", [3, 7, 11])
OWN_PLOT = "A mole digs a tunnel. An owl brings a lantern. Mia lights it. Then the mole sings."


def edit_character(index, **fields):
    def edit(outline):
        characters = list(outline.characters)
        characters[index] = replace(characters[index], **fields)
        return replace(outline, characters=tuple(characters))

    return edit


def remove_character(index):
    return lambda o: replace(o, characters=o.characters[:index] + o.characters[index + 1 :])


def add_characters(*characters):
    return lambda outline: replace(outline, characters=outline.characters + characters)


def edit_setting(setting):
    return lambda outline: replace(outline, setting=setting)


def list_species(story):
    return {figure.appearance.species for page in story.pages for figure in page.scene.characters}


@pytest.mark.parametrize("idea_text", ["a walrus", OWN_PLOT])
def test_renamed_character_has_the_new_name(write_text, idea_text):
    assert "Barnaby" in write_text(idea_text, edit=edit_character(1, name="Barnaby"))


def test_renamed_hero_loses_the_old_name(write_text):
    assert "Mia" not in write_text(OWN_PLOT, edit=edit_character(0, name="Captain Moo"))


def test_new_kind_replaces_the_old_one_in_the_text(write_text):
    text = write_text("a walrus", edit=edit_character(1, description="A purple dragon"))

    assert "purple dragon" in text
    assert "walrus" not in text


def test_new_kind_is_drawn_as_the_outline_shows_it(writer):
    brief = build_brief("a walrus", 4)
    outline = edit_character(1, description="A purple dragon")(writer.write_outline(brief))
    appearance = writer.get_character_appearance(brief, outline.characters[1])

    assert (appearance.species, appearance.coat_color) == ("dragon", "purple")
    assert appearance in [c.appearance for c in writer.write_story(brief, outline).cover.characters]


def test_description_with_no_kind_keeps_the_artwork(write_book):
    story = write_book("a walrus", edit=edit_character(1, description="Loves chasing cats"))

    assert "seal" in list_species(story)


@each_age
@pytest.mark.parametrize(
    ("description", "expected_sentence"),
    [
        ("Loves jam", "Mia loved jam."),
        ("She is very tall.", "Mia was very tall."),
        ("Her boots are red", "Mia’s boots were red."),
        ("A famous explorer", "Mia was a famous explorer."),
    ],
)
def test_description_is_retold(write_text, age, description, expected_sentence):
    text = write_text("a walrus", age, edit=edit_character(0, description=description))

    assert expected_sentence in text


@each_age
def test_removed_friend_is_absent(write_book, age):
    story = write_book("a flamingo with a kite", age, edit=remove_character(1))

    assert not any("flamingo" in page.text for page in story.pages)
    assert "flamingo" not in list_species(story)


def test_removed_character_takes_its_events_out_of_a_retelling(write_text):
    text = write_text(OWN_PLOT, 7, edit=remove_character(2))

    assert "dug a tunnel" in text
    assert "owl" not in text.split()


def test_removed_cast_member_is_absent(write_book):
    story = write_book("a fox", 7, FAMILY_CAST, edit=remove_character(1))

    assert not any("Mum" in page.text for page in story.pages)
    assert "cast-1" not in {c.cast_id for page in story.pages for c in page.scene.characters}


def test_added_character_is_drawn(write_book):
    edit = add_characters(OutlineCharacter("Zed", "A sleepy koala"))

    assert "koala" in list_species(write_book("a walrus", edit=edit))


@each_age
def test_eight_characters_all_have_a_part_in_the_shortest_book(write_text, age):
    edit = add_characters(OutlineCharacter("Zed", "A koala"), OutlineCharacter("Yara", "A pirate"))
    page_count = get_age_band(age).min_page_count
    text = write_text("a walrus", age, FAMILY_CAST, edit=edit, page_count=page_count)

    names = [*(member.name for member in FAMILY_CAST), "walrus", "Zed", "Yara"]
    assert [name for name in names if name not in text] == []


@each_age
def test_new_setting_is_in_the_text(write_text, age):
    text = write_text("a fox", age, edit=edit_setting("Grandma's garden, where it rains jam"))

    assert "Grandma’s garden" in text
    assert "where it rained jam" in text


@each_age
def test_new_setting_is_drawn(write_book, age):
    cover = write_book("a fox", age, edit=edit_setting("A snowy castle at midnight")).cover

    assert (cover.location, cover.time_of_day, cover.weather) == ("castle", "night", "snow")
