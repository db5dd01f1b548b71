"""The narrator's inputs and outputs."""

from dataclasses import dataclass
from typing import Protocol


class NarrationError(Exception):
    """The speech engine or the encoder failed."""


@dataclass(frozen=True)
class Voice:
    id: str
    name: str
    description: str


# Voice ids are stored with accounts and books, so every narrator implements all of them.
VOICES = (
    Voice("willow", "Willow", "Soft and warm"),
    Voice("robin", "Robin", "Bright and playful"),
    Voice("ash", "Ash", "Low and calm"),
)
DEFAULT_VOICE_ID = VOICES[0].id


@dataclass(frozen=True)
class WordTiming:
    start_ms: int
    end_ms: int


@dataclass(frozen=True)
class Narration:
    """`audio` is AAC in an MP4 container. `word_timings` has one entry per `text.split()` item."""

    audio: bytes
    duration_ms: int
    word_timings: tuple[WordTiming, ...]


class Narrator(Protocol):
    def narrate_text(self, text: str, voice_id: str) -> Narration:
        """Raises `NarrationError`."""
