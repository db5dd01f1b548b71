"""The script of a book that retells the parent's own plot, in order, with connecting pages."""

from collections import Counter
from dataclasses import replace

from engines.writing.casting import (
    Casting,
    build_default_subject,
    find_implied_place,
    singularize_place,
)
from engines.writing.catalogue import Catalogue, Frame
from engines.writing.characters import Character, build_invented_character
from engines.writing.conditions import apply_conditions
from engines.writing.fields import Fields, add_prefix, build_fields, get_verb_fields
from engines.writing.grammar import count_words, get_pronoun_forms, join_names
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import CharacterEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.parsing.normalization import FUNCTION_WORDS
from engines.writing.retelling.links import Link, get_subject_stage, plan_links
from engines.writing.retelling.passages import Passage, plan_passages
from engines.writing.scripts import Script, ScriptPage
from engines.writing.templates import can_fill, get_stable_hash, keep_optional_parts

FIXED_PAGE_COUNT = 2
HOME_PLACE = "garden"
MAX_TRAIL_LENGTH = 3


def get_action_fields(passage: Passage) -> Fields:
    if passage.action is None:
        return {}
    actor = "we" if passage.text.startswith("They") else "I"
    return {
        "actor": actor if passage.is_heros_action else "somebody",
        **add_prefix("action", get_verb_fields(("", "did", "doing"), passage.action)),
    }


def get_event_fields(passage: Passage, hero: Character) -> Fields:
    """`{witness}` is the child after `{event}`: a pronoun if the event named nobody else."""
    is_pronoun_clear = set(passage.character_keys) == {hero.key} and hero.pronouns != "they"
    forms = get_pronoun_forms(hero.pronouns)
    return {
        "event": passage.text,
        "witness": forms["they"] if is_pronoun_clear else hero.name,
        "witness.their": forms["their"] if is_pronoun_clear else f"{hero.name}’s",
    }


