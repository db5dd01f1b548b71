"""Classification of skin, hair and coat colours in CIELAB space."""

from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from skimage.color import rgb2lab

from engines.appearance_analysis.face import Face
from engines.appearance_analysis.vocabulary import FURRY_SPECIES

# One row of L*, a* and b* for each pixel.
LabPixels = NDArray[np.float64]
LabColor = tuple[float, float, float]

# These describe photographs. The illustrator's palette is brighter and more saturated.
# A skin score is L* less a share of b*, because melanin makes skin both darker and more yellow.
SKIN_SCORES = {
    "porcelain": 60,
    "peach": 51,
    "golden": 46.5,
    "olive": 43.5,
    "tan": 40,
    "brown": 35,
    "umber": 29,
    "deep": 22,
}
SKIN_YELLOWNESS_WEIGHT = 0.6
# Darker pixels of a face are eyes, hair and shadow, and lighter ones are teeth and shine.
SKIN_LIGHTNESS_PERCENTILES = (30, 60)
HAIR_COLORS: dict[str, LabColor] = {
    "black": (12, 2, 2),
    "brown": (27, 7, 10),
    "chestnut": (42, 9, 18),
    "auburn": (32, 21, 21),
    "ginger": (50, 26, 36),
    "blond": (64, 6, 26),
    "grey": (54, 1, 3),
    "white": (82, 0, 3),
}
FUR_COLORS: dict[str, LabColor] = {
    "white": (88, 0, 3),
    "cream": (80, 4, 18),
    "golden": (66, 12, 34),
    "ginger": (56, 26, 42),
    "brown": (38, 12, 18),
    "grey": (52, 0, 0),
    "black": (14, 1, 0),
}
FEATHER_AND_SCALE_COLORS: dict[str, LabColor] = FUR_COLORS | {
    "yellow": (82, 0, 70),
    "red": (44, 58, 40),
    "blue": (50, 0, -38),
    "green": (55, -35, 40),
}

# Left, top, right and bottom, as fractions of the face's square.
SKIN_REGION = (0.15, 0.1, 0.85, 0.9)
HAIR_REGION = (0.2, -0.28, 0.8, 0.02)
BACKGROUND_REGIONS = ((-0.4, -0.4, -0.15, -0.1), (1.15, -0.4, 1.4, -0.1))

MIN_SKIN_REDNESS = 2
MIN_COLOR_DISTANCE = 11
# Light and shade on one surface change L* far more than a* or b*.
SHADING_TOLERANT_WEIGHTS = (0.45, 1, 1)
MIN_FOREGROUND_SHARE = 0.2
PET_PHOTO_SIZE = 60


def has_skin_color(face: Face) -> bool:
    """False for a face in a greyscale photo, whose tones say little about its colours."""
    _, redness, _ = _measure_skin_color(face)
    return bool(redness >= MIN_SKIN_REDNESS)


def classify_skin_tone(face: Face) -> str:
    lightness, _, yellowness = _measure_skin_color(face)
    score = lightness - SKIN_YELLOWNESS_WEIGHT * yellowness
    return min(SKIN_SCORES, key=lambda tone: abs(SKIN_SCORES[tone] - score))


def classify_hair_color(face: Face) -> str | None:
    """Returns None when the region above the forehead shows only skin or background."""
    pixels = _convert_to_lab(face.crop_region(*HAIR_REGION))
    backgrounds = [_convert_to_lab(face.crop_region(*region)) for region in BACKGROUND_REGIONS]
    excluded_colors = [np.median(region, axis=0) for region in backgrounds if region.size]
    hair_pixels = _exclude_colors(pixels, [*excluded_colors, _measure_skin_color(face)])
    if len(hair_pixels) <= MIN_FOREGROUND_SHARE * len(pixels):
        return None
    return _find_nearest_color(hair_pixels, HAIR_COLORS)


def classify_coat_color(photo: Image.Image, species: str) -> str:
    """Assumes that the pet is in the centre of `photo` and that its corners are background."""
    size = PET_PHOTO_SIZE
    grid = _convert_to_lab(photo.resize((size, size))).reshape(size, size, 3)
    center = grid[size // 4 : -size // 4, size // 4 : -size // 4].reshape(-1, 3)
    edges = (slice(size // 8), slice(-size // 8, None))
    corners = [np.median(grid[rows, columns], axis=(0, 1)) for rows in edges for columns in edges]
    pixels = _exclude_colors(center, corners)
    is_close_up = len(pixels) < 2 * MIN_FOREGROUND_SHARE * len(center)
    colors = FUR_COLORS if species in FURRY_SPECIES else FEATHER_AND_SCALE_COLORS
    return _find_nearest_color(center if is_close_up else pixels, colors)


def _measure_skin_color(face: Face) -> LabPixels:
    pixels = _convert_to_lab(face.crop_region(*SKIN_REGION))
    minimum, maximum = np.percentile(pixels[:, 0], SKIN_LIGHTNESS_PERCENTILES)
    return np.asarray(pixels[(pixels[:, 0] >= minimum) & (pixels[:, 0] <= maximum)].mean(axis=0))


def _convert_to_lab(image: Image.Image) -> LabPixels:
    return np.asarray(rgb2lab(np.asarray(image).reshape(-1, 3) / 255))


def _exclude_colors(pixels: LabPixels, colors: list[LabPixels]) -> LabPixels:
    differences = pixels[:, np.newaxis] - np.array(colors)
    distances = np.linalg.norm(differences * SHADING_TOLERANT_WEIGHTS, axis=2)
    return pixels.compress(distances.min(axis=1) > MIN_COLOR_DISTANCE, axis=0)


def _find_nearest_color(pixels: LabPixels, colors: Mapping[str, LabColor]) -> str:
    median = np.median(pixels, axis=0)
    return min(colors, key=lambda name: float(np.linalg.norm(median - colors[name])))
