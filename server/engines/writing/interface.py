"""The story writer's inputs and outputs."""

from dataclasses import dataclass
from typing import Literal, Protocol

from engines.appearance import Appearance
from engines.scene import Scene

Role = Literal["child", "sibling", "parent", "grandparent", "pet", "other"]
Pronouns = Literal["she", "he", "they"]


class UnsupportedLanguageError(Exception):
    """The idea is not in English."""


@dataclass(frozen=True)
class CastProfile:
    id: str
    name: str
    role: Role
    pronouns: Pronouns
    appearance: Appearance
    age: int | None = None


@dataclass(frozen=True)
class StoryBrief:
    """Equal briefs give equal output. `cast[0]` is the hero.

    `recent_plot_ids` lists the plots of the hero's latest books, newest first.
    """

    request_id: str
    idea_text: str
    cast: tuple[CastProfile, ...]
    target_age: int
    page_count: int
    regeneration_count: int = 0
    attempt_number: int = 1
    recent_plot_ids: tuple[str, ...] = ()


@dataclass(frozen=True)
class OutlineCharacter:
    """`cast_id` is None for an invented character.

    `key` identifies a proposed character across the parent's edits, and is None for a character
    that the parent added.
    """

    name: str
    description: str
    cast_id: str | None = None
    key: str | None = None


@dataclass(frozen=True)
class Outline:
    title: str
    setting: str
    characters: tuple[OutlineCharacter, ...]
    plot_id: str


@dataclass(frozen=True)
class StoryPage:
    text: str
    scene: Scene


@dataclass(frozen=True)
class Story:
    cover: Scene
    pages: tuple[StoryPage, ...]


class Writer(Protocol):
    def write_outline(self, brief: StoryBrief) -> Outline:
        """Propose an outline. Raises `UnsupportedLanguageError`."""

    def write_story(self, brief: StoryBrief, outline: Outline) -> Story:
        """Write `brief.page_count` pages from `outline`, which includes the parent's edits."""

    def get_character_appearance(
        self, brief: StoryBrief, character: OutlineCharacter
    ) -> Appearance | None:
        """Return how `character` is drawn in the book, or None if no artwork is near enough."""

    def get_vocabulary(self) -> frozenset[str]:
        """Return the lower-case words of the lexicon, as hints for transcription."""
