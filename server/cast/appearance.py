"""A member's appearance: the choices that a parent has, and what the photo and note imply."""

from collections.abc import Collection
from dataclasses import asdict, replace

from cast.models import CastMember, Pronouns, Role
from common.engines import get_appearance_analyzer
from engines import appearance as options
from engines.appearance import AgeGroup, Appearance
from engines.appearance_analysis.interface import AppearanceRequest

PERSON_CHOICES: dict[str, Collection[str]] = {
    "skin_tone": options.SKIN_TONES,
    "hair_style": options.HAIR_STYLES,
    "hair_color": options.HAIR_COLORS,
    "outfit": options.OUTFITS,
    "outfit_color": options.OUTFIT_COLORS,
}
PET_CHOICES: dict[str, Collection[str]] = {
    "species": options.PET_SPECIES,
    "coat_color": options.COAT_COLORS,
}
AGE_GROUP_BY_AGES: dict[range, AgeGroup] = {
    range(2): "baby",
    range(2, 4): "toddler",
    range(4, 12): "child",
    range(12, 18): "teen",
}
DEFAULT_HAIR_STYLES: dict[str, str] = {
    Pronouns.SHE: "bob",
    Pronouns.HE: "short",
    Pronouns.THEY: "curls",
}


def get_appearance_choices(member: CastMember) -> dict[str, Collection[str]]:
    return PET_CHOICES if member.role == Role.PET else PERSON_CHOICES


def derive_appearance(member: CastMember, *, photo: bytes | None) -> None:
    """Set `derived_appearance` and `is_face_missing` on `member` without saving it."""
    defaults = replace(_get_defaults(member), **member.retained_appearance)
    request = AppearanceRequest(defaults, member.appearance_note, photo)
    result = get_appearance_analyzer().derive_appearance(request)
    member.derived_appearance = asdict(result.appearance)
    member.is_face_missing = result.is_face_missing


def get_photo_colors(member: CastMember) -> dict[str, str | None]:
    """Return the fields of `derived_appearance` that a photo can determine."""
    names = ("coat_color",) if member.role == Role.PET else ("skin_tone", "hair_color")
    return {name: member.derived_appearance[name] for name in names}


def _get_defaults(member: CastMember) -> Appearance:
    if member.role == Role.PET:
        return Appearance(species="dog")
    is_grandparent = member.role == Role.GRANDPARENT
    return Appearance(
        age_group="elder" if is_grandparent else _get_age_group(member.age),
        hair_style=DEFAULT_HAIR_STYLES[member.pronouns],
        hair_color="grey" if is_grandparent else "brown",
        outfit="cardigan" if is_grandparent else "jumper",
        outfit_color=member.default_outfit_color,
    )


def _get_age_group(age: int | None) -> AgeGroup:
    return next((group for ages, group in AGE_GROUP_BY_AGES.items() if age in ages), "adult")
