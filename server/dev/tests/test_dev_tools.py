import pytest
from django.core.management import CommandError, call_command

from accounts.models import User
from billing.selectors import get_account
from processing.tests.runs import get_outcome, record_meeting


@pytest.mark.django_db
def test_seeding_twice_gives_a_free_and_a_pro_account_with_two_briefs_each():
    call_command("seed_accounts")
    call_command("seed_accounts")

    users = User.objects.order_by("email")
    assert [(get_account(user=user).plan, user.briefs.count()) for user in users] == [("free", 2), ("pro", 2)]


@pytest.mark.django_db
def test_unreachable_redis_is_reported_by_the_name_of_its_variable(settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/redis.sock"

    with pytest.raises(CommandError, match="REDIS_URL"):
        call_command("prepare_database")


@pytest.mark.parametrize(("content", "outcome"), [("any audio", ("ready", 1)), ("", ("no_speech", 0))])
def test_stub_pipeline_needs_no_real_audio(settings, member_client, content, outcome):
    settings.STAGE_HANDLERS = "dev.stub_pipeline.HANDLERS"

    assert get_outcome(record_meeting(member_client, content)) == outcome
