"""Selects the composition, mirroring and colours with which a page shows its location."""

import random
from collections.abc import Mapping
from dataclasses import dataclass

from engines.illustration.contracts import Stage
from engines.illustration.scenery.locations import Composition, load_location
from engines.illustration.scenery.palettes import Palette, load_palette
from engines.illustration.vehicles.drawing import get_vehicle_info

MEDIA_WITH_WEATHER = ("land", "water")
SEASONS = ("spring", "autumn")


@dataclass(frozen=True)
class LocationView:
    """`flags` is what `when` and `unless` in the data files, and `data-if` in the pieces, test."""

    composition: Composition
    is_mirrored: bool
    color_scheme: Mapping[str, str]
    palette: Palette
    flags: frozenset[str]


def select_view(stage: Stage) -> LocationView:
    """Consecutive values of `stage.variant` cycle through the compositions, then mirror them."""
    location = load_location(stage.location)
    weather = stage.weather if location.medium in MEDIA_WITH_WEATHER else "clear"
    season = random.Random(f"{stage.seed}:season").choice(SEASONS)
    flags = {stage.time_of_day, weather, season, stage.page_format.name, *stage.subjects}
    if stage.vehicle:
        flags |= {stage.vehicle, "vehicle"}
        if get_vehicle_info(stage.vehicle).locomotion == "fly":
            flags.add("flight")
    book_generator = random.Random(f"{stage.seed}:{stage.location}")
    color_scheme = book_generator.choice(location.color_schemes)
    compositions = [item for item in location.compositions if flags.isdisjoint(item.unless)]
    view_index = book_generator.randrange(2 * len(compositions)) + stage.variant
    cycle_index, composition_index = divmod(view_index, len(compositions))
    composition = compositions[composition_index]
    return LocationView(
        composition=composition,
        is_mirrored=location.can_mirror and (cycle_index + stage.is_flipped) % 2 == 1,
        color_scheme=color_scheme,
        palette=load_palette(composition.palette, stage.time_of_day, weather),
        flags=frozenset(flags),
    )
