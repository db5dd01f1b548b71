from uuid import UUID

from celery import shared_task

from cast import portraits


@shared_task
def draw_portrait(member_id: UUID, request_id: UUID) -> None:
    portraits.draw_portrait(member_id=member_id, request_id=request_id)


@shared_task
def recover_stalled_portraits() -> None:
    portraits.recover_stalled_portraits()
