from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.db.models import F

from briefs.models import Brief, Session


class Command(BaseCommand):
    help = "Moves an account's briefs into the past, to try a follow-up meeting without waiting for one."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--days", type=int, required=True)

    def handle(self, *, email: str, days: int, **options: Any) -> None:
        age = timedelta(days=days)
        Brief.objects.filter(user__email=email).update(
            created_at=F("created_at") - age, updated_at=F("updated_at") - age
        )
        Session.objects.filter(brief__user__email=email).update(recorded_at=F("recorded_at") - age)
