"""The picture on a book's cover."""

from engines.scene import Scene, TimeOfDay
from engines.writing.casting import Casting
from engines.writing.scene_specs import FigureSpec
from engines.writing.scenes import MAX_PROP_COUNT, build_figure, get_artwork, list_thing_figures

MAX_COVER_CHARACTER_COUNT = 3
COVER_TIMES: tuple[TimeOfDay, ...] = ("day", "day", "sunset")


def build_cover(casting: Casting, seed: int) -> Scene:
    invented = [c for c in casting.supporting_characters if not c.cast_id]
    ordered = [casting.hero, *filter(None, [casting.friend]), *invented, *casting.characters]
    characters = list({character.key: character for character in ordered}.values())
    specs = [FigureSpec("hero", "wave"), *[FigureSpec("")] * len(characters)]
    figures = [build_figure(c, spec, casting) for c, spec in zip(characters, specs, strict=False)]
    props = [c.prop for c in characters if c.appearance is None]
    props += [get_artwork(casting.thing, "prop"), get_artwork(casting.activity, "prop")]
    thing_figures = list_thing_figures([casting.thing] if casting.thing else [])
    return Scene(
        location=get_artwork(casting.place, "location") or "meadow",
        time_of_day=casting.time_of_day or COVER_TIMES[seed % len(COVER_TIMES)],
        weather=casting.weather or "clear",
        shot="medium",
        characters=(*filter(None, figures), *thing_figures)[:MAX_COVER_CHARACTER_COUNT],
        props=tuple(dict.fromkeys(filter(None, props)))[:MAX_PROP_COUNT],
        vehicle=get_artwork(casting.thing, "vehicle") or get_artwork(casting.vehicle, "vehicle"),
    )
