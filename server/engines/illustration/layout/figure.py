"""A measured drawing, and its position among other drawings."""

import math
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Literal

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Circle, Point, enclose_boxes

DrawFigure = Callable[[Canvas, Point], None]
"""Draws a figure whose eyes follow the given gaze."""

Footing = Literal["ground", "water", "air"]

DEFAULT_GAZE = (0.7, 0.0)
SILHOUETTE_BAND_HEIGHT = 36
# Covers the movement of a face between DEFAULT_GAZE and any other gaze.
FACE_MARGIN = 12


@dataclass(frozen=True)
class Figure:
    """`silhouette` is one box per horizontal band. A prop has no `faces` or `heads`.

    A medium shot may crop a large figure's sides towards `focus`. A portrait close shot crops
    any figure to its heads, unless it `holds_prop`.
    """

    draw: DrawFigure
    footing: Footing
    silhouette: tuple[Box, ...]
    faces: tuple[Circle, ...]
    heads: tuple[Circle, ...]
    focus: Box | None = None
    holds_prop: bool = False

    @cached_property
    def bounds(self) -> Box:
        return enclose_boxes(self.silhouette)


@dataclass(frozen=True)
class Placement:
    """`y` is the figure's ground line and `elevation` its height above that line."""

    figure: Figure
    x: float = 0
    y: float = 0
    elevation: float = 0
    scale: float = 1
    is_flipped: bool = False
    gaze: Point = DEFAULT_GAZE

    @cached_property
    def bounds(self) -> Box:
        return self.map_box(self.figure.bounds)

    @cached_property
    def silhouette(self) -> list[Box]:
        return [self.map_box(box) for box in self.figure.silhouette]

    @cached_property
    def face_boxes(self) -> list[Box]:
        return [self.map_box(face.bounds.expand(FACE_MARGIN)) for face in self.figure.faces]

    @cached_property
    def head_boxes(self) -> list[Box]:
        return [self.map_box(head.bounds) for head in self.figure.heads]

    def map_box(self, box: Box) -> Box:
        left, right = (-box.right, -box.left) if self.is_flipped else (box.left, box.right)
        x, y, scale = self.x, self.y - self.elevation, self.scale
        return Box(x + left * scale, y + box.top * scale, x + right * scale, y + box.bottom * scale)

    def draw(self, canvas: Canvas) -> None:
        y = self.y - self.elevation
        with canvas.apply_transform(self.x, y, self.scale, is_flipped=self.is_flipped):
            self.figure.draw(canvas, self.gaze)


def measure_figure(draw: DrawFigure, footing: Footing = "ground") -> Figure:
    probe = Canvas(0, 0)
    draw(probe, DEFAULT_GAZE)
    silhouette = _build_silhouette(probe.drawn_boxes)
    return Figure(draw, footing, silhouette, tuple(probe.faces), tuple(probe.heads))


def merge_placements(placements: Sequence[Placement]) -> Figure:
    """Return one figure that draws `placements` in order, each with its own gaze."""

    def draw(canvas: Canvas, _gaze: Point) -> None:
        for placement in placements:
            placement.draw(canvas)

    return measure_figure(draw)


def get_clearance(fixed_boxes: Iterable[Box], moving_boxes: Sequence[Box], side: int) -> float:
    """Return how far `moving_boxes` must move towards `side` (-1 or 1) to pass `fixed_boxes`.

    The result is minus infinity when no pair of boxes is at the same height.
    """
    return max(
        (
            fixed.right - moving.left if side > 0 else moving.right - fixed.left
            for fixed in fixed_boxes
            for moving in moving_boxes
            if fixed.top < moving.bottom and moving.top < fixed.bottom
        ),
        default=-math.inf,
    )


def get_hidden_ratio(back: Placement, front: Placement) -> float:
    """Return the fraction of `back`'s silhouette that `front` covers."""
    if not back.bounds.intersects(front.bounds):
        return 0
    overlaps = [
        back_box.get_intersection(front_box)
        for back_box in back.silhouette
        for front_box in front.silhouette
        if back_box.intersects(front_box)
    ]
    return sum(box.area for box in overlaps) / sum(box.area for box in back.silhouette)


def _build_silhouette(boxes: Iterable[Box]) -> tuple[Box, ...]:
    bands: dict[int, list[Box]] = {}
    for box in boxes:
        first_index = math.floor(box.top / SILHOUETTE_BAND_HEIGHT)
        for index in range(first_index, math.ceil(box.bottom / SILHOUETTE_BAND_HEIGHT)):
            bands.setdefault(index, []).append(box)
    return tuple(
        enclose_boxes(members).get_intersection(
            Box(
                -math.inf,
                index * SILHOUETTE_BAND_HEIGHT,
                math.inf,
                (index + 1) * SILHOUETTE_BAND_HEIGHT,
            )
        )
        for index, members in sorted(bands.items())
    )
