"""Positions the prop that a creature carries so that it does not cover the face."""

from dataclasses import dataclass, replace

from engines.illustration.contracts import Grip
from engines.illustration.creatures.rig import RigGeometry
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Point, clamp, enclose_boxes
from engines.illustration.graphics.svg_renderer import DrawFunction

FULL_SIZE_CREATURE_LENGTH = 400
MIN_PROP_SCALE = 0.55
# In head radii from the centre of the head.
MOUTH_CORNER = (0.6, 0.56)
TILT_DEGREES = (0, 14, 28, 42)


@dataclass(frozen=True)
class PositionedProp:
    draw_prop: DrawFunction
    x: float
    y: float
    scale: float
    degrees: float = 0
    is_behind_body: bool = False

    def draw(self, canvas: Canvas) -> None:
        with canvas.apply_transform(self.x, self.y, self.scale, self.degrees):
            self.draw_prop(canvas)

    def measure_boxes(self) -> list[Box]:
        probe = Canvas(0, 0)
        self.draw(probe)
        return probe.drawn_boxes


def position_prop(draw_prop: DrawFunction, grip: Grip, rig: RigGeometry) -> PositionedProp:
    """Move an `arms` prop forward. Tilt a `hand` prop, or put it behind the body as a fallback."""
    length = max(rig.bounds.width, rig.bounds.height)
    scale = clamp(length / FULL_SIZE_CREATURE_LENGTH, MIN_PROP_SCALE, 1)
    prop = PositionedProp(draw_prop, *_get_anchor(grip, rig), scale)
    if grip == "arms":
        if not _covers_face(prop, rig):
            return prop
        overlap = rig.face.bounds.right - enclose_boxes(prop.measure_boxes()).left
        return replace(prop, x=prop.x + overlap)
    tilted_props = (replace(prop, degrees=degrees) for degrees in TILT_DEGREES)
    fallback = replace(prop, degrees=TILT_DEGREES[2], is_behind_body=True)
    return next((tilted for tilted in tilted_props if not _covers_face(tilted, rig)), fallback)


def _get_anchor(grip: Grip, rig: RigGeometry) -> Point:
    """Without a free limb, a `hand` prop is in the mouth and an `arms` prop is on the ground."""
    if rig.grip:
        return rig.grip
    head = rig.head
    if grip == "arms":
        return head.bounds.right, rig.bounds.bottom
    return head.x + head.radius * MOUTH_CORNER[0], head.y + head.radius * MOUTH_CORNER[1]


def _covers_face(prop: PositionedProp, rig: RigGeometry) -> bool:
    return any(map(rig.face.intersects, prop.measure_boxes()))
