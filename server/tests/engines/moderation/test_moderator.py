import tomllib
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engines.moderation.moderator import RuleModerator

IDEAS = tomllib.loads(Path(__file__).with_name("labelled_ideas.toml").read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def moderator():
    return RuleModerator()


def test_flags_every_labelled_unsuitable_idea(moderator):
    assert [idea for idea in IDEAS["unsuitable"] if not moderator.is_flagged(idea)] == []


def test_passes_every_labelled_innocent_idea(moderator):
    assert [idea for idea in IDEAS["innocent"] if moderator.is_flagged(idea)] == []


@pytest.mark.parametrize("text", ["a skilful assistant", "grapes in Essex", "a scrap of burgundy"])
def test_ignores_substrings(moderator, text):
    assert not moderator.is_flagged(text)


@pytest.mark.parametrize("verb", ["stab", "stabs", "stabbed", "stabbing", "shot"])
def test_flags_inflections(moderator, verb):
    assert moderator.is_flagged(f"the goblins {verb} the king")


@pytest.mark.parametrize(
    "word",
    [
        "MURDER",
        "m u r d e r",
        "m.u.r.d.e.r",
        "murd3r",
        "m*rder",
        "muuurder",
        "mur\u200bder",
        "múrder",
    ],
)
def test_flags_disguised_words(moderator, word):
    assert moderator.is_flagged(f"a {word} at the zoo")


def test_reads_curly_apostrophes(moderator):
    assert moderator.is_flagged("he doesn’t want to be alive")


def test_innocent_phrase_does_not_excuse_the_rest(moderator):
    assert moderator.is_flagged("a killer whale kills the diver")


def test_possessive_is_not_a_victim(moderator):
    assert not moderator.is_flagged("Ivo kicks his sister's ball")


def test_rules_do_not_cross_sentences(moderator):
    assert not moderator.is_flagged("What a kick! The boy cheered.")


def test_caring_phrase_clears_a_mild_match(moderator):
    assert not moderator.is_flagged("Ivo kicks his sister and says sorry")


def test_caring_phrase_does_not_clear_a_severe_match(moderator):
    assert moderator.is_flagged("Ivo stabs his sister and says sorry")


@pytest.mark.parametrize("name", ["Dick", "Fanny", "Gun", "Semen", "Killian", "Cassandra", "Phuc"])
def test_passes_given_names(moderator, name):
    assert not moderator.is_flagged(f"{name} and the Paper Moon")


def test_given_name_after_a_determiner_is_a_word(moderator):
    assert moderator.is_flagged("Ivo Finds a Gun")


def test_allowed_name_is_read_as_a_name(moderator):
    assert not moderator.is_flagged("killer's first walk", allowed_names=["Killer"])


def test_allowed_name_can_be_a_victim(moderator):
    assert moderator.is_flagged("they punch zoë", allowed_names=["Zoë"])


@settings(derandomize=True, deadline=None)
@given(prefix=st.text())
def test_no_preceding_text_hides_a_severe_match(moderator, prefix):
    assert moderator.is_flagged(f"{prefix}. They torture him.")
