"""Chooses a person's pose and computes the positions of their hips and limbs."""

from dataclasses import dataclass, replace
from typing import Literal

from engines.illustration.contracts import Acting
from engines.illustration.graphics.geometry import Point, rotate_point
from engines.illustration.people import limbs
from engines.illustration.people.limbs import Limb
from engines.illustration.people.model import PersonModel
from engines.illustration.people.rig import BodyPose, Stance, get_body_pose, get_stance

Support = Literal["ground", "armchair", "seat", "bed", "none"]
BodyPart = Literal["far_arm", "body", "near_arm", "head"]

NEAR, FAR = -1, 1
CHAIR_SEAT_HEIGHT = 140
CARRIED_PROP_X = 22


@dataclass(frozen=True)
class Blocking:
    """What the layout decides about a person's body.

    On a `seat` or in a `bed` the hips are at the origin and the legs are not drawn. A hand target
    is in the person's own coordinates and replaces the pose's wrist position. `parts` lets a
    partner be drawn between the arms.
    """

    support: Support = "ground"
    is_embracing: bool = False
    is_kneeling: bool = False
    near_hand_target: Point | None = None
    far_hand_target: Point | None = None
    carried_width: float = 0
    parts: tuple[BodyPart, ...] = ("far_arm", "body", "near_arm", "head")


class Skeleton:
    """Arms are in torso coordinates, whose origin is between the hips. Legs are not."""

    def __init__(self, model: PersonModel, acting: Acting, blocking: Blocking) -> None:
        self._model, self._acting, self._blocking = model, acting, blocking
        self._proportions = model.proportions
        self.is_lying = acting.pose == "sleep" and blocking.support in ("ground", "bed")
        self.chair = self._select_chair()
        self.has_legs = blocking.support not in ("seat", "bed") and not self.is_lying
        self.chair_scale = 0.72 + self._proportions.leg / 520
        self.pose = self._select_pose()
        self.stance = self._select_stance()
        self.hip_y = -self._get_hip_height()
        is_hip_high = self.hip_y < -0.8 * self._proportions.leg
        self.is_upright = is_hip_high and not self.chair

    def solve_arm(self, side: int) -> Limb:
        proportions, blocking = self._proportions, self._blocking
        shoulder_x = side * (proportions.half_width - proportions.limb_radius * 0.8)
        shoulder_y = -proportions.torso * 0.94 + proportions.limb_radius * 1.3

        def get_point(x: float, y: float) -> Point:
            return shoulder_x + x * proportions.arm, shoulder_y + y * proportions.arm

        x, y, hand_shape = self.pose.far if side == FAR else self.pose.near
        shoulder, wrist = get_point(0, 0), get_point(x, y)
        if target := blocking.far_hand_target if side == FAR else blocking.near_hand_target:
            wrist = rotate_point(target[0], target[1] - self.hip_y, -self.pose.lean)
        elif self._acting.grip == "arms":
            wrist = CARRIED_PROP_X + side * (blocking.carried_width / 2 + 8), wrist[1]
            return Limb(
                shoulder,
                (wrist[0] + side * 16, shoulder_y + 0.4 * proportions.arm),
                wrist,
                hand_shape,
            )
        elif elbow := self.pose.far_elbow if side == FAR else self.pose.near_elbow:
            return Limb(shoulder, get_point(*elbow), wrist, hand_shape)
        elbow = limbs.solve_elbow(shoulder, wrist, proportions.arm, side)
        return Limb(shoulder, elbow, wrist, hand_shape)

    def solve_leg(self, side: int) -> tuple[Limb, float]:
        """Return the leg and the angle of its shoe."""
        knee_x, knee_y, ankle_x, ankle_y, shoe_degrees = (
            self.stance.far if side == FAR else self.stance.near
        )
        x, y, length = side * self._proportions.half_width * 0.44, self.hip_y, self._proportions.leg
        knee = x + knee_x * length, y + knee_y * length
        return Limb((x, y - 4), knee, (x + ankle_x * length, y + ankle_y * length)), shoe_degrees

    def _select_chair(self) -> str | None:
        """Return the name of the chair's artwork file."""
        if self.is_lying or self._blocking.support not in ("ground", "armchair"):
            return None
        if self._model.appearance.has_wheelchair:
            return "wheelchair"
        return "armchair" if self._blocking.support == "armchair" else None

    def _select_pose(self) -> BodyPose:
        if self.is_lying:
            return get_body_pose("lie", self._proportions)
        name = self._acting.pose
        pose = get_body_pose(
            f"stand_{self._acting.expression}" if name == "stand" else name, self._proportions
        )
        if self._acting.grip == "arms":
            return replace(get_body_pose("carry", self._proportions), stance=pose.stance)
        if self._acting.grip == "hand":
            lift = get_body_pose("lift", self._proportions)
            near = pose.near if self._acting.pose in ("cheer", "walk", "sit") else lift.near
            return replace(lift, near=near, stance=pose.stance)
        return get_body_pose("embrace", self._proportions) if self._blocking.is_embracing else pose

    def _select_stance(self) -> Stance:
        if self.chair:
            name = "chair"
        elif self._blocking.support == "none":
            name = "float"
        elif self._proportions.stance:
            name = self._proportions.stance
        elif self._blocking.is_kneeling or self._is_sitting_in_long_skirt():
            name = "kneel"
        else:
            name = self.pose.stance
        return get_stance(name, self._proportions)

    def _is_sitting_in_long_skirt(self) -> bool:
        has_skirt = self._model.get_outfit_attribute("legwear") == "bare"
        return has_skirt and self._proportions.is_grown and self.pose.stance == "sit"

    def _get_hip_height(self) -> float:
        if self._blocking.support in ("seat", "bed"):
            return 0
        if self.chair:
            return CHAIR_SEAT_HEIGHT * self.chair_scale
        ankle_depth = max(self.stance.near[3], self.stance.far[3]) * self._proportions.leg
        sole_depth = limbs.SOLE_DEPTH * limbs.get_extremity_scale(self._model)
        return self.stance.seat_height or ankle_depth + sole_depth
