import uuid

import pytest

from accounts.tests.factories import create_guest, create_guest_client, create_member, create_member_client

pytest.register_assert_rewrite("config.tests.isolation_cases")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path_factory):
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / "media" / uuid.uuid4().hex
    return settings.MEDIA_ROOT


@pytest.fixture
def member(db):
    return create_member("ana@example.com")


@pytest.fixture
def member_client(member):
    return create_member_client(member)


@pytest.fixture
def device_id():
    return str(uuid.uuid4())


@pytest.fixture
def guest(db, device_id):
    return create_guest(device_id)


@pytest.fixture
def guest_client(guest, device_id):
    return create_guest_client(device_id)
