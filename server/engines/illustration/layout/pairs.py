"""Positions two characters who touch: they hug or hold hands."""

from dataclasses import replace

from engines.illustration.contracts import Medium
from engines.illustration.graphics.geometry import clamp
from engines.illustration.layout.characters import (
    build_posed_figure,
    get_footing,
    is_grown_person,
    is_person,
)
from engines.illustration.layout.figure import Placement, get_clearance
from engines.illustration.people.skeleton import Blocking, BodyPart
from engines.scene import SceneCharacter

MIN_HUG_DISTANCE = 130
KNEELING_DROP = 110
HUGGER_PARTS: tuple[BodyPart, ...] = ("body", "far_arm", "near_arm")
# From the child's origin: the adult's origin, and the wrists of the two joined hands.
ADULT_X = -276
CHILD_WRIST = {"toddler": (-112, -196), "child": (-118, -204)}
ADULT_WRIST_OFFSET = (-30, -28)


def arrange_pair(
    first: SceneCharacter, second: SceneCharacter, medium: Medium
) -> list[Placement] | None:
    """Return placements from back to front, or None if the characters do not touch."""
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
    """Move the two together until the front one would cover the other's face."""
    left, left_arms = _build_hugger(first, second, medium, is_flipped=False)
    right, right_arms = _build_hugger(second, first, medium, is_flipped=True)
    is_left_behind = left.bounds.top <= right.bounds.top
    left_boxes = left.face_boxes if is_left_behind else left.silhouette
    right_boxes = right.silhouette if is_left_behind else right.face_boxes
    clearance = get_clearance(left_boxes, right_boxes, 1)
    body_distance = 0.8 * (left.bounds.right - right.bounds.left) - 80
    x = max(clearance, body_distance, MIN_HUG_DISTANCE)
    right, right_arms = replace(right, x=x), [replace(arm, x=x) for arm in right_arms]
    bodies = [left, right] if is_left_behind else [right, left]
    back, front = (left_arms, right_arms) if is_left_behind else (right_arms, left_arms)
    placements = [*back[:1], *front[:1], *bodies]
    for near_arm in (*front[1:], *back[1:]):
        placements.insert(_get_arm_index(near_arm, placements), near_arm)
    return placements


def _build_hugger(
    character: SceneCharacter, partner: SceneCharacter, medium: Medium, *, is_flipped: bool
) -> tuple[Placement, list[Placement]]:
    """Return the body and, for a person with free hands, the far and near arm.

    A person kneels when the partner's face is much lower than their own.
    """
    own_face_y, partner_face_y = (
        build_posed_figure(item, medium, Blocking(is_embracing=True)).faces[0].y
        for item in (character, partner)
    )
    blocking = Blocking(is_embracing=True, is_kneeling=partner_face_y - own_face_y > KNEELING_DROP)
    gaze = 0.9, clamp((partner_face_y - own_face_y) / 300, -0.6, 0.6)

    def place(blocking: Blocking) -> Placement:
        figure = build_posed_figure(character, medium, blocking)
        return Placement(figure, is_flipped=is_flipped, gaze=gaze)

    if not is_person(character) or character.held_prop:
        return place(blocking), []
    body, far_arm, near_arm = (place(replace(blocking, parts=(part,))) for part in HUGGER_PARTS)
    return body, [far_arm, near_arm]


def _get_arm_index(arm: Placement, placements: list[Placement]) -> int:
    """An arm goes on top, unless it would cover the partner's face."""
    for index, placement in enumerate(placements):
        faces = [placement.map_box(face.bounds) for face in placement.figure.faces]
        is_partner = placement.is_flipped != arm.is_flipped
        if is_partner and any(face.intersects(box) for face in faces for box in arm.silhouette):
            return index
    return len(placements)
