"""Draws a head-and-shoulders portrait that is safe to crop to a circle."""

from engines.appearance import HUMAN_SPECIES, Appearance
from engines.illustration.contracts import Acting
from engines.illustration.creatures.drawing import draw_creature, list_species
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import lighten_color
from engines.illustration.graphics.geometry import Point
from engines.illustration.graphics.paints import build_vertical_gradient
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.layout.figure import measure_figure
from engines.illustration.people.drawing import draw_person
from engines.scene import Expression

SIZE = 400
GAZE = (0.1, 0)
HEAD_RADIUS = 142
TYPICAL_HAIR_RADIUS = 118
# Keyed by outfit or coat colour, which each background contrasts with.
BACKGROUND_COLORS = {
    "yellow": "#7cc4cc",
    "orange": "#9cc0e8",
    "red": "#a4d4e0",
    "pink": "#a8d0a0",
    "purple": "#a8d8c8",
    "blue": "#b4dcb4",
    "teal": "#d4bce8",
    "green": "#c8b0e0",
    "black": "#f8d484",
    "grey": "#f4b880",
}
DEFAULT_BACKGROUND_COLOR = "#94ccd0"


def render_portrait(appearance: Appearance, size_px: int, expression: Expression) -> Canvas:
    """A species without artwork gives the background alone."""
    is_person = appearance.species == HUMAN_SPECIES
    canvas = Canvas(SIZE, SIZE, size_px / SIZE)
    color_name = appearance.outfit_color if is_person else appearance.coat_color
    color = BACKGROUND_COLORS.get(color_name or "", DEFAULT_BACKGROUND_COLOR)
    background = build_vertical_gradient(lighten_color(color, 0.4), color)
    canvas.fill_shape(build_rectangle(0, 0, SIZE, SIZE), background)
    if not is_person and appearance.species not in list_species():
        return canvas

    def draw(canvas: Canvas, _gaze: Point) -> None:
        draw_character = draw_person if is_person else draw_creature
        draw_character(
            canvas, appearance, Acting("stand" if is_person else "sit", expression, GAZE)
        )

    head = measure_figure(draw).heads[0]
    # Big hair may approach the edge, so that the face stays large.
    radius = (head.radius + TYPICAL_HAIR_RADIUS * 0.6) / 1.6 if is_person else head.radius
    scale = HEAD_RADIUS / radius
    with canvas.apply_transform(SIZE / 2 - head.x * scale, SIZE * 0.46 - head.y * scale, scale):
        draw(canvas, GAZE)
    return canvas
