"""Derivation of an `Appearance` from a cast member's photo and note."""

from dataclasses import dataclass
from typing import Protocol

from engines.appearance import Appearance


@dataclass(frozen=True)
class AppearanceRequest:
    """`photo` is an upright JPEG of at most 1024 px. `note` overrides it, and it overrides
    `defaults`, whose `species` is `HUMAN_SPECIES` unless the member is a pet.
    """

    defaults: Appearance
    note: str = ""
    photo: bytes | None = None


@dataclass(frozen=True)
class AppearanceResult:
    """`is_face_missing` is True when a person's photo was given and no face was found in it."""

    appearance: Appearance
    is_face_missing: bool = False


class AppearanceAnalyzer(Protocol):
    def derive_appearance(self, request: AppearanceRequest) -> AppearanceResult: ...
