from typing import Any

from django.conf import settings
from rest_framework import serializers

from cast.models import (
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    CastMember,
    PortraitStatus,
    Pronouns,
    Role,
)
from cast.previews import AppearanceChoice
from common.fields import MediaUrlField, SingleLineField, UploadField
from engines import appearance as options


class AppearanceSerializer(serializers.Serializer[options.Appearance]):
    """A pet uses `species` and `coatColor`. A person, of species `human`, uses the rest."""

    species = serializers.CharField()
    coat_color = serializers.ChoiceField(list(options.COAT_COLORS), allow_null=True)
    skin_tone = serializers.ChoiceField(list(options.SKIN_TONES))
    hair_style = serializers.ChoiceField(options.HAIR_STYLES)
    hair_color = serializers.ChoiceField(list(options.HAIR_COLORS))
    outfit = serializers.ChoiceField(options.OUTFITS)
    outfit_color = serializers.ChoiceField(list(options.OUTFIT_COLORS))
    has_glasses = serializers.BooleanField()
    has_beard = serializers.BooleanField()
    has_freckles = serializers.BooleanField()
    has_wheelchair = serializers.BooleanField()


class AppearanceChangesSerializer(AppearanceSerializer):
    """The fields that the parent sets. Later photos and notes do not overwrite them."""

    species = serializers.ChoiceField(options.PET_SPECIES)  # type: ignore[assignment]

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class MemberFieldsSerializer(serializers.Serializer[Any]):
    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    role = serializers.ChoiceField(Role.choices)
    age = serializers.IntegerField(required=False, allow_null=True)
    pronouns = serializers.ChoiceField(Pronouns.choices, required=False)
    appearance_note = SingleLineField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)


class CreateCastMemberSerializer(MemberFieldsSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes the request safe to repeat.")


class UpdateCastMemberSerializer(MemberFieldsSerializer):
    appearance = AppearanceChangesSerializer(required=False)


class PhotoSerializer(serializers.Serializer[Any]):
    photo = UploadField(max_byte_count=settings.MAX_PHOTO_BYTES)


class CastMemberSerializer(serializers.Serializer[CastMember]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    age = serializers.IntegerField(allow_null=True)
    pronouns = serializers.ChoiceField(Pronouns.choices)
    appearance_note = serializers.CharField()
    appearance = AppearanceSerializer()
    photo_url = MediaUrlField(source="photo_path", allow_null=True)
    reference_portrait_url = MediaUrlField(source="portrait_path", allow_null=True)
    portrait_id = serializers.UUIDField(allow_null=True)
    portrait_status = serializers.ChoiceField(PortraitStatus.choices)
    is_face_missing = serializers.BooleanField(
        source="needs_look_review",
        help_text="No face was found in the photo. Any PATCH with `appearance` clears it.",
    )
    can_be_hero = serializers.BooleanField()
    default_page_count = serializers.IntegerField(
        source="book_length.default_page_count", allow_null=True
    )
    min_page_count = serializers.IntegerField(source="book_length.min_page_count", allow_null=True)
    max_page_count = serializers.IntegerField(source="book_length.max_page_count", allow_null=True)
    created_at = serializers.DateTimeField()


class AppearanceChoiceSerializer(serializers.Serializer[AppearanceChoice]):
    value = serializers.CharField()
    color = serializers.CharField(allow_null=True)
    preview_url = serializers.URLField(allow_null=True)


class AppearanceOptionSerializer(serializers.Serializer[Any]):
    field = serializers.CharField(help_text="A property name of Appearance.")
    choices = AppearanceChoiceSerializer(many=True)
