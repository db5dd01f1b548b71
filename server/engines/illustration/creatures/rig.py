"""Poses a species: its parts fill the slots of a body plan, whose joints take the pose's angles."""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, partial

from engines.illustration.creatures.species import load_species
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Circle, Point, enclose_boxes
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY
from engines.illustration.graphics.svg_renderer import DrawFunction, DrawOptions, draw_artwork
from engines.scene import Pose

FIGURE_PART_ID = "figure"


@dataclass(frozen=True)
class RigGeometry:
    """`grip` is None when the pose has no free paw, hand or fin."""

    bounds: Box
    face: Circle
    head: Circle
    grip: Point | None


@cache
def get_joint_angles(pose: Pose) -> Mapping[str, float]:
    table = tomllib.loads((ARTWORK_DIRECTORY / "body_plans/poses.toml").read_text())
    return dict(table[pose])


def draw_rig(
    canvas: Canvas,
    species: str,
    pose: Pose,
    palette: Mapping[str, str],
    flags: set[str],
    slots: Mapping[str, DrawFunction],
) -> None:
    """Each part id is also a flag, which hides the body plan's default for that part."""
    artwork = load_species(species)
    all_slots: dict[str, DrawFunction] = {
        "face-circle": partial(Canvas.mark_face, x=0, y=0, radius=1),
        "head-circle": partial(Canvas.mark_head, x=0, y=0, radius=1),
        **slots,
    }
    all_flags = {pose, *flags, *artwork.parts}
    options = DrawOptions(palette, all_flags, get_joint_angles(pose), all_slots)
    for part_id in artwork.parts:
        all_slots[part_id] = partial(
            draw_artwork, artwork=artwork, part_id=part_id, options=options
        )
    draw_artwork(canvas, artwork, FIGURE_PART_ID, options)


@cache
def measure_rig(species: str, pose: Pose) -> RigGeometry:
    probe = Canvas(0, 0)
    grips: list[Point] = []
    slots = {"grip": lambda canvas: grips.append(canvas.map_to_page(0, 0))}
    draw_rig(probe, species, pose, {}, set(), slots)
    bounds = enclose_boxes(probe.drawn_boxes)
    return RigGeometry(bounds, probe.faces[0], probe.heads[0], next(iter(grips), None))
