"""The `scene:` line of a plot page."""

from dataclasses import dataclass
from typing import TypeVar, get_args

from engines.scene import Expression, Pose, Shot, TimeOfDay, Weather
from engines.writing.data_files import DataFileError

Choice = TypeVar("Choice", bound=str)


@dataclass(frozen=True)
class FigureSpec:
    role: str
    pose: Pose = "stand"
    expression: Expression = "happy"
    held_prop: str | None = None


@dataclass(frozen=True)
class SceneSpec:
    """`location`, `props` and `vehicle` hold artwork ids or the names of slots."""

    location: str
    time_of_day: TimeOfDay
    shot: Shot
    weather: Weather
    figures: tuple[FigureSpec, ...]
    props: tuple[str, ...]
    vehicle: str | None


def pop_choice(words: list[str], choices: tuple[Choice, ...], default: Choice) -> Choice:
    """Remove from `words`, and return, the one that is among `choices`."""
    for choice in choices:
        if choice in words:
            words.remove(choice)
            return choice
    return default


def parse_figure_spec(role: str, words: list[str]) -> FigureSpec:
    held_props = [word[1:] for word in words if word.startswith("+")]
    words = [word for word in words if not word.startswith("+")]
    pose: Pose = pop_choice(words, get_args(Pose), "stand")
    expression: Expression = pop_choice(words, get_args(Expression), "happy")
    if words:
        raise DataFileError(f"unknown pose or expression {words} for {role!r}")
    return FigureSpec(role, pose, expression, held_props[0] if held_props else None)


def parse_scene_spec(line: str) -> SceneSpec:
    (location, *words), *sections = [section.split() for section in line.split("|")]
    time_of_day: TimeOfDay = pop_choice(words, get_args(TimeOfDay), "day")
    shot: Shot = pop_choice(words, get_args(Shot), "medium")
    weather: Weather = pop_choice(words, get_args(Weather), "clear")
    if words:
        raise DataFileError(f"unknown time, shot or weather {words} in scene {line!r}")
    arguments = {name: rest for name, *rest in sections if name in {"props", "in"}}
    return SceneSpec(
        location=location,
        time_of_day=time_of_day,
        shot=shot,
        weather=weather,
        figures=tuple(
            parse_figure_spec(name, rest) for name, *rest in sections if name not in arguments
        ),
        props=tuple(arguments.get("props", ())),
        vehicle=next(iter(arguments.get("in", ())), None),
    )
