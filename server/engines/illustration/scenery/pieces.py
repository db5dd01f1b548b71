"""Finds and measures the scenery pieces in the subdirectories of artwork/scenery."""

from functools import cache, lru_cache
from pathlib import Path

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, enclose_boxes
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY, Artwork, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork


@cache
def get_piece_paths() -> dict[str, Path]:
    """Return the path of each piece by its id, which is its file name without the suffix."""
    return {path.stem: path for path in (ARTWORK_DIRECTORY / "scenery").glob("*/*.svg")}


def load_piece(piece_id: str) -> Artwork:
    return load_artwork(get_piece_paths()[piece_id])


@lru_cache(maxsize=256)
def measure_piece(piece_id: str, flags: frozenset[str]) -> Box:
    probe = Canvas(0, 0)
    draw_artwork(probe, load_piece(piece_id), options=DrawOptions(flags=flags))
    return enclose_boxes(probe.drawn_boxes)
