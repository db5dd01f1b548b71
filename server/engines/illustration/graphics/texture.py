"""The painted finish: edge displacement, then paper grain."""

from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageDraw

from engines.illustration.graphics.canvas import Canvas

TILE_SIZE_PX = 512
CACHED_SIZE_COUNT = 6


def render_textured_image(canvas: Canvas) -> Image.Image:
    image = _displace_edges(canvas)
    return ImageChops.overlay(image, _build_grain_layer(*image.size))


def _displace_edges(canvas: Canvas) -> Image.Image:
    """Move each pixel outside the faces by about 0.6 px, which gives a brushed edge."""
    image = canvas.export_image()
    pixels = np.frombuffer(image.tobytes("raw", "RGBX"), np.uint32)
    displaced_pixels = pixels.take(_build_source_indices(*image.size))
    displaced = Image.frombytes("RGB", image.size, displaced_pixels.data, "raw", "RGBX")
    face_mask = Image.new("1", image.size)
    for face in canvas.faces:
        x, y, radius = (value * canvas.pixel_scale for value in face)
        ImageDraw.Draw(face_mask).circle((x, y), radius * 1.15, fill=1)
    displaced.paste(image, mask=face_mask)
    return displaced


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
