"""Poses and draws a person. The near side of the body is towards -x."""

from contextlib import AbstractContextManager
from dataclasses import dataclass, replace
from typing import Literal

from engines.appearance import Appearance
from engines.illustration.contracts import Acting
from engines.illustration.faces import get_features
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import darken_color
from engines.illustration.graphics.geometry import Point, rotate_point
from engines.illustration.graphics.shapes import build_polyline
from engines.illustration.graphics.svg_loader import load_artwork
from engines.illustration.graphics.svg_renderer import draw_artwork
from engines.illustration.people import limbs
from engines.illustration.people.head import draw_back_hair, draw_head
from engines.illustration.people.limbs import Limb
from engines.illustration.people.model import build_person_model
from engines.illustration.people.rig import BodyPose, get_body_pose, get_stance

Support = Literal["ground", "seat", "bed", "none"]

OUTFIT_HALF_WIDTH, OUTFIT_LENGTH = 54, 138
WHEELCHAIR_SEAT_HEIGHT = 140


@dataclass(frozen=True)
class Blocking:
    """What the layout decides about a person's body.

    On a `seat` or in a `bed` the hips are at the origin and the legs are not drawn. A hand target
    is in the person's own coordinates and replaces the pose's hand position.
    """

    support: Support = "ground"
    is_embracing: bool = False
    is_kneeling: bool = False
    near_hand_target: Point | None = None
    far_hand_target: Point | None = None


def draw_person(
    canvas: Canvas, appearance: Appearance, acting: Acting, blocking: Blocking | None = None
) -> None:
    _PersonRenderer(canvas, appearance, acting, blocking or Blocking()).draw()


