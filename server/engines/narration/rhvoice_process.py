"""A program that synthesises a page's sentences with libRHVoice.

Usage: python rhvoice_process.py VOICE RATE. Each line of standard input is a sentence, and each
line of standard output is its 24 kHz 16-bit PCM in base64.

`RHVoice-test` reports no sentence boundaries, and starting it per sentence triples the CPU time.
This module imports only the standard library so that it starts quickly.
"""

import base64
import ctypes
import sys
from ctypes import POINTER, c_char_p, c_double, c_int, c_uint, c_void_p

LIBRARY_NAME = "libRHVoice.so.5"
SAMPLE_RATE = 24_000
BYTES_PER_SAMPLE = 2
MESSAGE_TYPE_TEXT = 0

SetSampleRate = ctypes.CFUNCTYPE(c_int, c_int, c_void_p)
PlaySpeech = ctypes.CFUNCTYPE(c_int, c_void_p, c_uint, c_void_p)


class InitParams(ctypes.Structure):
    """`RHVoice_init_params` of RHVoice.h, with its `RHVoice_callbacks` inlined."""

    _fields_ = (
        ("data_path", c_char_p),
        ("config_path", c_char_p),
        ("resource_paths", c_void_p),
        ("set_sample_rate", SetSampleRate),
        ("play_speech", PlaySpeech),
        ("optional_callbacks", c_void_p * 7),
        ("options", c_uint),
    )


class SynthParams(ctypes.Structure):
    """`RHVoice_synth_params` of RHVoice.h."""

    _fields_ = (
        ("voice_profile", c_char_p),
        ("absolute_rate", c_double),
        ("absolute_pitch", c_double),
        ("absolute_volume", c_double),
        ("relative_rate", c_double),
        ("relative_pitch", c_double),
        ("relative_volume", c_double),
        ("punctuation_mode", c_int),
        ("punctuation_list", c_char_p),
        ("capitals_mode", c_int),
        ("flags", c_int),
    )


def load_library() -> ctypes.CDLL:
    library = ctypes.CDLL(LIBRARY_NAME)
    library.RHVoice_new_tts_engine.argtypes = [POINTER(InitParams)]
    library.RHVoice_new_tts_engine.restype = c_void_p
    library.RHVoice_new_message.argtypes = [
        *(c_void_p, c_char_p, c_uint, c_int, POINTER(SynthParams), c_void_p)
    ]
    library.RHVoice_new_message.restype = c_void_p
    library.RHVoice_speak.argtypes = [c_void_p]
    library.RHVoice_delete_message.argtypes = [c_void_p]
    return library


def synthesize_lines(voice: str, rate: float) -> None:
    pcm = bytearray()

    # A callback returns zero to stop the synthesis.
    def append_samples(address: int, sample_count: int, _user_data: int) -> int:
        pcm.extend(ctypes.string_at(address, sample_count * BYTES_PER_SAMPLE))
        return 1

    library = load_library()
    init_params = InitParams(
        set_sample_rate=SetSampleRate(lambda sample_rate, _user_data: sample_rate == SAMPLE_RATE),
        play_speech=PlaySpeech(append_samples),
    )
    engine = library.RHVoice_new_tts_engine(init_params)
    if not engine:
        sys.exit("RHVoice_new_tts_engine failed: no voice is installed")
    synth_params = SynthParams(
        voice_profile=voice.encode(), relative_rate=rate, relative_pitch=1, relative_volume=1
    )
    for text in sys.stdin.buffer.read().splitlines():
        pcm.clear()
        message = library.RHVoice_new_message(
            engine, text, len(text), MESSAGE_TYPE_TEXT, synth_params, None
        )
        if not message or not library.RHVoice_speak(message) or not pcm:
            sys.exit(f"RHVoice produced no {SAMPLE_RATE} Hz audio with voice {voice!r}")
        library.RHVoice_delete_message(message)
        sys.stdout.buffer.write(base64.b64encode(pcm) + b"\n")


if __name__ == "__main__":
    synthesize_lines(voice=sys.argv[1], rate=float(sys.argv[2]))
