from itertools import pairwise
from typing import get_args

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engines.appearance import COSTUMES, HAIR_STYLES, OUTFITS, AgeGroup, Appearance
from engines.illustration.contracts import COVER, LANDSCAPE, PORTRAIT
from engines.illustration.creatures.drawing import list_species
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box
from engines.illustration.layout.framing import get_face_area
from engines.illustration.layout.packing import ROW_OFFSETS
from engines.illustration.layout.page import get_landmark_overlap, lay_out_scene
from engines.illustration.layout.pairs import arrange_pair
from engines.illustration.layout.riders import arrange_riders
from engines.illustration.props.drawing import list_props
from engines.illustration.scenery.drawing import list_landmarks, list_locations
from engines.illustration.vehicles.drawing import get_vehicle_info, list_vehicles
from engines.scene import Pose, Scene, SceneCharacter, Shot

PAGE_FORMATS = [PORTRAIT, LANDSCAPE, COVER]
CHILD = SceneCharacter(Appearance())
DOG = SceneCharacter(Appearance("dog"))

people = st.builds(
    Appearance,
    age_group=st.sampled_from(get_args(AgeGroup)),
    hair_style=st.sampled_from(HAIR_STYLES),
    outfit=st.sampled_from(OUTFITS + COSTUMES),
    has_wheelchair=st.booleans(),
)
appearances = people | st.builds(Appearance, st.sampled_from(list_species()))
characters = st.builds(
    SceneCharacter,
    appearances,
    st.sampled_from(get_args(Pose)),
    held_prop=st.none() | st.sampled_from(list_props()),
)
empty_handed_characters = st.builds(SceneCharacter, appearances, st.sampled_from(get_args(Pose)))
scenes = st.builds(
    Scene,
    location=st.sampled_from(list_locations()),
    time_of_day=st.just("day"),
    shot=st.sampled_from(get_args(Shot)),
    characters=st.lists(characters, min_size=1, max_size=6).map(tuple),
    props=st.lists(st.sampled_from(list_props() + list_vehicles()), max_size=3).map(tuple),
    vehicle=st.none() | st.sampled_from(list_vehicles()),
)
seeded = settings(derandomize=True, deadline=None, max_examples=40)


def record_drawing(placement):
    canvas = Canvas(0, 0)
    placement.draw(canvas)
    return canvas


def list_page_faces(layout):
    canvas = Canvas(0, 0)
    with layout.enter_cast_view(canvas):
        for placement in layout.placements:
            placement.draw(canvas)
    return canvas.faces


def list_covered_faces(placements):
    drawings = [record_drawing(placement) for placement in placements]
    return [
        face
        for index, drawing in enumerate(drawings)
        for face in drawing.faces
        if any(face.intersects(box) for front in drawings[index + 1 :] for box in front.drawn_boxes)
    ]


@seeded
@given(scenes)
def test_every_character_has_a_face_in_the_safe_area(scene):
    for layout in lay_out_scene(scene, "seed", 0, PAGE_FORMATS):
        area = get_face_area(layout.stage.page_format)
        visible_faces = [face for face in list_page_faces(layout) if area.contains(face.bounds)]
        assert len(visible_faces) == len(scene.characters)


@seeded
@given(scenes)
def test_no_figure_covers_a_face(scene):
    for layout in lay_out_scene(scene, "seed", 0, PAGE_FORMATS):
        assert list_covered_faces(layout.placements) == []


@seeded
@given(scenes)
def test_standing_figures_are_on_the_floor_of_the_location(scene):
    for layout in lay_out_scene(scene, "seed", 0, PAGE_FORMATS):
        cast, background = layout.cast_view, layout.background_view
        floor_y = background.y + layout.stage.page_format.floor_y * background.scale
        for placement in layout.placements:
            if placement.figure.footing != "air":
                assert placement.elevation == 0
                assert cast.y + placement.y * cast.scale >= floor_y


@seeded
@given(scenes)
def test_the_location_fills_the_page(scene):
    for layout in lay_out_scene(scene, "seed", 0, PAGE_FORMATS):
        page, view = layout.stage.page_format, layout.background_view
        right, bottom = view.x + page.width * view.scale, view.y + page.height * view.scale
        location_box = Box(view.x, view.y, right, bottom).expand(0.01)
        assert location_box.contains(Box(0, 0, page.width, page.height))


@seeded
@given(st.sampled_from(list_vehicles()), st.lists(empty_handed_characters, min_size=1, max_size=6))
def test_no_rider_covers_a_face(vehicle, riders):
    assert list_covered_faces(arrange_riders(vehicle, riders, "land")) == []


