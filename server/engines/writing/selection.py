"""The choice of a plot for an idea."""

import random
from collections.abc import Sequence

from engines.writing.bands import AGE_BANDS
from engines.writing.casting import find_implied_place, find_main_character, get_kind, list_subjects
from engines.writing.catalogue import Catalogue
from engines.writing.interface import StoryBrief
from engines.writing.lexicon import (
    CHARACTERS,
    PLACES,
    ActivityEntry,
    CharacterEntry,
    PlaceEntry,
    ThingEntry,
)
from engines.writing.parsing.idea import ParsedIdea
from engines.writing.parsing.lessons import LESSONS
from engines.writing.plots import Plot
from engines.writing.templates import get_stable_hash

SLOT_SCORES = {"friend": 14, "thing": 3, "activity": 6, "place": 0}
USAGE_SCORE = 8
GOAL_SCORE = 18
GENRE_SCORE = 40
CLASH_PENALTY = 10
NAME_SCORE = 12
THEME_SCORE = 6
UNFILLED_SLOT_PENALTY = 3
RECENT_PENALTY = 50
MISFIT_PENALTY = 100
REMOTE_PLACE_KINDS = frozenset({"sea", "underwater", "space"})
MIN_RETOLD_STEP_COUNT = 3
JITTER = 5
RECENT_BOOK_COUNT = 10
VARIANT_SEPARATOR = "#"
VARIANT_CYCLE_LENGTH = 6
VARIANT_COUNT = 600


def split_plot_id(plot_id: str) -> tuple[str, int]:
    """Return the plot's file name and the number that selects its wording."""
    name, _, number = plot_id.partition(VARIANT_SEPARATOR)
    return name, int(number) if number.isdecimal() else 0


def list_recent_names(brief: StoryBrief) -> list[str]:
    return [split_plot_id(plot_id)[0] for plot_id in brief.recent_plot_ids[:RECENT_BOOK_COUNT]]


def build_plot_id(plot: Plot, brief: StoryBrief) -> str:
    """Give a plot that the child has heard before the wording that follows the last one."""
    numbers = [n for name, n in map(split_plot_id, brief.recent_plot_ids) if name == plot.id]
    first_number = VARIANT_CYCLE_LENGTH * get_stable_hash(
        brief.request_id, brief.regeneration_count
    )
    number = numbers[0] + 1 if numbers else first_number
    return f"{plot.id}{VARIANT_SEPARATOR}{number % VARIANT_COUNT}"


def is_retold(idea: ParsedIdea, catalogue: Catalogue) -> bool:
    """Return whether `idea` has enough events to be the plot itself."""
    action_count = sum(not step.is_state for step in idea.steps)
    is_enough = len(idea.steps) >= MIN_RETOLD_STEP_COUNT or (
        len(idea.events) > 1 and catalogue.band is AGE_BANDS[0]
    )
    return idea.lesson is None and action_count > 1 and is_enough


def mentions_any(plot: Plot, words: frozenset[str]) -> bool:
    """Return whether `plot` cannot be told without one of `words`."""
    fixed_texts = [text for page in plot.pages for text in page.texts] if words else []
    fixed_texts += [extra.kind for extra in plot.extras] + list(plot.titles)
    plot_words = {word.strip("“”.,!?[]<>").lower() for word in " ".join(fixed_texts).split()}
    has_no_default = any(
        slot.defaults and words.issuperset(slot.defaults) for slot in plot.slots.values()
    )
    return has_no_default or any({word, f"{word}s"} & plot_words for word in words)


def score_slots(plot: Plot, idea: ParsedIdea) -> float:
    """Reward a slot that the idea fills by how much the plot uses it, and penalise a default."""
    main_character = find_main_character(idea)
    subjects_by_slot = {
        "friend": [main_character] if main_character else [],
        "thing": list_subjects(idea, ThingEntry),
        "activity": list_subjects(idea, ActivityEntry),
        "place": list_subjects(idea, PlaceEntry),
    }
    score = 0.0
    for name, subjects in subjects_by_slot.items():
        if slot := plot.slots.get(name):
            if any(slot.accepts_kind(get_kind(subject)) for subject in subjects):
                usage = 0 if name == "friend" else plot.usage_by_slot[name]
                score += SLOT_SCORES[name] + USAGE_SCORE * usage
            elif name != "place":
                is_distracting = subjects or (name == "activity" and idea.subjects)
                score -= UNFILLED_SLOT_PENALTY + SLOT_SCORES[name] * bool(is_distracting)
    if "goal" in plot.slots:
        score += GOAL_SCORE if idea.goal else -UNFILLED_SLOT_PENALTY * (1 + 3 * bool(idea.events))
    return score


