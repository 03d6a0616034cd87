import httpx
import pytest
from fastapi.testclient import TestClient

from dev.nvdb.api import create_nvdb_app
from dev.nvdb.store import NvdbStore
from tests.roads.mirror_driver import MirrorDriver
from tests.roads.phone import Phone


@pytest.fixture(scope="session")
def shared_nvdb_client():
    with TestClient(create_nvdb_app(store=None), headers={"X-Client": "test"}) as client:
        yield client


@pytest.fixture
def upstream(shared_nvdb_client, context):
    """The segments and feeds of the stand-in NVDB."""
    store = NvdbStore([], context.get_current_time)
    shared_nvdb_client.app.state.store = store
    return store


@pytest.fixture
def mirror(context, upstream, shared_nvdb_client):
    def forward_request(request):
        response = shared_nvdb_client.get(request.url)
        return httpx.Response(response.status_code, json=response.json())

    return MirrorDriver(context, upstream, forward_request)


@pytest.fixture
def phone(trial_client):
    return Phone(trial_client)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("app.roads.county_pages.MAX_PAGE_CHANGE_COUNT", 2)
