"""Conversion of every exception to the API's one error format."""

import logging
import math
from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions

from common import errors
from common.renderers import camelize_keys
from common.storage import StorageError

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """DRF's exception handler. Returning None passes `exception` on to Django's handlers."""
    if error := _convert_exception(exception):
        return build_error_response(error)
    if isinstance(exception, exceptions.APIException):
        body = {"code": exception.default_code, "message": str(exception.detail)}
        return JsonResponse(body, status=exception.status_code)
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.InvalidInputError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(errors.ServerError())


def build_error_response(error: errors.ApiError) -> JsonResponse:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = camelize_keys(error.fields)
    response = JsonResponse(body, status=error.status_code)
    if error.retry_after is not None:
        response["Retry-After"] = math.ceil(error.retry_after.total_seconds())
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    return response


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError():
            return errors.InvalidInputError(fields=dict(_flatten_details(exception.detail)))
        case exceptions.ParseError():
            return errors.InvalidInputError(fields={"body": [str(exception.detail)]})
        case DjangoValidationError():
            return errors.InvalidInputError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case Http404():
            return errors.NotFoundError()
        case RequestDataTooBig():
            return errors.PayloadTooLargeError()
        case exceptions.Throttled():
            wait_seconds = getattr(exception, "wait", None) or 1
            return errors.ThrottledError(retry_after=timedelta(seconds=wait_seconds))
        case OperationalError() | RedisError() | StorageError():
            logger.error("A backing service is unavailable", exc_info=exception)
            return errors.ServiceUnavailableError()
    return None


def _flatten_details(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield each message list in `detail` with its dotted path, such as `characters.1.name`."""
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        yield ".".join(path), [str(item) for item in detail]
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        yield from _flatten_details(child, (*path, str(key)))
