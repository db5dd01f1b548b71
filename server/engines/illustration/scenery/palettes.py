"""Loads artwork/scenery/palettes.toml and grades daylight colours for a time of day."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from engines.illustration.graphics.colors import get_luma, mix_colors, multiply_colors
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY
from engines.scene import TimeOfDay, Weather

PALETTES_PATH = ARTWORK_DIRECTORY / "scenery" / "palettes.toml"
BASE_PALETTE = "outdoors"


@dataclass(frozen=True)
class Palette:
    """`swatches` are final colours, such as the sky's. Every other colour is graded.

    `ramp` runs from the darkest colour to the lightest.
    """

    swatches: Mapping[str, str]
    tint: str
    ramp: Sequence[str]
    ramp_ratio: float
    rim_color: str
    rim_opacity: float
    shadow_color: str
    ambient_color: str

    def grade_color(self, color: str, haze: float = 0) -> str:
        """Mix the tinted `color` with the ramp colour of its luma, then with the haze swatch."""
        position = get_luma(color) * (len(self.ramp) - 1)
        index = min(int(position), len(self.ramp) - 2)
        ramp_color = mix_colors(self.ramp[index], self.ramp[index + 1], position - index)
        graded_color = mix_colors(multiply_colors(color, self.tint), ramp_color, self.ramp_ratio)
        return mix_colors(graded_color, self.swatches["haze"], haze)


@cache
def load_palette(name: str, time_of_day: TimeOfDay, weather: Weather) -> Palette:
    """Override the base palette with the tables for `name` and then for `weather`."""
    tables = tomllib.loads(PALETTES_PATH.read_text())
    fields: dict[str, Any] = {}
    swatches: dict[str, str] = {}
    for table in (tables[BASE_PALETTE], tables[name], tables["weather"].get(weather, {})):
        fields |= table.get(time_of_day, {})
        swatches |= fields["swatches"]
    return Palette(**fields | {"swatches": swatches})
