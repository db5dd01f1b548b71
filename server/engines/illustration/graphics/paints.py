"""What fills a shape, and the light that shades it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

from engines.illustration.graphics.geometry import Point

ColorFilter = Callable[[str], str]


class Stop(NamedTuple):
    offset: float
    color: str
    opacity: float = 1


@dataclass(frozen=True)
class Gradient:
    """A radial gradient is centred on `start` and passes through `end`.

    With `is_relative`, the points are fractions of the filled shape's bounds.
    """

    stops: tuple[Stop, ...]
    start: Point = (0, 0)
    end: Point = (0, 1)
    is_relative: bool = True
    is_radial: bool = False


Paint = str | Gradient


@dataclass(frozen=True)
class Shading:
    shadow_width: float = 12
    rim_width: float = 4
    shadow_opacity: float = 0.3


@dataclass(frozen=True)
class Light:
    """`x` is in page units. `ambient_color` multiplies the colours of the cast and props."""

    x: float = 10_000
    rim_color: str = "#70583c"
    rim_opacity: float = 0.6
    shadow_color: str = "#3c3854"
    ambient_color: str = "#ffffff"


def build_vertical_gradient(
    *colors: str | tuple[str, float], y_range: tuple[float, float] | None = None
) -> Gradient:
    """Space `colors`, each with an optional opacity, over `y_range` or the shape's height."""
    pairs = [(color, 1.0) if isinstance(color, str) else color for color in colors]
    stops = tuple(Stop(index / (len(pairs) - 1), *pair) for index, pair in enumerate(pairs))
    if y_range is None:
        return Gradient(stops)
    return Gradient(stops, (0, y_range[0]), (0, y_range[1]), is_relative=False)


def filter_paint(paint: Paint, color_filter: ColorFilter) -> Paint:
    if isinstance(paint, str):
        return color_filter(paint)
    stops = tuple(Stop(offset, color_filter(color), alpha) for offset, color, alpha in paint.stops)
    return Gradient(stops, paint.start, paint.end, paint.is_relative, paint.is_radial)
