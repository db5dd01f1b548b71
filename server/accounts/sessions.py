"""Sessions and the bearer tokens that identify them."""

from uuid import UUID

from django.utils import timezone
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import SlidingToken, Token

from accounts.models import Session
from common.updates import publish_session_end


def start_session(*, user_id: UUID) -> str:
    return _issue_token(Session.objects.create(user_id=user_id).id)


def refresh_session(*, session_id: UUID) -> str:
    """Return a token with a full lifetime. The earlier one stays valid, in case this is lost."""
    Session.objects.filter(id=session_id).update(refreshed_at=timezone.now())
    return _issue_token(session_id)


def end_session(*, user_id: UUID, session_id: UUID) -> None:
    Session.objects.filter(id=session_id).delete()
    publish_session_end(user_id=user_id, session_id=session_id)


def get_session_id(token: Token) -> UUID:
    return UUID(token["jti"])


def purge_expired_sessions() -> None:
    cutoff = timezone.now() - api_settings.SLIDING_TOKEN_LIFETIME
    Session.objects.filter(refreshed_at__lt=cutoff).delete()


def _issue_token(session_id: UUID) -> str:
    token = SlidingToken()
    token["jti"] = session_id.hex
    return str(token)
