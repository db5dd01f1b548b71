from typing import get_args

import pytest

from engines.illustration.contracts import Grip
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, enclose_boxes
from engines.illustration.props.drawing import (
    draw_prop,
    draw_resting_prop,
    get_prop_info,
    list_props,
)

CHILD_HEIGHT = 430
MIN_LEGIBLE_SIZE = 60
GROUND_TOLERANCE = 12
PORTABLE_PROPS = [prop for prop in list_props() if get_prop_info(prop).grip != "none"]

for_each_prop = pytest.mark.parametrize("prop", list_props())


def measure_prop(prop, draw=draw_prop):
    canvas = Canvas(0, 0)
    draw(canvas, prop)
    return enclose_boxes(canvas.drawn_boxes)


@for_each_prop
def test_grip_is_a_known_value(prop):
    assert get_prop_info(prop).grip in get_args(Grip)


@for_each_prop
def test_prop_is_legible_and_no_taller_than_a_child(prop):
    bounds = measure_prop(prop)

    assert max(bounds.width, bounds.height) >= MIN_LEGIBLE_SIZE
    assert bounds.height <= CHILD_HEIGHT


@for_each_prop
def test_resting_prop_reaches_the_ground(prop):
    assert measure_prop(prop, draw_resting_prop).bottom == pytest.approx(0, abs=GROUND_TOLERANCE)


@pytest.mark.parametrize("prop", PORTABLE_PROPS)
def test_grip_point_is_on_the_prop(prop):
    x, y = get_prop_info(prop).grip_point

    assert measure_prop(prop).expand(GROUND_TOLERANCE).contains(Box(x, y, x, y))


@pytest.mark.parametrize("prop", ["key", "carrot", "wand", "toothbrush"])
def test_slender_prop_rests_on_its_side(prop):
    bounds = measure_prop(prop, draw_resting_prop)

    assert bounds.width > bounds.height


@pytest.mark.parametrize("prop", ["tent", "trampoline", "bicycle", "puddle"])
def test_large_prop_has_no_grip(prop):
    assert get_prop_info(prop).grip == "none"
