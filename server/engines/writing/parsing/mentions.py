"""The noun phrases of a text, linked to the cast and to each other."""

import re
from collections.abc import Sequence
from dataclasses import replace

from engines.writing.interface import CastProfile
from engines.writing.lexicon import (
    CharacterEntry,
)
from engines.writing.parsing.noun_phrases import Mention, read_name_phrase, read_noun_phrase
from engines.writing.parsing.subjects import (
    link_family,
)
from engines.writing.parsing.tokens import Token, get_token

COPULAS = frozenset({"is", "am", "are", "was", "were", "be", "become", "becomes", "became"})
COMPARISON_PATTERN = re.compile(r"size of|(?:turn|chang)\w* into| as$|(?:look|sound)\w* like")


def is_after_copula(tokens: Sequence[Token], start: int) -> bool:
    index = start - 1
    while get_token(tokens, index).tag == "adverb":
        index -= 1
    is_existential = get_token(tokens, index - 1).word == "there"
    preceding_words = f"{get_token(tokens, index - 1).word} {get_token(tokens, index).word}"
    is_comparison = bool(COMPARISON_PATTERN.search(preceding_words))
    return is_comparison or (get_token(tokens, index).word in COPULAS and not is_existential)


def is_description(tokens: Sequence[Token], mention: Mention) -> bool:
    """Return whether `mention` describes someone else: "is A PIRATE", "Mia, HER NEIGHBOUR,"."""
    is_apposition = (
        get_token(tokens, mention.start - 2).tag == "name"
        and get_token(tokens, mention.start - 1).text == get_token(tokens, mention.end).text == ","
        and get_token(tokens, mention.end + 1).is_finite
    )
    return is_apposition or is_after_copula(tokens, mention.start)


def link_mention(
    mention: Mention,
    tokens: Sequence[Token],
    earlier: Sequence[Mention],
    cast: Sequence[CastProfile],
) -> Mention:
    """Connect `mention` to a cast member, or to an earlier mention that gave a name."""
    subject = mention.subject
    is_another = subject.determiner in {"a", "an", "another"} and any(
        other.subject.key == subject.key for other in earlier
    )
    if is_another or is_description(tokens, mention):
        return replace(mention, is_descriptive=True)
    named = [m.subject for m in earlier if m.subject.name and m.subject.noun == subject.noun]
    if earlier and earlier[-1].end == mention.start and earlier[-1].is_descriptive:
        owner_phrase = earlier[-1].subject
        if owner_phrase.determiner and not subject.modifiers:
            modifiers = (*owner_phrase.modifiers[-1:], owner_phrase.text)
            subject = replace(subject, modifiers=modifiers, determiner=owner_phrase.determiner)
    if named and subject.determiner == "the":
        return replace(mention, subject=named[0])
    linked = link_family(subject, cast)
    owner = earlier[0].subject.entry if earlier else None
    is_creatures_relative = (
        linked != subject
        and not subject.is_pet
        and (
            tokens[mention.start].word == "its"
            or (
                tokens[mention.start].word in {"his", "her", "their"}
                and isinstance(owner, CharacterEntry)
                and owner.kind != "person"
            )
        )
    )
    if is_creatures_relative:
        return replace(mention, subject=replace(subject, entry=None))
    is_attribute = get_token(tokens, mention.end).tag == "noun" and not subject.name
    return replace(mention, subject=linked, is_descriptive=is_attribute)


def find_mentions(tokens: Sequence[Token], cast: Sequence[CastProfile]) -> list[Mention]:
    mentions: list[Mention] = []
    for index, token in enumerate(tokens):
        min_index = mentions[-1].end if mentions else 0
        if index >= min_index and token.tag in {"noun", "name"}:
            read_phrase = read_noun_phrase if token.tag == "noun" else read_name_phrase
            mentions.append(
                link_mention(read_phrase(tokens, index, min_index), tokens, mentions, cast)
            )
    return mentions
