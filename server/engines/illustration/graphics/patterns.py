"""Conversion of paints to Cairo patterns."""

import math
from functools import lru_cache

import cairocffi as cairo

from engines.illustration.graphics.colors import parse_color
from engines.illustration.graphics.geometry import Box
from engines.illustration.graphics.paints import Paint

GLOW_SPRITE_RADIUS_PX = 64
GLOW_FALLOFF = (1, 0.86, 0.6, 0.34, 0.16, 0.05, 0)


def create_pattern(paint: Paint, bounds: Box, opacity: float) -> cairo.Pattern:
    if isinstance(paint, str):
        return cairo.SolidPattern(*parse_color(paint), opacity)
    if paint.is_radial:
        radius = math.dist(paint.start, paint.end)
        pattern = cairo.RadialGradient(*paint.start, 0, *paint.start, radius)
    else:
        pattern = cairo.LinearGradient(*paint.start, *paint.end)
    for stop in paint.stops:
        pattern.add_color_stop_rgba(stop.offset, *parse_color(stop.color), stop.opacity * opacity)
    if paint.is_relative:
        width, height = max(bounds.width, 1), max(bounds.height, 1)
        pattern.set_matrix(cairo.Matrix(width, 0, 0, height, bounds.left, bounds.top).inverted())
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
