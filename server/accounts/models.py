import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.models import LastWriteWinsModel


def normalize_email(email: str) -> str:
    return "".join(email.split()).lower()


class User(LastWriteWinsModel, AbstractBaseUser):
    """A member, identified by `email`, or a guest, identified by `device_id_hash`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(null=True, unique=True)
    device_id_hash = models.CharField(max_length=64, null=True, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Written only by accounts.services.revisions. Save a user with `update_fields`.
    revision = models.PositiveBigIntegerField(default=0)
    revised_at = models.DateTimeField(default=timezone.now)

    ui_language = models.CharField(max_length=16, null=True)
    brief_language = models.CharField(max_length=16, null=True)
    display_name = models.TextField(null=True)
    reminder_time = models.CharField(max_length=5, null=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_is_member_or_guest", condition=Q(email__isnull=True) ^ Q(device_id_hash__isnull=True)
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_guest(self) -> bool:
        return self.email is None


class SignInCode(models.Model):
    """The latest code that was sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class TokenFamily(models.Model):
    """All tokens that descend from one sign-in. Deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="token_families")
    expires_at = models.DateTimeField()


class RateLimitCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
