"""A short recording of each narration voice, for Settings."""

from functools import cache

from django.http import HttpRequest

from common.engines import get_narrator
from common.signed_urls import build_signed_url

VOICE_ROUTE_NAME = "voices"
SAMPLE_TEXT = "Snuggle down and close your eyes. Tonight's story is all about you."


def build_sample_url(request: HttpRequest, voice_id: str) -> str:
    return request.build_absolute_uri(build_signed_url(VOICE_ROUTE_NAME, voice_id, "sample.m4a"))


@cache
def narrate_sample(voice_id: str) -> bytes:
    return get_narrator().narrate_text(SAMPLE_TEXT, voice_id).audio