class _PersonRenderer:
    def __init__(
        self, canvas: Canvas, appearance: Appearance, acting: Acting, blocking: Blocking
    ) -> None:
        self.canvas, self.acting, self.blocking = canvas, acting, blocking
        self.model = build_person_model(appearance)
        self.proportions = self.model.proportions
        self.is_lying = acting.pose == "sleep" and blocking.support in ("ground", "bed")
        self.is_in_wheelchair = (
            appearance.has_wheelchair and blocking.support == "ground" and not self.is_lying
        )
        self.wheelchair_scale = 0.72 + self.proportions.leg / 520
        self.pose = self._select_pose()
        self.stance = get_stance(self._select_stance_name(), self.proportions)
        self.hip_y = -self._get_hip_height()

    def draw(self) -> None:
        if self.is_lying and self.blocking.support == "ground":
            self._draw_with_bedding()
        elif self.is_in_wheelchair:
            self._draw_accessory("wheelchair", "back", self.wheelchair_scale)
            self._draw_body()
        else:
            self._draw_body()

    def _select_pose(self) -> BodyPose:
        if self.is_lying:
            return get_body_pose("lie", self.proportions)
        pose = get_body_pose(self.acting.pose, self.proportions)
        if self.acting.grip == "arms":
            return replace(get_body_pose("carry", self.proportions), stance=pose.stance)
        if self.acting.grip == "hand":
            lift = get_body_pose("lift", self.proportions)
            near = pose.near if self.acting.pose in ("cheer", "walk", "sit") else lift.near
            return replace(lift, near=near, stance=pose.stance)
        return get_body_pose("embrace", self.proportions) if self.blocking.is_embracing else pose

    def _select_stance_name(self) -> str:
        if self.is_in_wheelchair:
            return "wheelchair"
        if self.blocking.support == "none":
            return "float"
        return self.proportions.stance or (
            "kneel" if self.blocking.is_kneeling else self.pose.stance
        )

    def _get_hip_height(self) -> float:
        if self.blocking.support in ("seat", "bed"):
            return 0
        if self.is_in_wheelchair:
            return WHEELCHAIR_SEAT_HEIGHT * self.wheelchair_scale
        ankle_depth = max(self.stance.near[3], self.stance.far[3]) * self.proportions.leg
        sole_depth = limbs.SOLE_DEPTH * limbs.get_extremity_scale(self.model)
        return self.stance.seat_height or ankle_depth + sole_depth

    def _draw_accessory(self, file_name: str, part_id: str, scale: float) -> None:
        with self.canvas.apply_transform(scale=scale):
            artwork = load_artwork(f"people/{file_name}.svg")
            draw_artwork(self.canvas, artwork, part_id, self.model.draw_options)

    def _draw_with_bedding(self) -> None:
        scale = 0.3 + self.proportions.torso / 195
        self._draw_accessory("bedding", "pillow", scale)
        with self.canvas.apply_transform(24 * scale, -34 * scale):
            self._draw_body()
        self._draw_accessory("bedding", "blanket", scale)

    def _draw_body(self) -> None:
        near_arm, far_arm = self._solve_arm(-1), self._solve_arm(1)
        has_legs = self.blocking.support in ("ground", "none") and not self.is_lying
        with self._enter_torso(), self._enter_head():
            draw_back_hair(self.canvas, self.model)
        if not self.pose.is_far_arm_in_front:
            with self._enter_torso():
                limbs.draw_arm(self.canvas, self.model, far_arm, self.pose.far[2])
        if has_legs:
            self._draw_legs()
        with self._enter_torso():
            self._draw_torso()
        if self.is_in_wheelchair:
            self._draw_accessory("wheelchair", "front", self.wheelchair_scale)
        with self._enter_torso():
            self._draw_head_and_front_arms(near_arm, far_arm)

    def _draw_head_and_front_arms(self, near_arm: Limb, far_arm: Limb) -> None:
        canvas, grip, is_carrying = self.canvas, self.acting.grip, self.acting.grip == "arms"
        limbs.draw_arm(canvas, self.model, near_arm, self.pose.near[2])
        if is_carrying:
            limbs.draw_arm(canvas, self.model, far_arm, self.pose.far[2])
            center_x = (near_arm.end[0] + far_arm.end[0]) / 2
            self._draw_held_prop((center_x, near_arm.end[1] + 26), 0)
        elif grip == "hand":
            self._draw_held_prop(far_arm.palm, -self.pose.lean)
        with self._enter_head():
            features = get_features(self.acting.expression, self.acting.pose)
            draw_head(canvas, self.model, features, self.acting.gaze)
            if grip == "head":
                self._draw_held_prop((0, -74), -6)
        if is_carrying:
            limbs.draw_hand(canvas, self.model, near_arm, self.pose.near[2])
        if grip in ("arms", "hand"):
            limbs.draw_hand(canvas, self.model, far_arm, self.pose.far[2])
        elif self.pose.is_far_arm_in_front:
            limbs.draw_arm(canvas, self.model, far_arm, self.pose.far[2])

    def _draw_held_prop(self, position: Point, degrees: float) -> None:
        if self.acting.draw_held_prop:
            with self.canvas.apply_transform(*position, degrees=degrees):
                self.acting.draw_held_prop(self.canvas)

    def _draw_torso(self) -> None:
        length, half_width = self.proportions.torso, self.proportions.half_width
        neck = build_polyline([(4, -length), (4, -length - 40)])
        self.canvas.stroke_shape(neck, darken_color(self.model.colors["skin"], 0.3), 42)
        scale_x, scale_y = half_width / OUTFIT_HALF_WIDTH, length / OUTFIT_LENGTH
        is_standing = not self.is_in_wheelchair and self.hip_y < -0.8 * self.proportions.leg
        flags = self.model.flags | {"standing" if is_standing else "seated"}
        with self.canvas.apply_transform(scale=scale_x, scale_y=scale_y):
            options = replace(self.model.draw_options, flags=flags)
            draw_artwork(self.canvas, self.model.outfit, options=options)

    def _draw_legs(self) -> None:
        length = self.proportions.leg
        for side, (knee_x, knee_y, ankle_x, ankle_y, shoe_degrees) in (
            (1, self.stance.far),
            (-1, self.stance.near),
        ):
            x, y = side * self.proportions.half_width * 0.44, self.hip_y
            knee = x + knee_x * length, y + knee_y * length
            leg = Limb((x, y - 4), knee, (x + ankle_x * length, y + ankle_y * length))
            limbs.draw_leg(self.canvas, self.model, leg, shoe_degrees, 0.16 if side > 0 else 0)

    def _solve_arm(self, side: int) -> Limb:
        proportions = self.proportions
        shoulder_y = -proportions.torso * 0.96 + proportions.limb_radius * 1.35
        shoulder = side * (proportions.half_width - proportions.limb_radius * 0.9), shoulder_y
        x, y, _ = self.pose.far if side > 0 else self.pose.near
        wrist = shoulder[0] + x * proportions.arm, shoulder[1] + y * proportions.arm
        if target := self.blocking.far_hand_target if side > 0 else self.blocking.near_hand_target:
            wrist = rotate_point(target[0], target[1] - self.hip_y, -self.pose.lean)
        return limbs.solve_arm(shoulder, wrist, proportions.arm, side)

    def _enter_torso(self) -> AbstractContextManager[None]:
        return self.canvas.apply_transform(0, self.hip_y, degrees=self.pose.lean)

    def _enter_head(self) -> AbstractContextManager[None]:
        scale_x, scale_y = self.proportions.head_scale
        neck_y = -self.proportions.torso - self.proportions.neck
        tilt = self.pose.tilt + self.acting.gaze[1] * 4
        x, y = rotate_point(0, -76 * scale_y, tilt)
        return self.canvas.apply_transform(3 + x, neck_y + y, scale_x, tilt, scale_y=scale_y)
