from dataclasses import replace
from itertools import product
from typing import get_args

import pytest

from engines.appearance import (
    COSTUMES,
    HAIR_COLORS,
    HAIR_STYLES,
    OUTFIT_COLORS,
    OUTFITS,
    SKIN_TONES,
    AgeGroup,
    Appearance,
)
from engines.illustration.contracts import Acting
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import enclose_boxes
from engines.illustration.people.drawing import draw_person
from engines.illustration.people.model import build_person_model
from engines.scene import Expression, Pose

APPEARANCE_OPTIONS = {
    "age_group": get_args(AgeGroup),
    "skin_tone": SKIN_TONES,
    "hair_style": HAIR_STYLES,
    "hair_color": HAIR_COLORS,
    "outfit": OUTFITS + COSTUMES,
    "outfit_color": OUTFIT_COLORS,
    "has_glasses": (False, True),
    "has_beard": (False, True),
    "has_freckles": (False, True),
    "has_wheelchair": (False, True),
}


def render_pixels(appearance, acting):
    canvas = Canvas(600, 760, pixel_scale=0.4)
    with canvas.apply_transform(300, 740):
        draw_person(canvas, appearance, acting)
    return canvas.export_image().tobytes()


def measure_bounds(appearance, acting):
    canvas = Canvas(0, 0)
    draw_person(canvas, appearance, acting)
    return enclose_boxes(canvas.drawn_boxes)


@pytest.mark.parametrize(("field", "values"), APPEARANCE_OPTIONS.items())
def test_every_appearance_option_looks_different(field, values):
    images = {render_pixels(Appearance(**{field: value}), Acting()) for value in values}
    assert len(images) == len(values)


@pytest.mark.parametrize(
    ("field", "values"), [("pose", get_args(Pose)), ("expression", get_args(Expression))]
)
def test_every_pose_and_expression_looks_different(field, values):
    images = {render_pixels(Appearance(), Acting(**{field: value})) for value in values}
    assert len(images) == len(values)


@pytest.mark.parametrize("has_wheelchair", [False, True])
@pytest.mark.parametrize("age_group", get_args(AgeGroup))
def test_every_pose_rests_on_the_ground(age_group, has_wheelchair):
    appearance = Appearance(age_group=age_group, has_wheelchair=has_wheelchair)
    for pose in get_args(Pose):
        assert -4 <= measure_bounds(appearance, Acting(pose)).bottom <= 25, pose


def test_people_grow_taller_until_adulthood():
    age_groups = ("baby", "toddler", "child", "teen", "adult")
    heights = [measure_bounds(Appearance(age_group=name), Acting()).height for name in age_groups]
    assert heights == sorted(heights)


def test_a_change_of_clothes_keeps_the_face():
    day, night = Appearance(), Appearance(outfit="pyjamas", outfit_color="blue")
    faces = {
        (model.face_shape, model.nose_shape, model.eye_spacing)
        for model in map(build_person_model, (day, night))
    }
    assert len(faces) == 1


def test_face_shapes_vary_between_people():
    appearances = [
        replace(Appearance(), skin_tone=skin_tone, hair_style=hair_style)
        for skin_tone, hair_style in product(SKIN_TONES, HAIR_STYLES)
    ]
    assert len({build_person_model(appearance).face_shape for appearance in appearances}) == 4
