"""The painted finish: edge displacement, then paper grain."""

from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops

from engines.illustration.graphics.canvas import Canvas, convert_to_image

TILE_SIZE_PX = 512
CACHED_SIZE_COUNT = 6


def render_textured_image(canvas: Canvas) -> Image.Image:
    image = _displace_edges(canvas)
    return ImageChops.overlay(image, _build_grain_layer(*image.size))


def _displace_edges(canvas: Canvas) -> Image.Image:
    """Move each pixel outside the faces by about 0.6 px, which gives a brushed edge."""
    pixels = canvas.export_pixels()
    height, width = pixels.shape
    displaced = pixels.take(_build_source_indices(width, height))
    for face in canvas.faces:
        box = face.bounds.expand(face.radius * 0.1)
        left, top, right, bottom = (max(0, round(edge * canvas.pixel_scale)) for edge in box)
        displaced[top:bottom, left:right] = pixels[top:bottom, left:right]
    return convert_to_image(displaced)


@lru_cache
def _generate_noise(sigma_x: float, sigma_y: float, seed: int) -> NDArray[np.float32]:
    """Return a tile of unit-variance noise, low-pass filtered by `sigma_x` and `sigma_y` pixels."""
    frequencies = np.fft.fftfreq(TILE_SIZE_PX) * np.pi
    kernel = np.exp(-2 * ((frequencies * sigma_x) ** 2 + (frequencies[:, None] * sigma_y) ** 2))
    white_noise = np.random.default_rng(seed).normal(size=kernel.shape)
    noise = np.fft.ifft2(np.fft.fft2(white_noise) * kernel).real
    return np.asarray(noise / noise.std(), np.float32)


def _repeat_tile(tile: NDArray[np.floating], width: int, height: int) -> NDArray[np.int32]:
    repeat_counts = height // TILE_SIZE_PX + 1, width // TILE_SIZE_PX + 1
    return np.tile(tile.round().astype(np.int32), repeat_counts)[:height, :width]


@lru_cache(maxsize=CACHED_SIZE_COUNT)
def _build_grain_layer(width: int, height: int) -> Image.Image:
    paper = 3.4 * _generate_noise(0.8, 0.8, 1) + 1.1 * _generate_noise(8, 1.4, 2)
    brush = 2.2 * np.tanh(2 * _generate_noise(34, 12, 3) + 1.4 * _generate_noise(2.4, 1.1, 4))
    grain = _repeat_tile(128 + paper + brush, width, height)
    return Image.fromarray(grain.astype(np.uint8)).convert("RGB")


@lru_cache(maxsize=CACHED_SIZE_COUNT)
def _build_source_indices(width: int, height: int) -> NDArray[np.int32]:
    """Return the flat index of the source pixel for each output pixel."""
    offset_x, offset_y = (
        _repeat_tile(
            0.33 * _generate_noise(1.1, 1.1, seed) + 0.48 * _generate_noise(8, 8, seed + 1),
            width,
            height,
        )
        for seed in (5, 7)
    )
    rows = (np.arange(height, dtype=np.int32)[:, None] + offset_y).clip(0, height - 1)
    columns = (np.arange(width, dtype=np.int32) + offset_x).clip(0, width - 1)
    return np.asarray(rows * width + columns, np.int32)
