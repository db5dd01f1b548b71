"""Correction of dim and warm light."""

import numpy as np
from PIL import Image

GAMMA = 2.2
WHITE_PERCENTILE = 99.9
# Teeth and the whites of eyes are often a photo's only white, and are no brighter than this in
# linear light. A higher level would lighten dark skin in a correctly exposed photo.
WHITE_LEVEL = 0.68
# The white of a clearly dim photo is usually a brighter surface, such as a shirt or a wall.
EXPOSURE_EXPONENT = 1.25
MAX_EXPOSURE_GAIN = 5
MAX_COLOR_GAINS = (1, 1.5, 3)


def normalize_lighting(photo: Image.Image) -> Image.Image:
    """Scales each channel, in linear light, so that the whitest pixels become white."""
    levels = (np.arange(256) / 255) ** GAMMA
    pixels = np.asarray(photo).reshape(-1, 3)
    whiteness = pixels.min(axis=1)
    whitest_pixels = pixels[whiteness >= np.percentile(whiteness, WHITE_PERCENTILE)]
    white = levels[whitest_pixels].mean(axis=0).clip(min=levels[1])
    exposure_gain = np.clip((WHITE_LEVEL / white.max()) ** EXPOSURE_EXPONENT, 1, MAX_EXPOSURE_GAIN)
    # Red is never raised: a blue "white" is usually sky or a backdrop, and not a colour cast.
    color_gains = np.clip(white[0] / white, 1, MAX_COLOR_GAINS)
    corrected_levels = np.outer(exposure_gain * color_gains, levels).clip(max=1)
    return photo.point((255 * corrected_levels ** (1 / GAMMA)).round().astype(int).ravel().tolist())
