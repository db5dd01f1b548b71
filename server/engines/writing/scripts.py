"""The pages of a book before their wording is fitted to the word limit."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from engines.writing.casting import Casting
from engines.writing.characters import Character
from engines.writing.parsing.idea import Subject
from engines.writing.plots import PlotPage


@dataclass(frozen=True)
class ScriptPage:
    """`fields` adds placeholders. `figures` and `things` are what an event puts in the picture.

    `variant_offset` changes the wording of a frame that one book uses again.
    """

    page: PlotPage
    casting: Casting
    fields: Mapping[str, str] = field(default_factory=dict)
    variant_offset: int = 0
    figures: tuple[Character, ...] = ()
    things: tuple[Subject, ...] = ()


@dataclass(frozen=True)
class Script:
    """`premise` and `notes` are sentences to fit in early. `items` each need a line.

    Each of `subjects` gets a spare line if the pages would otherwise never name it.
    """

    pages: tuple[ScriptPage, ...]
    casting: Casting
    variant_number: int
    premise: tuple[str, ...] = ()
    notes: tuple[str, ...] = ()
    items: tuple[Subject, ...] = ()
    subjects: tuple[Subject, ...] = ()
    extras: Mapping[str, Character] = field(default_factory=dict)
    definitions: Mapping[str, str] = field(default_factory=dict)
