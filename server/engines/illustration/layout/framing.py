"""Scales and positions a group of figures on the page, and points the camera at the location."""

import random
from collections.abc import Sequence
from dataclasses import dataclass

from engines.illustration.contracts import PageFormat
from engines.illustration.graphics.geometry import Box, clamp, enclose_boxes
from engines.illustration.layout.figure import Placement
from engines.scene import Shot

TEXT_BAND_RATIO = 0.28
WIDEST_SCREEN_RATIO = 16 / 9
DRIFT_ZOOM = 1.06
COVER_MARGIN = 24
CAST_SCALES: dict[str, dict[Shot, float]] = {
    "portrait": {"wide": 1.1, "medium": 1.5, "close": 2.6},
    "landscape": {"wide": 0.92, "medium": 1.28, "close": 2.1},
    "cover": {"wide": 1.7, "medium": 1.8, "close": 1.9},
}
BACKGROUND_ZOOMS: dict[Shot, float] = {"wide": 1.02, "medium": 1.18, "close": 1.5}
# How far the front feet may be below `ground_y`, as a fraction of the page height.
GROUND_DROP_RATIOS: dict[Shot, float] = {"wide": 0.015, "medium": 0.085, "close": 0.6}
MAX_PROP_DROP_RATIO = 0.09
CROP_RATIOS: dict[Shot, float] = {"wide": 0.08, "medium": 0.55, "close": 1}
COVER_CROP_RATIO = 0.85
COVER_DROP_RATIO = 0.035
HEADROOM = 16
MAX_SHIFT_RATIO = 0.12
ALTERNATIVE_PAN_RATIOS = (0.5, 0.25, 0.75, 0, 1)
AFLOAT_WIDE_SCALES = {"portrait": 0.8, "landscape": 0.86, "cover": 1}
SKY_ZOOM = 1.45
GROUND_OFFSET = 40
HAIR_CROP_RATIO = 0.08
# The ground that shows behind the feet of the back row, in page units.
FLOOR_MARGINS = {"portrait": 90, "landscape": 36, "cover": 50}
AIRBORNE_DROP_RATIO = 0.07
# A small cast, such as one mouse, is enlarged as if it were this tall.
MIN_CAST_HEIGHT = 380


@dataclass(frozen=True)
class View:
    """Maps a point to the page as `(x, y) + scale * point`."""

    x: float
    y: float
    scale: float

    def map_box(self, box: Box) -> Box:
        left, top, right, bottom = (edge * self.scale for edge in box)
        return Box(self.x + left, self.y + top, self.x + right, self.y + bottom)


def get_face_area(page_format: PageFormat) -> Box:
    """Return the area that a 16:9 screen shows above the text band, at the Reader's full zoom."""
    width, height = page_format.width, page_format.height
    if page_format.name == "cover":
        return Box(0, COVER_MARGIN * 3, width, height).expand(-COVER_MARGIN)
    half_width = min(width, height * WIDEST_SCREEN_RATIO) / 2 / DRIFT_ZOOM
    half_height = min(height, width * WIDEST_SCREEN_RATIO) / 2 / DRIFT_ZOOM
    bottom = height / 2 + half_height * (1 - 2 * TEXT_BAND_RATIO)
    return Box(width / 2 - half_width, height / 2 - half_height, width / 2 + half_width, bottom)


def get_cast_scale(placements: Sequence[Placement], page_format: PageFormat, shot: Shot) -> float:
    """Return the shot's scale, reduced until everything that matters is in the face area."""
    area, subject = get_face_area(page_format), _get_subject_box(placements, page_format, shot)
    tallest_height = max(placement.bounds.height for placement in placements)
    magnification = clamp(MIN_CAST_HEIGHT / tallest_height, 1, 1.5)
    scale = min(
        CAST_SCALES[page_format.name][shot] * magnification,
        area.width / subject.width,
        *(
            (limit - area.top) / (y - subject.top)
            for y, limit in _list_lower_limits(placements, page_format, shot)
        ),
    )
    # A boat fills the page in any shot, so a wide one leaves room for the sea around it.
    is_afloat = {placement.figure.footing for placement in placements} - {"air"} == {"water"}
    return scale * (AFLOAT_WIDE_SCALES[page_format.name] if is_afloat and shot == "wide" else 1)


