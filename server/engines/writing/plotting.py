"""The script of a book that follows one of the catalogue's plots."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from engines.writing.casting import Casting, build_default_subject, choose_local
from engines.writing.catalogue import Catalogue
from engines.writing.characters import Character, build_invented_character, vary_hair
from engines.writing.event_text import find_break_index, list_event_words, write_sentence
from engines.writing.fields import build_fields
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import CHARACTERS, TERMS, CharacterEntry
from engines.writing.outlines import fill_all
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.plots import Extra, Plot, PlotPage
from engines.writing.scripts import Script, ScriptPage

SPARE_EXTRA_NAMES = ("Marlo", "Indy", "Sunny")


def build_extra(extra: Extra, casting: Casting, idea: ParsedIdea, brief: StoryBrief) -> Character:
    kind = choose_local(casting) if extra.kind == "local" else extra.kind
    subject = replace(build_default_subject("friend", kind), pronouns=extra.pronouns)
    if kind == "baby" and idea.topic in CHARACTERS:
        subject = replace(subject, entry=CHARACTERS[idea.topic])
    taken_names = {character.name for character in casting.characters}
    names = [name for name in (extra.name, *SPARE_EXTRA_NAMES) if name not in taken_names]
    name = next(iter(names), None) or f"the {subject.noun}"
    character = build_invented_character(extra.id, name, subject, f"{brief.request_id}/{extra.id}")
    return vary_hair(character, brief.cast)


def select_pages(plot: Plot, page_count: int) -> list[PlotPage]:
    indexes = sorted(range(len(plot.pages)), key=lambda index: plot.pages[index].min_page_count)
    return [plot.pages[index] for index in sorted(indexes[:page_count])]


def write_premise(idea: ParsedIdea, casting: Casting, max_word_count: int) -> list[str]:
    is_goal_told = casting.goal is not None and casting.goal == idea.goal and idea.is_goal_stated
    sentences = []
    for event in idea.events[is_goal_told:]:
        words = list_event_words(event, casting.characters, is_introduced=True)
        words = words[words[0] == "then" :]
        if words[0] in {"a", "an"}:
            words[0] = "the"
        sentences.append(write_sentence(words[: find_break_index(words, max_word_count)]))
    return sentences


def list_untold_facts(
    plot: Plot, pages: Sequence[PlotPage], casting: Casting, premise_text: str
) -> Iterator[str]:
    """Yield the kinds of spare line that say what neither `pages` nor the premise will."""
    if casting.vehicle and casting.vehicle.text not in premise_text:
        yield "vehicle"
    if casting.lost and not {"lost", "topic"} & plot.slots.keys():
        yield "absence"
    is_kind_told = any("{lost.kind}" in page.texts[0] for page in pages)
    if casting.lost and casting.lost.entry.kind != "person" and not is_kind_told:
        yield "lost_pet"


def list_unused_subjects(idea: ParsedIdea, casting: Casting) -> list[Subject]:
    character_keys = {character.key for character in casting.characters}
    used_nouns = {s.noun for s in (casting.place, casting.thing, casting.activity) if s}
    return [
        subject
        for subject in idea.subjects
        if subject.key not in character_keys and subject.noun not in used_nouns
    ]


def needs_line(subject: Subject, idea: ParsedIdea, told_text: str) -> bool:
    """A thing that the premise names gets a line too, unless it is wished for or unfamiliar."""
    if subject.text.lower() not in told_text:
        return subject.entry is not None
    is_playable = subject.noun in TERMS and not isinstance(subject.entry, CharacterEntry)
    is_wished_for = subject.text.lower() in (idea.goal or "").lower()
    return subject.entry is not None and is_playable and not (idea.lesson or is_wished_for)


def build_plot_script(
    brief: StoryBrief,
    idea: ParsedIdea,
    plot: Plot,
    casting: Casting,
    catalogue: Catalogue,
    variant_number: int,
) -> Script:
    premise = write_premise(idea, casting, catalogue.band.max_note_word_count)
    pages = select_pages(plot, brief.page_count)
    fields = build_fields(casting, {})
    for kind in list_untold_facts(plot, pages, casting, " ".join(premise)):
        premise += fill_all(catalogue.spare_lines[kind], fields, variant_number)[:1]
    told_text = " ".join((*premise, casting.goal or "", casting.topic or "")).lower()
    unused_subjects = list_unused_subjects(idea, casting)
    items = [subject for subject in unused_subjects if needs_line(subject, idea, told_text)]
    return Script(
        pages=tuple(ScriptPage(page, casting) for page in pages),
        casting=casting,
        variant_number=variant_number,
        premise=tuple(premise),
        items=tuple(items),
        subjects=idea.subjects,
        extras={e.id: build_extra(e, casting, idea, brief) for e in plot.extras},
        definitions=plot.definitions,
    )
