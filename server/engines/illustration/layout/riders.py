"""Seats characters between the back and the front part of a vehicle."""

from collections.abc import Sequence
from dataclasses import replace

from engines.illustration.contracts import Medium, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Point, enclose_boxes
from engines.illustration.graphics.shapes import build_polygon
from engines.illustration.layout import water
from engines.illustration.layout.characters import (
    build_posed_figure,
    get_character_info,
    is_person,
)
from engines.illustration.layout.figure import Figure, Placement, get_clearance, measure_figure
from engines.illustration.people.drawing import Blocking
from engines.illustration.vehicles.drawing import (
    draw_vehicle_back,
    draw_vehicle_front,
    get_vehicle_info,
)
from engines.scene import SceneCharacter

BED = "bed"
MAX_RIDER_SIZE = (360, 480)
MAX_VISIBLE_BODY_HEIGHT = 130
VISIBLE_BODY_RATIO = 0.72
RIDER_GAP = 14


def build_vehicle_figure(
    vehicle: str, riders: Sequence[SceneCharacter], stage: Stage, medium: Medium
) -> Figure:
    info = get_vehicle_info(vehicle)
    placements = arrange_riders(vehicle, riders, medium)
    visible_area = build_polygon(_get_visible_outline(info.cabin, info.floor_y, info.is_sealed))

    def draw(canvas: Canvas, _gaze: Point) -> None:
        draw_vehicle_back(canvas, vehicle, stage)
        with canvas.clip_to(visible_area):
            for placement in placements:
                placement.draw(canvas)
        draw_vehicle_front(canvas, vehicle, stage)

    figure = measure_figure(draw)
    if info.locomotion == "fly" or (info.locomotion == "swim" and medium == "underwater"):
        return replace(figure, footing="air")
    if info.locomotion == "swim" and medium != "space":
        return water.put_at_waterline(figure, 0, has_pool=medium == "land")
    return figure


def arrange_riders(
    vehicle: str, riders: Sequence[SceneCharacter], medium: Medium
) -> list[Placement]:
    """Return a row, from back to front in the vehicle's coordinates, that fits the cabin."""
    if not riders:
        return []
    info = get_vehicle_info(vehicle)
    medium = "land" if info.is_sealed else medium
    # The first rider is at the pillow of a bed, and at the front of any other vehicle.
    side = 1 if vehicle == BED else -1
    row: list[Placement] = []
    for index, rider in enumerate(riders):
        is_lying = vehicle == BED and index == 0
        placement = _seat_rider(rider, medium, is_lying=is_lying)
        placement = replace(placement, is_flipped=vehicle == BED and index > 0)
        distance = max((_get_distance(other, placement, side) for other in row), default=0)
        row.append(replace(placement, x=side * distance))
    return _fit_row(row, info.cabin, is_left_aligned=vehicle == BED)


def _seat_rider(rider: SceneCharacter, medium: Medium, *, is_lying: bool) -> Placement:
    """Return a placement whose y = 0 is the rim of the vehicle."""
    figure = build_posed_figure(rider, medium, Blocking("bed" if is_lying else "seat"))
    if get_character_info(rider).locomotion == "swim" and medium != "underwater":
        figure = water.put_in_bowl(figure)
    scale = 1.0
    if not is_person(rider):
        bounds = figure.bounds
        scale = min(1, MAX_RIDER_SIZE[0] / bounds.width, MAX_RIDER_SIZE[1] / bounds.height)
    chin_height = -figure.faces[0].bounds.bottom * scale
    visible_height = min(chin_height * VISIBLE_BODY_RATIO, MAX_VISIBLE_BODY_HEIGHT)
    if is_person(rider):
        visible_height = max(visible_height, chin_height - 60)
    return Placement(figure, y=max(0, chin_height - visible_height), scale=scale)


def _get_distance(fixed: Placement, moving: Placement, side: int) -> float:
    """Return the offset at which the heads are apart and `moving` leaves `fixed`'s face clear."""
    head_offset = side * (fixed.head_boxes[0].center[0] - moving.head_boxes[0].center[0])
    head_distance = 0.4 * (fixed.head_boxes[0].width + moving.head_boxes[0].width)
    clearance = get_clearance(fixed.face_boxes, moving.silhouette, side)
    return max(clearance, head_offset + head_distance + RIDER_GAP)


def _fit_row(row: list[Placement], cabin: Box, *, is_left_aligned: bool) -> list[Placement]:
    heads = [box for placement in row for box in (*placement.head_boxes, *placement.face_boxes)]
    bodies = [Box(placement.x - 60, 0, placement.x + 60, 0) for placement in row]
    extent = enclose_boxes(heads + bodies)
    scale = min(1, cabin.width / extent.width, cabin.height / -extent.top)
    spare_width = cabin.width - extent.width * scale
    spread = min(spare_width / len(row), 70) * (1 if is_left_aligned else -1)
    margin = 0 if is_left_aligned else (spare_width - spread * (len(row) - 1)) / 2
    return [
        replace(
            placement,
            x=cabin.left + margin + (placement.x - extent.left) * scale + index * spread,
            y=cabin.bottom + placement.y * scale,
            scale=placement.scale * scale,
        )
        for index, placement in enumerate(row)
    ]


def _get_visible_outline(cabin: Box, floor_y: float, is_sealed: bool) -> list[Point]:
    """Riders may reach out above the rim of an open vehicle, but not through its sides."""
    outer = cabin.expand(10 if is_sealed else 600)
    return [
        (outer.left, outer.top),
        (outer.right, outer.top),
        (outer.right, cabin.bottom + 20),
        (cabin.right, cabin.bottom + 20),
        (cabin.right, floor_y),
        (cabin.left, floor_y),
        (cabin.left, cabin.bottom + 20),
        (outer.left, cabin.bottom + 20),
    ]
