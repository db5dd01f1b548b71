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
NIGHT_BACKLIGHT_COLOR = "#9c9cf0"


def render_page(layout: PageLayout, pixel_scale: float) -> Canvas:
    stage, view = layout.stage, layout.background_view
    canvas = Canvas(stage.page_format.width, stage.page_format.height, pixel_scale)
    with canvas.apply_transform(view.x, view.y, view.scale):
        light = draw_background(canvas, stage)
    canvas.light = replace(light, x=view.x + light.x * view.scale)
    with layout.enter_cast_view(canvas):
        for placement in layout.placements:
            _draw_shadow(canvas, placement)
            if stage.time_of_day == "night":
                _draw_backlight(canvas, placement)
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
    canvas.draw_contact_shadow(footprint.center[0], placement.y, footprint.width * 0.56 + 12)


def _draw_backlight(canvas: Canvas, placement: Placement) -> None:
    """Separate dark hair and fur from a dark sky."""
    for head in placement.head_boxes:
        canvas.draw_glow(*head.center, head.width * 1.1, NIGHT_BACKLIGHT_COLOR, 0.4)
