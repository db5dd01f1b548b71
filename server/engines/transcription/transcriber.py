"""Speech recognition on the server's own CPU."""

import json
import os
import re
import subprocess
import sys
from collections.abc import Iterable
from pathlib import Path
from threading import BoundedSemaphore

from engines.transcription.correction import correct_text
from engines.transcription.decoding import SAMPLE_RATE, decode_recording, normalize_volume
from engines.transcription.interface import NoSpeechError, TranscriptionRequest

RECOGNIZER_PATH = Path(__file__).with_name("moonshine_process.py")
TIMEOUT_SECONDS = 30
MAX_PROCESS_COUNT = 4


class LocalTranscriber:
    def __init__(self) -> None:
        self._process_semaphore = BoundedSemaphore(MAX_PROCESS_COUNT)

    def transcribe_audio(self, request: TranscriptionRequest) -> str:
        pcm = normalize_volume(decode_recording(request.audio))
        text = join_segments(self._recognize_segments(pcm))
        if not text:
            raise NoSpeechError("The recogniser found no words in the recording")
        return correct_text(text, request.names, request.vocabulary)

    def _recognize_segments(self, pcm: bytes) -> list[str]:
        with self._process_semaphore:
            output = subprocess.run(
                [sys.executable, "-I", RECOGNIZER_PATH, str(SAMPLE_RATE)],
                input=pcm,
                stdout=subprocess.PIPE,
                check=True,
                timeout=TIMEOUT_SECONDS,
                # One thread is as fast as the default thread pool and takes a third of the CPU.
                env=os.environ | {"MOONSHINE_ORT_SINGLE_THREAD": "1"},
            ).stdout
        segments: list[str] = json.loads(output)
        return segments


def join_segments(segments: Iterable[str]) -> str:
    """Drops the segments that have no word and the recogniser's doubled punctuation."""
    text = " ".join(segment.strip() for segment in segments if re.search(r"\w", segment))
    return re.sub(r"([,.?!])[,.]+", r"\1", text)
