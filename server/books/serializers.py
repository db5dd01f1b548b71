from typing import Any

from django.conf import settings
from rest_framework import serializers

from books.models import MAX_TITLE_LENGTH, Book, BookErrorCode, BookStatus, Page
from books.outlines import MAX_CAST_COUNT
from cast.models import MAX_NAME_LENGTH
from common.fields import MediaUrlField, SingleLineField, TextField, UploadField
from engines.writing.interface import OutlineCharacter

MAX_CHARACTER_COUNT = 8


class RecordingSerializer(serializers.Serializer[Any]):
    audio = UploadField(max_byte_count=settings.MAX_AUDIO_BYTES)


class TranscriptSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()


class IdeaSerializer(serializers.Serializer[Any]):
    idea_text = TextField(min_length=3, max_length=1000)
    child_id = serializers.UUIDField()
    cast_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CAST_COUNT, default=list
    )
    page_count = serializers.IntegerField(required=False)


class OutlineCharacterSerializer(serializers.Serializer[Any]):
    key = serializers.CharField(allow_null=True)
    name = serializers.CharField()
    description = serializers.CharField()
    cast_id = serializers.UUIDField(allow_null=True)
    is_hero = serializers.BooleanField()
    portrait_url = serializers.URLField(allow_null=True)


class LengthOptionSerializer(serializers.Serializer[Any]):
    page_count = serializers.IntegerField()
    credit_cost = serializers.IntegerField()


class OutlineSerializer(LengthOptionSerializer):
    request_id = serializers.UUIDField()
    title = serializers.CharField()
    setting = serializers.CharField()
    characters = OutlineCharacterSerializer(many=True)
    cover_url = serializers.URLField()
    length_options = LengthOptionSerializer(many=True)
    remaining_regeneration_count = serializers.IntegerField()


class EditedCharacterSerializer(serializers.Serializer[Any]):
    """`key` is the proposed character's, and is absent for a character that the parent added."""

    key = serializers.CharField(max_length=200, allow_null=True, default=None)
    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    description = SingleLineField(max_length=200, allow_blank=True, default="")
    cast_id = serializers.UUIDField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> OutlineCharacter:
        cast_id = str(attrs["cast_id"]) if attrs["cast_id"] else None
        return OutlineCharacter(attrs["name"], attrs["description"], cast_id, attrs["key"])


class BookTitleSerializer(serializers.Serializer[Any]):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)


class CreateBookSerializer(BookTitleSerializer):
    request_id = serializers.UUIDField()
    setting = SingleLineField(max_length=200)
    characters = serializers.ListField(
        child=EditedCharacterSerializer(), min_length=1, max_length=MAX_CHARACTER_COUNT
    )
    page_count = serializers.IntegerField(required=False)


class BookSerializer(serializers.Serializer[Book]):
    id = serializers.UUIDField()
    request_id = serializers.UUIDField()
    title = serializers.CharField()
    hero_name = serializers.CharField()
    cover_id = serializers.UUIDField(allow_null=True)
    cover_url = MediaUrlField(source="cover_path", allow_null=True)
    cover_thumbnail_url = MediaUrlField(source="cover_thumbnail_path", allow_null=True)
    target_age = serializers.IntegerField()
    status = serializers.ChoiceField(BookStatus.choices)
    pages_done = serializers.IntegerField()
    page_count = serializers.IntegerField()
    credit_cost = serializers.IntegerField()
    error_code = serializers.ChoiceField(BookErrorCode.choices, allow_null=True)
    created_at = serializers.DateTimeField()


class WordTimingSerializer(serializers.Serializer[Any]):
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()


class PageSerializer(serializers.Serializer[Page]):
    index = serializers.IntegerField()
    text = serializers.CharField()
    image_url = MediaUrlField(source="image_path")
    landscape_image_url = MediaUrlField(source="landscape_image_path")
    audio_url = MediaUrlField(source="audio_path", allow_null=True)
    audio_duration_ms = serializers.IntegerField(allow_null=True)
    word_timings = WordTimingSerializer(
        many=True, help_text="One for each whitespace-separated word; empty with no audio."
    )
