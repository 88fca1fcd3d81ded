from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandError
from django.utils import timezone

from accounts.models import User, normalize_email
from billing.models import Plan
from billing.selectors import get_account
from billing.services.entitlements import grant_pro, revoke_pro

MAX_DAYS = 36_500


class Command(BaseCommand):
    help = "Grants Pro to an account, or returns it to the free plan."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email", type=normalize_email)
        parser.add_argument("plan", choices=[Plan.FREE.value, Plan.PRO.value])
        parser.add_argument("--days", type=int, default=365, help="duration of Pro (default: %(default)s)")

    def handle(self, email: str, plan: str, days: int, **options: Any) -> None:
        if not 1 <= days <= MAX_DAYS:
            raise CommandError(f"{days=} is not between 1 and {MAX_DAYS}")
        user = User.objects.filter(email=email).first()
        if user is None:
            raise CommandError(f"No account has {email=}")

        if plan == Plan.PRO:
            grant_pro(user=user, expires_at=timezone.now() + timedelta(days=days))
        else:
            revoke_pro(user=user)
        account = get_account(user=user)
        expiry = f" until {account.pro_expires_at:%Y-%m-%d}" if account.pro_expires_at else ""
        self.stdout.write(f"{email}: {account.plan}{expiry}")
