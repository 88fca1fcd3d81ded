"""The real handlers, with a breakpoint before each stage and one inside the transaction that stores the result."""

from django.db.models.signals import post_save
from django.dispatch import receiver

from briefs.models import TranscriptSegment
from processing import handlers
from processing.models import Job, JobStatus
from processing.tests.faults.injection import get_flag_path, pause_at


def run_handler(step):
    pause_at(step.stage)
    handlers.HANDLERS[step.stage](step)


@receiver(post_save, sender=Job)
def interrupt_final_transaction(instance, **kwargs):
    if instance.status != JobStatus.READY:
        return
    pause_at("commit")
    if get_flag_path("raise_once").exists():
        get_flag_path("raise_once").unlink()
        raise ValueError([segment.text for segment in TranscriptSegment.objects.filter(session=instance.session_id)])


HANDLERS = dict.fromkeys(handlers.HANDLERS, run_handler)
