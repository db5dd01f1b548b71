"""A program that recognises one recording with the model in the moonshine-voice package.

Usage: python moonshine_process.py SAMPLE_RATE. Standard input is mono 32-bit float PCM, and
standard output is a JSON list with the text of each speech segment.

Each recording gets a new process because the library's voice activity detector carries its state
from one recording into the next, where it adds words that nobody said.
"""

import json
import sys
from array import array

from moonshine_voice import ModelArch, Transcriber, get_model_path


def recognize_segments(pcm: bytes, sample_rate: int) -> list[str]:
    options = {"return_audio_data": "false"}
    with Transcriber(get_model_path("tiny-en"), ModelArch.TINY, options=options) as transcriber:
        transcript = transcriber.transcribe_without_streaming(array("f", pcm), sample_rate)
    return [line.text for line in transcript.lines]


if __name__ == "__main__":
    json.dump(recognize_segments(sys.stdin.buffer.read(), int(sys.argv[1])), sys.stdout)
