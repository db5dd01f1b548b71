"""Small portraits that are drawn when their URL is requested and are never stored."""

from dataclasses import asdict, dataclass, replace
from functools import lru_cache
from typing import Any

from django.http import HttpRequest

from cast.appearance import get_appearance_choices
from cast.models import CastMember
from common.engines import get_illustrator
from common.signed_urls import build_signed_url
from engines.appearance import Appearance

PORTRAIT_ROUTE_NAME = "portraits"
PREVIEW_SIZE_PX = 192


@dataclass(frozen=True)
class AppearanceChoice:
    """A swatch: either a `color`, or a portrait of the member with `value` applied."""

    value: str
    color: str | None = None
    preview_url: str | None = None


def list_appearance_options(
    request: HttpRequest, member: CastMember
) -> dict[str, list[AppearanceChoice]]:
    def build_choice(field: str, value: Any) -> AppearanceChoice:
        preview_url = build_portrait_url(request, replace(member.appearance, **{field: value}))
        return AppearanceChoice(value, preview_url=preview_url)

    return {
        field: [
            AppearanceChoice(value, color=values[value])
            if isinstance(values, dict)
            else build_choice(field, value)
            for value in values
        ]
        for field, values in get_appearance_choices(member).items()
    }


def build_portrait_url(request: HttpRequest, appearance: Appearance) -> str:
    path = build_signed_url(PORTRAIT_ROUTE_NAME, asdict(appearance), "portrait.webp")
    return request.build_absolute_uri(path)


def draw_portrait_preview(appearance_fields: dict[str, Any]) -> bytes:
    return _draw_cached_preview(Appearance(**appearance_fields))


@lru_cache(maxsize=1024)
def _draw_cached_preview(appearance: Appearance) -> bytes:
    return get_illustrator().draw_portrait(appearance, PREVIEW_SIZE_PX)
