"""One contact sheet for each kind of artwork."""

import io
from collections.abc import Callable, Sequence
from dataclasses import replace
from functools import partial
from itertools import cycle, product
from typing import get_args

from PIL import Image

from dev.contact_sheets.family import DOG, FINN, GRANDPA, MAYA, MUM
from dev.contact_sheets.grid import build_sheet, render_drawing
from engines.appearance import (
    COSTUMES,
    HAIR_COLORS,
    HAIR_STYLES,
    OUTFIT_COLORS,
    OUTFITS,
    SKIN_TONES,
    AgeGroup,
    Appearance,
)
from engines.illustration.contracts import LANDSCAPE, Acting
from engines.illustration.creatures.drawing import draw_creature, list_species
from engines.illustration.illustrator import VectorIllustrator
from engines.illustration.layout.page import lay_out_scene
from engines.illustration.page_renderer import render_page
from engines.illustration.people.drawing import draw_person
from engines.illustration.props.drawing import draw_prop, list_props
from engines.illustration.scenery.drawing import list_locations
from engines.illustration.vehicles.drawing import list_vehicles
from engines.scene import Expression, Pose, Scene, SceneCharacter, TimeOfDay

PORTRAIT_SIZE_PX = 256
PAGE_PIXEL_SCALE = 0.4


def render_people_sheet() -> Image.Image:
    options = zip(cycle(OUTFITS), cycle(OUTFIT_COLORS), cycle(HAIR_STYLES), cycle(SKIN_TONES))
    cells = []
    for (age_group, pose), (outfit, outfit_color, hair_style, skin_tone) in zip(
        product(get_args(AgeGroup), get_args(Pose)), options, strict=False
    ):
        appearance = Appearance(
            age_group=age_group,
            skin_tone=skin_tone,
            hair_style=hair_style,
            outfit=outfit,
            outfit_color=outfit_color,
            has_wheelchair=pose == "point" and age_group in ("child", "elder"),
        )
        draw = partial(draw_person, appearance=appearance, acting=Acting(pose))
        cells.append((f"{age_group} {pose}", render_drawing(draw)))
    return build_sheet(cells, len(get_args(Pose)))


def render_outfits_sheet() -> Image.Image:
    cells = [
        (
            name,
            render_drawing(
                partial(draw_person, appearance=replace(person, outfit=name), acting=Acting("wave"))
            ),
        )
        for name in OUTFITS + COSTUMES
        for person in (FINN, MUM)
    ]
    return build_sheet(cells, 8)


def render_portraits_sheet() -> Image.Image:
    portraits: list[tuple[str, Appearance, Expression]] = [
        *((name, replace(MAYA, skin_tone=name), "happy") for name in SKIN_TONES),
        *((name, replace(MUM, hair_color=name), "content") for name in HAIR_COLORS),
        *((name, GRANDPA, name) for name in get_args(Expression)),
        *((name, replace(FINN, hair_style=name), "happy") for name in HAIR_STYLES),
    ]
    return _build_portraits_sheet(portraits, 8)


def render_creature_portraits_sheet() -> Image.Image:
    return _build_portraits_sheet(
        [(name, Appearance(name), "happy") for name in list_species()], 12
    )


def render_creatures_sheet() -> Image.Image:
    cells = [
        (name, render_drawing(partial(draw_creature, appearance=Appearance(name), acting=Acting())))
        for name in list_species()
    ]
    return build_sheet(cells, 10)


def render_props_sheet() -> Image.Image:
    cells = [(name, render_drawing(partial(draw_prop, prop=name))) for name in list_props()]
    return build_sheet(cells, 10)


def render_vehicles_sheet() -> Image.Image:
    riders = (SceneCharacter(MAYA, "wave"), SceneCharacter(GRANDPA), SceneCharacter(DOG, "sit"))
    cells = [
        (name, _render_scene(Scene("meadow", "day", "wide", riders, vehicle=name), index))
        for index, name in enumerate(list_vehicles())
    ]
    return build_sheet(cells, 3)


def render_locations_sheet() -> Image.Image:
    cast = (SceneCharacter(MAYA, "wave"), SceneCharacter(DOG, "sit"))
    cells = [
        (f"{name} {time_of_day}", _render_scene(Scene(name, time_of_day, "wide", cast), index))
        for name in list_locations()
        for index, time_of_day in enumerate(get_args(TimeOfDay))
    ]
    return build_sheet(cells, 6, width_px=3000)


def _build_portraits_sheet(
    portraits: Sequence[tuple[str, Appearance, Expression]], column_count: int
) -> Image.Image:
    illustrator = VectorIllustrator()
    cells = [
        (
            label,
            Image.open(
                io.BytesIO(illustrator.draw_portrait(appearance, PORTRAIT_SIZE_PX, expression))
            ),
        )
        for label, appearance, expression in portraits
    ]
    return build_sheet(cells, column_count)


def _render_scene(scene: Scene, page_index: int) -> Image.Image:
    [layout] = lay_out_scene(scene, "contact sheet", page_index, [LANDSCAPE])
    return render_page(layout, PAGE_PIXEL_SCALE).export_image()


SHEET_RENDERERS: dict[str, Callable[[], Image.Image]] = {
    "people": render_people_sheet,
    "outfits": render_outfits_sheet,
    "portraits": render_portraits_sheet,
    "creatures": render_creatures_sheet,
    "creature-portraits": render_creature_portraits_sheet,
    "props": render_props_sheet,
    "vehicles": render_vehicles_sheet,
    "locations": render_locations_sheet,
}
