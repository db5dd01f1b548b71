"""Draws any character that is not a person."""

from functools import partial

from engines.appearance import Appearance
from engines.illustration.contracts import Acting
from engines.illustration.creatures.held_props import position_prop
from engines.illustration.creatures.rig import draw_rig, measure_rig
from engines.illustration.creatures.species import (
    build_eye_style,
    build_palette,
    get_species_info,
    list_species,
    load_species,
)
from engines.illustration.faces import draw_eyes, draw_mouth, get_features
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.svg_renderer import DrawFunction
from engines.scene import Pose

__all__ = ["draw_creature", "get_species_info", "list_species"]

POSES_REPLACED_BY_HOLD = ("stand", "think", "hug")


def draw_creature(canvas: Canvas, appearance: Appearance, acting: Acting) -> None:
    """Draw the creature facing +x, with its lowest point at y = 0."""
    draw_carried_prop = None if acting.grip == "head" else acting.draw_held_prop
    pose = "hold" if draw_carried_prop and acting.pose in POSES_REPLACED_BY_HOLD else acting.pose
    rig = measure_rig(appearance.species, pose)
    prop = position_prop(draw_carried_prop, acting.grip, rig) if draw_carried_prop else None
    # The artwork of flyers and swimmers is centred on the origin, which they tilt around.
    is_centered = get_species_info(appearance.species).locomotion in ("fly", "swim")
    with canvas.apply_transform(y=-rig.bounds.bottom if is_centered else 0):
        if prop and prop.is_behind_body:
            prop.draw(canvas)
        _draw_body(canvas, appearance, acting, pose)
        if prop and not prop.is_behind_body:
            prop.draw(canvas)


def _draw_body(canvas: Canvas, appearance: Appearance, acting: Acting, pose: Pose) -> None:
    artwork = load_species(appearance.species)
    palette = build_palette(artwork, appearance.coat_color)
    features = get_features(acting.expression, pose)
    eye_style = build_eye_style(artwork, palette, is_frowning=features.eyebrows == "slanted")
    slots: dict[str, DrawFunction] = {
        "eyes": partial(draw_eyes, features=features, gaze=acting.gaze, style=eye_style),
        "mouth": partial(draw_mouth, features=features),
    }
    flags = {f"mouth-{features.mouth}", acting.medium}
    if acting.draw_held_prop and acting.grip == "head":
        slots["hat"] = acting.draw_held_prop
    elif acting.draw_held_prop:
        flags.add("holding")
    draw_rig(canvas, appearance.species, pose, palette, flags, slots)
