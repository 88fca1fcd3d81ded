import pytest


@pytest.mark.parametrize("path", ["/sync", "/account", "/unknown"])
def test_response_forbids_caching(member_client, path):
    assert member_client.get(path)["Cache-Control"] == "no-store"
