"""Draws hills, water, walls and floors as gradient bands below a ridge."""

import math
import random
from collections.abc import Sequence

from engines.illustration.contracts import PageFormat
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import darken_color, lighten_color
from engines.illustration.graphics.paints import build_vertical_gradient
from engines.illustration.graphics.shapes import build_polygon, build_polyline, join_shapes
from engines.illustration.scenery.arrangement import get_page_y
from engines.illustration.scenery.locations import Terrain

PAGE_MARGIN = 60
RIDGE_STEP = 10
MARK_SPACING = 60


def get_ridge_offset(terrain: Terrain, page_format: PageFormat, x: float) -> float:
    """Return how far the ridge is below `terrain.y` at `x`, in page units."""
    angle = (x - page_format.width / 2) / terrain.wavelength * math.tau + terrain.phase
    if terrain.profile == "wave":
        angle += 0.7 * math.sin(angle * 0.37)
        return terrain.amplitude * (2 * math.hypot(math.sin(angle / 2), 0.16) - 1)
    return -terrain.amplitude * (math.cos(angle) + 0.28 * math.sin(angle * 2.3 + terrain.phase))


def draw_terrain(
    canvas: Canvas,
    terrain: Terrain,
    page_format: PageFormat,
    colors: Sequence[str],
    generator: random.Random,
) -> None:
    """Draw `terrain` in `colors`, which are its own colours after grading."""
    top, bottom = (get_page_y(page_format, y) for y in (terrain.y, terrain.bottom_y))
    left, right = -PAGE_MARGIN, round(page_format.width) + PAGE_MARGIN

    def get_point(x: float, depth: float = 0) -> tuple[float, float]:
        return x, top + depth + get_ridge_offset(terrain, page_format, x)

    ridge = [get_point(x) for x in range(left, right + RIDGE_STEP, RIDGE_STEP)]
    page_bottom = page_format.height + PAGE_MARGIN
    canvas.fill_shape(
        build_polygon([*ridge, (right, page_bottom), (left, page_bottom)]),
        build_vertical_gradient(*colors, y_range=(top - terrain.amplitude, bottom)),
    )
    if terrain.crest_width:
        crest_color = lighten_color(colors[0], 0.55)
        canvas.stroke_shape(build_polyline(ridge), crest_color, terrain.crest_width, 0.75)
    if not terrain.amplitude:
        return
    for mark_color in (lighten_color(colors[0], 0.35), darken_color(colors[-1], 0.3)):
        marks = []
        for x in range(left, right, MARK_SPACING):
            depth, length = generator.uniform(14, bottom - top), generator.uniform(16, 60)
            marks.append(build_polyline([get_point(x, depth), get_point(x + length, depth)]))
        canvas.stroke_shape(join_shapes(marks), mark_color, 4.5, 0.13)
