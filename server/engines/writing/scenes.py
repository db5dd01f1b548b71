"""The picture for each finished page."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace

from engines.appearance import Appearance
from engines.scene import MAX_SCENE_CHARACTER_COUNT, Scene, SceneCharacter, Shot
from engines.writing.casting import Casting, get_kind
from engines.writing.characters import Character
from engines.writing.drafts import Draft
from engines.writing.lexicon import CHARACTERS
from engines.writing.parsing.idea import Subject
from engines.writing.scene_specs import FigureSpec

MAX_PROP_COUNT = 3
MAX_CLOSE_SHOT_CHARACTER_COUNT = 3
ALTERNATIVE_SHOTS: dict[Shot, Shot] = {"wide": "medium", "medium": "wide", "close": "medium"}
RIDING_WORDS = "in|on|into|aboard|rode|sailed|steered|drove|flew"
READER_ROLES = frozenset({"parent", "grandparent"})
READER_SPEC = FigureSpec("grownup", "sit", "content", "book")
PET_SPEC = FigureSpec("pet", "sleep", "sleepy")
TEDDY = SceneCharacter(Appearance(species="teddy"), "sit", "content")
SHARED_POSES = frozenset({"walk", "sit", "cheer", "wave"})


def get_artwork(subject: Subject | None, column: str) -> str | None:
    return getattr(subject.entry, column, None) or None if subject else None


def resolve_prop(prop: str | None, casting: Casting) -> str | None:
    slots = {"thing": casting.thing, "activity": casting.activity}
    return get_artwork(slots[prop], "prop") if prop in slots else prop


def build_figure(character: Character, spec: FigureSpec, casting: Casting) -> SceneCharacter | None:
    if character.appearance is None:
        return None
    held_prop = resolve_prop(spec.held_prop, casting) or character.prop
    pose = "stand" if spec.pose == "hold" and held_prop is None else spec.pose
    return SceneCharacter(character.appearance, pose, spec.expression, held_prop, character.cast_id)


def list_thing_figures(things: Sequence[Subject]) -> list[SceneCharacter]:
    """A bus or a teddy has no prop, but it has a character's artwork."""
    species = [
        CHARACTERS[thing.noun].artwork
        for thing in things
        if thing.noun in CHARACTERS and not get_artwork(thing, "vehicle")
    ]
    return [SceneCharacter(Appearance(species=name)) for name in dict.fromkeys(species) if name]


def list_page_characters(
    draft: Draft, introduced_keys: set[str]
) -> dict[str, tuple[Character, FigureSpec]]:
    """Return the characters on the page by key, most important first."""
    specs = draft.source.page.scene.figures
    characters = {
        draft.roles[spec.role].key: (draft.roles[spec.role], spec)
        for spec in specs
        if spec.role in draft.roles
    }
    lead = specs[0] if specs else FigureSpec("hero")
    is_bedtime = draft.source.page.scene.vehicle == "bed" and lead.pose == "sleep"
    expression = lead.expression if lead.expression not in {"sad", "sleepy"} else "content"
    bystander = FigureSpec("", lead.pose if lead.pose in SHARED_POSES else "stand", expression)
    supporting = draft.source.casting.supporting_characters
    others = [] if is_bedtime else [*draft.figures, *filter(draft.mentions_character, supporting)]
    if any(spec.role == "all" for spec in specs):
        others += [c for c in supporting if c.cast_id or c.key in introduced_keys]
    for character in others:
        characters.setdefault(character.key, (character, bystander))
    return characters


def is_ridden(thing: Subject, text: str) -> bool:
    pattern = rf"\b(?:{RIDING_WORDS}) (?:\w+ ){{1,3}}{re.escape(thing.text)}"
    return bool(get_artwork(thing, "vehicle") and re.search(pattern, text))


