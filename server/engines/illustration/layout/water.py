"""Puts a figure in water: a bowl, a pool or the open sea."""

from dataclasses import replace

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Point, clamp
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.graphics.svg_loader import load_artwork
from engines.illustration.graphics.svg_renderer import draw_artwork
from engines.illustration.layout.figure import Figure, measure_figure

WATER_PATH = "effects/water.svg"
BOWL_WATER_CENTER_Y = -84
BOWL_WATER_SIZE = (164, 122)
MAX_BOWL_SCALE = 1.4
RIPPLES_WIDTH = 150
MAX_SUBMERGED_RATIO = 0.3


def put_in_bowl(figure: Figure) -> Figure:
    bounds = figure.bounds
    fitted_scale = max(bounds.width / BOWL_WATER_SIZE[0], bounds.height / BOWL_WATER_SIZE[1])
    bowl_scale = min(fitted_scale, MAX_BOWL_SCALE)

    def draw(canvas: Canvas, gaze: Point) -> None:
        with canvas.apply_transform(scale=bowl_scale):
            draw_artwork(canvas, load_artwork(WATER_PATH), "bowl-back")
            x, y = (-value / fitted_scale for value in bounds.center)
            with canvas.apply_transform(x, y + BOWL_WATER_CENTER_Y, 1 / fitted_scale):
                figure.draw(canvas, gaze)
            draw_artwork(canvas, load_artwork(WATER_PATH), "bowl-front")

    return measure_figure(draw)


def get_swimming_depth(figure: Figure) -> float:
    """Return how far `figure` can sink with its face still above the water."""
    chin_height = -max(face.bounds.bottom for face in figure.faces)
    return clamp(chin_height, 0, figure.bounds.height * MAX_SUBMERGED_RATIO)


def put_at_waterline(figure: Figure, depth: float, *, has_pool: bool) -> Figure:
    """Sink `figure` by `depth`, hide what is below y = 0 and add ripples."""
    bounds = figure.bounds.expand(40)
    above_water = build_rectangle(bounds.left, bounds.top, bounds.width, -bounds.top)
    wet_bands = [box for box in figure.silhouette if box.top <= -depth] or list(figure.silhouette)
    wet_band = wet_bands[-1]
    scale = max(wet_band.width, 0.6 * figure.bounds.width) / RIPPLES_WIDTH

    def draw_water(canvas: Canvas, part_id: str) -> None:
        with canvas.apply_transform(wet_band.center[0], 0, scale, scale_y=min(scale, 3)):
            draw_artwork(canvas, load_artwork(WATER_PATH), part_id)

    def draw(canvas: Canvas, gaze: Point) -> None:
        if has_pool:
            draw_water(canvas, "pool-back")
        with canvas.clip_to(above_water), canvas.apply_transform(0, depth):
            figure.draw(canvas, gaze)
        draw_water(canvas, "ripples")

    focus = figure.focus and figure.focus._replace(top=figure.focus.top + depth, bottom=0)
    return replace(measure_figure(draw, "water"), focus=focus)
