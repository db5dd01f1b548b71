"""The script of a book that retells the parent's own plot, in order, with connecting pages."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from engines.writing.casting import Casting, build_default_subject
from engines.writing.catalogue import Catalogue, Frame
from engines.writing.characters import Character, build_invented_character
from engines.writing.conditions import apply_conditions
from engines.writing.event_text import list_event_words, split_sentence
from engines.writing.fields import build_fields
from engines.writing.grammar import count_words
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import TERMS, CharacterEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import Event, ParsedIdea, Reference, Subject
from engines.writing.scripts import Script, ScriptPage
from engines.writing.templates import can_fill, get_stable_hash, keep_optional_parts

FIXED_PAGE_COUNT = 2
OUTER_PAGE_INTERVAL = 4
FINAL_BEAT = "final"
HOME_PLACE = "garden"


@dataclass(frozen=True)
class Passage:
    """The parent's words on one page."""

    text: str
    beat: str
    subjects: tuple[Subject, ...]
    character_keys: tuple[str, ...]


def build_passages(events: Sequence[Event], casting: Casting, max_word_count: int) -> list[Passage]:
    passages = []
    for event in events:
        words = list_event_words(event, casting.characters, is_introduced=False)
        keys = tuple(part.key for part in event.parts if isinstance(part, Reference))
        for piece in split_sentence(words, max_word_count):
            passages.append(Passage(piece, event.beat, event.subjects, keys))
    return passages


def fit_passages(passages: list[Passage], max_count: int, max_word_count: int) -> list[Passage]:
    """Join the shortest neighbours until `max_count` remain; failing that, cut from the middle."""
    passages = list(passages)
    while len(passages) > max_count:
        word_counts = [count_words(passage.text) for passage in passages]
        index = min(range(len(passages) - 1), key=lambda i: word_counts[i] + word_counts[i + 1])
        if word_counts[index] + word_counts[index + 1] > max_word_count:
            del passages[min(range(1, len(passages) - 1), key=lambda i: len(passages[i].subjects))]
            continue
        first, second = passages[index : index + 2]
        passages[index : index + 2] = [
            Passage(
                f"{first.text} {second.text}",
                second.beat,
                first.subjects + second.subjects,
                first.character_keys + second.character_keys,
            )
        ]
    return passages


def plan_stages(passage_count: int, spare_page_count: int) -> list[str]:
    """Return the stage of each page. The child's choice comes just before the last event."""
    has_choice = spare_page_count > 0 and passage_count > 1
    link_count = spare_page_count - has_choice
    start_count = link_count // OUTER_PAGE_INTERVAL
    end_count = (link_count + 2) // OUTER_PAGE_INTERVAL
    middle_count = link_count - start_count - end_count
    gap_count = max(passage_count - 1, 1)
    stages = ["opening", *["start"] * start_count]
    for index in range(passage_count):
        if has_choice and index == passage_count - 1:
            stages.append("choice")
        stages.append("event")
        if index < gap_count:
            stages += ["middle"] * len(range(gap_count - 1 - index, middle_count, gap_count))
    return [*stages, *["end"] * end_count, "bed"]


class Reteller:
    """Walks through the passages, tracking who and what the story has reached."""

    def __init__(self, casting: Casting, catalogue: Catalogue, variant_number: int) -> None:
        self.catalogue = catalogue
        self.variant_number = variant_number
        self.current = replace(casting, friend=None, thing=None)
        self.beat = ""
        self.used_frames: list[Frame] = []

    def advance(self, passage: Passage) -> None:
        self.beat = passage.beat
        self.current = apply_conditions(self.current, passage.text)
        for subject in passage.subjects:
            if isinstance(subject.entry, PlaceEntry) and passage.beat not in {"wish", "make"}:
                self.current = replace(self.current, place=subject)
        things = [
            s for s in passage.subjects if isinstance(s.entry, ThingEntry) and s.noun in TERMS
        ]
        self.current = replace(self.current, thing=next(iter(things), self.current.thing))
        friends = [c for c in self.list_figures(passage) if c in self.current.characters[1:]]
        friends = [character for character in friends if not character.role]
        self.current = replace(
            self.current, friend=self.current.friend or next(iter(friends), None)
        )

    def list_figures(self, passage: Passage) -> list[Character]:
        figures = [c for c in self.current.characters if c.key in passage.character_keys]
        return figures + [
            build_invented_character(subject.key, subject.text, subject, subject.key)
            for subject in passage.subjects
            if subject.is_plural and isinstance(subject.entry, CharacterEntry)
        ]

    def choose_frame(self, stage: str) -> Frame:
        """Prefer an unused frame, then one for the current beat. End frames keep their order."""
        fields = {"event", "aside", "premise", *build_fields(self.current, {})}
        frames = [
            frame
            for frame in self.catalogue.frames
            if frame.stage == stage
            and (not frame.beats or self.beat in frame.beats)
            and any(can_fill(keep_optional_parts(text, ()), fields) for text in frame.page.texts)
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
        return frame

    def build_page(self, stage: str, passage: Passage | None) -> ScriptPage:
        if passage is None:
            return ScriptPage(self.choose_frame(stage).page, self.current)
        self.advance(passage)
        things = tuple(s for s in passage.subjects if isinstance(s.entry, ThingEntry))
        figures = tuple(self.list_figures(passage))
        return ScriptPage(
            self.choose_frame(stage).page, self.current, passage.text, figures, things
        )


def build_retelling_script(
    brief: StoryBrief, idea: ParsedIdea, casting: Casting, catalogue: Catalogue, variant_number: int
) -> Script:
    max_word_count = catalogue.band.max_word_count
    passages = build_passages(idea.events, casting, max_word_count)
    passages = fit_passages(passages, brief.page_count - FIXED_PAGE_COUNT, max_word_count)
    stages = plan_stages(len(passages), brief.page_count - FIXED_PAGE_COUNT - len(passages))
    if [passage for passage in passages if passage.beat == "sleep"] != passages[-1:]:
        passages[-1] = replace(passages[-1], beat=FINAL_BEAT)
    is_destination = any(p.beat == "travel" and casting.place in p.subjects for p in passages)
    first_place = build_default_subject("place", HOME_PLACE) if is_destination else casting.place
    reteller = Reteller(replace(casting, place=first_place), catalogue, variant_number)
    remaining_passages = iter(passages)
    told_text = " ".join(passage.text for passage in passages).lower()
    return Script(
        pages=tuple(
            reteller.build_page(stage, next(remaining_passages) if stage == "event" else None)
            for stage in stages
        ),
        casting=casting,
        variant_number=variant_number,
        items=tuple(
            subject
            for subject in idea.subjects
            if isinstance(subject.entry, ThingEntry) and subject.text.lower() not in told_text
        ),
    )
