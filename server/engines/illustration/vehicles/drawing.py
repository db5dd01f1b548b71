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


def _load_vehicle(vehicle: str) -> Artwork:
    return load_artwork(f"vehicles/{vehicle}.svg")


def _draw_part(canvas: Canvas, vehicle: str, part_id: str, stage: Stage) -> None:
    """The main colour depends only on `stage.seed`, so it is constant within a book."""
    artwork = _load_vehicle(vehicle)
    main_colors = artwork.root.attributes["data-main-colors"].split()
    main_color = random.Random(f"{stage.seed}:{vehicle}").choice(main_colors)
    options = DrawOptions(colors={"main": main_color}, flags={stage.time_of_day})
    draw_artwork(canvas, artwork, part_id, options)
