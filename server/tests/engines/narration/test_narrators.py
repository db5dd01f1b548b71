from itertools import pairwise

import numpy as np
import pytest

from benchmarks.narration import PAGES_BY_AGE_BAND, measure_loudness, measure_timing_errors
from engines.narration import programs
from engines.narration.flite import FliteNarrator
from engines.narration.interface import DEFAULT_VOICE_ID, VOICES, NarrationError
from engines.narration.rhvoice import RHVoiceNarrator
from engines.transcription.decoding import SAMPLE_RATE, decode_recording

TODDLER_PAGE = PAGES_BY_AGE_BAND["2-4"][0]
LONG_PAGE = PAGES_BY_AGE_BAND["9-12"][0]


@pytest.fixture(scope="module", params=[RHVoiceNarrator, FliteNarrator])
def narrator(request):
    return request.param()


@pytest.fixture(scope="module", params=[voice.id for voice in VOICES])
def voice_id(request):
    return request.param


@pytest.fixture(scope="module")
def narration(narrator, voice_id):
    return narrator.narrate_text(TODDLER_PAGE, voice_id)


def get_words_per_minute(text, narration):
    return 60_000 * len(text.split()) / narration.duration_ms


def test_toddler_page_has_a_bedtime_pace(narration):
    assert 125 <= get_words_per_minute(TODDLER_PAGE, narration) <= 145


def test_long_page_has_a_bedtime_pace(narrator):
    narration = narrator.narrate_text(LONG_PAGE, DEFAULT_VOICE_ID)
    assert 125 <= get_words_per_minute(LONG_PAGE, narration) <= 145


def test_voices_are_equally_loud(narration):
    loudness, _ = measure_loudness(narration)
    assert loudness == pytest.approx(-20, abs=1.5)


def test_duration_matches_the_audio(narration):
    sample_count = len(np.frombuffer(decode_recording(narration.audio), np.float32))
    assert narration.duration_ms == pytest.approx(1000 * sample_count / SAMPLE_RATE, abs=80)


def test_index_precedes_the_audio_for_streaming(narration):
    assert narration.audio.index(b"moov") < narration.audio.index(b"mdat")


def test_word_timings_match_a_forced_alignment(narration):
    assert np.median(measure_timing_errors(TODDLER_PAGE, narration)) <= 150


def test_word_timings_are_ordered_within_the_audio(narration):
    times = [time for word in narration.word_timings for time in (word.start_ms, word.end_ms)]
    assert all(start <= end for start, end in pairwise([0, *times, narration.duration_ms]))


@pytest.mark.parametrize(
    "text",
    [
        "🌙 Zoë, 小明 & مريم saw 1,000 STARS — wow!!! 🎉",
        '-o <break time="1s"/> $(ls) \x00 %s',
        "xq" * 300,
        "🌙 ...",
        "",
    ],
    ids=["mixed_scripts", "markup", "long_word", "no_words", "empty"],
)
def test_unusual_text_gets_one_timing_per_item(narrator, text):
    assert len(narrator.narrate_text(text, DEFAULT_VOICE_ID).word_timings) == len(text.split())


def test_unknown_voice_raises_narration_error(narrator):
    with pytest.raises(NarrationError, match="voice_id 'oak'"):
        narrator.narrate_text("Hello.", "oak")


def test_missing_program_raises_narration_error(narrator, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    with pytest.raises(NarrationError, match="No such file"):
        narrator.narrate_text("Hello.", DEFAULT_VOICE_ID)


def test_timeout_raises_narration_error(monkeypatch):
    monkeypatch.setattr(programs, "TIMEOUT_SECONDS", 0.01)
    with pytest.raises(NarrationError, match="timed out"):
        programs.run_program(["sleep", "5"], b"")


def test_missing_rhvoice_voice_raises_narration_error():
    with pytest.raises(NarrationError, match="voice 'oak'"):
        RHVoiceNarrator().synthesize_sentences(["hello."], "oak", rate=1)
