"""Outlines that a canvas fills, strokes or clips to."""

import math
import random
import struct
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from typing import Any

import cairocffi as cairo
from fontTools.pens.basePen import BasePen
from fontTools.svgLib.path import parse_path

from engines.illustration.graphics.geometry import Box, Point

Segment = tuple[int, tuple[float, ...]]
"""A Cairo path operation and its coordinates."""

# The layout of `cairo_path_data_t`, by coordinate count: a header, then one entry for each point.
SEGMENT_STRUCTS = {count: struct.Struct(f"ii8x{count}d") for count in (0, 2, 6)}


@dataclass(frozen=True)
class Shape:
    segments: tuple[Segment, ...]

    @cached_property
    def bounds(self) -> Box:
        context = cairo.Context(cairo.ImageSurface(cairo.FORMAT_A8, 1, 1))
        self.append_to(context)
        return Box(*context.path_extents())

    def append_to(self, context: cairo.Context) -> None:
        """Use cairocffi's CFFI API, because `Context.append_path` encodes a path on every call."""
        path, _data = self._encoded_path
        cairo.cairo.cairo_append_path(context._pointer, path)

    @cached_property
    def _encoded_path(self) -> tuple[Any, Any]:
        """A `cairo_path_t` pointer, and the array that must live as long as it does."""
        buffer = b"".join(
            SEGMENT_STRUCTS[len(values)].pack(operation, 1 + len(values) // 2, *values)
            for operation, values in self.segments
        )
        data = cairo.ffi.from_buffer("cairo_path_data_t[]", buffer)
        return cairo.ffi.new("cairo_path_t *", {"data": data, "num_data": len(data)}), data


class _SegmentPen(BasePen):  # type: ignore[misc]
    """The method names are those of the fontTools pen protocol."""

    def __init__(self) -> None:
        super().__init__()
        self.segments: list[Segment] = []

    def _moveTo(self, point: Point) -> None:  # noqa: N802
        self.segments.append((cairo.PATH_MOVE_TO, point))

    def _lineTo(self, point: Point) -> None:  # noqa: N802
        self.segments.append((cairo.PATH_LINE_TO, point))

    def _curveToOne(self, first: Point, second: Point, end: Point) -> None:  # noqa: N802
        self.segments.append((cairo.PATH_CURVE_TO, (*first, *second, *end)))

    def _closePath(self) -> None:  # noqa: N802
        self.segments.append((cairo.PATH_CLOSE_PATH, ()))


def parse_shape(path_data: str) -> Shape:
    pen = _SegmentPen()
    parse_path(path_data, pen)
    return Shape(tuple(pen.segments))


def join_shapes(shapes: Iterable[Shape]) -> Shape:
    return Shape(tuple(segment for shape in shapes for segment in shape.segments))


def build_polyline(points: Iterable[Point]) -> Shape:
    first, *rest = points
    return Shape(((cairo.PATH_MOVE_TO, first), *((cairo.PATH_LINE_TO, point) for point in rest)))


def build_polygon(points: Iterable[Point]) -> Shape:
    return Shape((*build_polyline(points).segments, (cairo.PATH_CLOSE_PATH, ())))


def build_ellipse(x: float, y: float, radius_x: float, radius_y: float | None = None) -> Shape:
    radius_y = radius_x if radius_y is None else radius_y
    arc = f"A{radius_x},{radius_y} 0 0 1"
    return parse_shape(f"M{x - radius_x},{y}{arc} {x + radius_x},{y}{arc} {x - radius_x},{y}Z")


def build_rectangle(x: float, y: float, width: float, height: float, radius: float = 0) -> Shape:
    right, bottom = x + width, y + height
    radius = min(radius, width / 2, height / 2)
    if radius <= 0:
        return build_polygon([(x, y), (right, y), (right, bottom), (x, bottom)])
    arc = f"A{radius},{radius} 0 0 1"
    return parse_shape(
        f"M{x + radius},{y}H{right - radius}{arc} {right},{y + radius}"
        f"V{bottom - radius}{arc} {right - radius},{bottom}"
        f"H{x + radius}{arc} {x},{bottom - radius}V{y + radius}{arc} {x + radius},{y}Z"
    )


def build_scalloped_ellipse(
    x: float, y: float, radius_x: float, radius_y: float, lobe_count: int, seed: int = 1
) -> Shape:
    generator = random.Random(seed)
    angles = [
        (index + generator.uniform(-0.22, 0.22)) * math.tau / lobe_count
        for index in range(lobe_count)
    ]
    points = [(x + math.cos(angle) * radius_x, y + math.sin(angle) * radius_y) for angle in angles]
    path_data = f"M{points[0][0]},{points[0][1]}"
    for start, end in pairwise([*points, points[0]]):
        radius = math.dist(start, end) * 0.62
        path_data += f"A{radius},{radius} 0 0 1 {end[0]},{end[1]}"
    return parse_shape(path_data + "Z")


def sample_spline(
    points: Sequence[Sequence[float]], step_count: int = 8
) -> list[tuple[float, ...]]:
    """Sample an open Catmull-Rom spline through `points` of any dimension."""
    padded = [points[0], *points, points[-1]]
    samples = [
        tuple(
            b + t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a))) / 2
            for a, b, c, d in zip(*padded[index : index + 4], strict=True)
        )
        for index in range(len(points) - 1)
        for t in (step / step_count for step in range(step_count))
    ]
    return [*samples, tuple(points[-1])]


def build_tapered_shape(points: Sequence[Sequence[float]], step_count: int = 8) -> Shape:
    """Return the round-capped outline of a spline whose `points` are (x, y, radius)."""
    samples = sample_spline(points, step_count)
    neighbors = zip([samples[0], *samples[:-1]], [*samples[1:], samples[-1]], strict=True)
    angles = [math.atan2(end[1] - start[1], end[0] - start[0]) for start, end in neighbors]
    normals = [angle - math.pi / 2 for angle in angles]
    forward = list(zip(samples, normals, strict=True))
    backward = [(sample, normal + math.pi) for sample, normal in reversed(forward)]
    outline = []
    for side in (forward, backward):
        end_sample, end_normal = side[-1]
        cap = [(end_sample, end_normal + step * math.pi / 8) for step in range(1, 8)]
        outline += [
            (x + math.cos(angle) * radius, y + math.sin(angle) * radius)
            for (x, y, radius), angle in side + cap
        ]
    return build_polygon(outline)
