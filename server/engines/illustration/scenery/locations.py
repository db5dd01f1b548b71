"""Loads the files in artwork/locations, which arrange scenery pieces in depth layers.

Positions are independent of the page format. `x` runs from -1 (left edge) to 1 (right edge).
`y` is 0 at the top edge, 1 at the horizon, 2 at the floor line, 2.25 where the cast stands and 3
at the bottom edge.
"""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Literal, NamedTuple

from engines.illustration.contracts import Medium
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY

LOCATION_DIRECTORY = ARTWORK_DIRECTORY / "locations"
SHARED_LAYERS_PATH = ARTWORK_DIRECTORY / "scenery" / "layers.toml"

Table = dict[str, Any]


class Position(NamedTuple):
    """`lift` raises a piece above `y`, in page units."""

    x: float
    y: float
    scale: float = 1
    lift: float = 0


@dataclass(frozen=True, kw_only=True)
class Element:
    """Drawn when one of the flags in `when`, if any, is set and none of those in `unless` is.

    One of `colors` replaces the piece's `main` colour token.
    """

    when: Sequence[str] = ()
    unless: Sequence[str] = ()
    colors: Sequence[str] = ()


@dataclass(frozen=True, kw_only=True)
class PiecePlacement(Element):
    """`wide` is the position on a landscape page, and `tall` on a portrait page or a cover."""

    piece: str
    wide: Sequence[float] | None = None
    tall: Sequence[float] | None = None
    is_flipped: bool = False


@dataclass(frozen=True, kw_only=True)
class Scatter(Element):
    """Fills `area` (left, top, right, bottom) with a grid of `pieces`, `spacing` page units apart.

    `scales` runs from the top of the area to its bottom. `jitter` is the random fraction of the
    spacing, `tilt` the largest rotation in degrees, and `gap` the empty half-width at the centre.
    """

    pieces: Sequence[str]
    area: Sequence[float]
    spacing: float
    scales: Sequence[float] = (1, 1)
    jitter: float = 1
    tilt: float = 0
    gap: float = 0
    can_flip: bool = True


@dataclass(frozen=True)
class Terrain:
    """Fills the page below a ridge at `y`. `colors` is a gradient that ends at `bottom_y`."""

    y: float
    bottom_y: float
    colors: Sequence[str]
    profile: Literal["hill", "wave"] = "hill"
    amplitude: float = 0
    wavelength: float = 1000
    phase: float = 0
    crest_width: float = 0


@dataclass(frozen=True)
class Layer:
    """`elements` follow the ridge of `terrain`. `haze` runs from 0 (near) to 1 (invisible)."""

    elements: Sequence[PiecePlacement | Scatter] = ()
    terrain: Terrain | None = None
    haze: float = 0
    is_foreground: bool = False

    @property
    def pieces(self) -> set[str]:
        return {
            piece
            for element in self.elements
            for piece in (element.pieces if isinstance(element, Scatter) else [element.piece])
        }


@dataclass(frozen=True)
class Composition:
    """One view of a location, never chosen while one of the flags in `unless` is set."""

    name: str
    layers: Sequence[Layer]
    unless: Sequence[str] = ()
    palette: str = "outdoors"
    light_x: float = 0.48


@dataclass(frozen=True)
class Location:
    """Each book uses one of `color_schemes`, which name colours for the layers to refer to."""

    compositions: Sequence[Composition]
    medium: Medium = "land"
    is_indoors: bool = False
    can_mirror: bool = True
    color_schemes: Sequence[Mapping[str, str]] = ({},)


@cache
def load_location(location_id: str) -> Location:
    table = tomllib.loads((LOCATION_DIRECTORY / f"{location_id}.toml").read_text())
    compositions = [
        Composition(**composition | {"layers": _parse_layers(composition["layers"])})
        for composition in table.pop("compositions")
    ]
    return Location(compositions, **table)


@cache
def _load_shared_layers() -> Table:
    return tomllib.loads(SHARED_LAYERS_PATH.read_text())


def _parse_layers(tables: Sequence[Table]) -> list[Layer]:
    """Parse `tables`, replacing each `include` with the shared layers that it names."""
    layers = []
    for table in tables:
        if "include" in table:
            layers += _parse_layers(_load_shared_layers()[table["include"]])
        else:
            layers.append(_parse_layer(table))
    return layers


def _parse_layer(table: Table) -> Layer:
    elements = [
        Scatter(**element) if "area" in element else PiecePlacement(**element)
        for element in table.get("elements", ())
    ]
    terrain = Terrain(**table["terrain"]) if "terrain" in table else None
    fields: Table = {**table, "elements": elements, "terrain": terrain}
    return Layer(**fields)
