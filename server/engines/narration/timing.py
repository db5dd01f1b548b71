"""Duration estimates that set a page's pace and its word timings.

Durations are relative weights: a word weighs its letter count plus constants for being a word,
for each syllable, and for the lengthening before punctuation.
"""

import re
from collections.abc import Sequence

from engines.narration.interface import WordTiming
from engines.narration.script import Sentence, Token

WORDS_PER_MINUTE = 135
PREFERRED_SECONDS_PER_WEIGHT = 0.053
MIN_SECONDS_PER_WEIGHT, MAX_SECONDS_PER_WEIGHT = 0.04, 0.073
# The speed leaves its preferred value only when the pauses would otherwise leave this range.
MIN_PLANNED_PAUSE_SECONDS, MAX_PLANNED_PAUSE_SECONDS = 0.35, 0.7
MIN_PAUSE_SECONDS, MAX_PAUSE_SECONDS = 0.2, 1.3

WORD_WEIGHT = 0.5
SYLLABLE_WEIGHT = 1.0
PUNCTUATION_WEIGHT = 3.0


def estimate_weight(token: Token) -> float:
    word_weights = (
        WORD_WEIGHT
        + len(word)
        + SYLLABLE_WEIGHT * len(re.findall(r"[aeiouy]+(?!$)|[aiouy]$", word))
        for word in token.words
    )
    return sum(word_weights) + (PUNCTUATION_WEIGHT if token.words and token.punctuation else 0)


def choose_rate(sentences: Sequence[Sentence], voice_seconds_per_weight: float) -> float:
    """Returns the speaking rate, where 1 is the voice's own, that fits `WORDS_PER_MINUTE`."""
    weight = sum(estimate_weight(token) for sentence in sentences for token in sentence.tokens)
    planned_pause_seconds = _clamp_value(
        _get_fitting_pause_seconds(sentences, weight * PREFERRED_SECONDS_PER_WEIGHT),
        MIN_PLANNED_PAUSE_SECONDS,
        MAX_PLANNED_PAUSE_SECONDS,
    )
    available_seconds = _get_target_seconds(sentences) - planned_pause_seconds * len(sentences)
    return voice_seconds_per_weight / _clamp_value(
        available_seconds / weight, MIN_SECONDS_PER_WEIGHT, MAX_SECONDS_PER_WEIGHT
    )


def choose_pause_seconds(sentences: Sequence[Sentence], speech_seconds: float) -> float:
    """Returns the silence after each sentence, given the measured duration of all the speech."""
    pause_seconds = _get_fitting_pause_seconds(sentences, speech_seconds)
    return _clamp_value(pause_seconds, MIN_PAUSE_SECONDS, MAX_PAUSE_SECONDS)


def estimate_word_timings(
    sentence: Sentence, start_seconds: float, speech_seconds: float
) -> list[WordTiming]:
    """Divides `speech_seconds` among the tokens by weight. An unspoken token has no duration."""
    weights = [estimate_weight(token) for token in sentence.tokens]
    milliseconds_per_weight = 1000 * speech_seconds / sum(weights)
    position_ms = 1000 * start_seconds
    timings = []
    for weight in weights:
        end_ms = position_ms + weight * milliseconds_per_weight
        timings.append(WordTiming(round(position_ms), round(end_ms)))
        position_ms = end_ms
    return timings


def _get_target_seconds(sentences: Sequence[Sentence]) -> float:
    return 60 * sum(sentence.word_count for sentence in sentences) / WORDS_PER_MINUTE


def _get_fitting_pause_seconds(sentences: Sequence[Sentence], speech_seconds: float) -> float:
    return (_get_target_seconds(sentences) - speech_seconds) / len(sentences)


def _clamp_value(value: float, minimum: float, maximum: float) -> float:
    return min(max(value, minimum), maximum)
