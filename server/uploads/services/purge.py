from django.db import transaction
from django.utils import timezone

from uploads.models import Upload
from uploads.storage import delete_directory, get_directory_name


def delete_expired_uploads() -> None:
    """Deletes each row after its files, so that the next call finishes an interrupted deletion."""
    expired_uploads = Upload.objects.filter(expires_at__lte=timezone.now())
    for upload_id in list(expired_uploads.values_list("id", flat=True)):
        with transaction.atomic():
            if upload := expired_uploads.select_for_update(skip_locked=True).filter(id=upload_id).first():
                delete_directory(get_directory_name(upload))
                upload.delete()
