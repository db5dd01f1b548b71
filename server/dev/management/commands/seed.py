import json
from typing import Any
from uuid import UUID, uuid4

from django.conf import settings
from django.core.management import BaseCommand
from django.db import transaction

from accounts.sign_in import get_or_create_account
from billing.services import redeem_receipt
from books.engine_inputs import load_outline
from books.outlines import create_outline
from books.services import create_book
from cast.services import create_member

TEST_LOGIN_PATH = settings.BASE_DIR.parent / "dev" / "testLogin.json"

# name, role, age, pronouns, appearance note
FAMILY = [
    ("Maya", "child", 4, "she", "Brown skin, two black afro puffs and a yellow raincoat"),
    ("Theo", "child", 7, "he", "Dark skin, a black afro and an orange jumper"),
    ("Grandpa", "grandparent", None, "he", "Brown skin, bald, with a white beard and glasses"),
    ("Biscuit", "pet", None, "she", "A beagle"),
]
# idea, cast with the hero first
STORIES = [
    ("a fox who lost her song", ["Maya", "Biscuit"]),
    ("a trip to the moon", ["Theo", "Maya"]),
    ("a brave little cloud", ["Maya", "Grandpa", "Biscuit"]),
]


class Command(BaseCommand):
    help = "Give a new test login a family, and queue a few books for the worker."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        user, is_new = get_or_create_account(email=json.loads(TEST_LOGIN_PATH.read_text())["email"])
        if not is_new:
            return
        redeem_receipt(
            user_id=user.id, platform="sandbox", product_id="pack_80", receipt=f"sandbox:{uuid4()}"
        )
        id_by_name = create_family(user.id)
        for idea_text, names in STORIES:
            create_story(user.id, idea_text, [id_by_name[name] for name in names])


def create_family(user_id: UUID) -> dict[str, UUID]:
    field_names = ("name", "role", "age", "pronouns", "appearance_note")
    members = [
        create_member(user_id=user_id, fields=dict(zip(field_names, row, strict=True)))[0]
        for row in FAMILY
    ]
    return {member.name: member.id for member in members}


def create_story(user_id: UUID, idea_text: str, cast_ids: list[UUID]) -> None:
    story_request = create_outline(
        user_id=user_id, idea_text=idea_text, child_id=cast_ids[0], cast_ids=cast_ids
    )
    outline = load_outline(story_request)
    create_book(
        user_id=user_id,
        request_id=story_request.id,
        title=outline.title,
        setting=outline.setting,
        characters=outline.characters,
    )
