import pytest

from engines.appearance import Appearance
from engines.illustration.layout.characters import build_character_figure, get_footing
from engines.illustration.layout.scene_resolver import resolve_scene
from engines.scene import Scene, SceneCharacter

CHILD = SceneCharacter(Appearance())


def create_creature(species, pose="stand"):
    return SceneCharacter(Appearance(species), pose)


def resolve(location="park", characters=(CHILD,), **fields):
    return resolve_scene(Scene(location, "day", "wide", characters, **fields))


def test_a_species_without_artwork_is_left_out():
    assert resolve(characters=(CHILD, create_creature("axolotl"))).characters == (CHILD,)


def test_a_prop_without_artwork_is_left_out():
    assert resolve(props=("../ball", "ball")).props == ("ball",)


def test_a_held_prop_without_artwork_is_left_out():
    character = SceneCharacter(Appearance(), held_prop="harpsichord")
    assert resolve(characters=(character,)).characters == (CHILD,)


def test_a_vehicle_without_artwork_is_left_out():
    assert resolve(vehicle="zeppelin").vehicle is None


def test_a_location_without_artwork_becomes_the_meadow():
    assert resolve("nowhere").location == "meadow"


def test_a_prop_too_large_to_hold_stands_on_the_ground():
    scene = resolve(characters=(SceneCharacter(Appearance(), held_prop="tent"),))
    assert (scene.characters[0].held_prop, scene.props) == (None, ("tent",))


def test_a_held_prop_is_not_repeated_on_the_ground():
    character = SceneCharacter(Appearance(), held_prop="lantern")
    assert resolve(characters=(character,), props=("lantern",)).props == ()


@pytest.mark.parametrize("vehicle", [None, "car"])
def test_a_person_at_sea_is_in_a_boat(vehicle):
    assert resolve("sea", vehicle=vehicle).vehicle == "boat"


def test_a_whale_at_sea_needs_no_boat():
    assert resolve("sea", (create_creature("whale"),)).vehicle is None


def test_no_prop_stands_on_the_sea():
    assert resolve("sea", props=("tent",)).props == ()


def test_a_person_at_sea_holds_a_portable_prop():
    assert resolve("sea", props=("map",)).characters[0].held_prop == "map"


def test_a_vehicle_can_be_a_prop():
    assert resolve(props=("sledge",)).props == ("sledge",)


def test_a_ridden_vehicle_is_not_also_parked():
    assert resolve(props=("sledge",), vehicle="sledge").props == ()


def test_a_person_asleep_in_the_bedroom_is_in_bed():
    assert resolve("bedroom", (SceneCharacter(Appearance(), "sleep"),)).vehicle == "bed"


@pytest.mark.parametrize(
    ("species", "pose", "medium", "expected_footing"),
    [
        ("dog", "stand", "land", "ground"),
        ("whale", "stand", "land", "water"),
        ("whale", "stand", "underwater", "air"),
        ("duck", "stand", "land", "ground"),
        ("duck", "stand", "water", "water"),
        ("owl", "stand", "land", "air"),
        ("owl", "sleep", "land", "ground"),
        ("moon", "sleep", "land", "air"),
    ],
)
def test_footing_follows_the_species_and_the_medium(species, pose, medium, expected_footing):
    assert get_footing(create_creature(species, pose), medium) == expected_footing


def test_a_fish_on_land_is_inside_a_bowl():
    figure = build_character_figure(create_creature("fish"), "land")
    assert figure.footing == "ground"
    assert figure.bounds.contains(figure.heads[0].bounds)


@pytest.mark.parametrize("medium", ["space", "underwater"])
def test_a_helmet_encloses_the_head_where_there_is_no_air(medium):
    figure = build_character_figure(CHILD, medium)
    assert figure.bounds.expand(-5).contains(figure.heads[0].bounds)
