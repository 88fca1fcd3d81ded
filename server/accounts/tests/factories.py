import re
import uuid

from django.core import mail
from rest_framework.test import APIClient

from accounts.models import User
from accounts.services.guests import hash_device_id
from accounts.services.tokens import issue_tokens


def create_member(email=None):
    return User.objects.create(email=email or f"{uuid.uuid4()}@example.com")


def create_guest(device_id):
    return User.objects.create(device_id_hash=hash_device_id(device_id))


def create_token_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_member_client(user):
    return create_token_client(issue_tokens(user=user).access_token)


def create_guest_client(device_id):
    return APIClient(headers={"X-Device-Id": device_id})


def request_code(client, email):
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def sign_in(client, email):
    return client.post("/auth/verify", {"email": email, "code": request_code(client, email)}).json()
