"""Correction of a photo's exposure and colour cast."""

import numpy as np
from PIL import Image

GAMMA = 2.2
HIGHLIGHT_PERCENTILE = 99
HIGHLIGHT_LEVEL = 0.9
MAX_EXPOSURE_GAIN = 6
MAX_CHANNEL_GAIN = 2.5


def normalize_lighting(photo: Image.Image) -> Image.Image:
    """Scales each channel, in linear light, so that the photo's highlights become white."""
    levels = (np.arange(256) / 255) ** GAMMA
    pixels = np.asarray(photo).reshape(-1, 3)
    highlights = levels[np.percentile(pixels, HIGHLIGHT_PERCENTILE, axis=0).astype(int)] + 1e-6
    exposure_gain = np.clip(HIGHLIGHT_LEVEL / highlights.max(), 1, MAX_EXPOSURE_GAIN)
    gains = exposure_gain * np.minimum(highlights.max() / highlights, MAX_CHANNEL_GAIN)
    lookup_table = 255 * np.minimum(np.outer(gains, levels), 1) ** (1 / GAMMA)
    return photo.point(lookup_table.round().astype(int).ravel().tolist())
