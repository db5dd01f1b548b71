from typing import Any

from django.conf import settings

from common.engines import load_engine
from engines.writing.interface import Outline, Story, StoryBrief, Writer


class FailOnRequestWriter:
    """Fails each attempt at a title with `[fail]`, and the first at one with `[fail-once]`."""

    def __init__(self) -> None:
        self.writer: Writer = load_engine(settings.WRAPPED_WRITER_ENGINE)

    def write_story(self, brief: StoryBrief, outline: Outline) -> Story:
        is_first_attempt = brief.attempt_number == 1
        if "[fail]" in outline.title or ("[fail-once]" in outline.title and is_first_attempt):
            raise RuntimeError("The title requests a failure")
        return self.writer.write_story(brief, outline)

    def __getattr__(self, name: str) -> Any:
        return getattr(self.writer, name)
