"""The parent's events, worded and grouped into the pages that they need."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from engines.writing.casting import Casting
from engines.writing.event_text import list_event_words, split_sentence
from engines.writing.grammar import count_words
from engines.writing.parsing.idea import Event, ParsedIdea, Reference, Subject

DEED_BEAT = "deed"
FINAL_BEAT = "final"
LINKING_WORDS = frozenset({"but", "so", "then"})
STANDALONE_POSSESSIVES = frozenset({"his", "hers", "theirs", "one"})
SUBJECT_PRONOUNS = frozenset({"he", "she", "it"})


@dataclass(frozen=True)
class Passage:
    """The parent's words on one page.

    `is_attached` marks text that depends on the previous page, so that no page may come between.
    """

    text: str
    beat: str
    subjects: tuple[Subject, ...]
    character_keys: tuple[str, ...]
    action: str | None = None
    is_heros_action: bool = False
    is_attached: bool = False


def build_passages(events: Sequence[Event], casting: Casting, max_word_count: int) -> list[Passage]:
    passages = []
    for event in events:
        words = list_event_words(event, casting.characters, is_introduced=False)
        # The frame around the event supplies its own "but" or "then".
        words = words[words[0] in LINKING_WORDS :]
        keys = tuple(part.key for part in event.parts if isinstance(part, Reference))
        is_heros_action = keys[:1] == (casting.hero.key,) or words[0] == "they"
        beat = DEED_BEAT if is_heros_action and event.beat in {"other", "talk"} else event.beat
        for index, piece in enumerate(split_sentence(words, max_word_count)):
            is_attached = (
                index > 0 or words[0] in SUBJECT_PRONOUNS or words[-1] in STANDALONE_POSSESSIVES
            )
            action = None if index else event.action
            passages.append(
                Passage(piece, beat, event.subjects, keys, action, is_heros_action, is_attached)
            )
    return passages


def join_passages(first: Passage, second: Passage) -> Passage:
    return replace(
        first,
        text=f"{first.text} {second.text}",
        beat=second.beat,
        subjects=first.subjects + second.subjects,
        character_keys=first.character_keys + second.character_keys,
    )


def fit_passages(passages: list[Passage], max_count: int, max_word_count: int) -> list[Passage]:
    """Join the shortest neighbours until `max_count` remain; failing that, cut from the middle."""
    passages = list(passages)
    while len(passages) > max_count:
        word_counts = [count_words(passage.text) for passage in passages]
        index = min(range(len(passages) - 1), key=lambda i: word_counts[i] + word_counts[i + 1])
        if word_counts[index] + word_counts[index + 1] > max_word_count:
            del passages[min(range(1, len(passages) - 1), key=lambda i: len(passages[i].subjects))]
        else:
            passages[index : index + 2] = [join_passages(*passages[index : index + 2])]
    return passages


def plan_passages(
    idea: ParsedIdea, casting: Casting, max_count: int, max_word_count: int
) -> list[Passage]:
    """Give each step a page if that leaves one to spare, and else each whole event."""
    passages = build_passages(idea.steps, casting, max_word_count)
    if not 0 < len(passages) < max_count:
        passages = build_passages(idea.events, casting, max_word_count)
    passages = fit_passages(passages, max_count, max_word_count)
    if [passage for passage in passages if passage.beat == "sleep"] != passages[-1:]:
        passages[-1] = replace(passages[-1], beat=FINAL_BEAT)
    return passages