def list_place_kinds(idea: ParsedIdea) -> list[str]:
    """Return the kinds of place that the idea names, implies or needs for a sea creature."""
    places = [*list_subjects(idea, PlaceEntry), find_implied_place(idea.subjects)]
    kinds = [get_kind(place) for place in places if place]
    main_character = find_main_character(idea)
    entry = main_character.entry if main_character else None
    if isinstance(entry, CharacterEntry) and entry.kind == "water":
        kinds.append(PLACES[entry.place].kind)
    return kinds


def count_clashes(plot: Plot, idea: ParsedIdea) -> int:
    """Count the land animals and the weather that `plot` would take to the sea or to space."""
    if not REMOTE_PLACE_KINDS.intersection(list_place_kinds(idea)[:1]):
        return 0
    kinds = [CHARACTERS[extra.kind].kind for extra in plot.extras if extra.kind in CHARACTERS]
    has_weather = "weather" in plot.themes or any(p.scene.weather != "clear" for p in plot.pages)
    return min(kinds.count("animal"), 2) + has_weather


def is_misfit(plot: Plot, idea: ParsedIdea) -> bool:
    """Return whether `plot` rules out the idea's place, or needs what the idea excludes."""
    kinds = list_place_kinds(idea)
    is_place_wrong = bool(kinds) and not any(map(plot.slots["place"].accepts_kind, kinds))
    return is_place_wrong or mentions_any(plot, idea.excluded_words)


def score_plot(plot: Plot, idea: ParsedIdea, brief: StoryBrief) -> float:
    score = score_slots(plot, idea) + THEME_SCORE * len(idea.themes.intersection(plot.themes))
    score += NAME_SCORE * any(subject.text in plot.id.split("_") for subject in idea.subjects)
    score += GENRE_SCORE * (plot.genre is not None)
    score -= CLASH_PENALTY * count_clashes(plot, idea)
    recent_names = list_recent_names(brief)
    if plot.id in recent_names:
        score -= RECENT_PENALTY + RECENT_BOOK_COUNT - recent_names.index(plot.id)
    jitter = random.Random(f"{brief.request_id}/{plot.id}").uniform(0, JITTER)
    return score + jitter - MISFIT_PENALTY * is_misfit(plot, idea)


def rank_plots(plots: Sequence[Plot], idea: ParsedIdea, brief: StoryBrief) -> list[Plot]:
    return sorted(plots, key=lambda plot: -score_plot(plot, idea, brief))


def list_general_plots(catalogue: Catalogue, genre: str | None = None) -> list[Plot]:
    """Return the plots that suit any idea, and those written for `genre`."""
    plots = catalogue.plots.values()
    return [plot for plot in plots if not plot.lessons and plot.genre in {None, genre}]


def list_lesson_plots(idea: ParsedIdea, catalogue: Catalogue) -> list[Plot]:
    """Return the plots for the idea's lesson, most direct first."""
    if idea.lesson is None:
        return []
    lesson = LESSONS[idea.lesson]
    is_covered = any(lesson.id in plot.lessons for plot in catalogue.plots.values())
    lesson_ids = (lesson.id, *(() if is_covered else lesson.related_ids), *lesson.similar_ids)
    plots = {
        plot.id: plot
        for lesson_id in lesson_ids
        for plot in catalogue.plots.values()
        if lesson_id in plot.lessons
    }
    return list(plots.values())


def select_plot(idea: ParsedIdea, brief: StoryBrief, catalogue: Catalogue) -> Plot:
    """Each regeneration takes the next best plot."""
    if is_retold(idea, catalogue):
        return catalogue.retelling
    plots = list_lesson_plots(idea, catalogue)
    plots.sort(key=lambda plot: plot.id in list_recent_names(brief))
    if not plots:
        plots = rank_plots(list_general_plots(catalogue, idea.genre), idea, brief)
        plots = [plot for plot in plots if not is_misfit(plot, idea)] or plots
    return plots[brief.regeneration_count % len(plots)]
