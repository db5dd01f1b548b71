from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import Token

from accounts import errors, serializers, services, sessions, sign_in
from common.schema import declare_errors
from common.views import ApiView, PublicApiView
from engines.narration.interface import VOICES


class SendCodeView(PublicApiView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="send_code", request=serializers.SendCodeSerializer, responses={204: None}
    )
    @declare_errors(errors.ResendThrottledError, errors.MailUnavailableError)
    def post(self, request: Request) -> Response:
        """Mail a sign-in code. Known and unknown addresses get the same response."""
        sign_in.send_code(**self.validate_body(serializers.SendCodeSerializer))
        return Response(status=204)


class VerifyCodeView(PublicApiView):
    serializer_class = serializers.SignInSerializer
    throttle_scope = "sign_in"

    @extend_schema(operation_id="verify_code", request=serializers.VerifyCodeSerializer)
    @declare_errors(errors.CodeInvalidError, errors.TooManyAttemptsError)
    def post(self, request: Request) -> Response:
        """Exchange a code for a token, creating the account on first use."""
        body = self.validate_body(serializers.VerifyCodeSerializer)
        return self.build_response(sign_in.verify_code(**body))


class RefreshTokenView(ApiView):
    serializer_class = serializers.TokenSerializer

    @extend_schema(operation_id="refresh_token", request=None)
    def post(self, request: Request) -> Response:
        """Issue a token with a full lifetime for the same session."""
        session_id = sessions.get_session_id(cast(Token, request.auth))
        return self.build_response({"token": sessions.refresh_session(session_id=session_id)})


class SignOutView(ApiView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End this token's session."""
        session_id = sessions.get_session_id(cast(Token, request.auth))
        sessions.end_session(user_id=self.user_id, session_id=session_id)
        return Response(status=204)


class AccountView(ApiView):
    serializer_class = serializers.UserSerializer

    @extend_schema(operation_id="get_account")
    def get(self, request: Request) -> Response:
        """Get the account with its balance."""
        return self.build_response(services.get_account(user_id=self.user_id))

    @extend_schema(operation_id="update_account", request=serializers.AccountSettingsSerializer)
    def patch(self, request: Request) -> Response:
        """Change the narration settings."""
        changes = self.validate_body(serializers.AccountSettingsSerializer, partial=True)
        return self.build_response(services.update_account(user_id=self.user_id, changes=changes))

    @extend_schema(operation_id="delete_account")
    def delete(self, request: Request) -> Response:
        """End every session and delete all of the account's data."""
        services.delete_account(user_id=self.user_id)
        return Response(status=204)


class VoiceListView(ApiView):
    serializer_class = serializers.VoiceSerializer

    @extend_schema(operation_id="list_voices", responses=serializer_class(many=True))
    def get(self, request: Request) -> Response:
        """List the narration voices."""
        return self.build_response(VOICES, many=True)
