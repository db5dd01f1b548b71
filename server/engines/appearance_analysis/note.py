"""Extraction of appearance traits from a parent's free-text note."""

from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any

from engines.appearance_analysis.vocabulary import (
    FUR_COLORS,
    FURRY_SPECIES,
    HAIR_STYLE_PRIORITY,
    Term,
    Traits,
    find_terms,
)

PET_FIELDS = ("species", "coat_color")
BOUNDARY_KINDS = ("conjunction", "separator")
# A field name and its value.
Mention = tuple[str, Any]


def extract_person_traits(note: str) -> Traits:
    """The first mention of a field wins, except that hair styles follow their priority."""
    mentions = [mention for mention in _find_mentions(note, ()) if mention[0] not in PET_FIELDS]
    traits = dict(reversed(mentions))
    hair_styles = [value for name, value in mentions if name == "hair_style"]
    if hair_styles:
        traits["hair_style"] = min(hair_styles, key=HAIR_STYLE_PRIORITY.index)
    return traits


def extract_pet_traits(note: str, default_species: str) -> Traits:
    """A colour that describes no noun, as in "small and black", is the coat's."""
    mentions = [item for item in _find_mentions(note, ("coat_color",)) if item[0] in PET_FIELDS]
    traits = {"species": default_species} | dict(reversed(mentions))
    if traits["species"] in FURRY_SPECIES and traits.get("coat_color") in FUR_COLORS:
        traits["coat_color"] = FUR_COLORS[traits["coat_color"]]
    return traits


def find_breed_color(note: str, species: str) -> str | None:
    breeds = (term for term in find_terms(note) if term.traits.get("species") == species)
    return next((breed.breed_color for breed in breeds if breed.breed_color), None)


def _find_mentions(note: str, fields_without_noun: Sequence[str]) -> Iterator[Mention]:
    for clause in _split_clauses(find_terms(note)):
        is_negated = False
        for index, term in enumerate(clause):
            is_negated = is_negated or term.kind == "negation"
            if is_negated:
                yield from ((name, False) for name, value in term.traits.items() if value is True)
            elif term.kind == "adjective":
                noun = _find_described_noun(clause, index)
                fields = noun.accepted_fields if noun else fields_without_noun
                yield from (item for item in term.traits.items() if item[0] in fields)
            else:
                yield from term.traits.items()


def _split_clauses(terms: Sequence[Term]) -> list[list[Term]]:
    clauses: list[list[Term]] = []
    is_conjoined = False
    for is_boundary, group in groupby(terms, key=lambda term: term.kind in BOUNDARY_KINDS):
        phrase = list(group)
        if is_boundary:
            is_conjoined = all(term.kind == "conjunction" for term in phrase)
        elif clauses and _is_continuation(clauses[-1], phrase, is_conjoined):
            clauses[-1] += phrase
        else:
            clauses.append(phrase)
    return clauses


def _is_continuation(clause: Sequence[Term], phrase: Sequence[Term], is_conjoined: bool) -> bool:
    """True for "never wears | glasses", "long, | red hair" and "hair is long and | black"."""
    kinds = [term.kind for term in clause]
    if "negation" in kinds or not is_conjoined:
        return kinds[-1] == "negation"
    if "noun" in kinds:
        return kinds[-1] == "adjective" and all(term.kind == "adjective" for term in phrase)
    return kinds[-1] in ("adjective", "descriptor")


def _find_described_noun(clause: Sequence[Term], adjective_index: int) -> Term | None:
    """Returns the next noun ("red hair"), or else the previous one ("hair is red")."""
    following_terms = clause[adjective_index:]
    preceding_terms = reversed(clause[:adjective_index])
    return next((t for t in (*following_terms, *preceding_terms) if t.kind == "noun"), None)
