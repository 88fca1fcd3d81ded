from django.db import models

from accounts.models import User


class Plan(models.TextChoices):
    GUEST = "guest"
    FREE = "free"
    PRO = "pro"


class Entitlement(models.Model):
    """Grants Pro until `expires_at`."""

    # Unique, so that one store subscription entitles one user at a time.
    subscription_id = models.TextField(primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="entitlements")
    expires_at = models.DateTimeField()


class RunStatus(models.TextChoices):
    RESERVED = "reserved"
    CHARGED = "charged"
    RELEASED = "released"


class Run(models.Model):
    """A ledger row. Reserved and charged rows count against the quota of `payer`."""

    job_id = models.UUIDField(primary_key=True)
    payer = models.ForeignKey(User, models.CASCADE, related_name="runs", db_index=False)
    # Who may repeat the job for free: the payer, or the account that a guest payer has since signed in to.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    status = models.CharField(max_length=16, choices=RunStatus)
    reserved_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["payer", "reserved_at"])]
