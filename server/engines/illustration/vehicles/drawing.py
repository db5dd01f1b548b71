"""Draws the vehicles in artwork/vehicles, whose `back` and `front` parts enclose the riders."""

import random
from typing import cast

from engines.illustration.contracts import Locomotion, Stage, VehicleInfo
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box
from engines.illustration.graphics.svg_loader import Artwork, list_artwork_ids, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork


def list_vehicles() -> list[str]:
    return list_artwork_ids("vehicles")


def get_vehicle_info(vehicle: str) -> VehicleInfo:
    root = _load_vehicle(vehicle).root
    return VehicleInfo(
        cabin=Box(*root.get_numbers("data-cabin")),
        floor_y=root.get_number("data-floor-y"),
        locomotion=cast(Locomotion, root.attributes["data-locomotion"]),
        is_sealed="data-sealed" in root.attributes,
    )


def draw_vehicle_back(canvas: Canvas, vehicle: str, stage: Stage) -> None:
    _draw_part(canvas, vehicle, "back", stage)


def draw_vehicle_front(canvas: Canvas, vehicle: str, stage: Stage) -> None:
    _draw_part(canvas, vehicle, "front", stage)


def select_vehicle_colors(vehicle: str, seed: str) -> dict[str, str]:
    """Return the book's choice of `data-color-schemes`, each of which has one colour per token."""
    artwork = _load_vehicle(vehicle)
    schemes = artwork.root.attributes["data-color-schemes"].split()
    scheme = random.Random(f"{seed}:{vehicle}").choice(schemes)
    return dict(zip(artwork.colors, scheme.split(","), strict=True))


def _load_vehicle(vehicle: str) -> Artwork:
    return load_artwork(f"vehicles/{vehicle}.svg")


def _draw_part(canvas: Canvas, vehicle: str, part_id: str, stage: Stage) -> None:
    options = DrawOptions(select_vehicle_colors(vehicle, stage.seed), {stage.time_of_day})
    draw_artwork(canvas, _load_vehicle(vehicle), part_id, options)
