"""Finds and measures the scenery pieces in the subdirectories of artwork/scenery."""

from functools import cache, lru_cache

from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, enclose_boxes
from engines.illustration.graphics.svg_loader import ARTWORK_DIRECTORY, Artwork, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork


@cache
def get_piece_paths() -> dict[str, str]:
    """Return the path of each piece by its id, which is its file name without the suffix."""
    paths = ARTWORK_DIRECTORY.glob("scenery/*/*.svg")
    return {path.stem: path.relative_to(ARTWORK_DIRECTORY).as_posix() for path in paths}


def load_piece(piece_id: str) -> Artwork:
    return load_artwork(get_piece_paths()[piece_id])


@cache
def get_piece_landmarks(piece_id: str) -> tuple[Box, ...]:
    """Return the areas that look wrong behind a head, such as a sun or a spire."""
    nodes = load_piece(piece_id).root.children
    return tuple(node.shape.bounds for node in nodes if node.shape and "landmark" in node.classes)


@lru_cache(maxsize=256)
def measure_piece(piece_id: str, flags: frozenset[str]) -> Box:
    probe = Canvas(0, 0)
    draw_artwork(probe, load_piece(piece_id), options=DrawOptions(flags=flags))
    return enclose_boxes(probe.drawn_boxes)
