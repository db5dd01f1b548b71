from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from common.errors import InvalidInputError


class NewestFirstPagination(CursorPagination):
    ordering = "-created_at"
    page_size = 30

    def decode_cursor(self, request: Request) -> Cursor | None:
        """DRF reports a malformed cursor as 404, and passes its position to SQL unchecked."""
        try:
            cursor = super().decode_cursor(request)
            if cursor is None or cursor.position is None:
                return cursor
            created_at = serializers.DateTimeField().run_validation(cursor.position)
        except (NotFound, ValidationError) as error:
            raise InvalidInputError(fields={"cursor": ["Must come from a next URL."]}) from error
        return cursor._replace(position=str(created_at))  # type: ignore[arg-type]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }
