"""Seats characters between the back and the front part of a vehicle."""

from collections.abc import Sequence
from dataclasses import replace

from engines.illustration.contracts import Medium, Stage, VehicleInfo
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Point, enclose_boxes
from engines.illustration.graphics.shapes import build_polygon
from engines.illustration.layout import water
from engines.illustration.layout.characters import (
    build_posed_figure,
    get_character_info,
    is_person,
)
from engines.illustration.layout.figure import (
    Figure,
    Placement,
    get_clearance,
    measure_figure,
    merge_placements,
)
from engines.illustration.people.skeleton import Blocking, Support
from engines.illustration.vehicles.drawing import (
    draw_vehicle_back,
    draw_vehicle_front,
    get_vehicle_info,
)
from engines.scene import SceneCharacter

BED = "bed"
# In degrees, by locomotion, for successive pages.
TILTS = {"walk": (0,), "swim": (-4, 2, -2), "fly": (9, 4, 12)}
MAX_RIDER_SIZE = (360, 480)
MAX_VISIBLE_BODY_HEIGHT = 130
VISIBLE_BODY_RATIO = 0.8
WAIST_DEPTH = 10
PARKED_SCALE = 0.62
LYING_DEPTH = 44
MAX_PET_SIZE = 260
BLANKET_SAG = 26
FOCUS_MARGIN = 90


def build_vehicle_figure(
    vehicle: str, riders: Sequence[SceneCharacter], stage: Stage, medium: Medium
) -> Figure:
    info = get_vehicle_info(vehicle)
    placements = arrange_riders(vehicle, riders, medium)
    visible_area = build_polygon(_get_visible_outline(info.cabin, info.floor_y, info.is_sealed))
    blanket_placements = [
        placement
        for rider, placement in zip(riders, placements, strict=True)
        if _is_on_blanket(vehicle, rider, riders)
    ]

    tilts = TILTS[info.locomotion]

    def draw(canvas: Canvas, gaze: Point) -> None:
        with canvas.apply_transform(degrees=tilts[stage.variant % len(tilts)]):
            draw_vehicle_back(canvas, vehicle, stage)
            with canvas.clip_to(visible_area):
                for placement in placements:
                    if placement not in blanket_placements:
                        replace(placement, gaze=gaze).draw(canvas)
            draw_vehicle_front(canvas, vehicle, stage)
            for placement in blanket_placements:
                placement.draw(canvas)

    figure = measure_figure(draw)
    if riders:
        heads = enclose_boxes(head.bounds for head in figure.heads)
        figure = replace(figure, focus=heads.expand(FOCUS_MARGIN))
    if info.locomotion == "fly" or (info.locomotion == "swim" and medium == "underwater"):
        return replace(figure, footing="air")
    if info.locomotion == "swim" and medium != "space":
        return water.put_at_waterline(figure, 0, has_pool=medium == "land")
    return figure


def build_parked_vehicle_figure(vehicle: str, stage: Stage) -> Figure:
    """Return an empty vehicle at the size of a large prop."""

    def draw(canvas: Canvas, _gaze: Point) -> None:
        with canvas.apply_transform(scale=PARKED_SCALE):
            draw_vehicle_back(canvas, vehicle, stage)
            draw_vehicle_front(canvas, vehicle, stage)

    figure = measure_figure(draw)
    return merge_placements([Placement(figure, y=-figure.bounds.bottom)])


def arrange_riders(
    vehicle: str, riders: Sequence[SceneCharacter], medium: Medium
) -> list[Placement]:
    """Return a row that fits the cabin, in drawing order and the vehicle's coordinates."""
    if not riders:
        return []
    info = get_vehicle_info(vehicle)
    medium = "land" if info.is_sealed else medium
    # The first rider is at the pillow of a bed, and at the front of any other vehicle.
    side = 1 if vehicle == BED else -1
    row: list[Placement] = []
    for rider in riders:
        if _is_on_blanket(vehicle, rider, riders):
            placement = _seat_on_blanket(rider, medium)
        else:
            placement = _seat_rider(rider, medium, "bed" if vehicle == BED else "seat")
        is_flipped = vehicle == BED and bool(row) and not _is_lying(rider)
        placement = replace(placement, is_flipped=is_flipped)
        distance = max((_get_distance(other, placement, side) for other in row), default=0)
        row.append(replace(placement, x=side * distance))
    return _fit_row(row, info, is_bed=vehicle == BED)


def _is_lying(rider: SceneCharacter) -> bool:
    return is_person(rider) and rider.pose == "sleep"


def _is_on_blanket(vehicle: str, rider: SceneCharacter, riders: Sequence[SceneCharacter]) -> bool:
    return vehicle == BED and not is_person(rider) and is_person(riders[0])


def _seat_on_blanket(rider: SceneCharacter, medium: Medium) -> Placement:
    resting_rider = rider if rider.pose == "sleep" else replace(rider, pose="sit")
    figure = build_posed_figure(resting_rider, medium, Blocking())
    scale = min(0.85, MAX_PET_SIZE / max(figure.bounds.width, figure.bounds.height))
    return Placement(figure, y=BLANKET_SAG, scale=scale)


def _seat_rider(rider: SceneCharacter, medium: Medium, support: Support) -> Placement:
    """Return a placement whose y = 0 is the rim of the vehicle."""
    if support == "bed":
        rider = replace(rider, appearance=replace(rider.appearance, outfit="pyjamas"))
    figure = build_posed_figure(rider, medium, Blocking(support))
    if get_character_info(rider).locomotion == "swim" and medium != "underwater":
        figure = water.put_in_bowl(figure)
    if is_person(rider):
        return Placement(
            figure, y=LYING_DEPTH if support == "bed" and _is_lying(rider) else WAIST_DEPTH
        )
    bounds = figure.bounds
    scale = min(1, MAX_RIDER_SIZE[0] / bounds.width, MAX_RIDER_SIZE[1] / bounds.height)
    chin_height = -figure.faces[0].bounds.bottom * scale
    visible_height = min(chin_height * VISIBLE_BODY_RATIO, MAX_VISIBLE_BODY_HEIGHT)
    return Placement(figure, y=max(0, chin_height - visible_height), scale=scale)


def _get_distance(fixed: Placement, moving: Placement, side: int) -> float:
    """Return the offset at which the heads are apart and `moving` leaves `fixed`'s face clear."""
    fixed_head, moving_head = fixed.head_boxes[0], moving.head_boxes[0]
    head_offset = side * (fixed_head.center[0] - moving_head.center[0])
    head_distance = 0.36 * (fixed_head.width + moving_head.width)
    clearance = get_clearance(fixed.face_boxes, moving.silhouette, side)
    return max(clearance, head_offset + head_distance)


def _fit_row(row: list[Placement], info: VehicleInfo, *, is_bed: bool) -> list[Placement]:
    """Heads may overhang the ends of an open vehicle."""
    cabin = info.cabin
    boxes = [box for placement in row for box in placement.face_boxes]
    boxes += [Box(placement.x - 60, 0, placement.x + 60, 0) for placement in row]
    heads = enclose_boxes(box for placement in row for box in placement.head_boxes)
    extent = enclose_boxes([*boxes, heads] if info.is_sealed else boxes)
    scale = min(1, cabin.width / extent.width, cabin.height / -min(heads.top, extent.top))
    spare_width = cabin.width - extent.width * scale
    spread = min(spare_width / (len(row) + 1), 90) * (1 if is_bed else -1)
    margin = 0 if is_bed else (spare_width - spread * (len(row) - 1)) / 2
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
