"""Positions and draws arms and legs."""

import math
from dataclasses import dataclass, replace

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import darken_color, lighten_color
from engines.illustration.graphics.geometry import Point, rotate_point
from engines.illustration.graphics.paints import Shading
from engines.illustration.graphics.shapes import build_polyline, build_tapered_shape, sample_spline
from engines.illustration.graphics.svg_loader import load_artwork
from engines.illustration.graphics.svg_renderer import draw_artwork
from engines.illustration.people.model import PersonModel

LIMB_SHADING = Shading(7, 0, 0.26)
PALM_OFFSET = 18
FOLDED_REACH_RATIO = 0.55
SOLE_DEPTH = 27


@dataclass(frozen=True)
class Limb:
    """`root`, `joint` and `end` are shoulder, elbow and wrist, or hip, knee and ankle."""

    root: Point
    joint: Point
    end: Point
    hand_shape: str = ""

    @property
    def end_degrees(self) -> float:
        return math.degrees(math.atan2(self.end[1] - self.joint[1], self.end[0] - self.joint[0]))

    @property
    def palm(self) -> Point:
        x, y = rotate_point(PALM_OFFSET, 0, self.end_degrees)
        return self.end[0] + x, self.end[1] + y

    def sample_outline(self, radii: tuple[float, float, float]) -> list[tuple[float, ...]]:
        """Return seven (x, y, radius) points from `root` to `end`."""
        points = zip((self.root, self.joint, self.end), radii, strict=True)
        return sample_spline([(*point, radius) for point, radius in points], step_count=3)


def solve_elbow(shoulder: Point, wrist: Point, length: float, side: int) -> Point:
    """Bend the elbow down and towards `side` by the length that the reach leaves spare."""
    dx, dy = wrist[0] - shoulder[0], wrist[1] - shoulder[1]
    distance = max(math.hypot(dx, dy), 1)
    bend = max(5, math.sqrt(max(0, (0.92 * length) ** 2 - distance**2)) * 0.42)
    normal_x, normal_y = -dy / distance, dx / distance
    if normal_y + normal_x * side * 0.5 < 0:
        normal_x, normal_y = -normal_x, -normal_y
    return shoulder[0] + dx / 2 + normal_x * bend, shoulder[1] + dy / 2 + normal_y * bend


def get_extremity_scale(model: PersonModel) -> float:
    return math.pow(model.proportions.limb_radius / 18, 0.8)


def draw_arm(canvas: Canvas, model: PersonModel, arm: Limb, has_hand: bool) -> None:
    radius = model.proportions.limb_radius
    color = model.get_outfit_attribute("sleeve-color") or darken_color(model.colors["outfit"], 0.1)
    sleeve = arm.sample_outline((radius * 1.15, radius * 1.05, radius * 0.86))
    if model.get_outfit_attribute("sleeves") == "short" and not _is_fully_covered(model):
        bare_arm = arm.sample_outline((radius, radius * 0.86, radius * 0.68))
        _draw_segments(canvas, bare_arm, model.colors["skin"])
        sleeve = arm.sample_outline((radius * 1.15, radius * 1.25, radius))[:3]
    else:
        sleeve[-1] = tuple((a + b) / 2 for a, b in zip(*sleeve[-2:], strict=True))
    if has_hand:
        draw_hand(canvas, model, arm, arm.end_degrees)
    _draw_segments(canvas, sleeve, color)
    _draw_cuff(canvas, sleeve, lighten_color(color, 0.28))


def draw_hand(canvas: Canvas, model: PersonModel, arm: Limb, degrees: float) -> None:
    scale = get_extremity_scale(model)
    thumb_side = math.copysign(1, math.cos(math.radians(degrees)))
    with canvas.apply_transform(*arm.end, scale, degrees, scale_y=scale * thumb_side):
        draw_artwork(canvas, load_artwork("people/hands.svg"), arm.hand_shape, model.draw_options)


def draw_leg(
    canvas: Canvas, model: PersonModel, leg: Limb, shoe_degrees: float, shade_ratio: float
) -> None:
    radius, legwear = model.proportions.limb_radius, model.get_outfit_attribute("legwear")
    if legwear != "matching" and _is_fully_covered(model):
        legwear = "trousers"
    if legwear == "shorts" and model.proportions.is_grown:
        legwear = "trousers"
    color = model.colors["outfit" if legwear == "matching" else "trousers"]
    outline = leg.sample_outline((model.proportions.half_width * 0.52, radius * 1.24, radius))
    if legwear in ("shorts", "bare"):
        bare_leg = leg.sample_outline((radius * 1.35, radius * 1.05, radius * 0.76))
        _draw_segments(canvas, bare_leg, darken_color(model.colors["skin"], shade_ratio))
    if legwear != "bare":
        outline = outline[:3] if legwear == "shorts" else outline
        _draw_segments(canvas, outline, darken_color(color, shade_ratio + 0.06))
    with canvas.apply_transform(*leg.end, get_extremity_scale(model), shoe_degrees):
        options = replace(model.draw_options, tone=-shade_ratio)
        shoes = load_artwork("people/shoes.svg")
        draw_artwork(canvas, shoes, model.get_outfit_attribute("shoes"), options)


def _is_fully_covered(model: PersonModel) -> bool:
    return model.has_hair_attribute("covers-head")


def _draw_segments(canvas: Canvas, outline: list[tuple[float, ...]], color: str) -> None:
    """Draw a sharply bent limb as two forms, because one outline would cross itself."""
    start, middle, end = (outline[index][:2] for index in (0, len(outline) // 2, -1))
    is_folded = math.dist(start, end) < FOLDED_REACH_RATIO * (
        math.dist(start, middle) + math.dist(middle, end)
    )
    joint = outline[len(outline) // 2]
    for points in ([outline[0], joint], [joint, outline[-1]]) if is_folded else [outline]:
        canvas.fill_form(build_tapered_shape(points, step_count=3), color, LIMB_SHADING)


def _draw_cuff(canvas: Canvas, outline: list[tuple[float, ...]], color: str) -> None:
    """Draw a band that squares off the round end of `outline`."""
    (start_x, start_y, _), (x, y, radius) = outline[-2:]
    with canvas.apply_transform(x, y, radius, math.degrees(math.atan2(y - start_y, x - start_x))):
        canvas.stroke_shape(build_polyline([(0.7, -0.62), (0.7, 0.62)]), color, 0.7)
