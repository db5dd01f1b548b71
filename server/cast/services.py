"""Changes to an account's cast."""

from typing import IO, Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from cast.ages import HERO_AGES, SIBLING_AGES
from cast.appearance import PET_CHOICES, derive_appearance, get_photo_colors
from cast.errors import CastLimitError
from cast.models import CastMember, PortraitStatus, Role
from cast.photos import normalize_photo
from cast.portraits import request_portrait
from common.database import release_connection
from common.errors import InvalidInputError, NotFoundError
from common.moderation import require_suitable_text
from common.removals import schedule_removal
from common.storage import save_file
from common.updates import publish_cast_update
from credits.services import lock_balance
from engines.appearance import OUTFIT_COLORS

MAX_MEMBER_COUNT = 30
AGES_BY_ROLE: dict[str, range] = {Role.CHILD: HERO_AGES, Role.SIBLING: SIBLING_AGES}


def list_members(*, user_id: UUID) -> QuerySet[CastMember]:
    return CastMember.objects.filter(user_id=user_id)


def get_member(*, user_id: UUID, member_id: UUID) -> CastMember:
    return get_object_or_404(list_members(user_id=user_id), id=member_id)


@transaction.atomic
def create_member(*, user_id: UUID, fields: dict[str, Any]) -> tuple[CastMember, bool]:
    """Return the member and whether it is new. Repeating a client's `id` adds no member."""
    lock_balance(user_id=user_id)
    member = CastMember(user_id=user_id, **fields)
    if existing_member := CastMember.objects.filter(id=member.id).first():
        if existing_member.user_id != user_id:
            raise NotFoundError
        changes = {name: value for name, value in fields.items() if name != "id"}
        return update_member(user_id=user_id, member_id=member.id, changes=changes), False

    used_colors = list(list_members(user_id=user_id).values_list("default_outfit_color", flat=True))
    if len(used_colors) >= MAX_MEMBER_COUNT:
        raise CastLimitError
    member.default_outfit_color = min(OUTFIT_COLORS, key=used_colors.count)
    _validate_member(member)
    derive_appearance(member, photo=None)
    request_portrait(member)
    return member, True


@transaction.atomic
def update_member(*, user_id: UUID, member_id: UUID, changes: dict[str, Any]) -> CastMember:
    member = _lock_member(user_id, member_id)
    was_pet = member.role == Role.PET
    previous_inputs = _get_portrait_inputs(member)
    for name, value in changes.items():
        if name != "appearance":
            setattr(member, name, value)
    _validate_member(member)

    is_pet = member.role == Role.PET
    choices = {**member.chosen_appearance, **changes.get("appearance", {})}
    member.chosen_appearance = {
        name: value for name, value in choices.items() if (name in PET_CHOICES) == is_pet
    }
    if "appearance" in changes:
        member.is_look_reviewed = True
    if is_pet != was_pet:
        member.retained_appearance = {}
        derive_appearance(member, photo=None)

    _save_member(member, is_portrait_outdated=_get_portrait_inputs(member) != previous_inputs)
    return member


def replace_photo(*, user_id: UUID, member_id: UUID, upload: IO[bytes]) -> CastMember:
    release_connection()
    photo = normalize_photo(upload)
    with transaction.atomic():
        member = _lock_member(user_id, member_id)
        if member.photo_id:
            schedule_removal(f"{member.directory}/{member.photo_id}")
        member.photo_id = uuid4()
        member.retained_appearance = {}
        member.is_look_reviewed = False
        save_file(member.get_photo_path(member.photo_id), photo)
        request_portrait(member)
    return member


@transaction.atomic
def remove_photo(*, user_id: UUID, member_id: UUID) -> CastMember:
    """Delete the photo, if there is one, and keep the appearance that was derived from it."""
    member = _lock_member(user_id, member_id)
    if member.photo_id:
        schedule_removal(f"{member.directory}/{member.photo_id}")
        member.photo_id = None
        member.retained_appearance = get_photo_colors(member)
        member.is_face_missing = False
        # A running portrait task would fail to read the deleted photo.
        _save_member(member, is_portrait_outdated=member.portrait_status == PortraitStatus.PENDING)
    return member


@transaction.atomic
def redraw_portrait(*, user_id: UUID, member_id: UUID) -> CastMember:
    member = _lock_member(user_id, member_id)
    request_portrait(member)
    return member


@transaction.atomic
def delete_member(*, user_id: UUID, member_id: UUID) -> None:
    member = _lock_member(user_id, member_id)
    schedule_removal(member.directory)
    member.delete()
    publish_cast_update(user_id=user_id, cast_id=member_id)


def _lock_member(user_id: UUID, member_id: UUID) -> CastMember:
    return get_object_or_404(list_members(user_id=user_id).select_for_update(), id=member_id)


def _save_member(member: CastMember, *, is_portrait_outdated: bool) -> None:
    if is_portrait_outdated:
        request_portrait(member)
    else:
        member.save()
        publish_cast_update(user_id=member.user_id, cast_id=member.id)


def _validate_member(member: CastMember) -> None:
    """Check the rules that span fields, and clear an age that the role does not have."""
    ages = AGES_BY_ROLE.get(member.role)
    if ages is None:
        member.age = None
    elif member.age not in ages:
        message = f"Must be from {ages[0]} to {ages[-1]} for role {member.role}."
        raise InvalidInputError(fields={"age": [message]})
    require_suitable_text({"appearance_note": member.appearance_note}, allowed_names=[member.name])


def _get_portrait_inputs(member: CastMember) -> tuple[Any, ...]:
    return (
        member.role,
        member.age,
        member.pronouns,
        member.appearance_note,
        member.chosen_appearance,
    )
