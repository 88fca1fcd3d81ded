from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from accounts.services.revisions import advance_revision
from briefs.lines import Sections
from briefs.models import Brief, BriefContent, SyncedRecord


@transaction.atomic(savepoint=False)
def save_records(*records: SyncedRecord) -> None:
    """Saves briefs and tasks of one user under a new revision, which puts them in the change feed.

    Every column is written, so load the records after `lock_user`.
    """
    if not records:
        return
    revision = advance_revision(user_id=records[0].user_id)
    for record in records:
        record.revision = revision
        record.updated_at = timezone.now()
        record.save()


def replace_content(
    *,
    brief: Brief,
    sections: Sections,
    language: str,
    is_plain_language: bool = False,
    source_version: int | None = None,
) -> BriefContent:
    """Stores the next version of the original or the plain content. Follow it with `save_records(brief)`."""
    latest_version = brief.contents.aggregate(latest=Max("version", default=0))["latest"]
    content, _ = BriefContent.objects.update_or_create(
        brief=brief,
        is_plain_language=is_plain_language,
        defaults={
            "version": latest_version + 1,
            "sections": sections,
            "language": language,
            "source_version": source_version,
        },
    )
    return content
