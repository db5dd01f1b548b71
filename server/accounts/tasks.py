from celery import shared_task

from accounts import services
from accounts.sessions import purge_expired_sessions
from accounts.sign_in import purge_expired_challenges


@shared_task
def purge_deleted_accounts() -> None:
    services.purge_deleted_accounts()


@shared_task
def purge_expired_credentials() -> None:
    purge_expired_challenges()
    purge_expired_sessions()
