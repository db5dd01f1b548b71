from dataclasses import replace
from itertools import pairwise, product
from typing import get_args

import numpy as np
import pytest

from engines.illustration.contracts import COVER, LANDSCAPE, PORTRAIT, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.colors import get_luma
from engines.illustration.graphics.geometry import Circle
from engines.illustration.graphics.shapes import build_rectangle
from engines.illustration.scenery.drawing import (
    draw_background,
    draw_foreground,
    get_location_info,
    list_landmarks,
    list_locations,
)
from engines.illustration.scenery.locations import load_location
from engines.illustration.scenery.palettes import load_palette
from engines.illustration.scenery.pieces import get_piece_paths
from engines.illustration.scenery.views import select_view
from engines.scene import TimeOfDay, Weather

LOCATIONS = list_locations()
LOCATIONS_WITH_WEATHER = [name for name in LOCATIONS if name not in ("space", "underwater")]
PIXEL_SCALE = 0.05


def create_canvas(stage):
    return Canvas(stage.page_format.width, stage.page_format.height, PIXEL_SCALE)


def get_pixels(canvas):
    return np.asarray(canvas.export_image(), dtype=int)


def render_scenery(stage):
    canvas = create_canvas(stage)
    draw_background(canvas, stage)
    draw_foreground(canvas, stage)
    return get_pixels(canvas)


def list_stages(location, page_format=LANDSCAPE):
    """Return one stage for each composition of `location`."""
    composition_count = len(load_location(location).compositions)
    return [Stage(location, page_format, variant=index) for index in range(composition_count)]


@pytest.mark.parametrize("location", LOCATIONS)
def test_location_has_at_least_three_compositions(location):
    assert len(load_location(location).compositions) >= 3


def test_locations_refer_to_exactly_the_pieces_on_disk():
    referenced_pieces = {
        piece
        for location in LOCATIONS
        for composition in load_location(location).compositions
        for layer in composition.layers
        for piece in layer.pieces
    }

    assert referenced_pieces == set(get_piece_paths())


@pytest.mark.parametrize("location", LOCATIONS)
def test_background_covers_every_pixel(location):
    for page_format, time_of_day in zip(
        (PORTRAIT, LANDSCAPE, COVER), get_args(TimeOfDay), strict=True
    ):
        for stage in list_stages(location, page_format):
            canvas = create_canvas(stage)
            canvas.fill_shape(build_rectangle(0, 0, canvas.width, canvas.height), "#00ff00")

            draw_background(canvas, replace(stage, time_of_day=time_of_day))

            assert not (get_pixels(canvas) == (0, 255, 0)).all(axis=2).any()


@pytest.mark.parametrize("location", LOCATIONS)
def test_consecutive_pages_use_different_compositions(location):
    stages = [Stage(location, PORTRAIT, variant=index) for index in range(9)]

    names = [select_view(stage).composition.name for stage in stages]

    assert all(first != second for first, second in pairwise(names))


@pytest.mark.parametrize("location", LOCATIONS)
def test_night_is_darker_than_day(location):
    stage = Stage(location, LANDSCAPE)

    night_pixels = render_scenery(replace(stage, time_of_day="night"))

    assert night_pixels.mean() < render_scenery(stage).mean()


@pytest.mark.parametrize("location", LOCATIONS_WITH_WEATHER)
def test_wind_is_visible_outdoors_and_through_windows(location):
    for stage in list_stages(location):
        assert (render_scenery(replace(stage, weather="wind")) != render_scenery(stage)).any()


@pytest.mark.parametrize(
    ("location", "weather"), list(product(("meadow", "kitchen"), ("rain", "snow", "rainbow")))
)
def test_weather_changes_the_picture(location, weather):
    stage = Stage(location, LANDSCAPE)

    assert (render_scenery(replace(stage, weather=weather)) != render_scenery(stage)).any()


@pytest.mark.parametrize("location", ["space", "underwater"])
def test_weather_is_ignored_where_there_is_no_air(location):
    stage = Stage(location, LANDSCAPE)

    assert (render_scenery(replace(stage, weather="rain")) == render_scenery(stage)).all()


@pytest.mark.parametrize("location", ["kitchen", "cave"])
def test_precipitation_does_not_fall_indoors(location):
    canvas = Canvas(0, 0)
    clear_canvas = Canvas(0, 0)

    draw_foreground(canvas, Stage(location, PORTRAIT, weather="rain"))
    draw_foreground(clear_canvas, Stage(location, PORTRAIT))

    assert canvas.drawn_boxes == clear_canvas.drawn_boxes


