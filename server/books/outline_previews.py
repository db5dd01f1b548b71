"""An outline as the app shows it. Its pictures are drawn on request, so they never delay it."""

from dataclasses import asdict
from typing import Any

from django.http import HttpRequest

from books.engine_inputs import build_brief, build_prompt, load_outline
from books.models import MAX_REGENERATION_COUNT, StoryRequest, get_credit_cost
from cast.ages import get_book_length
from cast.previews import build_portrait_url
from common.database import release_connection
from common.engines import get_illustrator, get_writer
from common.signed_urls import build_signed_url

COVER_ROUTE_NAME = "covers"


def describe_outline(request: HttpRequest, story_request: StoryRequest) -> dict[str, Any]:
    """Return the data for `OutlineSerializer`."""
    brief, outline = build_brief(story_request), load_outline(story_request)
    characters = []
    for character in outline.characters:
        appearance = get_writer().get_character_appearance(brief, character)
        characters.append(
            {
                **asdict(character),
                "is_hero": character.cast_id == str(story_request.child_id),
                "portrait_url": build_portrait_url(request, appearance) if appearance else None,
            }
        )
    # The regeneration count gives each proposal its own URL, which clients may cache.
    cover_key = [str(story_request.id), story_request.regeneration_count]
    cover_path = build_signed_url(COVER_ROUTE_NAME, cover_key, "cover.webp")
    return {
        "request_id": story_request.id,
        "title": outline.title,
        "setting": outline.setting,
        "characters": characters,
        "cover_url": request.build_absolute_uri(cover_path),
        **_describe_length(story_request.page_count),
        "length_options": map(
            _describe_length, get_book_length(story_request.target_age).page_counts
        ),
        "remaining_regeneration_count": MAX_REGENERATION_COUNT - story_request.regeneration_count,
    }


def draw_cover_preview(cover_key: tuple[str, int]) -> bytes:
    story_request = StoryRequest.objects.filter(id=cover_key[0], user__deleted_at=None).first()
    if story_request is None:
        raise FileNotFoundError(f"Story request {cover_key[0]} does not exist")
    release_connection()
    story = get_writer().write_story(build_brief(story_request), load_outline(story_request))
    return get_illustrator().draw_cover(build_prompt(story_request, story.cover)).thumbnail


def _describe_length(page_count: int) -> dict[str, int]:
    return {"page_count": page_count, "credit_cost": get_credit_cost(page_count)}
