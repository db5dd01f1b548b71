"""Checks of one plot file, for its author and for the tests."""

import re
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from statistics import mean

from dev.readability import get_reading_grade
from dev.sample_briefs import FAMILY_CAST, SOLO_CAST, build_brief
from engines.writing.bands import AGE_BANDS, AgeBand
from engines.writing.caster import Caster
from engines.writing.casting import DEFAULT_TABLES, build_default_subject
from engines.writing.catalogue import read_frames
from engines.writing.composition import compose_drafts
from engines.writing.data_files import DataFileError
from engines.writing.drafts import Draft
from engines.writing.fields import add_prefix, get_character_fields, get_item_fields
from engines.writing.grammar import count_words
from engines.writing.parsing.genres import GENRES
from engines.writing.parsing.idea import ParsedIdea
from engines.writing.parsing.lessons import LESSONS
from engines.writing.parsing.parser import THEME_WORDS
from engines.writing.plots import Plot, read_plot
from engines.writing.plotting import build_plot_script
from engines.writing.scripts import Script
from engines.writing.templates import OPTIONAL_PATTERN, PLACEHOLDER_PATTERN, list_placeholders
from engines.writing.writer import PlotWriter

MIN_CORE_ASIDE_COUNTS = {"helper": 3, "pet": 2, "item": 2}
VARIANT_SAMPLE_COUNT = 6
AGREEMENT_PATTERN = re.compile(r"\{\w+\.they\}(?: (?:was|is|has|does)(?:n’t)?\b|’s)", re.IGNORECASE)


def get_band(path: Path) -> AgeBand:
    return next(band for band in AGE_BANDS if band.id == path.parent.name)


def build_single_plot_writer(path: Path) -> PlotWriter:
    """Return a writer that tells every idea with the plot in `path`."""
    band, plot = get_band(path), replace(read_plot(path), lessons=(), genre=None)
    return PlotWriter({band.id: replace(read_frames(band), plots={plot.id: plot})})


def build_default_script(
    plot: Plot, band: AgeBand, page_count: int, variant_number: int, has_family: bool = False
) -> Script:
    members = FAMILY_CAST if has_family else SOLO_CAST
    brief = build_brief("", band.max_age, members, str(variant_number))
    brief = replace(brief, page_count=page_count)
    casting = Caster(brief, ParsedIdea()).cast_plot(plot)
    return build_plot_script(brief, ParsedIdea(), plot, casting, read_frames(band), variant_number)


def find_structure_problems(plot: Plot, band: AgeBand) -> Iterator[str]:
    counts = sorted(page.min_page_count for page in plot.pages)
    minimum, maximum = band.min_page_count, band.max_page_count
    if counts != [minimum] * minimum + list(range(minimum + 1, maximum + 1)):
        yield f"expected {minimum} pages numbered {minimum}, then one each to {maximum}: {counts}"
    core_pages = [page for page in plot.pages if page.min_page_count == minimum]
    for kind, min_count in MIN_CORE_ASIDE_COUNTS.items():
        if sum(kind in page.asides for page in core_pages) < min_count:
            yield f"expected at least {min_count} core pages with a {kind} line"
    if not any(all("{premise}" in text for text in page.texts) for page in core_pages[:2]):
        yield "expected {premise} in every variant of the first or second core page"
    last_page = plot.pages[-1]
    if last_page not in core_pages or last_page.scene.vehicle != "bed":
        yield "expected the last page to be a core page with 'in bed'"
    for name in {*plot.themes} - {*THEME_WORDS} | {*plot.lessons} - {*LESSONS}:
        yield f"unknown theme or lesson {name!r}"
    if plot.genre not in {None, *GENRES}:
        yield f"unknown genre {plot.genre!r}"
    terms = [("friend", extra.kind) for extra in plot.extras if extra.kind != "local"]
    terms += [(name, term) for name, slot in plot.slots.items() for term in slot.defaults]
    for slot_name, term in terms:
        try:
            if slot_name in DEFAULT_TABLES:
                build_default_subject(slot_name, term)
        except KeyError as error:
            yield error.args[0]


def find_template_problems(template: str, known_names: set[str]) -> Iterator[str]:
    for name in sorted(set(list_placeholders(template)) - known_names):
        yield f"unknown placeholder {{{name}}} in {template[:50]!r}"
    if AGREEMENT_PATTERN.search(template):
        yield f"use .they_were, .they_are or .they_have in {template[:50]!r}"
    plain_text = re.sub(r"<[^<>]*>", "", PLACEHOLDER_PATTERN.sub("", template))
    if re.search(r"[\[\]{}<>|]", OPTIONAL_PATTERN.sub(r"\1", plain_text)):
        yield f"unbalanced or nested brackets in {template[:50]!r}"


def find_placeholder_problems(plot: Plot, band: AgeBand) -> Iterator[str]:
    script = build_default_script(plot, band, band.max_page_count, 0, has_family=True)
    blank_page = replace(script.pages[0], page=replace(plot.pages[0], texts=("",)))
    draft = Draft(replace(script, pages=(blank_page,)), 0, band.max_word_count)
    names = {*draft.fields, *plot.definitions}
    character_fields = get_character_fields(script.casting.hero)
    aside_names = {kind: {*add_prefix(kind, character_fields)} for kind in ("helper", "pet")}
    aside_names["item"] = {*add_prefix("item", get_item_fields(script.casting.place))}
    for template in (*plot.titles, *plot.settings, plot.about, *plot.definitions.values()):
        yield from find_template_problems(template, names)
    for page in plot.pages:
        for template in page.texts:
            yield from find_template_problems(template, names)
        for kind, templates in page.asides.items():
            for template in templates:
                yield from find_template_problems(template, names | aside_names[kind])
        roles = {figure.role for figure in page.scene.figures} - {*draft.roles, "all"}
        yield from (f"unknown role {role!r} in a scene" for role in roles)
        required_texts = [OPTIONAL_PATTERN.sub("", text).lower() for text in page.texts]
        if all("{grownup" in text or "{sibling" in text for text in required_texts):
            yield f"expected a variant with no grownup or sibling: {page.texts[0][:50]!r}"


def find_length_problems(plot: Plot, band: AgeBand) -> Iterator[str]:
    for variant_number in range(VARIANT_SAMPLE_COUNT):
        script = build_default_script(
            plot, band, band.max_page_count, variant_number, variant_number % 2 == 1
        )
        for index in range(len(script.pages)):
            draft = Draft(script, index, band.max_word_count)
            if draft.count_spare_words() < 0:
                yield f"page {index + 1} is over {band.max_word_count} words without optional parts"


def find_plot_problems(path: Path) -> list[str]:
    """Stop at the first kind of problem, since the later checks assume the earlier ones."""
    try:
        plot = read_plot(path)
    except DataFileError as error:
        return [str(error)]
    for find_problems in (find_structure_problems, find_placeholder_problems, find_length_problems):
        if problems := list(dict.fromkeys(find_problems(plot, get_band(path)))):
            return problems
    return []


def measure_plot(path: Path) -> tuple[float, float]:
    """Return the mean words a page and the reading grade of the plot's default book."""
    band = get_band(path)
    script = build_default_script(read_plot(path), band, band.default_page_count, 0)
    texts = [draft.finish_text() for draft in compose_drafts(script, read_frames(band))]
    return mean(map(count_words, texts)), get_reading_grade(" ".join(texts))


def summarize_plot(path: Path) -> str:
    return "ok, {:.0f} words a page, grade {:.1f}".format(*measure_plot(path))
