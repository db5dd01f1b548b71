"""The script of a book that follows one of the catalogue's plots."""

from collections.abc import Sequence
from dataclasses import replace

from engines.writing.casting import Casting, build_default_subject
from engines.writing.catalogue import Catalogue
from engines.writing.characters import Character, build_invented_character
from engines.writing.event_text import find_break_index, list_event_words, write_sentence
from engines.writing.grammar import add_article, join_names
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import CHARACTERS, NOUN_CATEGORIES, TERMS, CharacterEntry
from engines.writing.outlines import fill_all
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.plots import Extra, Plot
from engines.writing.scripts import Script, ScriptPage

SPARE_LOCALS = ("mouse", "snail", "ladybird", "duck")
SPARE_EXTRA_NAMES = ("Marlo", "Indy", "Sunny")
MAX_THOUGHT_COUNT = 3


def build_extra(extra: Extra, casting: Casting, idea: ParsedIdea, seed: str) -> Character:
    taken_nouns = idea.excluded_words | {character.noun for character in casting.characters}
    kind = extra.kind
    if kind == "local":
        locals_ = (getattr(casting.place.entry, "local", ""), *SPARE_LOCALS)
        kind = next((noun for noun in locals_ if noun not in taken_nouns), locals_[0])
    subject = replace(build_default_subject("friend", kind), pronouns=extra.pronouns)
    if kind == "baby" and idea.topic in CHARACTERS:
        subject = replace(subject, entry=CHARACTERS[idea.topic])
    taken_names = {character.name for character in casting.characters}
    names = [name for name in (extra.name, *SPARE_EXTRA_NAMES) if name not in taken_names]
    name = next(iter(names), None) or f"the {subject.noun}"
    return build_invented_character(extra.id, name, subject, f"{seed}/{extra.id}")


def write_premise(idea: ParsedIdea, casting: Casting, max_word_count: int) -> list[str]:
    is_goal_told = casting.goal is not None and casting.goal == idea.goal and idea.is_goal_stated
    sentences = []
    for event in idea.events[is_goal_told:]:
        words = list_event_words(event, casting.characters, is_introduced=True)
        if words[0] in {"a", "an"}:
            words[0] = "the"
        sentences.append(write_sentence(words[: find_break_index(words, max_word_count)]))
    return sentences


def list_unused_subjects(idea: ParsedIdea, casting: Casting) -> list[Subject]:
    character_keys = {character.key for character in casting.characters}
    used_nouns = {s.noun for s in (casting.place, casting.thing, casting.activity) if s}
    return [
        subject
        for subject in idea.subjects
        if subject.key not in character_keys and subject.noun not in used_nouns
    ]


def write_thought(
    subjects: Sequence[Subject], casting: Casting, catalogue: Catalogue, offset: int
) -> list[str]:
    """Return a sentence for abstract nouns, such as "summer", which no slot or line can use."""
    labels = [
        add_article(subject.label) if subject.noun in TERMS else subject.label
        for subject in subjects[:MAX_THOUGHT_COUNT]
    ]
    if not labels:
        return []
    fields = {"hero": casting.hero.name, "subject": join_names(labels)}
    return fill_all(catalogue.spare_lines["thought"], fields, offset)[:1]


def build_plot_script(
    brief: StoryBrief,
    idea: ParsedIdea,
    plot: Plot,
    casting: Casting,
    catalogue: Catalogue,
    variant_number: int,
) -> Script:
    premise = write_premise(idea, casting, catalogue.band.max_note_word_count)
    pages = [page for page in plot.pages if page.min_page_count <= brief.page_count]
    told_text = " ".join((*premise, casting.goal or "", casting.topic or "")).lower()
    items, abstractions = [], []
    for subject in list_unused_subjects(idea, casting):
        is_told = subject.text.lower() in told_text
        is_playable = subject.noun in TERMS and not isinstance(subject.entry, CharacterEntry)
        is_in_goal = subject.text.lower() in (idea.goal or "").lower()
        if subject.entry and (not is_told or (is_playable and not plot.lessons and not is_in_goal)):
            items.append(subject)
        elif not is_told and not idea.lesson and subject.text:
            is_in_plot = any(f" {subject.noun}" in page.texts[0] for page in pages)
            abstractions += [] if is_in_plot and subject.noun in NOUN_CATEGORIES else [subject]
    return Script(
        pages=tuple(ScriptPage(page, casting) for page in pages),
        casting=casting,
        variant_number=variant_number,
        premise=(*premise, *write_thought(abstractions, casting, catalogue, variant_number)),
        items=tuple(items),
        extras={e.id: build_extra(e, casting, idea, brief.request_id) for e in plot.extras},
        definitions=plot.definitions,
    )
