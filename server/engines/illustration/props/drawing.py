"""Draws the objects that characters hold, wear or stand beside."""

from typing import cast

from engines.illustration.contracts import Grip, PropInfo
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.svg_loader import Artwork, list_artwork_ids, load_artwork
from engines.illustration.graphics.svg_renderer import draw_artwork

PROP_DIRECTORY = "props"


def list_props() -> list[str]:
    return list_artwork_ids(PROP_DIRECTORY)


def get_prop_info(prop: str) -> PropInfo:
    """Read the `grip` marker. A prop without one is too large to carry."""
    artwork = _load_prop(prop)
    if "grip" not in artwork.parts:
        return PropInfo("none")
    marker = artwork.get_marker("grip")
    return PropInfo(cast(Grip, artwork.parts["grip"].attributes["data-grip"]), (marker.x, marker.y))


def draw_prop(canvas: Canvas, prop: str) -> None:
    """Draw `prop` upright, as it is carried, with its lowest point at y = 0."""
    draw_artwork(canvas, _load_prop(prop))


def draw_resting_prop(canvas: Canvas, prop: str) -> None:
    """Draw `prop` on the ground. One that cannot stand upright has a `resting` part."""
    artwork = _load_prop(prop)
    draw_artwork(canvas, artwork, "resting" if "resting" in artwork.parts else None)


def _load_prop(prop: str) -> Artwork:
    return load_artwork(f"{PROP_DIRECTORY}/{prop}.svg")
