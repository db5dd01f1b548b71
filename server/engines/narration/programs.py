"""Subprocess calls of the narrators."""

import subprocess
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from engines.narration.clips import Samples
from engines.narration.interface import NarrationError

TIMEOUT_SECONDS = 60


def run_program(command: Sequence[str], standard_input: bytes) -> bytes:
    """Returns the standard output of `command`, or raises `NarrationError`."""
    try:
        return subprocess.run(
            command, input=standard_input, capture_output=True, check=True, timeout=TIMEOUT_SECONDS
        ).stdout
    except subprocess.CalledProcessError as error:
        details = error.stderr.decode(errors="replace").strip()
        raise NarrationError(f"{command[0]} exited with {error.returncode}: {details}") from error
    except (OSError, subprocess.TimeoutExpired) as error:
        raise NarrationError(f"{command[0]} did not complete: {error}") from error


def encode_aac(samples: Samples, sample_rate: int, gain_db: float) -> bytes:
    # The MP4 muxer seeks in its output to move the index to the front, so it cannot use a pipe.
    with TemporaryDirectory() as output_directory:
        output_path = Path(output_directory, "narration.m4a")
        command = [
            *("ffmpeg", "-v", "error", "-f", "f32le", "-ar", str(sample_rate), "-i", "pipe:"),
            *("-af", f"volume={gain_db}dB", "-c:a", "aac", "-aac_coder", "fast", "-b:a", "48k"),
            *("-movflags", "+faststart", str(output_path)),
        ]
        run_program(command, samples.astype("<f4").tobytes())
        return output_path.read_bytes()
