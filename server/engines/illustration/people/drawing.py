"""Draws a person. The near side of the body is towards -x."""

from contextlib import AbstractContextManager
from dataclasses import replace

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
from engines.illustration.people.model import build_person_model
from engines.illustration.people.skeleton import CARRIED_PROP_X, FAR, NEAR, Blocking, Skeleton

OUTFIT_HALF_WIDTH, OUTFIT_LENGTH = 54, 138
HAT_POSITION = (0, -74)
CARRYING_HAND_DEGREES = {NEAR: -20, FAR: 200}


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
        self.skeleton = Skeleton(self.model, acting, blocking)
        self.arms = {side: self.skeleton.solve_arm(side) for side in (NEAR, FAR)}

    def draw(self) -> None:
        if self.skeleton.is_lying and self.blocking.support == "ground":
            scale = 0.3 + self.model.proportions.torso / 195
            self._draw_accessory("bedding", "pillow", scale)
            with self.canvas.apply_transform(24 * scale, -34 * scale):
                self._draw_parts()
            self._draw_accessory("bedding", "blanket", scale)
        else:
            self._draw_parts()

    def _draw_parts(self) -> None:
        has_body = "body" in self.blocking.parts
        is_far_arm_in_front = self.skeleton.pose.is_far_arm_in_front
        if has_body:
            self._draw_chair("back")
            if "cape" in self.model.outfit.parts and self.skeleton.is_upright:
                self._draw_outfit("cape")
            with self._enter_torso(), self._enter_head():
                draw_back_hair(self.canvas, self.model)
        if "far_arm" in self.blocking.parts and not is_far_arm_in_front:
            self._draw_arm(FAR)
        if has_body:
            self._draw_legs()
            self._draw_torso()
            self._draw_chair("front")
        if "near_arm" in self.blocking.parts:
            self._draw_arm(NEAR)
        if "far_arm" in self.blocking.parts and is_far_arm_in_front:
            self._draw_arm(FAR)
        if has_body:
            self._draw_carried_prop()
        if "head" in self.blocking.parts:
            self._draw_head()
        if (far_arm := self.arms[FAR]).hand_shape == "chin":
            with self._enter_torso():
                limbs.draw_hand(self.canvas, self.model, far_arm, far_arm.end_degrees)

    def _draw_accessory(self, file_name: str, part_id: str, scale: float) -> None:
        with self.canvas.apply_transform(scale=scale):
            artwork = load_artwork(f"people/{file_name}.svg")
            draw_artwork(self.canvas, artwork, part_id, self.model.draw_options)

    def _draw_chair(self, part_id: str) -> None:
        if self.skeleton.chair:
            self._draw_accessory(self.skeleton.chair, part_id, self.skeleton.chair_scale)

    def _draw_arm(self, side: int) -> None:
        with self._enter_torso():
            limbs.draw_arm(self.canvas, self.model, self.arms[side], self.acting.grip != "arms")

    def _draw_legs(self) -> None:
        if self.skeleton.has_legs:
            for side, shade_ratio in ((FAR, 0.16), (NEAR, 0)):
                limbs.draw_leg(self.canvas, self.model, *self.skeleton.solve_leg(side), shade_ratio)

    def _draw_torso(self) -> None:
        length = self.model.proportions.torso
        with self._enter_torso():
            neck = build_polyline([(4, -length), (4, -length - 40)])
            self.canvas.stroke_shape(neck, darken_color(self.model.colors["skin"], 0.3), 42)
        self._draw_outfit(None)

    def _draw_outfit(self, part_id: str | None) -> None:
        """Stretch the outfit, which is drawn for a child, to the torso."""
        scale_x = self.model.proportions.half_width / OUTFIT_HALF_WIDTH
        scale_y = self.model.proportions.torso / OUTFIT_LENGTH
        flags = self.model.flags | ({"standing"} if self.skeleton.is_upright else set())
        with self._enter_torso(), self.canvas.apply_transform(scale=scale_x, scale_y=scale_y):
            options = replace(self.model.draw_options, flags=flags)
            draw_artwork(self.canvas, self.model.outfit, part_id, options)

    def _draw_carried_prop(self) -> None:
        """Draw the prop, then the hands that hold it."""
        far_arm = self.arms[FAR]
        with self._enter_torso():
            if self.acting.grip == "hand":
                self._draw_prop(far_arm.palm, -self.skeleton.pose.lean)
                limbs.draw_hand(self.canvas, self.model, far_arm, far_arm.end_degrees)
            elif self.acting.grip == "arms":
                self._draw_prop((CARRIED_PROP_X, far_arm.end[1] + 20), 0)
                for side, degrees in CARRYING_HAND_DEGREES.items():
                    limbs.draw_hand(self.canvas, self.model, self.arms[side], degrees)

    def _draw_head(self) -> None:
        with self._enter_torso(), self._enter_head():
            features = get_features(self.acting.expression, self.acting.pose)
            draw_head(self.canvas, self.model, features, self.acting.gaze)
            if self.acting.grip == "head":
                self._draw_prop(HAT_POSITION, -6)
            elif "hat" in self.model.outfit.parts:
                draw_artwork(self.canvas, self.model.outfit, "hat", self.model.draw_options)

    def _draw_prop(self, position: Point, degrees: float) -> None:
        if self.acting.draw_held_prop:
            with self.canvas.apply_transform(*position, degrees=degrees):
                self.acting.draw_held_prop(self.canvas)

    def _enter_torso(self) -> AbstractContextManager[None]:
        return self.canvas.apply_transform(0, self.skeleton.hip_y, degrees=self.skeleton.pose.lean)

    def _enter_head(self) -> AbstractContextManager[None]:
        proportions = self.model.proportions
        scale_x, scale_y = proportions.head_scale
        tilt = self.skeleton.pose.tilt + self.acting.gaze[1] * 4
        x, y = rotate_point(0, -76 * scale_y, tilt)
        y -= proportions.torso + proportions.neck
        return self.canvas.apply_transform(3 + x, y, scale_x, tilt, scale_y=scale_y)
