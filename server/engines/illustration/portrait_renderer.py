"""Draws a head-and-shoulders portrait that is safe to crop to a circle."""

from engines.appearance import HUMAN_SPECIES, Appearance
from engines.illustration.contracts import Acting
from engines.illustration.creatures.drawing import draw_creature, list_species
from engines.illustration.creatures.rig import measure_rig
from engines.illustration.creatures.species import build_palette, load_species
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import lighten_color, parse_color
from engines.illustration.graphics.geometry import Point
from engines.illustration.graphics.paints import build_vertical_gradient
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.layout.figure import measure_figure
from engines.illustration.people.drawing import draw_person
from engines.scene import Expression, Pose

SIZE = 400
GAZE = (0.1, 0)
HEAD_RADIUS = 142
TYPICAL_HAIR_RADIUS = 118
MAX_SITTING_ASPECT_RATIO = 1.15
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
COOL_BACKGROUND_COLOR, WARM_BACKGROUND_COLOR = "#94ccd0", "#f8d0a0"


def render_portrait(appearance: Appearance, size_px: int, expression: Expression) -> Canvas:
    """A species without artwork gives the background alone."""
    is_person = appearance.species == HUMAN_SPECIES
    canvas = Canvas(SIZE, SIZE, size_px / SIZE)
    has_artwork = is_person or appearance.species in list_species()
    color = _select_background_color(appearance) if has_artwork else COOL_BACKGROUND_COLOR
    background = build_vertical_gradient(lighten_color(color, 0.4), color)
    canvas.fill_shape(build_rectangle(0, 0, SIZE, SIZE), background)
    if not has_artwork:
        return canvas

    def draw(canvas: Canvas, _gaze: Point) -> None:
        draw_character = draw_person if is_person else draw_creature
        draw_character(canvas, appearance, Acting(_select_pose(appearance), expression, GAZE))

    head = measure_figure(draw).heads[0]
    # Big hair may approach the edge, so that the face stays large.
    radius = (head.radius + TYPICAL_HAIR_RADIUS * 0.6) / 1.6 if is_person else head.radius
    scale = HEAD_RADIUS / radius
    with canvas.apply_transform(SIZE / 2 - head.x * scale, SIZE * 0.46 - head.y * scale, scale):
        draw(canvas, GAZE)
    return canvas


def _select_background_color(appearance: Appearance) -> str:
    if appearance.species == HUMAN_SPECIES:
        return BACKGROUND_COLORS[appearance.outfit_color]
    if appearance.coat_color in BACKGROUND_COLORS:
        return BACKGROUND_COLORS[appearance.coat_color]
    palette = build_palette(load_species(appearance.species), appearance.coat_color)
    red, green, blue = parse_color(palette["coat"])
    return WARM_BACKGROUND_COLOR if max(green, blue) - red > 0.05 else COOL_BACKGROUND_COLOR


def _select_pose(appearance: Appearance) -> Pose:
    """A creature sits, unless its `sit` pose lies flat and would seem to float."""
    if appearance.species == HUMAN_SPECIES:
        return "stand"
    bounds = measure_rig(appearance.species, "sit").bounds
    return "stand" if bounds.width > bounds.height * MAX_SITTING_ASPECT_RATIO else "sit"
