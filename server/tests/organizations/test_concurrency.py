import pytest

from tests.api import add_domain, get_members, get_user, send_concurrently, set_admin

# With the administrator, two of the three seats are in use.
pytestmark = pytest.mark.usefixtures("member_client")


def build_seat_request(client, email):
    body = {"email": email, "language": "en"}
    return {"method": "POST", "url": "/org/seats", "headers": dict(client.headers), "json": body}


def build_request(client, method, url):
    return {"method": method, "url": url, "headers": dict(client.headers)}


def test_twenty_requests_for_the_last_seat_give_exactly_one(app, admin_client, deliver_mail):
    requests = [build_seat_request(admin_client, f"new{index}@example.com") for index in range(20)]

    assert send_concurrently(app, requests) == [201] + [409] * 19
    assert len(get_members(admin_client)) == 3
    assert len(deliver_mail()) == 1


def test_twenty_domain_claims_of_the_last_seat_give_exactly_one(app, admin_client, create_client):
    add_domain(admin_client, "contractor.example.com")
    clients = [create_client(f"driver{index}@contractor.example.com") for index in range(20)]
    requests = [build_request(client, "GET", "/license") for client in clients]

    assert send_concurrently(app, requests) == [200] * 20
    assert len(get_members(admin_client)) == 3


@pytest.mark.usefixtures("trial_client")
@pytest.mark.parametrize("email", ["worker@example.com", "new@example.com"])
def test_two_organizations_cannot_both_add_an_address(app, admin_client, other_admin_client, email):
    requests = [build_seat_request(client, email) for client in (admin_client, other_admin_client)]

    assert send_concurrently(app, requests) == [201, 422]


def test_two_administrators_cannot_both_leave(app, admin_client, member_client):
    set_admin(admin_client, "member@contractor.example.com", is_admin=True)
    requests = [
        build_request(client, "DELETE", f"/org/seats/{get_user(client)['id']}")
        for client in (admin_client, member_client)
    ]

    assert send_concurrently(app, requests) == [200, 422]
