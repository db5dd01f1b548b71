"""A Cairo surface that shades forms and records the geometry of what is drawn on it."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache

import cairocffi as cairo
import numpy as np
from fontTools.misc.transform import Transform
from numpy.typing import NDArray
from PIL import Image

from engines.illustration.graphics.colors import (
    darken_color,
    mix_colors,
    parse_color,
    screen_colors,
)
from engines.illustration.graphics.geometry import Box, Circle, Point
from engines.illustration.graphics.paints import (
    ColorFilter,
    Gradient,
    Light,
    Paint,
    Shading,
    Stop,
    filter_paint,
)
from engines.illustration.graphics.patterns import create_glow_pattern, create_gradient_pattern
from engines.illustration.graphics.shapes import Shape

CURVE_TOLERANCE_PX = 0.25
MIN_CRESCENT_WIDTH_PX = 0.7
UNIT_BOX = Box(-1, -1, 1, 1)
UNBOUNDED_BOX = Box(-math.inf, -math.inf, math.inf, math.inf)


def convert_to_image(pixels: NDArray[np.uint32]) -> Image.Image:
    height, width = pixels.shape
    return Image.frombytes("RGB", (width, height), pixels.data, "raw", "BGRX")


@lru_cache(maxsize=64)
def _create_matrix(transform: Transform, scale: float) -> cairo.Matrix:
    return cairo.Matrix(*(value * scale for value in transform))


class Canvas:
    """`faces`, `heads` and `drawn_boxes` are in page units.

    Shapes outside the page are recorded but not rasterised, so an empty page measures a drawing.
    """

    def __init__(self, width: float, height: float, pixel_scale: float = 1) -> None:
        self.width, self.height, self.pixel_scale = width, height, pixel_scale
        self._page_box = Box(0, 0, width, height)
        self.light = Light()
        self.faces: list[Circle] = []
        self.heads: list[Circle] = []
        self.drawn_boxes: list[Box] = []
        self._color_filter: ColorFilter | None = None
        self._clip_box = UNBOUNDED_BOX
        self._size_px = round(width * pixel_scale), round(height * pixel_scale)
        self._surface = cairo.ImageSurface(cairo.FORMAT_RGB24, *self._size_px)
        self._context = cairo.Context(self._surface)
        self._context.set_tolerance(CURVE_TOLERANCE_PX)
        self._context.set_line_cap(cairo.LINE_CAP_ROUND)
        self._context.set_line_join(cairo.LINE_JOIN_ROUND)
        self._matrix = Transform()

    @contextmanager
    def apply_matrix(self, matrix: tuple[float, ...]) -> Iterator[None]:
        """Apply the six coefficients of an SVG `matrix()` transform."""
        previous_matrix, self._matrix = self._matrix, self._matrix.transform(matrix)
        yield
        self._matrix = previous_matrix

    @contextmanager
    def apply_transform(
        self,
        x: float = 0,
        y: float = 0,
        scale: float = 1,
        degrees: float = 0,
        *,
        is_flipped: bool = False,
        scale_y: float | None = None,
    ) -> Iterator[None]:
        """Scale, then rotate, then translate what is drawn in the block."""
        scale_x, scale_y = -scale if is_flipped else scale, scale if scale_y is None else scale_y
        cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
        with self.apply_matrix(
            (cosine * scale_x, sine * scale_x, -sine * scale_y, cosine * scale_y, x, y)
        ):
            yield

    @contextmanager
    def clip_to(self, shape: Shape) -> Iterator[None]:
        previous_box = self._clip_box
        self._clip_box = previous_box.get_intersection(self._measure_shape(shape, 0))
        with self._context:
            if self._is_on_page(self._clip_box):
                self._sync_matrix()
                shape.append_to(self._context)
            self._context.set_fill_rule(cairo.FILL_RULE_WINDING)
            self._context.clip()
            yield
        self._clip_box = previous_box

    @contextmanager
    def use_color_filter(self, color_filter: ColorFilter | None) -> Iterator[None]:
        """Replace the function that every colour passes through. None leaves colours unchanged."""
        previous_filter, self._color_filter = self._color_filter, color_filter
        yield
        self._color_filter = previous_filter

    def map_to_page(self, x: float, y: float) -> Point:
        xx, yx, xy, yy, offset_x, offset_y = self._matrix
        return xx * x + xy * y + offset_x, yx * x + yy * y + offset_y

    def map_box(self, box: Box, margin: float = 0) -> Box:
        left, top, right, bottom = box
        xx, yx, xy, yy, _, _ = self._matrix
        x, y = self.map_to_page((left + right) / 2, (top + bottom) / 2)
        radius_x, radius_y = (right - left) / 2 + margin, (bottom - top) / 2 + margin
        half_width = abs(xx) * radius_x + abs(xy) * radius_y
        half_height = abs(yx) * radius_x + abs(yy) * radius_y
        return Box(x - half_width, y - half_height, x + half_width, y + half_height)

    def mark_face(self, x: float, y: float, radius: float) -> None:
        """Record the circle around the eyes and mouth, which nothing may cover or crop."""
        self.faces.append(self._map_circle(x, y, radius))

    def mark_head(self, x: float, y: float, radius: float) -> None:
        """Record the circle that a helmet encloses and a portrait frames."""
        self.heads.append(self._map_circle(x, y, radius))

    def fill_shape(
        self, shape: Shape, paint: Paint, opacity: float = 1, *, is_even_odd: bool = False
    ) -> None:
        if self._record_shape(shape):
            self._set_paint(paint, shape.bounds, opacity)
            shape.append_to(self._context)
            self._fill_path(is_even_odd=is_even_odd)

    def stroke_shape(self, shape: Shape, paint: Paint, width: float, opacity: float = 1) -> None:
        if self._record_shape(shape, width / 2):
            self._set_paint(paint, shape.bounds, opacity)
            self._context.set_line_width(width)
            shape.append_to(self._context)
            self._context.stroke()

    def fill_form(self, shape: Shape, color: str, shading: Shading | None = None) -> None:
        """Fill `shape` with a gradient, a shadow crescent and a rim light."""
        self.fill_shape(shape, self.build_form_gradient(color))
        self.draw_crescents(shape, color, shading)

    def build_form_gradient(self, color: str) -> Gradient:
        side = self._get_light_side()
        stops = (
            Stop(0, mix_colors(color, "#ffd9a8", 0.08)),
            Stop(0.5, color),
            Stop(1, darken_color(color, 0.16)),
        )
        return Gradient(stops, (0.5 + side * 0.3, 0), (0.5 - side * 0.3, 1))

    def draw_crescents(self, shape: Shape, color: str, shading: Shading | None = None) -> None:
        """Draw the shadow crescent and rim light. The default widths follow the shape's size."""
        if not self._record_shape(shape):
            return
        size = min(shape.bounds.width, shape.bounds.height)
        shading = shading or Shading(min(size * 0.09, 18), min(size * 0.035, 4))
        side, light = self._get_light_side(), self.light
        shadow_offset = side * shading.shadow_width, -0.55 * shading.shadow_width
        rim_offset = -side * shading.rim_width, 0.7 * shading.rim_width
        with self.clip_to(shape):
            shadow_color = darken_color(color, 0.9)
            self._fill_outside(shape, shadow_offset, shadow_color, shading.shadow_opacity)
            rim_color = screen_colors(color, light.rim_color)
            self._fill_outside(shape, rim_offset, rim_color, light.rim_opacity)

    def draw_glow(
        self,
        x: float,
        y: float,
        radius: float,
        color: str,
        opacity: float = 0.6,
        aspect_ratio: float = 1,
    ) -> None:
        # A glow is symmetrical, and Cairo scales a bitmap fastest when it is not mirrored.
        is_flipped = self._matrix.xx < 0
        with self.apply_transform(
            x, y, radius, is_flipped=is_flipped, scale_y=radius * aspect_ratio
        ):
            if self._is_on_page(self.map_box(UNIT_BOX)):
                color = self._color_filter(color) if self._color_filter else color
                self._sync_matrix()
                self._context.set_source(create_glow_pattern(color, opacity))
                self._context.paint()

    def export_pixels(self) -> NDArray[np.uint32]:
        """Return a view of the surface's rows, with each pixel as 0x00RRGGBB."""
        self._surface.flush()
        return np.frombuffer(self._surface.get_data(), np.uint32).reshape(self._size_px[::-1])

    def export_image(self) -> Image.Image:
        return convert_to_image(self.export_pixels())

    def _fill_outside(self, shape: Shape, offset: Point, color: str, opacity: float) -> None:
        """Fill the part of `shape`'s bounds that its copy, moved by `offset`, leaves uncovered."""
        scale = math.hypot(*self._matrix[:2]) * self.pixel_scale
        if abs(offset[0]) * scale < MIN_CRESCENT_WIDTH_PX:
            return
        box = shape.bounds.expand(abs(offset[0]) + 2)
        with self.apply_matrix((1, 0, 0, 1, *offset)):
            self._set_paint(color, box, opacity)
            self._context.rectangle(box.left, box.top, box.width, box.height)
            shape.append_to(self._context)
            self._fill_path(is_even_odd=True)

    def _fill_path(self, *, is_even_odd: bool) -> None:
        rule = cairo.FILL_RULE_EVEN_ODD if is_even_odd else cairo.FILL_RULE_WINDING
        self._context.set_fill_rule(rule)
        self._context.fill()

    def _set_paint(self, paint: Paint, bounds: Box, opacity: float) -> None:
        paint = filter_paint(paint, self._color_filter) if self._color_filter else paint
        self._sync_matrix()
        if isinstance(paint, str):
            self._context.set_source_rgba(*parse_color(paint), opacity)
        else:
            self._context.set_source(create_gradient_pattern(paint, bounds, opacity))

    def _sync_matrix(self) -> None:
        """Calls into Cairo are slow, so it receives the matrix only when something is drawn."""
        self._context.set_matrix(_create_matrix(self._matrix, self.pixel_scale))

    def _get_light_side(self) -> int:
        """Return 1 when the light is on the local +x side, otherwise -1."""
        is_light_on_right = self.light.x >= self.map_to_page(0, 0)[0]
        return 1 if (self._matrix[0] > 0) == is_light_on_right else -1

    def _map_circle(self, x: float, y: float, radius: float) -> Circle:
        return Circle(*self.map_to_page(x, y), radius * math.hypot(*self._matrix[:2]))

    def _is_on_page(self, page_box: Box) -> bool:
        return self.width > 0 and page_box.intersects(self._page_box)

    def _measure_shape(self, shape: Shape, margin: float) -> Box:
        """The mapped box of a rotated shape is too large, so an empty page measures its outline."""
        if self.width > 0 or self._matrix[1] == 0:
            return self.map_box(shape.bounds, margin)
        self._sync_matrix()
        shape.append_to(self._context)
        self._context.identity_matrix()
        extents = self._context.path_extents()
        self._context.new_path()
        box = Box(*(value / self.pixel_scale for value in extents))
        return box.expand(margin * math.hypot(*self._matrix[:2]))

    def _record_shape(self, shape: Shape, margin: float = 0) -> bool:
        """Add the unclipped bounds to `drawn_boxes`; return whether they are on the page."""
        page_box = self._measure_shape(shape, margin).get_intersection(self._clip_box)
        if page_box.width < 0 or page_box.height < 0:
            return False
        self.drawn_boxes.append(page_box)
        return self._is_on_page(page_box)
