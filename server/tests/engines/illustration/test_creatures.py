from functools import cache, partial
from typing import get_args

import pytest
from PIL import ImageChops

from engines.appearance import COAT_COLORS, PET_SPECIES, Appearance
from engines.illustration.contracts import Acting, Locomotion
from engines.illustration.creatures.drawing import draw_creature, get_species_info, list_species
from engines.illustration.creatures.rig import get_joint_angles
from engines.illustration.creatures.species import build_eye_style, build_palette, load_species
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import get_luma
from engines.illustration.graphics.geometry import enclose_boxes
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY, load_artwork
from engines.scene import Expression, Pose

POSES = get_args(Pose)
EXPRESSIONS = get_args(Expression)
PAGE_SIZE = 1200
PIXEL_SCALE = 0.2
GROUND_Y = 1100
GROUND_TOLERANCE = 18
NIGHT_SKY_COLOR = "#1d2866"
PROP_COLOR = "#00ff00"

for_each_species = pytest.mark.parametrize("species", list_species())


@cache
def measure_creature(species, **acting):
    canvas = Canvas(0, 0)
    draw_creature(canvas, Appearance(species), Acting(**acting))
    return canvas


def render_creature(species, coat_color=None, **acting):
    canvas = Canvas(PAGE_SIZE, PAGE_SIZE, PIXEL_SCALE)
    with canvas.apply_transform(PAGE_SIZE / 2, GROUND_Y):
        draw_creature(canvas, Appearance(species, coat_color=coat_color), Acting(**acting))
    return canvas


def render_pixels(species, **options):
    return render_creature(species, **options).export_image().tobytes()


def draw_test_prop(canvas, width=30, height=160):
    canvas.fill_shape(build_rectangle(-width / 2, -height, width, height), PROP_COLOR)


def crop_eyes_and_mouth(canvas):
    face = canvas.faces[0]
    box = face._replace(radius=face.radius * 0.5).bounds
    return canvas.export_image().crop([value * PIXEL_SCALE for value in box])


def has_prop_pixels(image):
    colors = image.getcolors(image.width * image.height)
    return (0, 255, 0) in {color for _count, color in colors}


def test_every_pet_species_has_artwork():
    assert set(PET_SPECIES) <= set(list_species())


@for_each_species
def test_locomotion_is_a_known_value(species):
    assert get_species_info(species).locomotion in get_args(Locomotion)


def test_every_joint_in_the_pose_table_is_in_the_artwork():
    paths = [
        *ARTWORK_DIRECTORY.glob("creatures/*.svg"),
        *ARTWORK_DIRECTORY.glob("body_plans/*.svg"),
    ]
    nodes = [node for path in paths for node in load_artwork(path).root.iterate_nodes()]
    artwork_joints = {node.attributes.get("data-joint") for node in nodes} - {None}

    assert {joint for pose in POSES for joint in get_joint_angles(pose)} == artwork_joints


@for_each_species
def test_every_pose_marks_one_face_and_one_head(species):
    canvases = [measure_creature(species, pose=pose) for pose in POSES]

    assert {(len(canvas.faces), len(canvas.heads)) for canvas in canvases} == {(1, 1)}


@for_each_species
def test_head_circle_encloses_the_centre_of_the_face(species):
    canvas = measure_creature(species, pose="stand")

    assert canvas.heads[0].intersects(canvas.faces[0]._replace(radius=0).bounds)


@for_each_species
def test_lowest_point_is_on_the_ground_in_every_pose(species):
    bottoms = {
        pose: enclose_boxes(measure_creature(species, pose=pose).drawn_boxes).bottom
        for pose in POSES
    }

    assert bottoms == pytest.approx(dict.fromkeys(POSES, 0), abs=GROUND_TOLERANCE)


@for_each_species
def test_every_expression_is_distinct(species):
    images = {render_pixels(species, expression=expression) for expression in EXPRESSIONS}

    assert len(images) == len(EXPRESSIONS)


@for_each_species
def test_standing_moving_and_sleeping_are_distinct(species):
    assert len({render_pixels(species, pose=pose) for pose in ("stand", "walk", "sleep")}) == 3


@for_each_species
def test_coat_color_recolors_the_creature(species):
    assert render_pixels(species, coat_color="purple") != render_pixels(species, coat_color="green")


def test_equal_arguments_draw_equal_pixels():
    first_pixels = render_pixels("dog")
    render_pixels("dog", coat_color="black", pose="sleep")

    assert render_pixels("dog") == first_pixels


@pytest.mark.parametrize("species", ["dog", "cat", "horse", "guinea_pig"])
def test_coat_color_removes_the_patches_of_a_pet(species):
    palette = build_palette(load_species(species), "golden")

    assert palette["patch"] == palette["coat"] == COAT_COLORS["golden"]


def test_black_coat_is_lighter_than_the_night_sky():
    coat = build_palette(load_species("dog"), "black")["coat"]

    assert get_luma(coat) > get_luma(NIGHT_SKY_COLOR) + 0.1


@pytest.mark.parametrize(("coat_color", "expected"), [("black", True), ("golden", False)])
def test_only_a_dark_coat_gets_eyes_with_a_sclera(coat_color, expected):
    artwork = load_species("dog")

    style = build_eye_style(artwork, build_palette(artwork, coat_color), is_frowning=False)

    assert style.has_sclera is expected


def test_whale_has_no_spout_under_water():
    surface_bounds, underwater_bounds = (
        enclose_boxes(measure_creature("whale", medium=medium).drawn_boxes)
        for medium in ("water", "underwater")
    )

    assert underwater_bounds.height < surface_bounds.height


@for_each_species
@pytest.mark.parametrize("grip", ["hand", "arms", "head"])
def test_held_prop_is_visible(species, grip):
    canvas = render_creature(species, draw_held_prop=draw_test_prop, grip=grip)

    assert has_prop_pixels(canvas.export_image())


@for_each_species
@pytest.mark.parametrize("grip", ["hand", "arms"])
def test_large_held_prop_does_not_cover_the_face(species, grip):
    draw_large_prop = partial(draw_test_prop, width=240, height=300)

    with_prop = render_creature(species, pose="hold", draw_held_prop=draw_large_prop, grip=grip)
    without_prop = render_creature(species, pose="hold")

    difference = ImageChops.difference(*map(crop_eyes_and_mouth, (with_prop, without_prop)))
    assert difference.getbbox() is None
