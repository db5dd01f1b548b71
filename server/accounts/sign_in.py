"""Sign-in with a one-time code sent by e-mail."""

import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.errors import (
    CodeInvalidError,
    MailUnavailableError,
    ResendThrottledError,
    TooManyAttemptsError,
)
from accounts.models import SignInChallenge, User
from accounts.sessions import start_session
from common.database import release_connection
from credits.services import grant_signup_credits

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 10
MAX_SENDS_PER_WINDOW = 10


@dataclass(frozen=True)
class SignInResult:
    token: str
    is_new: bool
    account_id: UUID


def send_code(*, email: str) -> None:
    """Replace the address's code. A mail failure restores the previous code and send times."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = _hash_code(email, code)
    previous_fields = _replace_code(email, code_hash)
    release_connection()
    try:
        _mail_code(email, code)
    except MailUnavailableError:
        SignInChallenge.objects.filter(email=email, code_hash=code_hash).update(**previous_fields)
        raise


def verify_code(*, email: str, code: str) -> SignInResult:
    with transaction.atomic():
        challenge = _lock_challenge(email)
        _enforce_limit(
            challenge.failure_times, MAX_FAILURES_PER_WINDOW, LIMIT_WINDOW, TooManyAttemptsError
        )
        if _is_code_valid(challenge, code):
            challenge.code_hash = ""
            challenge.save()
            user, is_new = get_or_create_account(email=email)
            return SignInResult(start_session(user_id=user.id), is_new, user.id)
        _record_failure(challenge)
    # Raising inside the transaction would roll back the failure count.
    raise CodeInvalidError


@transaction.atomic
def get_or_create_account(*, email: str) -> tuple[User, bool]:
    user, is_new = User.objects.get_or_create(email=email)
    if is_new:
        grant_signup_credits(user_id=user.id)
    return user, is_new


def purge_expired_challenges() -> None:
    SignInChallenge.objects.filter(updated_at__lt=timezone.now() - LIMIT_WINDOW).delete()


def _lock_challenge(email: str) -> SignInChallenge:
    return SignInChallenge.objects.select_for_update().get_or_create(email=email)[0]


@transaction.atomic
def _replace_code(email: str, code_hash: str) -> dict[str, Any]:
    """Return the previous values of the fields that change."""
    challenge = _lock_challenge(email)
    _enforce_limit(challenge.send_times, MAX_SENDS_PER_WINDOW, LIMIT_WINDOW, ResendThrottledError)
    _enforce_limit(challenge.send_times, 1, RESEND_INTERVAL, ResendThrottledError)
    previous_fields = {
        "code_hash": challenge.code_hash,
        "code_failure_count": challenge.code_failure_count,
        "send_times": challenge.send_times,
    }
    challenge.code_hash = code_hash
    challenge.code_failure_count = 0
    challenge.send_times = [*challenge.send_times, timezone.now()][-MAX_SENDS_PER_WINDOW:]
    challenge.save()
    return previous_fields


def _enforce_limit(
    event_times: list[datetime],
    max_count: int,
    window: timedelta,
    error_type: type[ResendThrottledError | TooManyAttemptsError],
) -> None:
    """Raise `error_type` if `max_count` of the ascending `event_times` lie within `window`."""
    if len(event_times) >= max_count:
        retry_after = event_times[-max_count] + window - timezone.now()
        if retry_after > timedelta(0):
            raise error_type(retry_after=retry_after)


def _is_code_valid(challenge: SignInChallenge, code: str) -> bool:
    return (
        constant_time_compare(challenge.code_hash, _hash_code(challenge.email, code))
        and challenge.code_failure_count < MAX_FAILURES_PER_CODE
        and timezone.now() < challenge.send_times[-1] + CODE_LIFETIME
    )


def _record_failure(challenge: SignInChallenge) -> None:
    challenge.code_failure_count = min(challenge.code_failure_count + 1, MAX_FAILURES_PER_CODE)
    challenge.failure_times = [*challenge.failure_times, timezone.now()][-MAX_FAILURES_PER_WINDOW:]
    challenge.save()


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _mail_code(email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    try:
        send_mail(
            subject=f"{code} is your Moonquill code",
            message=render_to_string("accounts/sign_in_code.txt", context),
            html_message=render_to_string("accounts/sign_in_code.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:  # Includes SMTPException and socket timeouts.
        logger.exception("The mail server did not accept a sign-in message")
        raise MailUnavailableError from error
