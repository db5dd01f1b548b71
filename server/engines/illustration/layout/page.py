"""Lays out one scene for each page format."""

import random
from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, replace

from engines.illustration.contracts import PageFormat, Stage
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.layout.figure import Figure, Placement
from engines.illustration.layout.framing import View, frame_background, frame_cast, frame_sky
from engines.illustration.layout.packing import pack_figures
from engines.illustration.layout.scene_resolver import resolve_scene
from engines.illustration.layout.staging import build_figures
from engines.illustration.scenery.drawing import get_location_info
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


def _lay_out_page(scene: Scene, stage: Stage, figures: Sequence[Figure]) -> PageLayout:
    page_format, shot = stage.page_format, stage.shot
    generator = random.Random(f"{stage.seed} {stage.variant} {page_format.name}")
    if not figures:
        return PageLayout(stage, [], View(0, 0, 1), View(0, 0, 1), is_mirrored=False)
    is_travelling = 2 * sum(item.pose == "walk" for item in scene.characters) > len(
        scene.characters
    )
    placements = pack_figures(figures, page_format, shot, generator, is_travelling=is_travelling)
    cast_view = frame_cast(placements, page_format, shot, generator)
    back_feet_y = cast_view.y + placements[0].y * cast_view.scale
    if _is_in_flight(placements, stage):
        background_view = frame_sky(page_format, generator)
    else:
        background_view = frame_background(page_format, shot, back_feet_y, generator)
    # Travellers head towards the next page. Otherwise the cast turns round on every page.
    is_odd_page = (random.Random(stage.seed).getrandbits(1) + stage.variant) % 2 == 1
    is_mirrored = is_odd_page and not is_travelling
    return PageLayout(stage, placements, cast_view, background_view, is_mirrored)


def _is_in_flight(placements: Sequence[Placement], stage: Stage) -> bool:
    location = get_location_info(stage.location)
    has_sky = not location.is_indoors and location.medium != "underwater"
    return has_sky and all(placement.figure.footing == "air" for placement in placements)
