"""Draws a laid-out page: the location, the shadows, the cast and the foreground."""

from dataclasses import replace
from functools import partial

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import multiply_colors
from engines.illustration.graphics.geometry import enclose_boxes
from engines.illustration.layout.figure import Placement
from engines.illustration.layout.page import PageLayout
from engines.illustration.scenery.drawing import draw_background, draw_foreground

FOOTPRINT_HEIGHT = 80
MAX_SHADOW_DEPTH = 34
BACKLIGHTS = {"day": ("#fff8dc", 0.4), "sunset": ("#ffc890", 0.36), "night": ("#9c9cf0", 0.4)}


def render_page(layout: PageLayout, pixel_scale: float) -> Canvas:
    stage, view = layout.stage, layout.background_view
    canvas = Canvas(stage.page_format.width, stage.page_format.height, pixel_scale)
    with canvas.apply_transform(view.x, view.y, view.scale):
        light = draw_background(canvas, stage)
    canvas.light = replace(light, x=view.x + light.x * view.scale)
    with layout.enter_cast_view(canvas):
        for placement in layout.placements:
            _draw_shadow(canvas, placement)
            _draw_backlight(canvas, placement, *BACKLIGHTS[stage.time_of_day])
        with canvas.use_color_filter(partial(multiply_colors, light.ambient_color)):
            for placement in layout.placements:
                placement.draw(canvas)
    draw_foreground(canvas, stage)
    return canvas


def _draw_shadow(canvas: Canvas, placement: Placement) -> None:
    if placement.figure.footing != "ground":
        return
    footprint = enclose_boxes(
        box for box in placement.silhouette if box.bottom > placement.y - FOOTPRINT_HEIGHT
    )
    radius = footprint.width * 0.8 + 20
    depth = min(radius * 0.17, MAX_SHADOW_DEPTH)
    x, y = footprint.center[0], placement.y - depth * 0.2
    canvas.draw_glow(x, y, radius, canvas.light.shadow_color, 0.55, depth / radius)


def _draw_backlight(canvas: Canvas, placement: Placement, color: str, opacity: float) -> None:
    """Separate each head from busy scenery, and dark hair from a dark sky."""
    for head in placement.head_boxes:
        canvas.draw_glow(
            *head.center, head.width, color, opacity / len(placement.head_boxes) ** 0.5
        )
