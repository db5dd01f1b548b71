"""Serializer fields that several apps share."""

import re
import unicodedata
from typing import Any

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.errors import PayloadTooLargeError

# Control characters, soft hyphens, zero-width spaces, direction marks, byte order marks, and the
# object replacement character that iOS dictation inserts.
INVISIBLE_CHARACTERS = re.compile(
    "[\x01-\x08\x0e-\x1f\x7f-\x84\x86-\x9f"
    "\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]"
)


def normalize_text(text: str) -> str:
    """Return `text` in NFC with no invisible characters and single spaces within each line."""
    visible_text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    lines = (" ".join(line.split()) for line in visible_text.splitlines())
    return "\n".join(line for line in lines if line)


class TextField(serializers.CharField):
    """Typed or pasted text, normalised before its length is checked."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(normalize_text(data) if isinstance(data, str) else data)


class SingleLineField(TextField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).replace("\n", " ")


class UploadField(serializers.FileField):
    def __init__(self, *, max_byte_count: int, **kwargs: Any) -> None:
        super().__init__(allow_empty_file=True, **kwargs)
        self.max_byte_count = max_byte_count

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, UploadedFile) and (data.size or 0) > self.max_byte_count:
            raise PayloadTooLargeError
        return super().to_internal_value(data)


@extend_schema_field(OpenApiTypes.URI)
class MediaUrlField(serializers.ReadOnlyField):
    """The absolute, expiring URL of a storage path."""

    def to_representation(self, value: str) -> str:
        url: str = self.context["request"].build_absolute_uri(default_storage.url(value))
        return url
