from celery import shared_task

from accounts.services.users import delete_expired_credentials


@shared_task
def purge_expired_credentials() -> None:
    delete_expired_credentials()
