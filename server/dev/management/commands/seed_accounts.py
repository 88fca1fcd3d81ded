from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from analysis.types import Segment
from billing.services.entitlements import grant_pro
from briefs.models import Brief, Session, SourceType
from dev.sample_transcripts import load_transcript
from processing.drafting import SessionDraft, draft_meeting
from processing.languages.output import OutputTranslator
from processing.languages.source_text import build_source_text
from processing.results.briefs import merge_session, store_first_session
from processing.results.sessions import get_session_date

FREE_EMAIL = "free@example.com"
PRO_EMAIL = "pro@example.com"
LANGUAGE = "en"


class Command(BaseCommand):
    help = "Creates accounts with sample briefs. An existing account is left as it is."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("emails", nargs="*", default=[FREE_EMAIL, PRO_EMAIL])

    @transaction.atomic
    def handle(self, *, emails: list[str], **options: Any) -> None:
        for email in emails:
            user, is_created = User.objects.get_or_create(email=email)
            if is_created:
                seed_account(user)


def seed_account(user: User) -> None:
    if user.email == PRO_EMAIL:
        grant_pro(user=user, expires_at=timezone.now() + timedelta(days=3650))
    create_sample_brief(user, "kitchen_renovation", age_days=3)
    launch_brief = create_sample_brief(user, "product_launch", age_days=6)
    session, draft = analyze_sample("product_launch_follow_up", age_days=1)
    merge_session(launch_brief, session, draft, translator=OutputTranslator(LANGUAGE), known_names=())


def create_sample_brief(user: User, transcript_name: str, *, age_days: int) -> Brief:
    session, draft = analyze_sample(transcript_name, age_days=age_days)
    brief = Brief.objects.create(user=user, topic_key=transcript_name, created_at=session.recorded_at)
    store_first_session(brief, session, draft, translator=OutputTranslator(LANGUAGE), requested_language=LANGUAGE)
    return brief


def analyze_sample(transcript_name: str, *, age_days: int) -> tuple[Session, SessionDraft]:
    segments = load_transcript(transcript_name)
    session = Session(
        source_type=SourceType.RECORDING,
        recorded_at=timezone.now() - timedelta(days=age_days),
        time_zone="UTC",
        duration_sec=segments[-1]["end_ms"] // 1000,
    )
    source = build_source_text([Segment(**segment) for segment in segments], language=LANGUAGE)
    return session, draft_meeting(source, reference_date=get_session_date(session))
