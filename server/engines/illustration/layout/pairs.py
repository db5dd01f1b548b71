"""Positions two characters who touch: they hug or hold hands."""

from dataclasses import replace
from typing import NamedTuple

from engines.illustration.contracts import Medium
from engines.illustration.graphics.geometry import Circle, clamp
from engines.illustration.layout.characters import (
    build_posed_figure,
    get_footing,
    is_grown_person,
    is_person,
)
from engines.illustration.layout.figure import Placement, get_clearance, merge_placements
from engines.illustration.people.skeleton import Blocking, BodyPart
from engines.scene import SceneCharacter

MIN_HUG_DISTANCE = 130
KNEELING_DROP = 110
ARM_MARGIN = 4
# From the child's origin: the adult's origin, and the wrists of the two joined hands.
ADULT_X = -276
CHILD_WRIST = {"toddler": (-112, -196), "child": (-118, -204)}
ADULT_WRIST_OFFSET = (-30, -28)


class _Hugger(NamedTuple):
    """Only a person with free hands has arms that are separate from the body."""

    far_arm: list[Placement]
    body: list[Placement]
    near_arm: list[Placement]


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
    """Move the two together until the front one would cover the other's face.

    The one behind is the taller one, unless the reverse order brings them much closer.
    """
    left = _build_hugger(first, second, medium, is_flipped=False)
    right = _build_hugger(second, first, medium, is_flipped=True)
    left_outline, right_outline = (Placement(merge_placements(item.body)) for item in (left, right))
    left_behind_x = get_clearance(left_outline.face_boxes, right_outline.silhouette, 1)
    right_behind_x = get_clearance(left_outline.silhouette, right_outline.face_boxes, 1)
    height_difference = right_outline.bounds.top - left_outline.bounds.top
    is_left_behind = left_behind_x - right_behind_x < height_difference / 2
    body_distance = 0.8 * (left_outline.bounds.right - right_outline.bounds.left) - 100
    x = max(left_behind_x if is_left_behind else right_behind_x, body_distance, MIN_HUG_DISTANCE)
    right = _Hugger(*([replace(placement, x=x) for placement in layer] for layer in right))
    back, front = (left, right) if is_left_behind else (right, left)
    placements = [*back.far_arm, *front.far_arm, *back.body, *front.body]
    for near_arm in (*front.near_arm, *back.near_arm):
        placements.insert(_get_arm_index(near_arm, placements), near_arm)
    return placements


def _build_hugger(
    character: SceneCharacter, partner: SceneCharacter, medium: Medium, *, is_flipped: bool
) -> _Hugger:
    """A person kneels when the partner's face is much lower than their own."""
    own_face_y, partner_face_y = (
        build_posed_figure(item, medium, Blocking(is_embracing=True)).faces[0].y
        for item in (character, partner)
    )
    blocking = Blocking(is_embracing=True, is_kneeling=partner_face_y - own_face_y > KNEELING_DROP)
    gaze = 0.9, clamp((partner_face_y - own_face_y) / 300, -0.6, 0.6)

    def build_placement(*parts: BodyPart) -> Placement:
        figure = build_posed_figure(character, medium, replace(blocking, parts=parts))
        return Placement(figure, is_flipped=is_flipped, gaze=gaze)

    if not is_person(character) or character.held_prop:
        return _Hugger([], [build_placement(*blocking.parts)], [])
    body = [build_placement("body"), build_placement("head")]
    return _Hugger([build_placement("far_arm")], body, [build_placement("near_arm")])


def _get_arm_index(arm: Placement, placements: list[Placement]) -> int:
    """An arm goes on top of everything but a face that it would cover."""
    for index, placement in enumerate(placements):
        for face in placement.figure.faces:
            circle = Circle(*placement.map_box(face.bounds).center, face.radius + ARM_MARGIN)
            if any(circle.intersects(box) for box in arm.silhouette):
                return index
    return len(placements)