def test_snow_whitens_grass():
    palette = load_palette("outdoors", "day", "snow")

    assert get_luma(palette.grade_terrain_color("#bcd470", haze=0)) > 0.9


def test_snow_does_not_recolor_indoor_walls():
    snow_palette, clear_palette = (
        load_palette("indoors", "day", weather) for weather in ("snow", "clear")
    )

    assert snow_palette.land == clear_palette.land


@pytest.mark.parametrize("weather", get_args(Weather))
def test_foreground_leaves_faces_uncovered(weather):
    faces = [Circle(160, 680, 90), Circle(1080, 420, 200), Circle(2000, 680, 90)]
    for location in LOCATIONS:
        canvas = Canvas(0, 0)
        canvas.faces.extend(faces)

        draw_foreground(canvas, Stage(location, LANDSCAPE, weather=weather))

        assert not any(face.intersects(box) for face, box in product(faces, canvas.drawn_boxes))


def test_same_stage_gives_the_same_pixels():
    stage = Stage("forest", PORTRAIT, "night", "rain", seed="book")

    assert (render_scenery(stage) == render_scenery(stage)).all()


def test_room_keeps_its_colors_within_a_book():
    stages = [Stage("bedroom", PORTRAIT, seed="book", variant=index) for index in range(6)]

    assert len({select_view(stage).color_scheme["wall"] for stage in stages}) == 1


def test_classroom_with_lettering_is_never_mirrored():
    stages = [Stage("school", PORTRAIT, variant=index) for index in range(6)]

    assert not any(select_view(stage).is_mirrored for stage in stages)


def test_light_moves_with_the_mirrored_composition():
    stages = [Stage("meadow", LANDSCAPE, variant=index) for index in (0, 3)]

    first_light, second_light = (draw_background(Canvas(0, 0), stage) for stage in stages)

    assert first_light.x + second_light.x == pytest.approx(LANDSCAPE.width)


def test_moon_character_removes_the_moon_from_the_sky():
    stage = Stage("sea", LANDSCAPE, "night")
    sky_row_count = round(LANDSCAPE.horizon_y * PIXEL_SCALE / 2)

    sky_pixels = render_scenery(replace(stage, subjects=("moon",)))[:sky_row_count]

    assert sky_pixels.max() < 250 <= render_scenery(stage)[:sky_row_count].max()


def test_bedroom_omits_its_bed_when_the_cast_is_in_one():
    for stage in list_stages("bedroom"):
        canvas, occupied_canvas = Canvas(0, 0), Canvas(0, 0)

        draw_background(canvas, stage)
        draw_background(occupied_canvas, replace(stage, vehicle="bed"))

        assert len(occupied_canvas.drawn_boxes) < len(canvas.drawn_boxes)


@pytest.mark.parametrize(("location", "composition"), [("jungle", "vines"), ("forest", "glade")])
def test_balloon_does_not_fly_under_a_closed_canopy(location, composition):
    stages = [replace(stage, vehicle="hot_air_balloon") for stage in list_stages(location)]

    assert composition not in {select_view(stage).composition.name for stage in stages}


def test_season_is_constant_within_a_book():
    stages = [Stage("park", PORTRAIT, seed="book", variant=index) for index in range(6)]

    assert len({select_view(stage).flags & {"spring", "autumn"} for stage in stages}) == 1


def test_landmark_is_where_the_moon_is_drawn():
    stage = Stage("desert", LANDSCAPE, "night")

    [landmark] = list_landmarks(stage)

    column, row = (round(value * PIXEL_SCALE) for value in landmark.center)
    assert render_scenery(stage)[row, column].min() > 160


def test_composition_that_hides_the_sky_is_not_selected_for_a_rainbow():
    stages = [replace(stage, weather="rainbow") for stage in list_stages("garden")]

    assert "tree_house" not in {select_view(stage).composition.name for stage in stages}


@pytest.mark.parametrize(
    ("location", "medium"),
    [("meadow", "land"), ("sea", "water"), ("underwater", "underwater"), ("space", "space")],
)
def test_location_reports_its_medium(location, medium):
    assert get_location_info(location).medium == medium


@pytest.mark.parametrize("location", LOCATIONS)
def test_location_has_a_composition_for_flight_in_any_weather(location):
    for weather in get_args(Weather):
        stage = Stage(location, PORTRAIT, weather=weather, vehicle="rocket")

        assert select_view(stage).composition.layers
