"""The settings on the root element of a species' SVG file, and the colours that they select."""

from typing import cast

from engines.appearance import COAT_COLORS
from engines.illustration.contracts import Locomotion, SpeciesInfo
from engines.illustration.faces import EyeStyle
from engines.illustration.graphics.colors import (
    apply_tone,
    darken_color,
    get_luma,
    lighten_color,
    mix_colors,
)
from engines.illustration.graphics.svg_loader import Artwork, list_artwork_ids, load_artwork

SPECIES_DIRECTORY = "creatures"
DARK_COAT_LUMA = 0.36
DARK_COAT_SHEEN_COLOR = "#9c94b8"
DARK_COAT_SHEEN_RATIO = 0.25


def list_species() -> list[str]:
    return list_artwork_ids(SPECIES_DIRECTORY)


def load_species(species: str) -> Artwork:
    return load_artwork(f"{SPECIES_DIRECTORY}/{species}.svg")


def get_species_info(species: str) -> SpeciesInfo:
    artwork = load_species(species)
    locomotion = cast(Locomotion, artwork.root.attributes["data-locomotion"])
    return SpeciesInfo(
        locomotion,
        breathes_air="breathes-air" in artwork.root.classes,
        can_land="stays-airborne" not in artwork.root.classes,
    )


def build_palette(artwork: Artwork, coat_color: str | None) -> dict[str, str]:
    """Return the colour of each token. Tokens in `data-coat-tones` are tones of `coat_color`."""
    if coat_color is None:
        return dict(artwork.colors)
    coat = COAT_COLORS[coat_color]
    if is_dark_color(coat):
        # Without the sheen, a black coat has the luma of a night sky.
        coat = mix_colors(coat, DARK_COAT_SHEEN_COLOR, DARK_COAT_SHEEN_RATIO)
    entries = (entry.split(":") for entry in artwork.root.attributes["data-coat-tones"].split())
    return {**artwork.colors, **{token: apply_tone(coat, float(tone)) for token, tone in entries}}


def is_dark_color(color: str) -> bool:
    return get_luma(color) < DARK_COAT_LUMA


def build_eye_style(artwork: Artwork, palette: dict[str, str], is_frowning: bool) -> EyeStyle:
    """Eyes on a dark `data-eye-background` token get a sclera and pale lines."""
    root = artwork.root
    background = palette[root.attributes.get("data-eye-background", "coat")]
    is_dark = is_dark_color(background)
    line_color = lighten_color(background, 0.7) if is_dark else EyeStyle.line_color
    eyebrow_color = lighten_color(background, 0.4) if is_dark else darken_color(background, 0.85)
    return EyeStyle(
        spacing=root.get_number("data-eye-spacing"),
        has_sclera=is_dark or "sclera" in root.classes,
        has_lashes="lashes" in root.classes,
        line_color=line_color,
        eyebrow_color=eyebrow_color if is_frowning or "eyebrows" in root.classes else None,
    )
