"""Turns a `Scene` into the figures that a page shows, in order of importance."""

from collections.abc import Sequence
from dataclasses import replace

from engines.illustration.contracts import Medium, Stage
from engines.illustration.creatures.drawing import list_species
from engines.illustration.layout.characters import (
    build_character_figure,
    build_prop_figure,
    get_footing,
    is_grown_person,
    is_person,
)
from engines.illustration.layout.figure import Figure, merge_placements
from engines.illustration.layout.pairs import arrange_pair
from engines.illustration.layout.riders import (
    BED,
    build_parked_vehicle_figure,
    build_vehicle_figure,
)
from engines.illustration.props.drawing import get_prop_info, list_props
from engines.illustration.scenery.drawing import get_location_info, list_locations
from engines.illustration.vehicles.drawing import get_vehicle_info, list_vehicles
from engines.scene import MAX_SCENE_CHARACTER_COUNT, Scene, SceneCharacter

DEFAULT_LOCATION = "meadow"
VEHICLE_BY_MEDIUM: dict[Medium, str] = {"water": "boat", "underwater": "submarine"}
MAX_GROUND_PROP_COUNT = 3
MAX_BED_RIDER_COUNT = 3
MAX_BED_COMPANION_SIZE = 420


def resolve_scene(scene: Scene) -> Scene:
    """Drop the ids that have no artwork, and make the rest possible in the location."""
    location = scene.location if scene.location in list_locations() else DEFAULT_LOCATION
    medium = get_location_info(location).medium
    known_species, known_props = list_species(), list_props()
    characters = [
        character
        for character in scene.characters
        if is_person(character) or character.appearance.species in known_species
    ][:MAX_SCENE_CHARACTER_COUNT]
    requested_props = [*(character.held_prop for character in characters), *scene.props]
    characters = [
        character if _can_hold(character, known_props) else replace(character, held_prop=None)
        for character in characters
    ]
    if medium == "water":
        characters = _hand_out_props(characters, scene.props, known_props)
    held_props = {character.held_prop for character in characters}
    scene = replace(scene, location=location, characters=tuple(characters))
    vehicle = _resolve_vehicle(scene, medium)
    ground_props = [
        prop
        for prop in dict.fromkeys(requested_props)
        if prop and prop in [*known_props, *list_vehicles()] and prop not in (*held_props, vehicle)
    ]
    return replace(
        scene,
        shot="medium"
        if vehicle == BED and scene.shot == "wide" and len(characters) < 3
        else scene.shot,
        props=() if medium == "water" else tuple(ground_props[:MAX_GROUND_PROP_COUNT]),
        vehicle=vehicle,
    )


def build_figures(scene: Scene, stage: Stage) -> list[Figure]:
    """`scene` is a result of `resolve_scene`."""
    medium = get_location_info(scene.location).medium
    figures, characters = [], list(scene.characters)
    if scene.vehicle:
        indexes = _select_rider_indexes(characters, scene.vehicle, medium)
        riders = [characters[index] for index in indexes]
        figures.append(build_vehicle_figure(scene.vehicle, riders, stage, medium))
        characters = [item for index, item in enumerate(characters) if index not in indexes]
    elif len(characters) > 1 and (pair := arrange_pair(characters[0], characters[1], medium)):
        figures.append(merge_placements(pair))
        characters = characters[2:]
    figures += [build_character_figure(character, medium) for character in characters]
    return figures + [
        build_prop_figure(prop)
        if prop in list_props()
        else build_parked_vehicle_figure(prop, stage)
        for prop in scene.props
    ]


def _can_hold(character: SceneCharacter, known_props: Sequence[str]) -> bool:
    prop = character.held_prop
    if prop is None or prop not in known_props or character.pose == "sleep":
        return False
    return get_prop_info(prop).grip != "none"


def _hand_out_props(
    characters: Sequence[SceneCharacter], props: Sequence[str], known_props: Sequence[str]
) -> list[SceneCharacter]:
    """Give each portable prop to the next person with free hands."""
    result = list(characters)
    for prop in props:
        if any(character.held_prop == prop for character in result):
            continue
        for index, character in enumerate(result):
            holder = replace(character, held_prop=prop)
            if is_person(character) and not character.held_prop and _can_hold(holder, known_props):
                result[index] = holder
                break
    return result


def _resolve_vehicle(scene: Scene, medium: Medium) -> str | None:
    vehicle = scene.vehicle if scene.vehicle in list_vehicles() else None
    if vehicle is None:
        is_bedtime = scene.location == "bedroom" and any(
            is_person(character) and character.pose == "sleep" for character in scene.characters
        )
        needs_boat = medium == "water" and any(
            get_footing(character, medium) == "ground" for character in scene.characters
        )
        return BED if is_bedtime else VEHICLE_BY_MEDIUM["water"] if needs_boat else None
    if medium == "underwater" or (
        medium == "water" and get_vehicle_info(vehicle).locomotion == "walk"
    ):
        return VEHICLE_BY_MEDIUM[medium]
    return vehicle


def _select_rider_indexes(
    characters: Sequence[SceneCharacter], vehicle: str, medium: Medium
) -> list[int]:
    """Flyers and swimmers travel alongside. A bed takes only sleepers, children and small pets."""
    indexes = [
        index
        for index, character in enumerate(characters)
        if is_person(character)
        or get_footing(character, medium) == "ground"
        or (get_footing(character, medium) == "water" and medium != "water")
    ]
    if vehicle != BED:
        return indexes
    return [index for index in indexes if _fits_in_bed(characters[index])][:MAX_BED_RIDER_COUNT]


def _fits_in_bed(character: SceneCharacter) -> bool:
    if is_person(character):
        return character.pose == "sleep" or not is_grown_person(character)
    figure = build_character_figure(character, "land")
    is_small = max(figure.bounds.width, figure.bounds.height) <= MAX_BED_COMPANION_SIZE
    return is_small and get_footing(character, "land") == "ground"
