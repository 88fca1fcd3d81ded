import pytest
import schemathesis
from django.core import signals
from django.core.handlers.wsgi import WSGIHandler
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from accounts.services.tokens import issue_tokens
from config.settings.environment import SERVER_DIRECTORY
from config.tests.tenants import create_tenant
from uploads.views import CHUNK_CONTENT_TYPE

config = schemathesis.Config.from_dict(
    {"phases": {"coverage": {"enabled": False}}, "generation": {"with-security-parameters": False}}
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml", config=config)
schema.app = WSGIHandler()
schemathesis.serializer.alias(CHUNK_CONTENT_TYPE, "application/octet-stream")


@pytest.fixture
def tenant(db):
    tenant = create_tenant("free")
    # As in Django's test client: the end of a request must not close the test's transaction.
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield tenant
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


def use_existing_ids(case, tenant):
    """A random id would stop nearly every request at not_found."""
    id_by_resource = {
        "briefs": tenant.brief_id,
        "jobs": tenant.job_id,
        "sessions": tenant.session_id,
        "tasks": tenant.task_id,
        "uploads": tenant.partial_media_key,
    }
    for name in case.path_parameters:
        case.path_parameters[name] = id_by_resource[case.path.split("/")[1]]
    if case.path_parameters and isinstance(case.body, dict):
        case.body.update(sessionId=tenant.session_id, taskId=tenant.task_id)


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
@schema.parametrize()
@hypothesis_settings(
    max_examples=20, derandomize=True, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response_and_no_server_error(case, tenant):
    use_existing_ids(case, tenant)
    with transaction.atomic():
        response = case.call(headers={"Authorization": f"Bearer {issue_tokens(user=tenant.user).access_token}"})
        transaction.set_rollback(True)

    case.validate_response(response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance])
