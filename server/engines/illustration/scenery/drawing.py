"""Draws a location behind the cast, and its framing foliage and weather in front of it."""

import random
from collections.abc import Iterator
from contextlib import AbstractContextManager
from functools import cache, partial

from engines.illustration.contracts import LocationInfo, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box
from engines.illustration.graphics.paints import Light
from engines.illustration.graphics.svg_renderer import DrawOptions, draw_artwork
from engines.illustration.scenery.arrangement import Instance, arrange_layer, get_page_x
from engines.illustration.scenery.locations import LOCATION_DIRECTORY, Layer, load_location
from engines.illustration.scenery.pieces import get_piece_landmarks, load_piece, measure_piece
from engines.illustration.scenery.terrain import draw_terrain, get_ridge_offset
from engines.illustration.scenery.views import select_view
from engines.illustration.vehicles.drawing import select_vehicle_colors

FOREGROUND_SCALE_FACTORS = (1, 0.8, 0.6)
FACE_MARGIN = 12


def list_locations() -> list[str]:
    return sorted(path.stem for path in LOCATION_DIRECTORY.glob("*.toml"))


def get_location_info(location_id: str) -> LocationInfo:
    location = load_location(location_id)
    return LocationInfo(location.medium, location.is_indoors)


def draw_background(canvas: Canvas, stage: Stage) -> Light:
    painter = _Painter(canvas, stage)
    canvas.light = painter.get_light()
    painter.draw_layers(is_foreground=False)
    return canvas.light


def draw_foreground(canvas: Canvas, stage: Stage) -> None:
    """A piece that would cover one of `canvas.faces` is drawn smaller or left out."""
    _Painter(canvas, stage).draw_layers(is_foreground=True)


def list_landmarks(stage: Stage) -> list[Box]:
    """Return the background's landmarks, in page units."""
    return _Painter(Canvas(0, 0), stage).list_landmarks()


class _Painter:
    def __init__(self, canvas: Canvas, stage: Stage) -> None:
        self.canvas, self.stage, self.view = canvas, stage, select_view(stage)
        # The bed in a bedroom has the same quilt as the one that the cast sleeps in.
        self.quilt_colors = select_vehicle_colors("bed", stage.seed)

    def get_light(self) -> Light:
        palette, light_x = self.view.palette, self.view.composition.light_x
        return Light(
            x=get_page_x(self.stage.page_format, -light_x if self.view.is_mirrored else light_x),
            rim_color=palette.rim_color,
            rim_opacity=palette.rim_opacity,
            shadow_color=palette.shadow_color,
            ambient_color=palette.ambient_color,
        )

    def draw_layers(self, *, is_foreground: bool) -> None:
        with self._apply_mirroring():
            for layer, seed in self._iterate_layers(is_foreground=is_foreground):
                self._draw_layer(layer, seed)

    def list_landmarks(self) -> list[Box]:
        with self._apply_mirroring():
            return [
                self._map_box(instance, box)
                for layer, seed in self._iterate_layers(is_foreground=False)
                if any(map(get_piece_landmarks, layer.pieces))
                for instance in self._arrange_layer(layer, seed)
                for box in get_piece_landmarks(instance.piece)
            ]

    def _iterate_layers(self, *, is_foreground: bool) -> Iterator[tuple[Layer, str]]:
        """Yield each layer with its random seed."""
        for index, layer in enumerate(self.view.composition.layers):
            if layer.is_foreground == is_foreground:
                yield layer, f"{self.stage.seed}:{self.stage.variant}:{index}"

    def _arrange_layer(self, layer: Layer, seed: str) -> Iterator[Instance]:
        page_format, terrain = self.stage.page_format, layer.terrain
        for instance in arrange_layer(layer, page_format, self.view.flags, random.Random(seed)):
            offset_y = get_ridge_offset(terrain, page_format, instance.x) if terrain else 0
            yield instance._replace(y=instance.y + offset_y)

    def _draw_layer(self, layer: Layer, seed: str) -> None:
        if terrain := layer.terrain:
            colors = [self._get_terrain_color(color, layer.haze) for color in terrain.colors]
            draw_terrain(self.canvas, terrain, self.stage.page_format, colors, random.Random(seed))
        color_filter = cache(partial(self.view.palette.grade_piece_color, haze=layer.haze))
        with self.canvas.use_color_filter(color_filter):
            for instance in self._arrange_layer(layer, seed):
                if layer.is_foreground:
                    self._draw_clear_of_faces(instance)
                else:
                    self._draw_instance(instance)

    def _get_terrain_color(self, name: str, haze: float) -> str:
        """`name` is a palette swatch, a colour of the scheme or a `#rrggbb` daylight colour."""
        if name in self.view.palette.swatches:
            return self.view.palette.swatches[name]
        color = self.view.color_scheme.get(name, name)
        return self.view.palette.grade_terrain_color(color, haze)

    def _draw_clear_of_faces(self, instance: Instance) -> None:
        for factor in FOREGROUND_SCALE_FACTORS:
            scaled_instance = instance._replace(scale=instance.scale * factor)
            if not self._covers_face(scaled_instance):
                self._draw_instance(scaled_instance)
                return

    def _covers_face(self, instance: Instance) -> bool:
        bounds = self._map_box(instance, measure_piece(instance.piece, self.view.flags))
        area = bounds.expand(FACE_MARGIN)
        return any(face.intersects(area) for face in self.canvas.faces)

    def _map_box(self, instance: Instance, box: Box) -> Box:
        with self._apply_instance_transform(instance):
            return self.canvas.map_box(box)

    def _draw_instance(self, instance: Instance) -> None:
        colors = {**self.view.palette.swatches, **self.quilt_colors}
        if instance.color:
            colors["main"] = self.view.color_scheme.get(instance.color, instance.color)
        options = DrawOptions(colors=colors, flags=self.view.flags)
        with self._apply_instance_transform(instance):
            draw_artwork(self.canvas, load_piece(instance.piece), options=options)

    def _apply_mirroring(self) -> AbstractContextManager[None]:
        offset_x = self.stage.page_format.width if self.view.is_mirrored else 0
        return self.canvas.apply_transform(offset_x, is_flipped=self.view.is_mirrored)

    def _apply_instance_transform(self, instance: Instance) -> AbstractContextManager[None]:
        return self.canvas.apply_transform(
            instance.x, instance.y, instance.scale, instance.degrees, is_flipped=instance.is_flipped
        )
