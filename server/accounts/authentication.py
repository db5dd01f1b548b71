from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import get_session_id


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a signed token only while its session exists."""

    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.get(sessions=get_session_id(validated_token), deleted_at=None)
        except User.DoesNotExist as error:
            raise InvalidToken("The token's session has ended.") from error


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "bearerToken"
