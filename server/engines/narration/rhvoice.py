"""The production narrator."""

import base64
import sys
from collections.abc import Sequence

from engines.narration import rhvoice_process
from engines.narration.clips import Samples, decode_pcm
from engines.narration.narrator import SentenceNarrator, VoiceProfile
from engines.narration.programs import run_program


class RHVoiceNarrator(SentenceNarrator):
    sample_rate = rhvoice_process.SAMPLE_RATE
    voice_profiles = {
        "willow": VoiceProfile("clb", gain_db=-3.7, seconds_per_weight=0.0487),
        "robin": VoiceProfile("slt", gain_db=-0.3, seconds_per_weight=0.0434),
        "ash": VoiceProfile("bdl", gain_db=1.6, seconds_per_weight=0.0438),
    }

    def synthesize_sentences(
        self, texts: Sequence[str], synthesizer_voice: str, rate: float
    ) -> list[Samples]:
        command = [sys.executable, "-IS", rhvoice_process.__file__, synthesizer_voice, str(rate)]
        output = run_program(command, "\n".join(texts).encode())
        return [decode_pcm(base64.b64decode(line)) for line in output.splitlines()]