class Reteller:
    """Builds the pages in order, tracking who and what the story has reached."""

    def __init__(self, casting: Casting, catalogue: Catalogue, variant_number: int) -> None:
        self.catalogue = catalogue
        self.variant_number = variant_number
        self.current = replace(casting, friend=None, thing=None)
        self.passage = Passage("", "", (), ())
        self.trail: dict[str, str] = {}
        self.used_frames: list[Frame] = []

    def find_character(self, subject: Subject) -> Character | None:
        if subject.is_plural and isinstance(subject.entry, CharacterEntry):
            return build_invented_character(
                subject.key, f"the {subject.text}", subject, subject.key
            )
        return next((c for c in self.current.characters if c.key == subject.key), None)

    def advance(self, passage: Passage) -> None:
        self.passage = passage
        self.current = apply_conditions(self.current, passage.text)
        places = [s for s in passage.subjects if isinstance(s.entry, PlaceEntry)]
        still_things = [s for s in passage.subjects if not getattr(s.entry, "vehicle", "")]
        is_travel = passage.beat == "travel"
        place = (
            places[-1]
            if places
            else find_implied_place(passage.subjects if is_travel else still_things)
        )
        if place and passage.beat not in {"wish", "make"}:
            self.current = replace(self.current, place=singularize_place(place))
        for subject in passage.subjects:
            stage = get_subject_stage(subject, self.current)
            character = self.find_character(subject)
            if stage == "character" and self.current.friend is None:
                self.current = replace(self.current, friend=character)
            if stage == "thing":
                self.current = replace(self.current, thing=subject)
            if stage and stage != "place":
                name = character.name if character else f"the {subject.label}"
                self.trail.setdefault(subject.key, name)

    def get_story_fields(self) -> Fields:
        """Return `{trail}`, the subjects so far, and `{echo}`, the last event if it is short."""
        fields = {}
        if len(self.trail) > 1:
            first, *others = self.trail.values()
            fields["trail"] = join_names([first, *others[1 - MAX_TRAIL_LENGTH :]])
        echo = self.passage.text.removesuffix(".")
        first_word = echo.partition(" ")[0].lower()
        if first_word in FUNCTION_WORDS:
            echo = ("the" if first_word in {"a", "an"} else first_word) + echo[len(first_word) :]
        is_one_clause = not any(mark in echo for mark in ".“…")
        if is_one_clause and 0 < count_words(echo) <= self.catalogue.band.max_note_word_count - 4:
            fields["echo"] = echo
        return fields

    def build_page(self, stage: str, casting: Casting, fields: Fields) -> ScriptPage:
        """Prefer an unused frame, then one for the current beat. End frames keep their order."""
        fields = self.get_story_fields() | fields
        names = {"aside", *fields, *build_fields(casting, {})}
        frames = [
            frame
            for frame in self.catalogue.frames
            if frame.stage == stage
            and (not frame.beats or self.passage.beat in frame.beats)
            and any(can_fill(keep_optional_parts(text, ()), names) for text in frame.page.texts)
        ]
        frame = min(
            frames,
            key=lambda frame: (
                self.used_frames.count(frame),
                not frame.beats,
                0 if stage == "end" else get_stable_hash(frame.page.texts[0], self.variant_number),
            ),
        )
        self.used_frames.append(frame)
        return ScriptPage(frame.page, casting, fields, self.used_frames.count(frame) - 1)

    def build_event_page(self, passage: Passage) -> ScriptPage:
        self.advance(passage)
        figures = [c for c in self.current.characters if c.key in passage.character_keys]
        crowds = [self.find_character(s) for s in passage.subjects if s.is_plural]
        return replace(
            self.build_page("event", self.current, get_event_fields(passage, self.current.hero)),
            figures=(*figures, *filter(None, crowds)),
            things=tuple(s for s in passage.subjects if isinstance(s.entry, ThingEntry)),
        )

    def build_link_page(self, link: Link, next_passage: Passage) -> ScriptPage:
        casting, subject = self.current, link.subject
        fields = get_action_fields(next_passage if link.stage == "idea" else self.passage)
        if subject and link.stage in {"character", "crowd"}:
            casting = replace(casting, friend=self.find_character(subject))
        elif subject and link.stage == "thing":
            casting = replace(casting, thing=subject)
        elif subject and link.stage == "place":
            casting = replace(casting, place=subject)
        elif subject:
            fields |= {"occasion": f"the {subject.label}", "occasion.label": subject.label}
        return self.build_page(link.stage, casting, fields)


def build_retelling_script(
    brief: StoryBrief, idea: ParsedIdea, casting: Casting, catalogue: Catalogue, variant_number: int
) -> Script:
    inner_page_count = brief.page_count - FIXED_PAGE_COUNT
    passages = plan_passages(idea, casting, inner_page_count, catalogue.band.max_word_count)
    frame_counts = Counter(frame.stage for frame in catalogue.frames)
    links = plan_links(passages, casting, inner_page_count - len(passages), frame_counts)
    is_destination = any(p.beat == "travel" and casting.place in p.subjects for p in passages)
    first_place = build_default_subject("place", HOME_PLACE) if is_destination else casting.place
    reteller = Reteller(replace(casting, place=first_place), catalogue, variant_number)
    pages = [reteller.build_page("opening", reteller.current, {})]
    for gap_index in range(len(passages) + 1):
        next_passage = passages[min(gap_index, len(passages) - 1)]
        gap_links = [link for link in links if link.gap_index == gap_index]
        pages += [reteller.build_link_page(link, next_passage) for link in gap_links]
        if gap_index < len(passages):
            pages.append(reteller.build_event_page(next_passage))
    pages.append(reteller.build_page("bed", reteller.current, {}))
    told_text = " ".join(passage.text for passage in passages).lower()
    things = [subject for subject in idea.subjects if isinstance(subject.entry, ThingEntry)]
    items = tuple(thing for thing in things if thing.text.lower() not in told_text)
    return Script(tuple(pages), casting, variant_number, items=items, subjects=idea.subjects)
