from celery import shared_task

from uploads.services.purge import delete_expired_uploads


@shared_task
def purge_expired_uploads() -> None:
    delete_expired_uploads()
