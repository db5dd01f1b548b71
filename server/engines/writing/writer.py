"""The story writer: outlines and books from plot files and a curated lexicon."""

from collections.abc import Mapping
from dataclasses import replace

from engines.appearance import Appearance
from engines.writing.bands import AGE_BANDS, get_age_band
from engines.writing.caster import Caster
from engines.writing.catalogue import Catalogue, read_catalogue
from engines.writing.composition import compose_drafts
from engines.writing.covers import build_cover
from engines.writing.descriptions import read_character
from engines.writing.interface import (
    Outline,
    OutlineCharacter,
    Story,
    StoryBrief,
    StoryPage,
    UnsupportedLanguageError,
)
from engines.writing.lexicon import BRANDS, TERMS
from engines.writing.outlines import list_outline_characters, list_titles, write_setting
from engines.writing.parsing.language import is_english
from engines.writing.parsing.parser import parse_idea
from engines.writing.plotting import build_plot_script
from engines.writing.retelling.script import build_retelling_script
from engines.writing.revision import revise_story
from engines.writing.scenes import build_scenes
from engines.writing.selection import build_plot_id, select_plot, split_plot_id
from engines.writing.templates import get_stable_hash


class PlotWriter:
    """Implements `Writer`. It holds no mutable state, so threads can share it."""

    def __init__(self, catalogues: Mapping[str, Catalogue] | None = None) -> None:
        """`catalogues` maps band ids to catalogues, and defaults to the data files."""
        self.catalogues = catalogues or {band.id: read_catalogue(band) for band in AGE_BANDS}

    def get_catalogue(self, brief: StoryBrief) -> Catalogue:
        return self.catalogues[get_age_band(brief.target_age).id]

    def write_outline(self, brief: StoryBrief) -> Outline:
        if not is_english(brief.idea_text, [member.name for member in brief.cast]):
            raise UnsupportedLanguageError("idea_text is not in English")
        # Earlier proposals are rebuilt so that a regeneration never repeats a title.
        titles: list[str] = []
        for regeneration_count in range(brief.regeneration_count + 1):
            outline = self.propose_outline(
                replace(brief, regeneration_count=regeneration_count), titles
            )
            titles.append(outline.title)
        return outline

    def propose_outline(self, brief: StoryBrief, earlier_titles: list[str]) -> Outline:
        catalogue = self.get_catalogue(brief)
        idea = parse_idea(brief.idea_text, brief.cast)
        plot = select_plot(idea, brief, catalogue)
        caster = Caster(brief, idea)
        casting = caster.cast_plot(plot)
        titles = list_titles(plot, casting, idea, catalogue, caster.offset)
        return Outline(
            title=min(titles, key=earlier_titles.count),
            setting=write_setting(plot, casting, caster.offset),
            characters=list_outline_characters(plot, casting),
            plot_id=build_plot_id(plot, brief),
        )

    def write_story(self, brief: StoryBrief, outline: Outline) -> Story:
        catalogue = self.get_catalogue(brief)
        revision = revise_story(brief, outline, parse_idea(brief.idea_text, brief.cast), catalogue)
        idea, plot, casting = revision.idea, revision.plot, revision.casting
        variant_number = split_plot_id(outline.plot_id)[1] + brief.attempt_number - 1
        if plot is catalogue.retelling:
            script = build_retelling_script(brief, idea, casting, catalogue, variant_number)
        else:
            script = build_plot_script(brief, idea, plot, casting, catalogue, variant_number)
        drafts = compose_drafts(replace(script, notes=revision.notes), catalogue)
        pages = map(StoryPage, (draft.finish_text() for draft in drafts), build_scenes(drafts))
        return Story(
            cover=build_cover(casting, get_stable_hash(brief.request_id)), pages=tuple(pages)
        )

    def get_character_appearance(
        self, brief: StoryBrief, character: OutlineCharacter
    ) -> Appearance | None:
        for member in brief.cast:
            if member.id == character.cast_id:
                return member.appearance
        return read_character(brief, character, key="").appearance

    def get_vocabulary(self) -> frozenset[str]:
        return frozenset(word for term in (*TERMS, *BRANDS) for word in term.split())
