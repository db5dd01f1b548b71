"""The wording of an idea's events for the characters of one book."""

from collections.abc import Mapping, Sequence

from engines.writing.characters import Character
from engines.writing.grammar import capitalize_first, count_words, join_words
from engines.writing.parsing.idea import Event, Reference
from engines.writing.parsing.normalization import FUNCTION_WORDS

BREAK_WORDS = frozenset(
    {",", "and", "but", "so", "because", "that", "who", "which", "when", "while", "until", "where"}
)
MIN_PIECE_WORD_COUNT = 3


def drop_removed_events(events: Sequence[Event], removed_keys: set[str]) -> list[Event]:
    return [
        event
        for event in events
        if not removed_keys.intersection(subject.key for subject in event.subjects)
        and not any(isinstance(p, Reference) and p.key in removed_keys for p in event.parts)
    ]


def render_reference(
    reference: Reference, characters: Mapping[str, Character], is_introduced: bool
) -> str:
    """Keep the parent's words, unless the name has changed or `is_introduced` is True."""
    character = characters.get(reference.key)
    if character is None:
        return reference.text
    if is_introduced or character.cast_id:
        return character.name
    if character.name.lower().removeprefix("the ") in reference.text.lower():
        return reference.text
    if "’s " in character.name and character.noun in reference.text:
        return reference.text
    is_first_mention = reference.text.startswith(("a ", "an "))
    return character.introduction if is_first_mention else character.name


def list_event_words(
    event: Event, characters: Sequence[Character], is_introduced: bool
) -> list[str]:
    characters_by_key = {character.key: character for character in characters}
    return [
        part if isinstance(part, str) else render_reference(part, characters_by_key, is_introduced)
        for part in event.parts
    ]


def write_sentence(words: Sequence[str], ending: str = ".") -> str:
    text = join_words(words).strip(",: ")
    text = "“" + capitalize_first(text[1:]) if text.startswith("“") else capitalize_first(text)
    return text if text.endswith((".”", "!”", "?”")) else text + ending


def find_break_index(words: Sequence[str], max_word_count: int) -> int:
    """Return how many of `words` to keep, so that they end a phrase within `max_word_count`."""
    indexes = [
        index
        for index in range(1, len(words) + 1)
        if count_words(join_words(words[:index])) <= max_word_count
    ] or [1]
    if indexes[-1] == len(words):
        return len(words)
    candidates = [i for i in indexes[MIN_PIECE_WORD_COUNT:] if words[i - 1] not in FUNCTION_WORDS]
    clause_breaks = [index for index in candidates if words[index] in BREAK_WORDS]
    phrase_breaks = [index for index in candidates if words[index] in FUNCTION_WORDS]
    return (clause_breaks or phrase_breaks or indexes)[-1]


def split_sentence(words: Sequence[str], max_word_count: int) -> list[str]:
    """Return the sentence in pieces of at most `max_word_count` words, for consecutive pages."""
    pieces: list[str] = []
    while words:
        index = find_break_index(words, max_word_count)
        is_last = index == len(words)
        piece = write_sentence(words[:index], "." if is_last else "…")
        pieces.append(f"…{join_words(words[:index]).strip(', ')}{piece[-1]}" if pieces else piece)
        words = words[index:]
    return pieces
