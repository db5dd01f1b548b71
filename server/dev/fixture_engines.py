"""Fast, predictable engines for tests of everything around the real ones."""

import io
import wave
from collections.abc import Collection
from dataclasses import replace

from PIL import Image

from engines.appearance import Appearance
from engines.appearance_analysis.interface import AppearanceRequest, AppearanceResult
from engines.illustration.interface import CoverImages, IllustrationPrompt, PageImages
from engines.narration.interface import Narration, WordTiming
from engines.scene import Expression, Scene, SceneCharacter
from engines.transcription.interface import TranscriptionRequest
from engines.writing.interface import Outline, OutlineCharacter, Story, StoryBrief, StoryPage

FLAGGED_WORD = "unsuitable"
WORD_DURATION_MS = 200


class FixtureWriter:
    def write_outline(self, brief: StoryBrief) -> Outline:
        cast = [OutlineCharacter(item.name, "Kind", item.id, item.id) for item in brief.cast]
        return Outline(
            title=f"{brief.cast[0].name}'s Story {brief.regeneration_count + 1}",
            setting="A meadow",
            characters=(*cast, OutlineCharacter("Pip", "A small cloud", key="cloud")),
            plot_id=f"plot-{len(brief.recent_plot_ids)}",
        )

    def write_story(self, brief: StoryBrief, outline: Outline) -> Story:
        characters = tuple(SceneCharacter(item.appearance, cast_id=item.id) for item in brief.cast)
        scene = Scene("meadow", "day", "wide", characters)
        names = " and ".join(character.name for character in outline.characters)
        pages = tuple(
            StoryPage(f"Page {index + 1} shows {names}.", scene)
            for index in range(brief.page_count)
        )
        return Story(scene, pages)

    def get_character_appearance(
        self, brief: StoryBrief, character: OutlineCharacter
    ) -> Appearance | None:
        return next((item.appearance for item in brief.cast if item.id == character.cast_id), None)

    def get_vocabulary(self) -> frozenset[str]:
        return frozenset({"cloud"})


class FixtureModerator:
    def is_flagged(self, text: str, allowed_names: Collection[str] = ()) -> bool:
        return FLAGGED_WORD in text


class FixtureIllustrator:
    def draw_page(self, prompt: IllustrationPrompt) -> PageImages:
        return PageImages(_draw_rectangle(18, 39), _draw_rectangle(39, 18))

    def draw_cover(self, prompt: IllustrationPrompt) -> CoverImages:
        return CoverImages(_draw_rectangle(30, 40), _draw_rectangle(15, 20))

    def draw_portrait(
        self, appearance: Appearance, size_px: int, expression: Expression = "happy"
    ) -> bytes:
        return _draw_rectangle(16, 16)


class FixtureNarrator:
    """Returns silence as WAV, which players recognise by content."""

    def narrate_text(self, text: str, voice_id: str) -> Narration:
        timings = tuple(
            WordTiming(index * WORD_DURATION_MS, (index + 1) * WORD_DURATION_MS)
            for index in range(len(text.split()))
        )
        duration_ms = timings[-1].end_ms
        audio = io.BytesIO()
        with wave.open(audio, "wb") as writer:
            writer.setparams((1, 2, 8000, 0, "NONE", ""))
            writer.writeframes(bytes(16 * duration_ms))
        return Narration(audio.getvalue(), duration_ms, timings)


class FixtureTranscriber:
    def transcribe_audio(self, request: TranscriptionRequest) -> str:
        return " ".join(("a story about", *request.names))


class FixtureAppearanceAnalyzer:
    """Reads any photo as ginger hair."""

    def derive_appearance(self, request: AppearanceRequest) -> AppearanceResult:
        if request.photo:
            return AppearanceResult(replace(request.defaults, hair_color="ginger"))
        return AppearanceResult(request.defaults)


def _draw_rectangle(width: int, height: int) -> bytes:
    output = io.BytesIO()
    Image.new("RGB", (width, height), "slateblue").save(output, "WEBP")
    return output.getvalue()
