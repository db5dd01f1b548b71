"""The narration steps that every synthesiser shares."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from engines.narration.clips import MARGIN_SECONDS, Samples, create_silence, trim_silence
from engines.narration.interface import Narration, NarrationError, WordTiming
from engines.narration.programs import encode_aac
from engines.narration.script import split_sentences
from engines.narration.timing import choose_pause_seconds, choose_rate, estimate_word_timings

SILENT_PAGE_SECONDS = 1


@dataclass(frozen=True)
class VoiceProfile:
    """`gain_db` brings the voice to -20 LUFS. `seconds_per_weight` is its speed at rate 1.

    `benchmarks.narration` prints both calibration values.
    """

    synthesizer_voice: str
    gain_db: float
    seconds_per_weight: float


class SentenceNarrator(ABC):
    """Synthesises each sentence separately and sets the pace with the pauses between them."""

    sample_rate: int
    voice_profiles: Mapping[str, VoiceProfile]

    @abstractmethod
    def synthesize_sentences(
        self, texts: Sequence[str], synthesizer_voice: str, rate: float
    ) -> list[Samples]:
        """Returns one clip at `sample_rate` for each of `texts`."""

    def narrate_text(self, text: str, voice_id: str) -> Narration:
        if voice_id not in self.voice_profiles:
            raise NarrationError(f"Unknown voice_id {voice_id!r}")
        profile = self.voice_profiles[voice_id]
        samples, word_timings = self._synthesize_page(text, profile)
        return Narration(
            audio=encode_aac(samples, self.sample_rate, profile.gain_db),
            duration_ms=round(1000 * len(samples) / self.sample_rate),
            word_timings=tuple(word_timings),
        )

    def _synthesize_page(
        self, text: str, profile: VoiceProfile
    ) -> tuple[Samples, list[WordTiming]]:
        sentences = split_sentences(text)
        if not sentences:
            silence = create_silence(SILENT_PAGE_SECONDS, self.sample_rate)
            return silence, [WordTiming(0, 0)] * len(text.split())

        texts = [sentence.spoken_text for sentence in sentences]
        rate = choose_rate(sentences, profile.seconds_per_weight)
        clips = [
            trim_silence(clip, self.sample_rate)
            for clip in self.synthesize_sentences(texts, profile.synthesizer_voice, rate)
        ]
        speech_durations = [len(clip) / self.sample_rate - 2 * MARGIN_SECONDS for clip in clips]
        pause_seconds = choose_pause_seconds(sentences, sum(speech_durations))
        silence = create_silence(pause_seconds - 2 * MARGIN_SECONDS, self.sample_rate)

        word_timings = []
        start_seconds = MARGIN_SECONDS
        for sentence, speech_seconds in zip(sentences, speech_durations, strict=True):
            word_timings += estimate_word_timings(sentence, start_seconds, speech_seconds)
            start_seconds += speech_seconds + pause_seconds
        return np.concatenate([part for clip in clips for part in (clip, silence)]), word_timings
