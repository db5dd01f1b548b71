"""Decoding of an uploaded recording."""

import subprocess
from tempfile import NamedTemporaryFile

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
# The last filter raises a distant voice to a level at which the recogniser detects it.
FILTERS = f"aformat=sample_rates={SAMPLE_RATE}:channel_layouts=mono,dynaudnorm=maxgain=30"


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
            *("-af", FILTERS, "-f", "f32le", "pipe:"),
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
