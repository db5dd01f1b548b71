"""Loads the proportions, stances, poses and colour schemes of `artwork/people/rig.toml`."""

import tomllib
from dataclasses import dataclass
from functools import cache
from typing import Any

from engines.appearance import AgeGroup
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY


@dataclass(frozen=True)
class Proportions:
    leg: float
    torso: float
    half_width: float
    arm: float
    limb_radius: float
    head_scale: tuple[float, float]
    eye_size: float = 1
    face_y: float = 0
    neck: float = 0
    is_grown: bool = False
    stance: str | None = None


@dataclass(frozen=True)
class Stance:
    near: tuple[float, float, float, float, float]
    far: tuple[float, float, float, float, float]
    seat_height: float | None = None


@dataclass(frozen=True)
class BodyPose:
    near: tuple[float, float, str]
    far: tuple[float, float, str]
    stance: str = "stand"
    lean: float = 0
    tilt: float = 0
    near_elbow: tuple[float, float] | None = None
    far_elbow: tuple[float, float] | None = None
    is_far_arm_in_front: bool = False


def get_proportions(age_group: AgeGroup) -> Proportions:
    return Proportions(**_load_rig()["proportions"][age_group])


def get_stance(name: str, proportions: Proportions) -> Stance:
    return Stance(**_get_entry("stances", name, proportions))


def get_body_pose(name: str, proportions: Proportions) -> BodyPose:
    return BodyPose(**_get_entry("poses", name, proportions))


def get_color_scheme(outfit_color: str) -> dict[str, str]:
    return dict(_load_rig()["color_schemes"][outfit_color])


def _get_entry(table_name: str, name: str, proportions: Proportions) -> Any:
    table = _load_rig()[table_name]
    return table.get(f"{name}_grown", table[name]) if proportions.is_grown else table[name]


@cache
def _load_rig() -> dict[str, Any]:
    return tomllib.loads((ARTWORK_DIRECTORY / "people/rig.toml").read_text())
