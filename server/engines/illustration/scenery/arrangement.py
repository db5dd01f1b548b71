"""Resolves a layer's placements and scatters to pieces at page coordinates."""

import random
from collections.abc import Collection, Iterator
from itertools import product
from typing import NamedTuple

import numpy as np

from engines.illustration.contracts import PageFormat
from engines.illustration.scenery.locations import Element, Layer, PiecePlacement, Position, Scatter

SCALE_JITTER = 0.18
COVER_BACKGROUND_SCALE = 0.8
COVER_FOREGROUND_SCALE = 0.5
Y_LEVELS = (0, 1, 2, 2.25, 3)


class Instance(NamedTuple):
    """One piece to draw. `x` and `y` are in page units."""

    piece: str
    x: float
    y: float
    scale: float
    color: str | None
    is_flipped: bool
    degrees: float = 0


def get_page_x(page_format: PageFormat, x: float) -> float:
    return (x + 1) * page_format.width / 2


def get_page_y(page_format: PageFormat, y: float) -> float:
    inner_levels = page_format.horizon_y, page_format.floor_y, page_format.ground_y
    return float(np.interp(y, Y_LEVELS, (0, *inner_levels, page_format.height)))


def arrange_layer(
    layer: Layer, page_format: PageFormat, flags: Collection[str], generator: random.Random
) -> Iterator[Instance]:
    cover_scale = COVER_FOREGROUND_SCALE if layer.is_foreground else COVER_BACKGROUND_SCALE
    factor = cover_scale if page_format.name == "cover" else 1
    for element in layer.elements:
        if not _is_enabled(element, flags):
            continue
        if isinstance(element, Scatter):
            yield from _arrange_scatter(element, page_format, generator)
        else:
            yield from _arrange_placement(element, page_format, factor, generator)


def _is_enabled(element: Element, flags: Collection[str]) -> bool:
    is_excluded = any(flag in flags for flag in element.unless)
    return not is_excluded and (not element.when or any(flag in flags for flag in element.when))


def _choose_color(element: Element, generator: random.Random) -> str | None:
    return generator.choice(element.colors) if element.colors else None


def _arrange_placement(
    placement: PiecePlacement, page_format: PageFormat, factor: float, generator: random.Random
) -> Iterator[Instance]:
    values = placement.wide if page_format.name == "landscape" else placement.tall
    if values:
        position = Position(*values)
        yield Instance(
            piece=placement.piece,
            x=get_page_x(page_format, position.x),
            y=get_page_y(page_format, position.y) - position.lift * factor,
            scale=position.scale * factor,
            color=_choose_color(placement, generator),
            is_flipped=placement.is_flipped,
        )


def _arrange_scatter(
    scatter: Scatter, page_format: PageFormat, generator: random.Random
) -> list[Instance]:
    """Return one instance for each grid cell outside the gap, ordered from far to near."""

    def get_jitter(limit: float) -> float:
        return generator.uniform(-limit, limit) * scatter.jitter

    left, right = (get_page_x(page_format, x) for x in scatter.area[::2])
    top, bottom = (get_page_y(page_format, y) for y in scatter.area[1::2])
    column_count = max(1, round((right - left) / scatter.spacing))
    row_count = max(1, round((bottom - top) / scatter.spacing))
    far_scale, near_scale = scatter.scales
    instances = []
    for row, column in product(range(row_count), range(column_count)):
        x = left + (right - left) * (column + 0.5 + get_jitter(0.5)) / column_count
        depth = (row + 0.5 + get_jitter(0.5)) / row_count
        instance = Instance(
            piece=generator.choice(scatter.pieces),
            x=x,
            y=top + (bottom - top) * depth,
            scale=(far_scale + (near_scale - far_scale) * depth) * (1 + get_jitter(SCALE_JITTER)),
            color=_choose_color(scatter, generator),
            is_flipped=scatter.can_flip and generator.random() < 0.5,
            degrees=generator.uniform(-scatter.tilt, scatter.tilt),
        )
        if abs(x - page_format.width / 2) >= scatter.gap:
            instances.append(instance)
    return sorted(instances, key=lambda instance: instance.y)
