from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer


class ApiView(GenericAPIView[Any]):
    """An endpoint that requires a bearer token. `serializer_class` describes its response."""

    is_host_checked = True

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        # Django otherwise checks ALLOWED_HOSTS only while building a URL, after the changes.
        if self.is_host_checked:
            request.get_host()
        super().initial(request, *args, **kwargs)

    @property
    def default_response_headers(self) -> dict[str, str]:
        # A phone's HTTP cache would keep tokens and names on disk after sign-out.
        return {**super().default_response_headers, "Cache-Control": "no-store"}

    @property
    def user_id(self) -> UUID:
        return UUID(str(self.request.user.pk))

    def validate_body(
        self, serializer_class: type[BaseSerializer[Any]], *, partial: bool = False
    ) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def build_response(self, instance: Any, *, status: int = 200, many: bool = False) -> Response:
        return Response(self.get_serializer(instance, many=many).data, status=status)

    def build_page_response(self, queryset: QuerySet[Any]) -> Response:
        page = self.paginate_queryset(queryset)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class PublicApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicApiView):
    is_host_checked = False  # Load balancers probe each instance by its IP address.

    @extend_schema(operation_id="check_health", responses={204: None})
    def get(self, request: Request) -> Response:
        """Report that the API is reachable. HEAD works too."""
        return Response(status=204)
