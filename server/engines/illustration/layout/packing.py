"""Positions figures one at a time, each in the free position that suits the page best."""

import math
import random
from collections.abc import Iterator, Sequence
from dataclasses import replace

from engines.illustration.contracts import PageFormat
from engines.illustration.graphics.geometry import Box, clamp, enclose_boxes
from engines.illustration.layout.figure import Figure, Placement, get_clearance, get_hidden_ratio
from engines.illustration.layout.framing import get_cast_scale
from engines.scene import Shot

# Ground lines of the back, middle and front rows, in cast units.
ROW_OFFSETS = {"portrait": (-95, 0, 100), "landscape": (-56, 0, 44), "cover": (-130, 0, 90)}
# A narrow page has one more row behind a wide figure, such as a bed.
FAR_ROW_OFFSET = -200
WIDE_FIGURE_WIDTH = 640
WATER_ROW_OFFSETS = (290, 400)
GAPS = {"portrait": 8, "landscape": 64, "cover": 8}
# How much a larger cast is worth against overlaps and the other costs of a position.
SCALE_WEIGHTS = {"portrait": 1.3, "landscape": 1, "cover": 2}
WIDTH_WEIGHTS = {"portrait": 0.3, "landscape": 0, "cover": 0.6}
# The change of scale for each cast unit that a row is nearer.
PERSPECTIVE_RATE = 0.0005
ELEVATIONS = (110, 220, 330, 450, 580, 720, 860)
LARGE_FLYER_HEIGHT = 400
FLYING_TOP_HEIGHT = 540
COST_JITTER = 0.09
# The cost of standing directly in front of another figure.
ALIGNMENT_WEIGHTS = {"portrait": 0.1, "landscape": 0.3, "cover": 0.05}
PROTECTED_HEIGHT_RATIO = 0.44
MAX_STAGGER = 210


def pack_figures(
    figures: Sequence[Figure],
    page_format: PageFormat,
    shot: Shot,
    generator: random.Random,
    *,
    is_travelling: bool = False,
) -> list[Placement]:
    """Return placements from back to front, in which no figure covers another's face.

    Figures turn towards the first one, unless they are all `is_travelling` towards +x.
    """
    anchor, *others = sorted(figures, key=lambda figure: not figure.faces)
    elevation = max(ELEVATIONS[0], FLYING_TOP_HEIGHT - anchor.bounds.height)
    placements = [Placement(anchor, elevation=elevation if anchor.footing == "air" else 0)]
    for index, figure in enumerate(others):
        # The more figures are still to come, the more a narrow group is worth.
        width_weight = WIDTH_WEIGHTS[page_format.name] * min(len(others) - index - 1, 2)
        candidates = list(_list_candidates(figure, placements, page_format, is_travelling))
        costs = [
            _get_cost(candidate, placements, page_format, shot)
            + width_weight
            * math.log(enclose_boxes(item.bounds for item in (*placements, candidate)).width)
            + generator.uniform(0, COST_JITTER)
            for candidate in candidates
        ]
        placements.append(candidates[costs.index(min(costs))])
    return sorted(_direct_gazes(placements, is_travelling), key=lambda placement: placement.y)


def _list_candidates(
    figure: Figure, placements: Sequence[Placement], page_format: PageFormat, is_travelling: bool
) -> Iterator[Placement]:
    positions = [(y, 0) for y in ROW_OFFSETS[page_format.name]]
    is_on_open_water = figure.footing == "water" and placements[0].figure.footing != "ground"
    if figure.footing == "air":
        positions = [(0, elevation) for elevation in ELEVATIONS]
    elif is_on_open_water and page_format.name == "portrait":
        positions += [(y, 0) for y in WATER_ROW_OFFSETS]
    elif placements[0].bounds.width > WIDE_FIGURE_WIDTH and page_format.name != "landscape":
        positions.append((FAR_ROW_OFFSET, 0))
    gap = GAPS[page_format.name]
    for y, elevation in positions:
        for side in (1, -1):
            is_flipped = side > 0 and bool(figure.faces) and not is_travelling
            candidate = Placement(
                figure, 0, y, elevation, 1 + min(y, 120) * PERSPECTIVE_RATE, is_flipped
            )
            min_distance = 0.22 * (placements[0].bounds.width + candidate.bounds.width)
            nearest = min(min_distance, MAX_STAGGER) + side * placements[0].bounds.center[0]
            apart = max(_get_distance_apart(other, candidate, side, gap) for other in placements)
            close = max(_get_distance(other, candidate, side, gap) for other in placements)
            for distance in sorted({max(nearest, apart), max(nearest, close)}):
                yield replace(candidate, x=side * distance)


