"""Decoding of an uploaded recording."""

import subprocess
from tempfile import NamedTemporaryFile

import numpy as np

from engines.transcription.interface import (
    MAX_RECORDING_SECONDS,
    InvalidAudioError,
    RecordingTooLongError,
)

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 4
TIMEOUT_SECONDS = 10
# Self-contained containers only: a playlist demuxer would open the files or URLs that it lists.
# "mov" covers .m4a, .mp4 and .3gp, and ignores external data references by default.
DEMUXERS = "mov,aac,wav,flac,mp3,ogg,matroska,caf"
TARGET_PEAK = 0.5
MAX_GAIN = 100


def decode_recording(audio: bytes) -> bytes:
    """Returns mono 32-bit float PCM at `SAMPLE_RATE`.

    Raises `InvalidAudioError` or `RecordingTooLongError`.
    """
    # Phones write the MP4 index after the audio, so ffmpeg needs a seekable file and not a pipe.
    with NamedTemporaryFile() as input_file:
        input_file.write(audio)
        input_file.flush()
        command = [
            *("ffmpeg", "-nostdin", "-v", "error"),
            *("-protocol_whitelist", "file", "-format_whitelist", DEMUXERS, "-i", input_file.name),
            *("-map", "0:a:0", "-t", str(MAX_RECORDING_SECONDS + 1)),
            *("-ac", "1", "-ar", str(SAMPLE_RATE), "-f", "f32le", "pipe:"),
        ]
        try:
            pcm = subprocess.run(
                command, capture_output=True, check=True, timeout=TIMEOUT_SECONDS
            ).stdout
        except subprocess.SubprocessError as error:
            raise InvalidAudioError("ffmpeg could not decode the recording as audio") from error
    if len(pcm) > MAX_RECORDING_SECONDS * SAMPLE_RATE * BYTES_PER_SAMPLE:
        raise RecordingTooLongError(f"The recording is longer than {MAX_RECORDING_SECONDS} seconds")
    return pcm


def normalize_volume(pcm: bytes) -> bytes:
    """Raises a distant voice to a level at which the recogniser detects it."""
    samples = np.frombuffer(pcm, np.float32)
    peak = float(np.abs(samples).max(initial=TARGET_PEAK / MAX_GAIN))
    return (samples * np.float32(TARGET_PEAK / peak)).tobytes()
