"""Conversion of stored story requests to the engines' dataclasses."""

from contextlib import suppress
from dataclasses import dataclass
from typing import Any

import cattrs

from books.models import StoryRequest
from cast.models import CastMember
from common.storage import read_file
from engines.illustration.interface import CastReference, IllustrationPrompt
from engines.scene import Scene
from engines.writing.interface import CastProfile, Outline, StoryBrief


@dataclass(frozen=True)
class CastSnapshot:
    """A member as a book knows them, unaffected by later edits or deletion."""

    profile: CastProfile
    appearance_note: str
    portrait_path: str | None


def take_snapshot(member: CastMember) -> dict[str, Any]:
    """Return `member` as the JSON form of a `CastSnapshot`."""
    return {
        "profile": {
            "id": str(member.id),
            "name": member.name,
            "role": member.role,
            "pronouns": member.pronouns,
            "age": member.age,
            "appearance": cattrs.unstructure(member.appearance),
        },
        "appearance_note": member.appearance_note,
        "portrait_path": member.portrait_path,
    }


def load_cast(story_request: StoryRequest) -> list[CastSnapshot]:
    return cattrs.structure(story_request.cast, list[CastSnapshot])


def load_outline(story_request: StoryRequest) -> Outline:
    return cattrs.structure(story_request.outline, Outline)


def get_cast_names(story_request: StoryRequest) -> list[str]:
    return [member.profile.name for member in load_cast(story_request)]


def build_brief(story_request: StoryRequest, *, attempt_number: int = 1) -> StoryBrief:
    return StoryBrief(
        request_id=str(story_request.id),
        idea_text=story_request.idea_text,
        cast=tuple(member.profile for member in load_cast(story_request)),
        target_age=story_request.target_age,
        page_count=story_request.page_count,
        regeneration_count=story_request.regeneration_count,
        attempt_number=attempt_number,
        recent_plot_ids=tuple(story_request.recent_plot_ids),
    )


def build_prompt(
    story_request: StoryRequest, scene: Scene, *, page_index: int = 0
) -> IllustrationPrompt:
    cast_ids = {character.cast_id for character in scene.characters}
    references = tuple(
        CastReference(
            cast_id=member.profile.id,
            appearance=member.profile.appearance,
            appearance_note=member.appearance_note,
            portrait=_read_portrait(member),
        )
        for member in load_cast(story_request)
        if member.profile.id in cast_ids
    )
    seed = f"{story_request.id}:{story_request.regeneration_count}"
    return IllustrationPrompt(scene, seed, page_index, references)


def _read_portrait(member: CastSnapshot) -> bytes | None:
    # The file is gone if the member was redrawn or deleted after the snapshot.
    with suppress(FileNotFoundError):
        if member.portrait_path:
            return read_file(member.portrait_path)
    return None