def _get_distance_apart(fixed: Placement, moving: Placement, side: int, gap: float) -> float:
    fixed_boxes = [box.expand(gap / 2) for box in fixed.silhouette] + fixed.face_boxes
    moving_boxes = [box.expand(gap / 2) for box in moving.silhouette] + moving.face_boxes
    return get_clearance(fixed_boxes, moving_boxes, side)


def _get_distance(fixed: Placement, moving: Placement, side: int, gap: float) -> float:
    """Figures in one row do not touch. A nearer row may hide only the lower body of another."""
    is_any_airborne = "air" in (fixed.figure.footing, moving.figure.footing)
    if fixed.y == moving.y or is_any_airborne:
        return _get_distance_apart(fixed, moving, side, gap)
    if fixed.y < moving.y:
        return get_clearance(_get_protected_boxes(fixed), moving.silhouette, side)
    return get_clearance(fixed.silhouette, _get_protected_boxes(moving), side)


def _get_protected_boxes(placement: Placement) -> list[Box]:
    limit = placement.bounds.top + placement.bounds.height * PROTECTED_HEIGHT_RATIO
    upper_body = [box for box in placement.silhouette if box.top < limit]
    return upper_body + placement.face_boxes


def _get_cost(
    candidate: Placement, placements: Sequence[Placement], page_format: PageFormat, shot: Shot
) -> float:
    anchor, figure = placements[0], candidate.figure
    scale = get_cast_scale([*placements, candidate], page_format, shot)
    cost = -SCALE_WEIGHTS[page_format.name] * (2 if shot == "close" else 1) * math.log(scale)
    cost += abs(candidate.bounds.center[0] - anchor.bounds.center[0]) / 3000
    # The second character, and a prop, belong in front of the first character's eyes.
    if candidate.x < 0 and (len(placements) == 1 or not figure.faces):
        cost += 0.3 if len(placements) == 1 else 0.04
    if figure.footing == "air":
        eye_height = -enclose_boxes(anchor.head_boxes or [anchor.bounds]).center[1]
        is_level = figure.bounds.height > LARGE_FLYER_HEIGHT or anchor.figure.footing == "air"
        preferred_height = eye_height + (-60 if is_level else 130)
        return cost + abs(-candidate.bounds.center[1] - preferred_height) / 1500
    height_ratio = figure.bounds.height / anchor.bounds.height
    preferred_row = -1 if height_ratio > 1.15 else 1 if height_ratio < 0.7 else 0
    row = (candidate.y > 0) - (candidate.y < 0)
    for other in placements:
        back, front = sorted((other, candidate), key=lambda placement: placement.y)
        cost += get_hidden_ratio(back, front) * (1.3 if back is anchor else 0.8)
        shared_width = max(0, back.bounds.get_intersection(front.bounds).width)
        narrower_width = min(back.bounds.width, front.bounds.width)
        cost += ALIGNMENT_WEIGHTS[page_format.name] * shared_width / narrower_width
    return cost + 0.07 * abs(row - preferred_row) + (0.05 if row else 0)


def _direct_gazes(placements: list[Placement], is_travelling: bool) -> list[Placement]:
    """Everyone looks at the first figure, which looks at the nearest figure in front of it."""
    anchor, *others = placements
    ahead = [other for other in others if other.x > 0]
    target = min(ahead, key=lambda other: (not other.figure.faces, other.x), default=None)
    anchor = _look_at(anchor, target) if target else replace(anchor, gaze=(0.45, -0.15))
    return [
        anchor,
        *(other if is_travelling and other.x > 0 else _look_at(other, anchor) for other in others),
    ]


def _look_at(placement: Placement, target: Placement) -> Placement:
    (x, y), (target_x, target_y) = (
        enclose_boxes(item.face_boxes or [item.bounds]).center for item in (placement, target)
    )
    slope = (target_y - y) / max(abs(target_x - x), 120)
    return replace(placement, gaze=(0.85, clamp(slope * 1.2, -0.9, 0.9)))
