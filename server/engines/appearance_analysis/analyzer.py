"""Combines a cast member's defaults, photo and note, in increasing order of precedence."""

from dataclasses import replace
from io import BytesIO

from PIL import Image

from engines.appearance import HUMAN_SPECIES
from engines.appearance_analysis.colors import (
    classify_coat_color,
    classify_hair_color,
    classify_skin_tone,
    has_skin_color,
)
from engines.appearance_analysis.face import detect_face
from engines.appearance_analysis.interface import AppearanceRequest, AppearanceResult
from engines.appearance_analysis.lighting import normalize_lighting
from engines.appearance_analysis.note import (
    extract_person_traits,
    extract_pet_traits,
    find_breed_color,
)


class PhotoAndNoteAnalyzer:
    def derive_appearance(self, request: AppearanceRequest) -> AppearanceResult:
        photo = Image.open(BytesIO(request.photo)).convert("RGB") if request.photo else None
        if request.defaults.species == HUMAN_SPECIES:
            return _derive_person_appearance(request, photo)
        return _derive_pet_appearance(request, photo)


def _derive_person_appearance(
    request: AppearanceRequest, photo: Image.Image | None
) -> AppearanceResult:
    appearance = request.defaults
    face = detect_face(normalize_lighting(photo)) if photo else None
    if face and has_skin_color(face):
        appearance = replace(
            appearance,
            skin_tone=classify_skin_tone(face),
            hair_color=classify_hair_color(face) or appearance.hair_color,
        )
    return AppearanceResult(
        replace(appearance, **extract_person_traits(request.note)),
        is_face_missing=photo is not None and face is None,
    )


def _derive_pet_appearance(
    request: AppearanceRequest, photo: Image.Image | None
) -> AppearanceResult:
    traits = extract_pet_traits(request.note, request.defaults.species)
    if photo:
        coat_color: str | None = classify_coat_color(photo, traits["species"])
    else:
        breed_color = find_breed_color(request.note, traits["species"])
        coat_color = request.defaults.coat_color or breed_color
    appearance = replace(request.defaults, coat_color=coat_color or request.defaults.coat_color)
    return AppearanceResult(replace(appearance, **traits))
