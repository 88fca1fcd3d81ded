import pytest
import yaml

from config.settings.environment import SERVER_DIRECTORY
from config.tests.isolation_cases import CASES
from config.tests.tenants import create_tenant
from sync.tests.device import download_snapshot

OPENAPI_PATHS = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_bytes())["paths"]
OPERATIONS = [(method.upper(), path) for path, methods in OPENAPI_PATHS.items() for method in methods]


def read_state(tenant):
    return {
        "account": tenant.client.get("/account").json(),
        "records": download_snapshot(tenant.client),
        "job": tenant.client.get(f"/jobs/{tenant.job_id}").json(),
        "uploads": list(tenant.user.uploads.order_by("id").values()),
        "runs": list(tenant.user.runs.values()),
    }


@pytest.mark.django_db
@pytest.mark.parametrize("own_plan", ["free", "guest"])
@pytest.mark.parametrize("other_plan", ["free", "guest"])
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_user_cannot_read_or_change_the_data_of_another(method, path, own_plan, other_plan):
    assert f"{method} {path}" in CASES, "Add a case for this operation to isolation_cases.py"
    own, other = create_tenant(own_plan), create_tenant(other_plan)
    expected_state = read_state(other)

    CASES[f"{method} {path}"](own, other, path)

    assert read_state(other) == expected_state
    assert other.session_id not in own.client.get("/sync").text
