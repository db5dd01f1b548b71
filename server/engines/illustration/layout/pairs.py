"""Positions two characters who touch: they hug or hold hands."""

from dataclasses import replace

from engines.illustration.contracts import Medium
from engines.illustration.graphics.geometry import Point, clamp
from engines.illustration.layout.characters import (
    build_posed_figure,
    get_footing,
    is_grown_person,
    is_person,
)
from engines.illustration.layout.figure import Figure, Placement, get_clearance
from engines.illustration.people.drawing import Blocking
from engines.scene import SceneCharacter

MIN_HUG_DISTANCE = 130
# From the child's origin: the adult's origin, and the wrists of the two joined hands.
ADULT_X = -258
CHILD_WRIST = {"toddler": (-112, -196), "child": (-118, -204)}
ADULT_WRIST_OFFSET = (-30, -28)


def arrange_pair(
    first: SceneCharacter, second: SceneCharacter, medium: Medium
) -> list[Placement] | None:
    """Return the two placements from back to front, or None if the characters do not touch."""
    if any(get_footing(character, medium) != "ground" for character in (first, second)):
        return None
    poses = {first.pose, second.pose}
    if "hug" in poses and "sleep" not in poses:
        return _arrange_hug(first, second, medium)
    child, adult = sorted((first, second), key=is_grown_person)
    if poses == {"walk"} and _can_hold_hands(child, adult):
        return _arrange_joined_hands(child, adult, medium)
    return None


def _can_hold_hands(child: SceneCharacter, adult: SceneCharacter) -> bool:
    return (
        is_person(child)
        and child.appearance.age_group in CHILD_WRIST
        and is_grown_person(adult)
        and not (child.held_prop or adult.held_prop)
        and not (child.appearance.has_wheelchair or adult.appearance.has_wheelchair)
    )


def _arrange_joined_hands(
    child: SceneCharacter, adult: SceneCharacter, medium: Medium
) -> list[Placement]:
    x, y = CHILD_WRIST[child.appearance.age_group]
    adult_wrist = x + ADULT_WRIST_OFFSET[0] - ADULT_X, y + ADULT_WRIST_OFFSET[1]
    adult_figure = build_posed_figure(adult, medium, Blocking(far_hand_target=adult_wrist))
    child_figure = build_posed_figure(child, medium, Blocking(near_hand_target=(x, y)))
    return [
        Placement(adult_figure, ADULT_X, -6, gaze=(0.9, 0.6)),
        Placement(child_figure, gaze=(0.3, -0.3)),
    ]


def _arrange_hug(first: SceneCharacter, second: SceneCharacter, medium: Medium) -> list[Placement]:
    """Move the two together until either would cover the other's face."""
    left_figure = _build_hugging_figure(first, second, medium)
    right_figure = _build_hugging_figure(second, first, medium)
    left = Placement(left_figure, gaze=_get_gaze(left_figure, right_figure))
    right = Placement(right_figure, is_flipped=True, gaze=_get_gaze(right_figure, left_figure))
    is_left_behind = left.bounds.top <= right.bounds.top
    left_boxes = left.face_boxes if is_left_behind else left.silhouette
    right_boxes = right.silhouette if is_left_behind else right.face_boxes
    clearance = get_clearance(left_boxes, right_boxes, 1)
    body_distance = 0.62 * (left.bounds.right - right.bounds.left) - 70
    right = replace(right, x=max(clearance, body_distance, MIN_HUG_DISTANCE))
    return [left, right] if is_left_behind else [right, left]


def _build_hugging_figure(
    character: SceneCharacter, partner: SceneCharacter, medium: Medium
) -> Figure:
    """A person kneels when the partner's face is much lower than their own."""
    standing = build_posed_figure(character, medium, Blocking(is_embracing=True))
    partner_face = build_posed_figure(partner, medium, Blocking()).faces[0]
    if is_person(character) and partner_face.y - standing.faces[0].y > 110:
        return build_posed_figure(character, medium, Blocking(is_embracing=True, is_kneeling=True))
    return standing


def _get_gaze(figure: Figure, target: Figure) -> Point:
    return 0.9, clamp((target.faces[0].y - figure.faces[0].y) / 160, -0.8, 0.8)
