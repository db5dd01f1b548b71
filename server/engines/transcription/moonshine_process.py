"""A program that recognises one recording with the model in the moonshine-voice package.

Usage: python moonshine_process.py SAMPLE_RATE. Standard input is mono 32-bit float PCM, and
standard output is a JSON list with the text of each segment.

Each recording gets a new process because the library's voice activity detector carries its state
from one recording into the next, where it adds words that nobody said.
"""

import json
import sys
from array import array

from moonshine_voice import ModelArch, Transcriber, TranscriptLine, get_model_path

MAX_SEGMENT_SECONDS = 20
MARGIN_SECONDS = 0.3
DETECTION_OPTIONS = {"skip_transcription": "true"}
RECOGNITION_OPTIONS = {"vad_threshold": "0", "vad_max_segment_duration": "60"}


def create_transcriber(options: dict[str, str]) -> Transcriber:
    options = options | {"return_audio_data": "false"}
    return Transcriber(get_model_path("tiny-en"), ModelArch.TINY, options=options)


def merge_phrases(
    samples: "array[float]", sample_rate: int, phrases: list[TranscriptLine]
) -> list["array[float]"]:
    """Joins phrases into long segments without the silence between them.

    The library would recognise each phrase alone, which loses context and adds word errors.
    """
    segments: list[array[float]] = []
    end_index = 0
    for phrase in phrases:
        start_index = max(end_index, round((phrase.start_time - MARGIN_SECONDS) * sample_rate))
        end_index = round((phrase.start_time + phrase.duration + MARGIN_SECONDS) * sample_rate)
        phrase_samples = samples[start_index:end_index]
        if segments and len(segments[-1]) + len(phrase_samples) < MAX_SEGMENT_SECONDS * sample_rate:
            segments[-1] += phrase_samples
        else:
            segments.append(phrase_samples)
    return segments


def recognize_segments(samples: "array[float]", sample_rate: int) -> list[str]:
    with create_transcriber(DETECTION_OPTIONS) as detector:
        phrases = detector.transcribe_without_streaming(samples, sample_rate).lines
    with create_transcriber(RECOGNITION_OPTIONS) as recognizer:
        return [
            line.text
            for segment in merge_phrases(samples, sample_rate, phrases)
            for line in recognizer.transcribe_without_streaming(segment, sample_rate).lines
        ]


if __name__ == "__main__":
    input_samples = array("f", sys.stdin.buffer.read())
    json.dump(recognize_segments(input_samples, int(sys.argv[1])), sys.stdout)
