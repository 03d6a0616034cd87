"""Every route, called as each kind of user."""

import pytest

from app.main import create_api
from dev.logins import PASSWORD
from tests.api import add_domain, get_user

CALLERS = ("client", "expired_client", "member_client", "other_admin_client", "admin_client")

# Expected status for each of CALLERS. The ids in paths belong to admin_client's organization.
EXPECTED_STATUSES = {
    "GET /health": (200, 200, 200, 200, 200),
    "POST /auth/login": (200, 200, 200, 200, 200),
    "POST /auth/password-link": (204, 204, 204, 204, 204),
    "POST /auth/delete-account": (401, 204, 204, 422, 422),
    "GET /license": (401, 200, 200, 200, 200),
    "POST /quotes": (401, 201, 201, 201, 201),
    "GET /org/seats": (401, 403, 403, 200, 200),
    "POST /org/seats": (401, 403, 403, 201, 201),
    "PATCH /org/seats/{member_id}": (401, 403, 403, 404, 200),
    "DELETE /org/seats/{member_id}": (401, 403, 403, 404, 200),
    "POST /org/domains": (401, 403, 403, 422, 201),
    "DELETE /org/domains/{domain}": (401, 403, 403, 404, 200),
    "GET /roads/corridor": (401, 403, 200, 200, 200),
    "GET /roads/counties": (401, 403, 200, 200, 200),
    "GET /roads/municipalities": (401, 403, 200, 200, 200),
    "GET /roads/reference": (401, 403, 200, 200, 200),
    # 409, because no county is imported.
    "GET /roads/county/{countyNumber}": (401, 403, 409, 409, 409),
}

REQUEST_ARGUMENTS = {
    "POST /auth/login": {"json": {"email": "member@contractor.example.com", "password": PASSWORD}},
    "POST /auth/password-link": {"json": {"email": "new@example.com", "language": "en"}},
    "POST /auth/delete-account": {"json": {"password": PASSWORD}},
    "POST /quotes": {"json": {"company": "Contractor AS", "seats": 5, "message": ""}},
    "POST /org/seats": {"json": {"email": "new@example.com", "language": "en"}},
    "PATCH /org/seats/{member_id}": {"json": {"isAdmin": True}},
    "POST /org/domains": {"json": {"domain": "contractor.example.com"}},
    "GET /roads/corridor": {"params": "bbox=10.50,59.89,10.51,59.90"},
    "GET /roads/reference": {
        "params": "roadCategory=E&phase=V&roadNumber=18&section=52&subsection=1&meter=0"
    },
}


@pytest.fixture
def call_route(admin_client, member_client):
    add_domain(admin_client, "contractor.example.com")
    path_values = {
        "member_id": get_user(member_client)["id"],
        "domain": "contractor.example.com",
        "countyNumber": 3,
    }

    def send_request(client, route):
        method, path = route.split()
        return client.request(
            method, path.format(**path_values), **REQUEST_ARGUMENTS.get(route, {})
        )

    return send_request


def test_table_covers_every_route():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(EXPECTED_STATUSES)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_status_depends_on_the_caller(request, call_route, route, caller):
    response = call_route(request.getfixturevalue(caller), route)

    assert response.status_code == EXPECTED_STATUSES[route][CALLERS.index(caller)]


@pytest.mark.parametrize("route", [route for route in EXPECTED_STATUSES if " /org/" in route])
def test_other_administrator_neither_reads_nor_changes_the_organization(
    call_route, admin_client, other_admin_client, route
):
    seats_before = admin_client.get("/org/seats").json()

    response = call_route(other_admin_client, route)

    assert "@contractor.example.com" not in response.text
    assert admin_client.get("/org/seats").json() == seats_before
