"""Draws any character that is not a person."""

from functools import partial

from engines.appearance import Appearance
from engines.illustration.contracts import Acting
from engines.illustration.creatures.rig import RigGeometry, draw_rig, measure_rig
from engines.illustration.creatures.species import (
    build_eye_style,
    build_palette,
    get_species_info,
    list_species,
    load_species,
)
from engines.illustration.faces import draw_eyes, draw_mouth, get_features
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import clamp
from engines.illustration.graphics.svg_renderer import DrawFunction
from engines.scene import Pose

__all__ = ["draw_creature", "get_species_info", "list_species"]

POSES_WITHOUT_FREE_LIMB = ("stand", "think", "hug")
FULL_SIZE_PROP_HEIGHT = 400
MIN_PROP_SCALE = 0.5


def draw_creature(canvas: Canvas, appearance: Appearance, acting: Acting) -> None:
    """Draw the creature facing +x, with its lowest point at y = 0."""
    is_holding = acting.draw_held_prop is not None
    pose = "hold" if is_holding and acting.pose in POSES_WITHOUT_FREE_LIMB else acting.pose
    geometry = measure_rig(appearance.species, pose)
    is_suspended = get_species_info(appearance.species).locomotion in ("fly", "swim")
    with canvas.apply_transform(y=-geometry.bounds.bottom if is_suspended else 0):
        layers = [partial(_draw_body, appearance=appearance, acting=acting, pose=pose)]
        if acting.draw_held_prop:
            draw_prop = partial(_draw_held_prop, draw=acting.draw_held_prop, geometry=geometry)
            layers.insert(0 if _covers_face(draw_prop, geometry) else 1, draw_prop)
        for draw_layer in layers:
            draw_layer(canvas)


def _draw_body(canvas: Canvas, appearance: Appearance, acting: Acting, pose: Pose) -> None:
    artwork = load_species(appearance.species)
    palette = build_palette(artwork, appearance.coat_color)
    features = get_features(acting.expression, pose)
    eye_style = build_eye_style(artwork, palette, is_frowning=features.eyebrows == "slanted")
    slots = {
        "eyes": partial(draw_eyes, features=features, gaze=acting.gaze, style=eye_style),
        "mouth": partial(draw_mouth, features=features),
    }
    flags = {f"mouth-{features.mouth}", acting.medium}
    if acting.draw_held_prop:
        flags.add("holding")
    draw_rig(canvas, appearance.species, pose, palette, flags, slots)


def _draw_held_prop(canvas: Canvas, draw: DrawFunction, geometry: RigGeometry) -> None:
    """Draw the prop upright at the rig's grip, or at the corner of the mouth if there is none."""
    face = geometry.face
    x, y = geometry.grip or (face.x + face.radius * 1.2, face.y + face.radius * 0.8)
    scale = clamp(geometry.bounds.height / FULL_SIZE_PROP_HEIGHT, MIN_PROP_SCALE, 1)
    with canvas.apply_transform(x, y, scale):
        draw(canvas)


def _covers_face(draw: DrawFunction, geometry: RigGeometry) -> bool:
    probe = Canvas(0, 0)
    draw(probe)
    return any(geometry.face.intersects(box) for box in probe.drawn_boxes)
