"""Loads artwork/scenery/palettes.toml and grades daylight colours for a time of day."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from engines.illustration.graphics.colors import get_luma, mix_colors, multiply_colors, parse_color
from engines.illustration.graphics.geometry import clamp
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY
from engines.scene import TimeOfDay, Weather

PALETTES_PATH = ARTWORK_DIRECTORY / "scenery" / "palettes.toml"
BASE_PALETTE = "outdoors"
INDOOR_PALETTES = ("indoors", "cave")
FOLIAGE_GREEN_EXCESS = 0.05
TEAL_TOLERANCE = 0.04


@dataclass(frozen=True)
class Grade:
    """`ramp` runs from the darkest colour to the lightest."""

    tint: str
    ramp: Sequence[str]
    ramp_ratio: float

    def apply_to(self, color: str) -> str:
        """Multiply `color` by `tint`, then mix in the ramp colour at its luma."""
        position = get_luma(color) * (len(self.ramp) - 1)
        index = min(int(position), len(self.ramp) - 2)
        ramp_color = mix_colors(self.ramp[index], self.ramp[index + 1], position - index)
        return mix_colors(multiply_colors(color, self.tint), ramp_color, self.ramp_ratio)


@dataclass(frozen=True)
class Palette:
    """`swatches` are final colours. `land` grades terrain and foliage, and `objects` the rest."""

    swatches: Mapping[str, str]
    land: Grade
    objects: Grade
    foliage_ratio: float
    rim_color: str
    rim_opacity: float
    shadow_color: str
    ambient_color: str

    def grade_terrain_color(self, color: str, haze: float) -> str:
        return mix_colors(self.land.apply_to(color), self.swatches["haze"], haze)

    def grade_piece_color(self, color: str, haze: float) -> str:
        """Green and hazy colours take the land grade, so that they match the terrain."""
        land_ratio = min(1, _get_greenness(color) * self.foliage_ratio + haze)
        graded = mix_colors(self.objects.apply_to(color), self.land.apply_to(color), land_ratio)
        return mix_colors(graded, self.swatches["haze"], haze)


@cache
def load_palette(name: str, time_of_day: TimeOfDay, weather: Weather) -> Palette:
    """Override the base palette with the tables for `name` and then for `weather`."""
    tables = _load_palette_tables()
    weather_table = tables["weather"].get(weather, {}).get(time_of_day, {})
    if name in INDOOR_PALETTES:
        weather_table = {"swatches": weather_table.get("swatches", {})}
    fields: dict[str, Any] = dict(tables[BASE_PALETTE][time_of_day])
    for table in (tables[name].get(time_of_day, {}), weather_table):
        for key, value in table.items():
            fields[key] = fields[key] | value if isinstance(value, dict) else value
    land, objects = Grade(**fields.pop("land")), Grade(**fields.pop("objects"))
    return Palette(land=land, objects=objects, **fields)


@cache
def _load_palette_tables() -> dict[str, Any]:
    return tomllib.loads(PALETTES_PATH.read_text())


def _get_greenness(color: str) -> float:
    """Return 1 for a foliage green, falling to 0 towards yellow, blue and grey."""
    red, green, blue = parse_color(color)
    return clamp(min(green - red, green - blue + TEAL_TOLERANCE) / FOLIAGE_GREEN_EXCESS, 0, 1)
