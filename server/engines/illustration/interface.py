"""The illustrator's inputs and outputs. Every image is WebP."""

from dataclasses import dataclass
from typing import Protocol

from engines.appearance import Appearance
from engines.scene import Expression, Scene


@dataclass(frozen=True)
class CastReference:
    """`portrait` is None while the member's reference portrait is pending or deleted."""

    cast_id: str
    appearance: Appearance
    appearance_note: str
    portrait: bytes | None


@dataclass(frozen=True)
class IllustrationPrompt:
    """`seed` is constant within a book; `page_index` varies the composition between pages."""

    scene: Scene
    seed: str
    page_index: int = 0
    cast_references: tuple[CastReference, ...] = ()


@dataclass(frozen=True)
class PageImages:
    portrait: bytes
    landscape: bytes


@dataclass(frozen=True)
class CoverImages:
    full: bytes
    thumbnail: bytes


class Illustrator(Protocol):
    def draw_page(self, prompt: IllustrationPrompt) -> PageImages: ...

    def draw_cover(self, prompt: IllustrationPrompt) -> CoverImages: ...

    def draw_portrait(
        self, appearance: Appearance, size_px: int, expression: Expression = "happy"
    ) -> bytes:
        """Draw a square head-and-shoulders portrait that is safe to crop to a circle."""
