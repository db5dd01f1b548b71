"""OpenAPI generation: each operation lists every error that it can return."""

from collections import defaultdict
from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from common import errors

Handler = TypeVar("Handler", bound=Callable[..., Any])


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def declare_errors(*error_types: type[errors.ApiError]) -> Callable[[Handler], Handler]:
    """Add `error_types` to a view method's documented responses."""

    def decorate_handler(handler: Handler) -> Handler:
        handler.error_types = error_types  # type: ignore[attr-defined]
        return handler

    return decorate_handler


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        codes_by_status = defaultdict(list)
        for error_type in self._get_error_types(operation):
            codes_by_status[str(error_type.status_code)].append(f"`{error_type.code}`")
        if "requestBody" in operation:
            codes_by_status["415"].append("`unsupported_media_type`")
        for status, codes in sorted(codes_by_status.items()):
            response = OpenApiResponse(ErrorSerializer, description=", ".join(codes))
            operation["responses"][status] = self._get_response_for_code(response, status)  # type: ignore[no-untyped-call]
        return operation

    def _get_error_types(self, operation: dict[str, Any]) -> list[type[errors.ApiError]]:
        error_types: list[type[errors.ApiError]] = []
        if "requestBody" in operation or "parameters" in operation:
            error_types.append(errors.InvalidInputError)
        if "requestBody" in operation:
            error_types.append(errors.PayloadTooLargeError)
        if "parameters" in operation:
            error_types.append(errors.NotFoundError)
        if self.view.authentication_classes:
            error_types.append(errors.NotAuthenticatedError)
        if hasattr(self.view, "throttle_scope"):
            error_types.append(errors.ThrottledError)
        handler = getattr(self.view, self.method.lower())
        error_types += getattr(handler, "error_types", ())
        return [*error_types, errors.ServerError, errors.ServiceUnavailableError]
