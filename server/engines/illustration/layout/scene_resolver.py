"""Turns the writer's `Scene` into one that has artwork and is possible in its location."""

from collections.abc import Sequence
from dataclasses import replace

from engines.illustration.contracts import Medium
from engines.illustration.creatures.drawing import list_species
from engines.illustration.layout.characters import get_footing, is_person
from engines.illustration.layout.riders import BED
from engines.illustration.props.drawing import get_prop_info, list_props
from engines.illustration.scenery.drawing import get_location_info, list_locations
from engines.illustration.vehicles.drawing import get_vehicle_info, list_vehicles
from engines.scene import MAX_SCENE_CHARACTER_COUNT, Scene, SceneCharacter

DEFAULT_LOCATION = "meadow"
BOAT, SUBMARINE = "boat", "submarine"
MAX_GROUND_PROP_COUNT = 3
MIN_WIDE_BEDTIME_CHARACTER_COUNT = 3


def resolve_scene(scene: Scene) -> Scene:
    if scene.location not in list_locations():
        scene = replace(scene, location=DEFAULT_LOCATION)
    medium, known_species = get_location_info(scene.location).medium, list_species()
    characters = tuple(
        character
        for character in scene.characters
        if is_person(character) or character.appearance.species in known_species
    )
    scene = replace(scene, characters=characters[:MAX_SCENE_CHARACTER_COUNT])
    scene = _resolve_props(replace(scene, vehicle=_resolve_vehicle(scene, medium)), medium)
    is_small_cast = len(scene.characters) < MIN_WIDE_BEDTIME_CHARACTER_COUNT
    if scene.vehicle == BED and scene.shot == "wide" and is_small_cast:
        return replace(scene, shot="medium")
    return scene


def _resolve_vehicle(scene: Scene, medium: Medium) -> str | None:
    if scene.vehicle is not None and scene.vehicle in list_vehicles():
        if medium == "underwater":
            return SUBMARINE
        would_sink = medium == "water" and get_vehicle_info(scene.vehicle).locomotion == "walk"
        return BOAT if would_sink else scene.vehicle
    if medium == "water" and any(
        get_footing(item, medium) == "ground" for item in scene.characters
    ):
        return BOAT
    has_sleeper = any(is_person(item) and item.pose == "sleep" for item in scene.characters)
    return BED if scene.location == "bedroom" and has_sleeper else None


def _resolve_props(scene: Scene, medium: Medium) -> Scene:
    """What nobody can hold stands on the ground. At sea there is no ground."""
    characters = [
        item
        if item.held_prop and _can_hold(item, item.held_prop)
        else replace(item, held_prop=None)
        for item in scene.characters
    ]
    known_props = [*list_props(), *list_vehicles()]
    ids_in_use = [scene.vehicle, *(item.held_prop for item in characters)]
    loose_props = [
        prop
        for prop in dict.fromkeys([*(item.held_prop for item in scene.characters), *scene.props])
        if prop and prop in known_props and prop not in ids_in_use
    ]
    if medium == "water":
        return replace(scene, characters=_distribute_props(characters, loose_props), props=())
    ground_props = tuple(loose_props[:MAX_GROUND_PROP_COUNT])
    return replace(scene, characters=tuple(characters), props=ground_props)


def _can_hold(character: SceneCharacter, prop: str) -> bool:
    return character.pose != "sleep" and prop in list_props() and get_prop_info(prop).grip != "none"


def _distribute_props(
    characters: Sequence[SceneCharacter], props: Sequence[str]
) -> tuple[SceneCharacter, ...]:
    """Give each portable prop to the next person with free hands."""
    holders = list(characters)
    for prop in props:
        for index, character in enumerate(holders):
            if is_person(character) and not character.held_prop and _can_hold(character, prop):
                holders[index] = replace(character, held_prop=prop)
                break
    return tuple(holders)
