"""The values that the layout exchanges with people, creatures, props, vehicles and locations.

Figures are drawn in cast units (a child is about 430 tall), facing +x, with the origin on the
ground under their centre.
"""

from dataclasses import dataclass
from typing import Literal

from engines.illustration.graphics.geometry import Box, Point
from engines.illustration.graphics.svg_renderer import DrawFunction
from engines.scene import Expression, Pose, Shot, TimeOfDay, Weather

Locomotion = Literal["walk", "fly", "swim", "amphibious"]
Medium = Literal["land", "water", "underwater", "space"]
Grip = Literal["hand", "arms", "head", "none"]


@dataclass(frozen=True)
class Acting:
    """`gaze` runs from -1 to 1 on each axis. `draw_held_prop` draws with the grip at the origin."""

    pose: Pose = "stand"
    expression: Expression = "happy"
    gaze: Point = (0.6, 0)
    draw_held_prop: DrawFunction | None = None
    medium: Medium = "land"
    grip: Grip = "none"


@dataclass(frozen=True)
class SpeciesInfo:
    """`breathes_air` adds a helmet under water and in space.

    A flyer that `can_land` is on the ground when it sits or sleeps.
    """

    locomotion: Locomotion
    breathes_air: bool = True
    can_land: bool = True


@dataclass(frozen=True)
class PropInfo:
    """`grip` is how a person carries the prop, and `grip_point` is where it touches them."""

    grip: Grip
    grip_point: Point = (0, 0)


@dataclass(frozen=True)
class VehicleInfo:
    """Riders sit along the bottom of `cabin`, and their faces must stay inside it.

    The front part hides what is between `cabin.bottom` and `floor_y`. Riders are clipped below.
    They need no helmets when the vehicle `is_sealed`.
    """

    cabin: Box
    floor_y: float
    locomotion: Locomotion
    is_sealed: bool = False


@dataclass(frozen=True)
class LocationInfo:
    medium: Medium = "land"
    is_indoors: bool = False


@dataclass(frozen=True)
class PageFormat:
    """In page units. The cast stands anywhere below `floor_y`, usually on `ground_y`."""

    name: Literal["portrait", "landscape", "cover"]
    width: float
    height: float
    horizon_y: float
    floor_y: float
    ground_y: float


PORTRAIT = PageFormat("portrait", 1000, 2164, horizon_y=1090, floor_y=1300, ground_y=1490)
LANDSCAPE = PageFormat("landscape", 2164, 1000, horizon_y=540, floor_y=690, ground_y=790)
COVER = PageFormat("cover", 1000, 1333, horizon_y=820, floor_y=1020, ground_y=1180)


@dataclass(frozen=True)
class Stage:
    """`seed` is constant within a book and `variant` increases by one on each page.

    `subjects` lists the scene's species and props, which the scenery does not duplicate.
    `is_flipped` reverses the mirroring that `variant` selects.
    """

    location: str
    page_format: PageFormat
    time_of_day: TimeOfDay = "day"
    weather: Weather = "clear"
    shot: Shot = "wide"
    seed: str = ""
    variant: int = 0
    vehicle: str | None = None
    subjects: tuple[str, ...] = ()
    is_flipped: bool = False
