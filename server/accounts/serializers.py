import re
import unicodedata
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import NARRATION_SPEEDS, SubscriptionStatus, User
from accounts.voice_samples import build_sample_url
from common.fields import SingleLineField
from credits.pricing import CREDITS_PER_PAGE
from engines.narration.interface import VOICES, Voice

CODE_SEPARATORS = re.compile(r"[\s-]")


class EmailAddressField(SingleLineField, serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        address = unicodedata.normalize("NFKC", super().to_internal_value(data)).lower()
        try:
            # Django's validator accepts international domains that its mailer cannot encode.
            address.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return address


class SendCodeSerializer(serializers.Serializer[Any]):
    email = EmailAddressField(max_length=254)


class VerifyCodeSerializer(SendCodeSerializer):
    code = SingleLineField(max_length=32)

    def validate_code(self, code: str) -> str:
        return CODE_SEPARATORS.sub("", unicodedata.normalize("NFKC", code))


class TokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class SignInSerializer(TokenSerializer):
    is_new = serializers.BooleanField()
    account_id = serializers.UUIDField()


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    created_at = serializers.DateTimeField()
    credit_balance = serializers.IntegerField(source="credit_balance.total")
    subscription_credit_balance = serializers.IntegerField(source="credit_balance.subscription")
    subscription_status = serializers.ChoiceField(SubscriptionStatus.choices)
    subscription_renews_at = serializers.DateTimeField(allow_null=True)
    voice_id = serializers.CharField()
    narration_speed = serializers.FloatField()
    book_count = serializers.IntegerField(source="books.count")
    credits_per_page = serializers.SerializerMethodField()

    def get_credits_per_page(self, user: User) -> int:
        return CREDITS_PER_PAGE


class AccountSettingsSerializer(serializers.Serializer[Any]):
    voice_id = serializers.ChoiceField([voice.id for voice in VOICES])
    narration_speed = serializers.FloatField(help_text=f"One of {NARRATION_SPEEDS}.")

    def validate_narration_speed(self, speed: float) -> float:
        if speed not in NARRATION_SPEEDS:
            raise serializers.ValidationError(f"Must be one of {NARRATION_SPEEDS}.")
        return speed


class VoiceSerializer(serializers.Serializer[Voice]):
    id = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    sample_url = serializers.SerializerMethodField()

    @extend_schema_field(OpenApiTypes.URI)
    def get_sample_url(self, voice: Voice) -> str:
        return build_sample_url(self.context["request"], voice.id)
