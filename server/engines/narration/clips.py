"""Sample-level operations on synthesised sentences."""

import numpy as np
from numpy.typing import NDArray

# Mono PCM in the range -1 to 1.
Samples = NDArray[np.float32]

SILENCE_RATIO = 0.03
FRAME_SECONDS = 0.01
# A trimmed clip keeps this much audio on each side of the speech and fades across it.
MARGIN_SECONDS = 0.06


def decode_pcm(pcm: bytes) -> Samples:
    """`pcm` is signed 16-bit audio in native byte order."""
    return np.frombuffer(pcm, np.int16).astype(np.float32) / np.float32(32768)


def trim_silence(samples: Samples, sample_rate: int) -> Samples:
    """Returns the speech in `samples` with exactly `MARGIN_SECONDS` before and after it."""
    frame_length = round(FRAME_SECONDS * sample_rate)
    margin_length = round(MARGIN_SECONDS * sample_rate)
    padded = np.pad(samples, margin_length + frame_length)
    frames = padded[: len(padded) // frame_length * frame_length].reshape(-1, frame_length)
    levels = frames.std(axis=1)
    speech_frames = np.flatnonzero(levels > levels.max() * SILENCE_RATIO)
    if not speech_frames.size:
        return create_silence(2 * MARGIN_SECONDS, sample_rate)
    start = speech_frames[0] * frame_length - margin_length
    end = (speech_frames[-1] + 1) * frame_length + margin_length
    clip = padded[start:end]
    fade = np.linspace(0, 1, margin_length, dtype=np.float32)
    clip[:margin_length] *= fade
    clip[-margin_length:] *= fade[::-1]
    return clip


def create_silence(seconds: float, sample_rate: int) -> Samples:
    return np.zeros(round(seconds * sample_rate), np.float32)
