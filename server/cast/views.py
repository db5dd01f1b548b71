from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from cast import serializers, services
from cast.errors import CastLimitError, PhotoInvalidError
from cast.previews import list_appearance_options
from common.errors import FlaggedError, NotFoundError
from common.renderers import camelize_keys
from common.schema import declare_errors
from common.views import ApiView


class MemberListView(ApiView):
    serializer_class = serializers.CastMemberSerializer

    @extend_schema(operation_id="list_cast", responses=serializer_class(many=True))
    def get(self, request: Request) -> Response:
        """List the cast, oldest first."""
        return self.build_response(services.list_members(user_id=self.user_id), many=True)

    @extend_schema(
        operation_id="create_cast_member",
        request=serializers.CreateCastMemberSerializer,
        responses={200: serializer_class, 201: serializer_class},
    )
    @declare_errors(NotFoundError, CastLimitError, FlaggedError)
    def post(self, request: Request) -> Response:
        """Add a member and request their portrait. Repeating an `id` returns 200."""
        fields = self.validate_body(serializers.CreateCastMemberSerializer)
        member, is_new = services.create_member(user_id=self.user_id, fields=fields)
        return self.build_response(member, status=201 if is_new else 200)


class MemberView(ApiView):
    serializer_class = serializers.CastMemberSerializer

    @extend_schema(operation_id="get_cast_member")
    def get(self, request: Request, member_id: UUID) -> Response:
        """Get one member."""
        return self.build_response(services.get_member(user_id=self.user_id, member_id=member_id))

    @extend_schema(
        operation_id="update_cast_member", request=serializers.UpdateCastMemberSerializer
    )
    @declare_errors(FlaggedError)
    def patch(self, request: Request, member_id: UUID) -> Response:
        """Change a member, and redraw their portrait if it is affected."""
        changes = self.validate_body(serializers.UpdateCastMemberSerializer, partial=True)
        member = services.update_member(user_id=self.user_id, member_id=member_id, changes=changes)
        return self.build_response(member)

    @extend_schema(operation_id="delete_cast_member")
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Delete a member with their photo and portrait. Books keep their images."""
        services.delete_member(user_id=self.user_id, member_id=member_id)
        return Response(status=204)


class PhotoView(ApiView):
    serializer_class = serializers.CastMemberSerializer
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="upload_photo",
        request=serializers.PhotoSerializer,
        responses={202: serializer_class},
    )
    @declare_errors(PhotoInvalidError)
    def post(self, request: Request, member_id: UUID) -> Response:
        """Replace a member's photo and request a new portrait."""
        upload = self.validate_body(serializers.PhotoSerializer)["photo"]
        member = services.replace_photo(user_id=self.user_id, member_id=member_id, upload=upload)
        return self.build_response(member, status=202)

    @extend_schema(operation_id="remove_photo", responses={200: serializer_class})
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Delete a member's photo. Their appearance and portrait stay as they are."""
        return self.build_response(services.remove_photo(user_id=self.user_id, member_id=member_id))


class PortraitView(ApiView):
    serializer_class = serializers.CastMemberSerializer

    @extend_schema(operation_id="redraw_portrait", request=None, responses={202: serializer_class})
    def post(self, request: Request, member_id: UUID) -> Response:
        """Request a member's portrait again."""
        member = services.redraw_portrait(user_id=self.user_id, member_id=member_id)
        return self.build_response(member, status=202)


class AppearanceOptionListView(ApiView):
    serializer_class = serializers.AppearanceOptionSerializer

    @extend_schema(operation_id="list_appearance_options", responses=serializer_class(many=True))
    def get(self, request: Request, member_id: UUID) -> Response:
        """List the swatches that apply to a member."""
        member = services.get_member(user_id=self.user_id, member_id=member_id)
        choices_by_field = camelize_keys(list_appearance_options(request, member))
        options = [{"field": name, "choices": items} for name, items in choices_by_field.items()]
        return self.build_response(options, many=True)
