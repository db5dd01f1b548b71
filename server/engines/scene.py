"""What one picture shows: the writer's output and the illustrator's input."""

from dataclasses import dataclass
from typing import Literal

from engines.appearance import Appearance

TimeOfDay = Literal["day", "sunset", "night"]
Weather = Literal["clear", "rain", "snow", "wind", "rainbow"]
Shot = Literal["wide", "medium", "close"]
Pose = Literal["stand", "walk", "wave", "point", "sit", "cheer", "hold", "hug", "think", "sleep"]
Expression = Literal[
    "happy", "laughing", "content", "curious", "surprised", "worried", "sad", "sleepy"
]

MAX_SCENE_CHARACTER_COUNT = 6


@dataclass(frozen=True)
class SceneCharacter:
    appearance: Appearance
    pose: Pose = "stand"
    expression: Expression = "happy"
    held_prop: str | None = None
    cast_id: str | None = None


@dataclass(frozen=True)
class Scene:
    """`location`, `props` and `vehicle` are artwork ids. `characters` is in order of importance.

    The characters ride in `vehicle` when it is set. A vehicle id in `props` is drawn parked.
    """

    location: str
    time_of_day: TimeOfDay
    shot: Shot
    characters: tuple[SceneCharacter, ...]
    props: tuple[str, ...] = ()
    weather: Weather = "clear"
    vehicle: str | None = None