@seeded
@given(st.sampled_from(list_vehicles()), st.lists(empty_handed_characters, min_size=1, max_size=6))
def test_the_faces_of_riders_are_inside_the_cabin(vehicle, riders):
    cabin = get_vehicle_info(vehicle).cabin.expand(1)
    for placement in arrange_riders(vehicle, riders, "land"):
        assert cabin.contains(record_drawing(placement).faces[0].bounds)


@seeded
@given(people, empty_handed_characters)
def test_a_hug_covers_no_face(appearance, partner):
    placements = arrange_pair(SceneCharacter(appearance, "hug"), partner, "land")
    assert list_covered_faces(placements or []) == []


@pytest.mark.parametrize("page_format", [PORTRAIT, LANDSCAPE])
def test_the_safe_area_is_above_the_text_band(page_format):
    assert get_face_area(page_format).bottom < page_format.height * 0.72


@pytest.mark.parametrize("page_format", [PORTRAIT, LANDSCAPE])
def test_a_closer_shot_draws_a_larger_face(page_format):
    layouts = [
        lay_out_scene(Scene("park", "day", shot, (CHILD,)), "seed", 0, [page_format])[0]
        for shot in ("wide", "medium", "close")
    ]
    radii = [list_page_faces(layout)[0].radius for layout in layouts]
    assert all(closer > wider * 1.2 for wider, closer in pairwise(radii))


@pytest.mark.parametrize("shot", get_args(Shot))
def test_the_setting_sun_is_not_behind_a_head(shot):
    scene = Scene("desert", "sunset", shot, (CHILD, CHILD))
    for page_index in range(6):
        [layout] = lay_out_scene(scene, "seed", page_index, [LANDSCAPE])
        assert get_landmark_overlap(layout, list_landmarks(layout.stage)) == 0


@pytest.mark.parametrize("vehicle", ["boat", "hot_air_balloon", "rocket"])
def test_a_medium_shot_shows_the_top_of_a_vehicle(vehicle):
    scene = Scene("sea", "day", "medium", (CHILD,), vehicle=vehicle)
    for layout in lay_out_scene(scene, "seed", 0, PAGE_FORMATS):
        assert layout.cast_view.map_box(layout.placements[0].bounds).top > 0


def test_a_portrait_wide_shot_of_a_boat_is_much_wider_than_a_medium_shot():
    wide, medium = (
        lay_out_scene(Scene("sea", "day", shot, (CHILD,)), "seed", 0, [PORTRAIT])[0]
        for shot in ("wide", "medium")
    )
    assert medium.cast_view.scale > wide.cast_view.scale * 1.35


def test_a_swimmer_on_land_stays_in_the_rows_of_the_cast():
    cast = (CHILD, DOG, SceneCharacter(Appearance("mermaid")))
    [layout] = lay_out_scene(Scene("bedroom", "day", "wide", cast), "seed", 0, [PORTRAIT])
    assert layout.placements[-1].y <= max(ROW_OFFSETS["portrait"])


def test_two_characters_face_each_other():
    [layout] = lay_out_scene(Scene("park", "day", "wide", (CHILD, DOG)), "seed", 0, [LANDSCAPE])
    left, right = sorted(layout.placements, key=lambda placement: placement.x)
    assert (left.is_flipped, right.is_flipped) == (False, True)


def test_a_child_looks_down_at_a_mouse():
    scene = Scene("park", "day", "wide", (CHILD, SceneCharacter(Appearance("mouse"))))
    [layout] = lay_out_scene(scene, "seed", 0, [LANDSCAPE])
    child = min(layout.placements, key=lambda placement: placement.x)
    assert child.gaze[1] > 0.3


def test_consecutive_pages_of_one_scene_swap_sides():
    scene = Scene("park", "day", "wide", (CHILD, DOG))
    first, second = (lay_out_scene(scene, "seed", index, [LANDSCAPE])[0] for index in (0, 1))
    assert first.is_mirrored != second.is_mirrored


def test_a_portrait_close_shot_of_two_is_much_closer_than_a_medium_shot():
    medium, close = (
        lay_out_scene(Scene("park", "day", shot, (CHILD, DOG)), "seed", 0, [PORTRAIT])[0]
        for shot in ("medium", "close")
    )
    assert close.cast_view.scale > medium.cast_view.scale * 1.25


def test_an_adult_sits_in_an_armchair_in_a_room_and_on_the_ground_in_a_cave():
    adult = SceneCharacter(Appearance(age_group="adult"), "sit")
    in_room, in_cave = (
        lay_out_scene(Scene(location, "day", "wide", (adult,)), "seed", 0, [LANDSCAPE])[0]
        for location in ("living_room", "cave")
    )
    assert in_room.placements[0].bounds.height > in_cave.placements[0].bounds.height + 80
