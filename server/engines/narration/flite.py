"""The narrator for systems that have no RHVoice package, such as macOS."""

import wave
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from engines.narration.clips import Samples, decode_pcm
from engines.narration.narrator import SentenceNarrator, VoiceProfile
from engines.narration.programs import run_program


class FliteNarrator(SentenceNarrator):
    sample_rate = 16_000
    voice_profiles = {
        "willow": VoiceProfile("slt", gain_db=-3.8, seconds_per_weight=0.0449),
        "robin": VoiceProfile("awb", gain_db=0.6, seconds_per_weight=0.0455),
        "ash": VoiceProfile("rms", gain_db=1.7, seconds_per_weight=0.0511),
    }

    def synthesize_sentences(
        self, texts: Sequence[str], synthesizer_voice: str, rate: float
    ) -> list[Samples]:
        return [_synthesize_sentence(text, synthesizer_voice, rate) for text in texts]


def _synthesize_sentence(text: str, synthesizer_voice: str, rate: float) -> Samples:
    with TemporaryDirectory() as output_directory:
        output_path = str(Path(output_directory, "sentence.wav"))
        command = [
            *("flite", "-voice", synthesizer_voice, "--setf", f"duration_stretch={1 / rate}"),
            *("-f", "-", "-o", output_path),
        ]
        run_program(command, text.encode())
        with wave.open(output_path) as wave_file:
            return decode_pcm(wave_file.readframes(wave_file.getnframes()))
