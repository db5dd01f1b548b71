"""Sentences for the subjects of an idea that no slot, premise or item line has named."""

import re
from collections.abc import Sequence

from engines.writing.catalogue import Catalogue
from engines.writing.characters import Character
from engines.writing.grammar import WORD_CLASSES, add_article, get_pronoun_forms, join_names
from engines.writing.outlines import fill_all
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.noun_phrases import OWNER_WORDS
from engines.writing.scripts import Script

MAX_THOUGHT_SUBJECT_COUNT = 3
BARE_NOUNS = WORD_CLASSES["mass_noun"] | WORD_CLASSES["occasion"] | WORD_CLASSES["colour"]
MASS_NOUN_SUFFIXES = ("ness", "ity", "ing", "ism", "ence", "ance", "ics", "ology", "esis")


def get_noun_phrase(subject: Subject, hero: Character) -> str:
    if subject.determiner in OWNER_WORDS:
        return f"{get_pronoun_forms(hero.pronouns)['their']} {subject.label}"
    if subject.determiner == "the":
        return f"the {subject.label}"
    is_uncountable = (
        subject.is_plural
        or not subject.text.islower()
        or subject.noun in BARE_NOUNS
        or subject.noun.endswith(MASS_NOUN_SUFFIXES)
    )
    is_bare = is_uncountable and subject.determiner not in {"a", "an"}
    return subject.label if is_bare else add_article(subject.label)


def contains_term(text: str, term: str) -> bool:
    """Match `term` as whole words. Its last word may be inflected, so "baked" matches "baking"."""
    stem = re.escape(re.sub(r"(?<=\w{3})ing$", "", term))
    return bool(re.search(rf"\b{stem}(?:e?[sd]?|ing)\b", text, re.IGNORECASE))


def is_named(subject: Subject, text: str) -> bool:
    """An abstract subject is named only with its modifiers, since "day" is not "rainy day"."""
    terms = {subject.noun, subject.text} if subject.entry else {subject.label}
    return any(contains_term(text, term) for term in terms)


def write_identities(script: Script, text: str, catalogue: Catalogue) -> list[str]:
    """Return "Zara was a ninja" for each character whose kind is in the idea but not in `text`."""
    characters_by_key = {character.key: character for character in script.casting.characters}
    sentences = []
    for subject in script.subjects:
        character = characters_by_key.get(subject.key)
        if character is None or not subject.text or is_named(subject, text):
            continue
        has_title = character == script.casting.hero and not subject.determiner
        is_unedited = not (subject.name or character.cast_id) and character.noun == subject.noun
        if has_title or is_unedited:
            kind = add_article(" ".join((*subject.modifiers, subject.noun)))
            fields = {"name": character.name, "kind": kind}
            sentences += fill_all(catalogue.spare_lines["identity"], fields, 0)[:1]
    return sentences


def list_unnamed_subjects(script: Script, text: str) -> list[Subject]:
    """Characters are left to `write_identities`."""
    character_keys = {character.key for character in script.casting.characters}
    return [
        subject
        for subject in script.subjects
        if subject.text and subject.key not in character_keys and not is_named(subject, text)
    ]


def write_thought(subjects: Sequence[Subject], script: Script, catalogue: Catalogue) -> list[str]:
    """Return one sentence in which the child thinks about `subjects`, or none if it is empty."""
    hero = script.casting.hero
    labels = [get_noun_phrase(subject, hero) for subject in subjects[:MAX_THOUGHT_SUBJECT_COUNT]]
    if not labels:
        return []
    fields = {"hero": hero.name, "subject": join_names(labels)}
    return fill_all(catalogue.spare_lines["thought"], fields, script.variant_number)[:1]
