"""The terms of `vocabulary.toml`, and the lookup of a note's words among them."""

import re
import tomllib
import unicodedata
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Literal

from anyascii import anyascii

# Maps the name of an `Appearance` field to its value.
Traits = Mapping[str, Any]
TermKind = Literal[
    "adjective", "noun", "descriptor", "conjunction", "separator", "negation", "unknown"
]

_DATA = tomllib.loads(Path(__file__).with_name("vocabulary.toml").read_text("utf-8"))
HAIR_STYLE_PRIORITY: list[str] = _DATA["hair_style_priority"].split()
FURRY_SPECIES: list[str] = _DATA["furry_species"].split()
FUR_COLORS: dict[str, str] = _DATA["fur_colors"]


@dataclass(frozen=True)
class Term:
    kind: TermKind
    traits: Traits = field(default_factory=dict)
    accepted_fields: tuple[str, ...] = ()
    breed_color: str | None = None


def _load_terms() -> Iterator[tuple[str, Term]]:
    yield _DATA["conjunctions"], Term("conjunction")
    yield _DATA["separators"], Term("separator")
    yield _DATA["negations"], Term("negation")
    for synonyms, traits in _DATA["adjectives"].items():
        yield synonyms, Term("adjective", traits)
    for synonyms, traits in _DATA["descriptors"].items():
        yield synonyms, Term("descriptor", traits)
    for group in _DATA["nouns"]:
        for synonyms, traits in group["words"].items():
            yield synonyms, Term("noun", traits, tuple(group["accepts"]))
    for species, breeds in _DATA["breeds"].items():
        for color, synonyms in breeds.items():
            breed_color = None if color == "any" else color
            yield synonyms, Term("noun", {"species": species}, ("coat_color",), breed_color)


TERMS = {phrase: term for synonyms, term in _load_terms() for phrase in synonyms.split("|")}
MAX_PHRASE_WORD_COUNT = max(len(phrase.split()) for phrase in TERMS)


def find_terms(note: str) -> list[Term]:
    """Matches the longest phrase at each position, so "afro puffs" is not read as "afro"."""
    # Symbols go first because `anyascii` would turn an emoji into its name.
    text = "".join(character for character in note if unicodedata.category(character) != "So")
    text = anyascii(text).lower().replace("'", "").replace("\n", ".")
    words = re.findall(r"[a-z]+|[,.;!()/+&]", text)
    terms = []
    index = 0
    while index < len(words):
        lengths = range(MAX_PHRASE_WORD_COUNT, 0, -1)
        phrases = (" ".join(words[index : index + length]) for length in lengths)
        phrase = next((phrase for phrase in phrases if phrase in TERMS), words[index])
        terms.append(TERMS.get(phrase, Term("unknown")))
        index += len(phrase.split())
    return terms
