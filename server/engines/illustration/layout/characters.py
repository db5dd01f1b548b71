"""Builds the figure of one character, with what it holds and what its medium requires."""

from dataclasses import replace
from functools import cache, lru_cache

from engines.appearance import HUMAN_SPECIES
from engines.illustration.contracts import Acting, Grip, Medium, SpeciesInfo
from engines.illustration.creatures.drawing import draw_creature, get_species_info
from engines.illustration.graphics.canvas import Canvas
from engines.illustration.graphics.geometry import Box, Point, clamp
from engines.illustration.graphics.svg_loader import load_artwork
from engines.illustration.graphics.svg_renderer import DrawFunction, DrawOptions, draw_artwork
from engines.illustration.layout import water
from engines.illustration.layout.figure import Figure, Footing, measure_figure
from engines.illustration.people.drawing import draw_person
from engines.illustration.people.rig import get_proportions
from engines.illustration.people.skeleton import Blocking
from engines.illustration.props.drawing import draw_prop, draw_resting_prop, get_prop_info
from engines.scene import SceneCharacter

HELMET_RADIUS = 100
HELMET_MARGIN_RATIO = 1.1
MAX_BOWL_OCCUPANT_SIZE = 340
MAX_CARRIED_WIDTH = 150
MAX_UNCROPPED_WIDTH = 330
FOCUS_MARGIN = 40
MIN_GROUND_PROP_SIZE = 150


def is_person(character: SceneCharacter) -> bool:
    return character.appearance.species == HUMAN_SPECIES


def is_grown_person(character: SceneCharacter) -> bool:
    return is_person(character) and get_proportions(character.appearance.age_group).is_grown


def get_character_info(character: SceneCharacter) -> SpeciesInfo:
    if is_person(character):
        return SpeciesInfo("walk")
    return get_species_info(character.appearance.species)


def get_footing(character: SceneCharacter, medium: Medium) -> Footing:
    """`air` also stands for mid-water, under the sea."""
    info = get_character_info(character)
    is_resting = character.pose in ("sit", "sleep")
    if info.locomotion == "fly":
        return "ground" if is_resting and info.can_land and medium != "water" else "air"
    if medium == "underwater":
        is_diving = is_person(character) and character.pose != "sleep"
        return "air" if is_diving or info.locomotion == "swim" else "ground"
    if info.locomotion == "swim" or (info.locomotion == "amphibious" and medium == "water"):
        return "water"
    return "ground"


def build_character_figure(
    character: SceneCharacter, medium: Medium, *, has_armchair: bool = False
) -> Figure:
    footing = get_footing(character, medium)
    blocking = Blocking("none" if footing == "air" else "armchair" if has_armchair else "ground")
    figure = build_posed_figure(character, medium, blocking)
    if not is_person(character) and figure.bounds.width > MAX_UNCROPPED_WIDTH:
        figure = replace(figure, focus=figure.heads[0].bounds.expand(FOCUS_MARGIN))
    if footing != "water":
        return replace(figure, footing=footing)
    is_small = max(figure.bounds.width, figure.bounds.height) <= MAX_BOWL_OCCUPANT_SIZE
    if medium == "space" or (medium == "land" and is_small):
        return water.put_in_bowl(figure)
    depth = water.get_swimming_depth(figure)
    return water.put_at_waterline(figure, depth, has_pool=medium == "land")


@lru_cache(maxsize=128)
def build_posed_figure(character: SceneCharacter, medium: Medium, blocking: Blocking) -> Figure:
    """A creature ignores `blocking`."""
    info = get_character_info(character)
    has_helmet = medium in ("underwater", "space") and info.breathes_air
    grip: Grip = get_prop_info(character.held_prop).grip if character.held_prop else "none"
    acting = Acting(
        character.pose,
        character.expression,
        draw_held_prop=_bind_prop(character),
        medium=medium,
        grip=grip,
    )

    if character.held_prop:
        width = _measure_held_prop(character.held_prop).width
        blocking = replace(
            blocking, carried_width=width * _get_prop_scale(character, character.held_prop)
        )

    def draw_body(canvas: Canvas, gaze: Point) -> None:
        if is_person(character):
            draw_person(canvas, character.appearance, replace(acting, gaze=gaze), blocking)
        else:
            draw_creature(canvas, character.appearance, replace(acting, gaze=gaze))

    figure = measure_figure(draw_body)
    if has_helmet and figure.heads:
        figure = _add_helmet(figure, medium)
    return replace(figure, holds_prop=character.held_prop is not None)


@cache
def build_prop_figure(prop: str) -> Figure:
    """A small prop is enlarged, so that it is noticed on the ground."""
    bounds = measure_figure(lambda canvas, _gaze: draw_resting_prop(canvas, prop)).bounds
    scale = clamp(MIN_GROUND_PROP_SIZE / max(bounds.width, bounds.height), 1, 1.5)

    def draw(canvas: Canvas, _gaze: Point) -> None:
        with canvas.apply_transform(scale=scale):
            draw_resting_prop(canvas, prop)

    return measure_figure(draw)


@cache
def _measure_held_prop(prop: str) -> Box:
    return measure_figure(lambda canvas, _gaze: draw_prop(canvas, prop)).bounds


def _bind_prop(character: SceneCharacter) -> DrawFunction | None:
    """Return a function that draws the held prop with its grip point at the origin."""
    prop = character.held_prop
    if prop is None:
        return None
    info, scale = get_prop_info(prop), _get_prop_scale(character, prop)

    def draw(canvas: Canvas) -> None:
        x, y = info.grip_point
        with canvas.apply_transform(-x * scale, -y * scale, scale):
            draw_prop(canvas, prop)

    return draw


def _get_prop_scale(character: SceneCharacter, prop: str) -> float:
    """Shrink a prop that a person carries in both hands until it fits under their chin."""
    if get_prop_info(prop).grip != "arms" or not is_person(character):
        return 1
    bounds = _measure_held_prop(prop)
    max_height = get_proportions(character.appearance.age_group).torso * 0.8
    return min(1, max_height / bounds.height, MAX_CARRIED_WIDTH / bounds.width)


def _add_helmet(figure: Figure, medium: Medium) -> Figure:
    x, y, radius = figure.heads[0]

    def draw(canvas: Canvas, gaze: Point) -> None:
        figure.draw(canvas, gaze)
        with canvas.apply_transform(x, y, radius * HELMET_MARGIN_RATIO / HELMET_RADIUS):
            helmet = load_artwork("effects/helmet.svg")
            draw_artwork(canvas, helmet, options=DrawOptions(flags=[medium]))

    return measure_figure(draw)
