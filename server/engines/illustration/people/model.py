"""Resolves an `Appearance` to the artwork, colours and facial traits that draw it."""

import random
from dataclasses import dataclass
from functools import lru_cache

from engines.appearance import HAIR_COLORS, OUTFIT_COLORS, SKIN_TONES, Appearance
from engines.illustration.graphics.colors import darken_color, get_luma, mix_colors
from engines.illustration.graphics.svg_loader import Artwork, load_artwork
from engines.illustration.graphics.svg_renderer import DrawOptions
from engines.illustration.people.rig import Proportions, get_color_scheme, get_proportions

FACE_SHAPES = ("round", "oval", "heart", "square")
NOSE_SHAPES = ("button", "broad", "soft")
DARK_HAIR_LUMA = 0.3


@dataclass(frozen=True)
class PersonModel:
    appearance: Appearance
    proportions: Proportions
    hair: Artwork
    outfit: Artwork
    colors: dict[str, str]
    flags: frozenset[str]
    face_shape: str
    nose_shape: str
    eye_spacing: float

    @property
    def draw_options(self) -> DrawOptions:
        return DrawOptions(self.colors, self.flags)

    def has_hair_attribute(self, name: str) -> bool:
        return f"data-{name}" in self.hair.root.attributes

    def get_outfit_attribute(self, name: str, default: str = "") -> str:
        return self.outfit.root.attributes.get(f"data-{name}", default)


@lru_cache(maxsize=256)
def build_person_model(appearance: Appearance) -> PersonModel:
    proportions = get_proportions(appearance.age_group)
    # The seed omits clothes and accessories, so a change of outfit keeps the face.
    generator = random.Random(
        f"{appearance.skin_tone} {appearance.hair_style} {appearance.hair_color}"
    )
    face_shape, nose_shape = generator.choice(FACE_SHAPES), generator.choice(NOSE_SHAPES)
    flags = {
        appearance.age_group: True,
        "grown": proportions.is_grown,
        "freckles": appearance.has_freckles,
    }
    return PersonModel(
        appearance=appearance,
        proportions=proportions,
        hair=load_artwork(f"people/hair/{appearance.hair_style}.svg"),
        outfit=load_artwork(f"people/outfits/{appearance.outfit}.svg"),
        colors=_build_colors(appearance),
        flags=frozenset(flag for flag, is_set in flags.items() if is_set),
        face_shape="round" if appearance.age_group in ("baby", "toddler") else face_shape,
        nose_shape=nose_shape,
        eye_spacing=generator.uniform(37.5, 41.5),
    )


def _build_colors(appearance: Appearance) -> dict[str, str]:
    skin, hair = SKIN_TONES[appearance.skin_tone], HAIR_COLORS[appearance.hair_color]
    is_hair_dark = get_luma(hair) < DARK_HAIR_LUMA
    is_hair_grey = appearance.hair_color in ("grey", "white")
    eyebrow = mix_colors(darken_color(hair, 0.45), "#24121e", 0.7 if get_luma(skin) < 0.5 else 0.3)
    return get_color_scheme(appearance.outfit_color) | {
        "skin": skin,
        "nose": mix_colors(darken_color(skin, 0.38), "#d8503c", 0.14),
        "hair": hair,
        "sheen": mix_colors(hair, *(("#c898a0", 0.36) if is_hair_dark else ("#fff0d0", 0.4))),
        "eyebrow": hair if is_hair_grey and get_luma(skin) < 0.6 else eyebrow,
        "outfit": OUTFIT_COLORS[appearance.outfit_color],
        "frame": "#f0c060" if get_luma(skin) < 0.5 else "#a8384c",
    }