def list_cast_views(
    placements: Sequence[Placement], page_format: PageFormat, shot: Shot, generator: random.Random
) -> list[View]:
    """Return the preferred view, then alternatives that differ only in `x`."""
    area, subject = get_face_area(page_format), _get_subject_box(placements, page_format, shot)
    scale = get_cast_scale(placements, page_format, shot)
    spare_width = area.width - subject.width * scale
    # A lone figure stands off centre and looks into the empty side of the page.
    low, high = (-0.26, -0.1) if len(placements) == 1 else (-0.16, 0.16)
    offset_ratios = generator.uniform(low, high), low - MAX_SHIFT_RATIO, high + MAX_SHIFT_RATIO
    centered_x = area.center[0] - subject.center[0] * scale
    limits = _list_lower_limits(placements, page_format, shot)
    lowest_y = min(limit - y * scale for y, limit in limits)
    top_margin = area.height * (0.4 if page_format.name == "portrait" else 0.07)
    preferred_y = area.top + top_margin - subject.top * scale
    y = min(lowest_y, max(preferred_y, page_format.ground_y + GROUND_OFFSET))
    return [View(centered_x + spare_width * ratio, y, scale) for ratio in offset_ratios]


def list_background_views(
    page_format: PageFormat, shot: Shot, back_feet_y: float, generator: random.Random
) -> list[View]:
    """Zoom and pan within the location, keeping its floor line behind `back_feet_y`."""
    height, floor_y = page_format.height, page_format.floor_y
    shot = "wide" if page_format.name == "cover" else shot
    floor_limit = back_feet_y - FLOOR_MARGINS[page_format.name]
    zoom = max(BACKGROUND_ZOOMS[shot], (height - floor_limit) / (height - floor_y))
    y = min(page_format.horizon_y * (1 - zoom), floor_limit - floor_y * zoom)
    return _list_panned_views(page_format, y, zoom, generator)


def list_sky_views(page_format: PageFormat, generator: random.Random) -> list[View]:
    """Look up, so that the ground is far below a cast that flies."""
    return _list_panned_views(page_format, 0, SKY_ZOOM, generator)


def _list_panned_views(
    page_format: PageFormat, y: float, zoom: float, generator: random.Random
) -> list[View]:
    """Return the preferred view, then alternatives that differ only in `x`."""
    pan_ratios = generator.uniform(0.15, 0.85), *ALTERNATIVE_PAN_RATIOS
    return [View(page_format.width * (1 - zoom) * ratio, y, zoom) for ratio in pan_ratios]


def _get_subject_box(placements: Sequence[Placement], page_format: PageFormat, shot: Shot) -> Box:
    """Return the box that must be visible. The closer the shot, the more it crops to each focus."""
    ratio = COVER_CROP_RATIO if page_format.name == "cover" else CROP_RATIOS[shot]
    is_close = shot == "close" and page_format.name != "cover"
    is_cropped_to_heads = is_close and page_format.name == "portrait"
    boxes = []
    for placement in placements:
        boxes += placement.face_boxes
        if is_cropped_to_heads and placement.figure.heads and not placement.figure.holds_prop:
            boxes += [box.expand(-box.width * HAIR_CROP_RATIO) for box in placement.head_boxes]
            continue
        boxes += placement.head_boxes
        focus = placement.map_box(placement.figure.focus or placement.figure.bounds)
        edges = zip(placement.bounds, focus, strict=True)
        box = Box(*(outer + (inner - outer) * ratio for outer, inner in edges))
        # The top of a sail, a rocket or a balloon identifies it, so only a close shot crops it.
        boxes.append(box if is_close else box._replace(top=placement.bounds.top))
    subject = enclose_boxes(boxes)
    return subject._replace(top=subject.top - HEADROOM)


def _list_lower_limits(
    placements: Sequence[Placement], page_format: PageFormat, shot: Shot
) -> list[tuple[float, float]]:
    """Return pairs of a y in cast units and the lowest page y at which it may appear."""
    face_limit = get_face_area(page_format).bottom
    drop_ratio = COVER_DROP_RATIO if page_format.name == "cover" else GROUND_DROP_RATIOS[shot]
    limits = []
    for placement in placements:
        limits += [(box.bottom, face_limit) for box in placement.face_boxes]
        ratio = drop_ratio if placement.figure.faces else min(drop_ratio, MAX_PROP_DROP_RATIO)
        ratio += AIRBORNE_DROP_RATIO if placement.figure.footing == "air" else 0
        limits.append((placement.y, page_format.ground_y + page_format.height * ratio))
    return limits
