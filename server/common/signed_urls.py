"""Expiring URLs that need no bearer token, because image and audio loaders send none."""

import logging
import mimetypes
from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.core import signing
from django.db import OperationalError
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern, re_path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_safe
from werkzeug.http import parse_range_header

from common.error_responses import build_error_response
from common.errors import NotFoundError, ServiceUnavailableError, SignatureInvalidError

logger = logging.getLogger(__name__)

mimetypes.add_type("image/webp", ".webp")
mimetypes.add_type("audio/mp4", ".m4a")


def build_signed_url(route_name: str, payload: Any, file_name: str) -> str:
    """Return the path at which the route `route_name` serves the JSON value `payload`."""
    # `reverse` would double the cost, and a page of books holds sixty of these.
    return f"/media/{route_name}/{signing.dumps(payload, salt=route_name)}/{file_name}"


def create_signed_route(route_name: str, get_content: Callable[[Any], bytes]) -> URLPattern:
    """Return a route that serves `get_content(payload)` for URLs from `build_signed_url`."""

    @csrf_exempt
    @require_safe
    def serve_content(request: HttpRequest, token: str, file_name: str) -> HttpResponse:
        lifetime_seconds = settings.MEDIA_URL_LIFETIME_SECONDS
        try:
            content = get_content(signing.loads(token, salt=route_name, max_age=lifetime_seconds))
        except signing.BadSignature:
            return build_error_response(SignatureInvalidError())
        except FileNotFoundError:
            return build_error_response(NotFoundError())
        except (OSError, OperationalError):
            logger.exception("A backing service is unavailable")
            return build_error_response(ServiceUnavailableError())
        response = _build_range_response(content, request.headers.get("Range"))
        response["Content-Type"] = mimetypes.guess_type(file_name)[0] or "application/octet-stream"
        response["Content-Length"] = len(response.content)
        response["Accept-Ranges"] = "bytes"
        response["Cache-Control"] = f"private, max-age={lifetime_seconds}"
        return response

    # `file_name` is not signed. The pattern restricts it to media types that cannot run scripts.
    pattern = rf"^media/{route_name}/(?P<token>[^/]+)/(?P<file_name>\w+\.(?:webp|jpg|m4a))$"
    return re_path(pattern, serve_content)


def _build_range_response(content: bytes, range_header: str | None) -> HttpResponse:
    byte_range = parse_range_header(range_header)
    # Werkzeug calls several ranges, or a suffix longer than the content, unsatisfiable.
    if byte_range is None or len(byte_range.ranges) > 1 or byte_range.ranges[0][0] < -len(content):
        return HttpResponse(content)
    bounds = byte_range.range_for_length(len(content))
    if bounds is None:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{len(content)}"})
    headers = {"Content-Range": byte_range.to_content_range_header(len(content))}
    return HttpResponse(content[slice(*bounds)], status=206, headers=headers)
