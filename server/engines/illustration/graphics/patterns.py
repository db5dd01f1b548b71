"""Conversion of paints to Cairo patterns."""

import math
from functools import lru_cache

import cairocffi as cairo

from engines.illustration.graphics.colors import parse_color
from engines.illustration.graphics.geometry import Box
from engines.illustration.graphics.paints import Gradient

GLOW_SPRITE_RADIUS_PX = 64
GLOW_FALLOFF = (1, 0.86, 0.6, 0.34, 0.16, 0.05, 0)


def create_gradient_pattern(gradient: Gradient, bounds: Box, opacity: float) -> cairo.Pattern:
    if gradient.is_radial:
        radius = math.dist(gradient.start, gradient.end)
        pattern = cairo.RadialGradient(*gradient.start, 0, *gradient.start, radius)
    else:
        pattern = cairo.LinearGradient(*gradient.start, *gradient.end)
    for stop in gradient.stops:
        pattern.add_color_stop_rgba(stop.offset, *parse_color(stop.color), stop.opacity * opacity)
    if gradient.is_relative:
        width, height = max(bounds.width, 1), max(bounds.height, 1)
        x, y = bounds.left / width, bounds.top / height
        pattern.set_matrix(cairo.Matrix(1 / width, 0, 0, 1 / height, -x, -y))
    return pattern


def create_glow_pattern(color: str, opacity: float) -> cairo.Pattern:
    """Return a glow of radius 1. Scaling a bitmap is much faster than a radial gradient."""
    radius = GLOW_SPRITE_RADIUS_PX
    pattern = cairo.SurfacePattern(
        cairo.ImageSurface(
            cairo.FORMAT_ARGB32, 2 * radius, 2 * radius, _render_glow(color, round(opacity, 2))
        )
    )
    pattern.set_matrix(cairo.Matrix(radius, 0, 0, radius, radius, radius))
    pattern.set_filter(cairo.FILTER_BILINEAR)
    return pattern


@lru_cache(maxsize=256)
def _render_glow(color: str, opacity: float) -> bytearray:
    radius = GLOW_SPRITE_RADIUS_PX
    gradient = cairo.RadialGradient(radius, radius, 0, radius, radius, radius)
    for index, factor in enumerate(GLOW_FALLOFF):
        offset = index / (len(GLOW_FALLOFF) - 1)
        gradient.add_color_stop_rgba(offset, *parse_color(color), factor * opacity)
    surface = cairo.ImageSurface(cairo.FORMAT_ARGB32, 2 * radius, 2 * radius)
    context = cairo.Context(surface)
    context.set_source(gradient)
    context.paint()
    surface.flush()
    return bytearray(surface.get_data())
