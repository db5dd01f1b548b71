"""Lays out one scene for each page format."""

import random
from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, replace
from itertools import product

from engines.illustration.contracts import PageFormat, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box
from engines.illustration.layout.figure import Figure, Placement
from engines.illustration.layout.framing import (
    View,
    list_background_views,
    list_cast_views,
    list_sky_views,
)
from engines.illustration.layout.packing import pack_figures
from engines.illustration.layout.scene_resolver import resolve_scene
from engines.illustration.layout.staging import build_figures
from engines.illustration.scenery.drawing import get_location_info, list_landmarks
from engines.scene import Scene


@dataclass(frozen=True)
class PageLayout:
    """`placements` run from back to front, in cast units."""

    stage: Stage
    placements: Sequence[Placement]
    cast_view: View
    background_view: View
    is_mirrored: bool

    def enter_cast_view(self, canvas: Canvas) -> AbstractContextManager[None]:
        view = self.cast_view
        x = self.stage.page_format.width - view.x if self.is_mirrored else view.x
        return canvas.apply_transform(x, view.y, view.scale, is_flipped=self.is_mirrored)

    def list_head_boxes(self) -> list[Box]:
        """Return the box of each head, in page units."""
        boxes = [self.cast_view.map_box(box) for item in self.placements for box in item.head_boxes]
        if not self.is_mirrored:
            return boxes
        width = self.stage.page_format.width
        return [Box(width - box.right, box.top, width - box.left, box.bottom) for box in boxes]


def lay_out_scene(
    scene: Scene, seed: str, page_index: int, page_formats: Sequence[PageFormat]
) -> list[PageLayout]:
    scene = resolve_scene(scene)
    stage = Stage(
        location=scene.location,
        page_format=page_formats[0],
        time_of_day=scene.time_of_day,
        weather=scene.weather,
        shot=scene.shot,
        seed=seed,
        variant=page_index,
        vehicle=scene.vehicle,
        subjects=(*(item.appearance.species for item in scene.characters), *scene.props),
    )
    figures = build_figures(scene, stage)
    return [
        _lay_out_page(scene, replace(stage, page_format=page_format), figures)
        for page_format in page_formats
    ]


def get_landmark_overlap(layout: PageLayout, landmarks: Sequence[Box]) -> float:
    """Return a sum to which each landmark that is fully behind a head adds 1."""
    heads = layout.list_head_boxes()
    return sum(
        head.get_intersection(landmark).area / min(head.area, landmark.area)
        for landmark in map(layout.background_view.map_box, landmarks)
        for head in heads
    )


def _lay_out_page(scene: Scene, stage: Stage, figures: Sequence[Figure]) -> PageLayout:
    page_format, shot = stage.page_format, stage.shot
    generator = random.Random(f"{stage.seed} {stage.variant} {page_format.name}")
    if not figures:
        return PageLayout(stage, [], View(0, 0, 1), View(0, 0, 1), is_mirrored=False)
    walker_count = sum(character.pose == "walk" for character in scene.characters)
    is_travelling = walker_count > len(scene.characters) / 2
    placements = pack_figures(figures, page_format, shot, generator, is_travelling=is_travelling)
    cast_views = list_cast_views(placements, page_format, shot, generator)
    back_feet_y = cast_views[0].y + placements[0].y * cast_views[0].scale
    if _is_in_flight(placements, stage):
        background_views = list_sky_views(page_format, generator)
    else:
        background_views = list_background_views(page_format, shot, back_feet_y, generator)
    # Travellers head towards the next page. Otherwise the cast turns round on every page.
    is_odd_page = (random.Random(stage.seed).getrandbits(1) + stage.variant) % 2 == 1
    is_mirrored = is_odd_page and not is_travelling
    stages = stage, replace(stage, is_flipped=True)
    landmarks = {candidate: list_landmarks(candidate) for candidate in stages}
    layouts = (
        PageLayout(candidate, placements, cast_view, background_view, is_mirrored)
        for candidate, cast_view, background_view in product(stages, cast_views, background_views)
    )
    return min(layouts, key=lambda layout: get_landmark_overlap(layout, landmarks[layout.stage]))


def _is_in_flight(placements: Sequence[Placement], stage: Stage) -> bool:
    location = get_location_info(stage.location)
    has_sky = not location.is_indoors and location.medium != "underwater"
    return has_sky and all(placement.figure.footing == "air" for placement in placements)