def choose_vehicle(draft: Draft) -> str | None:
    """Return what the plot names, else what the text rides, else the idea's own on a journey."""
    spec, casting = draft.source.page.scene, draft.source.casting
    if spec.vehicle:
        return get_artwork(casting.thing, "vehicle") if spec.vehicle == "thing" else spec.vehicle
    text = draft.render_text()
    things = filter(None, (*draft.things, casting.thing, casting.vehicle))
    ridden_thing = next((thing for thing in things if is_ridden(thing, text)), None)
    is_walking = any(figure.role == "hero" and figure.pose == "walk" for figure in spec.figures)
    is_afloat = get_kind(casting.place) in {"sea", "underwater"} and spec.shot == "wide"
    is_journey = spec.location == "place" and (is_walking or is_afloat)
    return get_artwork(ridden_thing or (casting.vehicle if is_journey else None), "vehicle")


def list_bedside_figures(casting: Casting) -> list[SceneCharacter]:
    """Return the family's pet and a grown-up with a book, or else a teddy."""
    family = [other for other in casting.supporting_characters if other.cast_id]
    pets = [build_figure(c, PET_SPEC, casting) for c in family if c.role == "pet"]
    readers = [build_figure(c, READER_SPEC, casting) for c in family if c.role in READER_ROLES]
    figures = list(filter(None, (*pets[:1], *readers[:1])))
    return figures or [TEDDY] * ("teddy" not in casting.excluded_words)


def build_scene(draft: Draft, characters: Collection[tuple[Character, FigureSpec]]) -> Scene:
    spec, casting = draft.source.page.scene, draft.source.casting
    figures = [build_figure(character, figure, casting) for character, figure in characters]
    is_thing_shown = "thing" in (*spec.props, spec.vehicle, *(f.held_prop for f in spec.figures))
    things = [*draft.things, *([casting.thing] if casting.thing and is_thing_shown else [])]
    drawn = [*filter(None, figures), *list_thing_figures(things)][:MAX_SCENE_CHARACTER_COUNT]
    props = [character.prop for character, _ in characters if character.appearance is None]
    props += [resolve_prop(prop, casting) for prop in spec.props]
    props += [get_artwork(thing, "prop") or get_artwork(thing, "vehicle") for thing in things]
    vehicle = choose_vehicle(draft)
    used_props = {vehicle, *(figure.held_prop for figure in drawn)}
    is_crowded = spec.shot == "close" and len(drawn) > MAX_CLOSE_SHOT_CHARACTER_COUNT
    is_at_place = spec.location == "place"
    is_time_free = spec.time_of_day == "day" or casting.time_of_day == "night"
    time_of_day = casting.time_of_day if casting.time_of_day and is_time_free else spec.time_of_day
    weather = casting.weather if casting.weather and spec.weather == "clear" else spec.weather
    story_location = get_artwork(casting.place, "location") or "meadow"
    return Scene(
        location=story_location if is_at_place else spec.location,
        time_of_day=time_of_day if is_at_place else spec.time_of_day,
        shot="medium" if is_crowded else spec.shot,
        characters=tuple(drawn),
        props=tuple(p for p in dict.fromkeys(props) if p and p not in used_props)[:MAX_PROP_COUNT],
        weather=weather if is_at_place else spec.weather,
        vehicle=vehicle,
    )


def build_scenes(drafts: Sequence[Draft]) -> list[Scene]:
    """No scene repeats the previous shot, or shows an invented character before the text does."""
    scenes: list[Scene] = []
    introduced_keys: set[str] = set()
    for draft in drafts:
        characters = list_page_characters(draft, introduced_keys)
        introduced_keys.update(characters)
        scene = build_scene(draft, characters.values())
        is_repeat = bool(scenes) and scenes[-1].shot == scene.shot
        scenes.append(replace(scene, shot=ALTERNATIVE_SHOTS[scene.shot]) if is_repeat else scene)
    if len(scenes[-1].characters) == 1:
        figures = (*scenes[-1].characters, *list_bedside_figures(drafts[-1].source.casting))
        scenes[-1] = replace(scenes[-1], characters=figures)
    return scenes
