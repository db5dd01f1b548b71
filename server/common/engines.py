"""The engines that settings name, each built once per process."""

import gc
from functools import cache
from typing import Any, cast

from django.conf import settings
from django.utils.module_loading import import_string

from engines.appearance_analysis.interface import AppearanceAnalyzer
from engines.illustration.interface import Illustrator
from engines.moderation.interface import Moderator
from engines.narration.interface import Narrator
from engines.transcription.interface import Transcriber
from engines.writing.interface import Writer


@cache
def load_engine(class_path: str) -> Any:
    return import_string(class_path)()


def get_writer() -> Writer:
    return cast(Writer, load_engine(settings.WRITER_ENGINE))


def get_moderator() -> Moderator:
    return cast(Moderator, load_engine(settings.MODERATOR_ENGINE))


def get_illustrator() -> Illustrator:
    return cast(Illustrator, load_engine(settings.ILLUSTRATOR_ENGINE))


def get_narrator() -> Narrator:
    return cast(Narrator, load_engine(settings.NARRATOR_ENGINE))


def get_transcriber() -> Transcriber:
    return cast(Transcriber, load_engine(settings.TRANSCRIBER_ENGINE))


def get_appearance_analyzer() -> AppearanceAnalyzer:
    return cast(AppearanceAnalyzer, load_engine(settings.APPEARANCE_ANALYZER_ENGINE))


def preload_engines() -> None:
    """Build the engines at start-up, so that the first request or task does not pay for it."""
    get_writer()
    get_moderator()
    get_illustrator()
    get_narrator()
    get_appearance_analyzer()
    # Their data lives as long as the process, and scanning it would pause requests.
    gc.freeze()
