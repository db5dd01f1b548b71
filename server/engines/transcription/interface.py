"""The speech recogniser's inputs and outputs."""

from dataclasses import dataclass
from typing import Protocol

MAX_RECORDING_SECONDS = 65


class InvalidAudioError(Exception):
    """The recording cannot be decoded as audio."""


class RecordingTooLongError(Exception):
    """The recording is longer than `MAX_RECORDING_SECONDS`."""


class NoSpeechError(Exception):
    """The recording holds no recognisable speech."""


@dataclass(frozen=True)
class TranscriptionRequest:
    """`names` and `vocabulary` are words that the speaker is likely to use."""

    audio: bytes
    names: tuple[str, ...] = ()
    vocabulary: frozenset[str] = frozenset()


class Transcriber(Protocol):
    def transcribe_audio(self, request: TranscriptionRequest) -> str:
        """Raises `InvalidAudioError`, `RecordingTooLongError` or `NoSpeechError`.

        Web threads call this concurrently, so it must not hold the GIL while it decodes.
        """
