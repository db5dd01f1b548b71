"""Reading of a setting that a parent edits."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from engines.writing.descriptions import lower_first_word, retell_tokens
from engines.writing.grammar import join_words
from engines.writing.lexicon import PLACES, PlaceEntry
from engines.writing.parsing.idea import Subject
from engines.writing.parsing.noun_phrases import Mention
from engines.writing.parsing.parser import read_phrase
from engines.writing.parsing.tokens import SENTENCE_ENDS, Token, get_token

CONTENT_TAGS = frozenset({"noun", "name", "adjective", "verb"})


@dataclass(frozen=True)
class Setting:
    """`detail` is what `place` leaves out. `detail_kind` names the spare line that can tell it:
    "circumstance" for "at midnight", "feature" for "where it rains jam", "quality" for "very cold".
    """

    place: Subject | None
    detail: str = ""
    detail_kind: str = "circumstance"


def find_place_mention(mentions: Sequence[Mention], tokens: Sequence[Token]) -> Mention | None:
    """Return the first place, or else an opening noun with generic scenery ("a giant teapot")."""
    for mention in mentions:
        subject = mention.subject
        if isinstance(subject.entry, PlaceEntry):
            return mention
        if subject.noun in PLACES:
            return replace(mention, subject=replace(subject, entry=PLACES[subject.noun]))
    for mention in mentions[:1]:
        is_opening = all(token.tag == "preposition" for token in tokens[: mention.start])
        if (
            is_opening
            and mention.subject.entry
            and get_token(tokens, mention.end).tag != "genitive"
        ):
            subject = mention.subject
            phrase = "in *" if subject.name else "by the *"
            entry = replace(PLACES["~outdoors"], phrase=phrase)
            return replace(
                mention, subject=Subject(subject.noun, subject.name or subject.label, entry)
            )
    return None


def include_owner(mention: Mention, tokens: Sequence[Token]) -> Mention:
    """Make "Grandma's garden" the place's name, in place of "the garden"."""
    place, owner = mention.subject, get_token(tokens, mention.start - 2)
    is_owned = get_token(tokens, mention.start - 1).tag == "genitive" and owner.tag == "name"
    if not (is_owned and isinstance(place.entry, PlaceEntry)):
        return mention
    name = join_words([token.text for token in tokens[mention.start - 2 : mention.end]])
    entry = replace(place.entry, phrase=f"{place.entry.phrase.split()[0]} *")
    return Mention(mention.start - 2, mention.end, Subject(place.noun, name, entry))


def read_setting(setting: str, proposed_setting: str, max_word_count: int) -> Setting:
    """Words that `setting` keeps from the end of `proposed_setting` are no detail."""
    proposed_ending = proposed_setting.partition(",")[2]
    text = lower_first_word(setting.strip().removesuffix(proposed_ending))
    tokens, mentions = read_phrase(f"at {text}")
    mention = find_place_mention(mentions, tokens)
    start, end = 1, 1
    if mention:
        mention = include_owner(mention, tokens)
        start, end = mention.start, mention.end
    leading, trailing = tokens[1:start], tokens[end:]
    words = trailing if any(token.tag in CONTENT_TAGS for token in trailing) else leading
    words = [Token(",", t.tag) if t.text in SENTENCE_ENDS else t for t in words]
    while words and words[0].tag == "punctuation":
        words = words[1:]
    while words and words[-1].tag in {"punctuation", "preposition", "determiner"}:
        words = words[:-1]
    place = mention.subject if mention else None
    if not any(token.tag in CONTENT_TAGS for token in words):
        return Setting(place)
    detail = retell_tokens(words, max_word_count)
    if words[0].tag == "preposition" and words[0].word not in {"with", "without", "like", "of"}:
        return Setting(place, detail)
    is_feature = words[0].tag in {"subordinator", "relative", "preposition"}
    return Setting(place, detail, "feature" if is_feature else "quality")
