"""Builds the figures that a resolved scene shows, in order of importance."""

from collections.abc import Sequence

from engines.illustration.contracts import Medium, Stage
from engines.illustration.layout.characters import (
    build_character_figure,
    build_prop_figure,
    get_character_info,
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
from engines.illustration.props.drawing import list_props
from engines.illustration.scenery.drawing import get_location_info
from engines.scene import Scene, SceneCharacter

ARMCHAIR_LOCATIONS = ("bedroom", "clinic", "library", "living_room", "school")
MAX_BED_RIDER_COUNT = 3
MAX_BED_COMPANION_SIZE = 420


def build_figures(scene: Scene, stage: Stage) -> list[Figure]:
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
    figures += [
        build_character_figure(character, medium, has_armchair=_needs_armchair(character, scene))
        for character in characters
    ]
    return figures + [_build_ground_prop_figure(prop, stage) for prop in scene.props]


def _needs_armchair(character: SceneCharacter, scene: Scene) -> bool:
    is_at_bedside = scene.vehicle == BED and character.pose == "hold"
    is_seated = character.pose == "sit" or is_at_bedside
    return is_seated and is_grown_person(character) and scene.location in ARMCHAIR_LOCATIONS


def _build_ground_prop_figure(prop: str, stage: Stage) -> Figure:
    if prop in list_props():
        return build_prop_figure(prop)
    return build_parked_vehicle_figure(prop, stage)


def _select_rider_indexes(
    characters: Sequence[SceneCharacter], vehicle: str, medium: Medium
) -> list[int]:
    indexes = [index for index, item in enumerate(characters) if _needs_ride(item, medium)]
    if vehicle != BED:
        return indexes
    return [index for index in indexes if _fits_in_bed(characters[index])][:MAX_BED_RIDER_COUNT]


def _needs_ride(character: SceneCharacter, medium: Medium) -> bool:
    """Flyers travel alongside, and so do swimmers where there is water."""
    can_swim = get_character_info(character).locomotion in ("swim", "amphibious")
    if can_swim and medium in ("water", "underwater"):
        return False
    return is_person(character) or get_footing(character, medium) != "air"


def _fits_in_bed(character: SceneCharacter) -> bool:
    """A bed takes sleepers, children and small creatures."""
    if is_person(character):
        return character.pose == "sleep" or not is_grown_person(character)
    bounds = build_character_figure(character, "land").bounds
    is_small = max(bounds.width, bounds.height) <= MAX_BED_COMPANION_SIZE
    return is_small and get_footing(character, "land") == "ground"
