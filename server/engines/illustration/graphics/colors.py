"""Arithmetic on `#rrggbb` colours."""

from collections.abc import Iterable
from functools import lru_cache

from PIL import ImageColor

SHADOW_MULTIPLIER = "#8a4a78"
HIGHLIGHT_COLOR = "#fff3dc"


@lru_cache(maxsize=8192)
def parse_color(color: str) -> tuple[float, float, float]:
    """Return the red, green and blue channels of a CSS colour, each from 0 to 1."""
    red, green, blue = ImageColor.getrgb(color)[:3]
    return red / 255, green / 255, blue / 255


def format_color(channels: Iterable[float]) -> str:
    return "#" + "".join(f"{max(0, min(255, round(channel * 255))):02x}" for channel in channels)


def _pair_channels(first: str, second: str) -> Iterable[tuple[float, float]]:
    return zip(parse_color(first), parse_color(second), strict=True)


@lru_cache(maxsize=8192)
def mix_colors(first: str, second: str, ratio: float) -> str:
    return format_color(a + (b - a) * ratio for a, b in _pair_channels(first, second))


@lru_cache(maxsize=8192)
def multiply_colors(first: str, second: str) -> str:
    return format_color(a * b for a, b in _pair_channels(first, second))


@lru_cache(maxsize=8192)
def screen_colors(first: str, second: str) -> str:
    return format_color(a + b - a * b for a, b in _pair_channels(first, second))


def darken_color(color: str, ratio: float) -> str:
    """Multiply `color` towards plum, which keeps shadows saturated."""
    return mix_colors(color, multiply_colors(color, SHADOW_MULTIPLIER), ratio)


def lighten_color(color: str, ratio: float) -> str:
    return mix_colors(color, HIGHLIGHT_COLOR, ratio)


@lru_cache(maxsize=8192)
def apply_tone(color: str, tone: float) -> str:
    """Darken `color` for a negative `tone` and lighten it for a positive one."""
    return darken_color(color, -tone) if tone < 0 else lighten_color(color, tone)


def get_luma(color: str) -> float:
    red, green, blue = parse_color(color)
    return 0.299 * red + 0.587 * green + 0.114 * blue
