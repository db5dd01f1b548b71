from dataclasses import replace

import numpy as np
import pytest

from engines.illustration.contracts import LANDSCAPE, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.vehicles.drawing import (
    draw_vehicle_back,
    draw_vehicle_front,
    get_vehicle_info,
    list_vehicles,
)

STAGE = Stage("meadow", LANDSCAPE, seed="book")
VEHICLES = list_vehicles()
EDGE_MARGIN = 8


def render_region(draw, vehicle, box, stage=STAGE, background_color="#000000"):
    canvas = Canvas(box.width, box.height, pixel_scale=0.25)
    canvas.fill_shape(build_rectangle(0, 0, box.width, box.height), background_color)
    with canvas.apply_transform(-box.left, -box.top):
        draw(canvas, vehicle, stage)
    return np.asarray(canvas.export_image(), dtype=int)


def measure_front_opacity(vehicle, box):
    """Return the opacity, from 0 to 1, of the front part at each pixel of `box`."""
    on_black, on_white = (
        render_region(draw_vehicle_front, vehicle, box, background_color=color)
        for color in ("#000000", "#ffffff")
    )
    return 1 - (on_white - on_black).max(axis=2) / 255


@pytest.mark.parametrize("vehicle", VEHICLES)
def test_front_part_hides_the_riders_below_the_cabin(vehicle):
    info = get_vehicle_info(vehicle)
    hidden_box = info.cabin._replace(top=info.cabin.bottom, bottom=info.floor_y)

    assert measure_front_opacity(vehicle, hidden_box.expand(-EDGE_MARGIN)).min() > 0.95


@pytest.mark.parametrize("vehicle", VEHICLES)
def test_front_part_leaves_the_cabin_visible(vehicle):
    opacity = measure_front_opacity(vehicle, get_vehicle_info(vehicle).cabin)

    assert (opacity < 0.2).mean() > 0.9


@pytest.mark.parametrize("vehicle", VEHICLES)
def test_back_part_has_artwork(vehicle):
    canvas = Canvas(0, 0)

    draw_vehicle_back(canvas, vehicle, STAGE)

    assert canvas.drawn_boxes


def test_vehicle_keeps_its_color_within_a_book():
    cabin = get_vehicle_info("car").cabin
    body_box = cabin._replace(top=cabin.bottom, bottom=0)

    pages = [
        render_region(draw_vehicle_front, "car", body_box, replace(STAGE, variant=index))
        for index in range(6)
    ]

    assert all((pixels == pages[0]).all() for pixels in pages)


def test_only_the_rocket_and_submarine_are_sealed():
    sealed_vehicles = [name for name in VEHICLES if get_vehicle_info(name).is_sealed]

    assert sealed_vehicles == ["rocket", "submarine"]
