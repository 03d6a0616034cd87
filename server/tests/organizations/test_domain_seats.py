import pytest

from tests.api import (
    add_domain,
    add_seat,
    delete_account,
    get_members,
    get_user,
    remove_seat,
    sign_in,
    submit_password,
)

DRIVER = "driver@contractor.example.com"
MEMBER = "member@contractor.example.com"


@pytest.fixture(autouse=True)
def register_domain(admin_client):
    add_domain(admin_client, "contractor.example.com")


def fill_seats(admin_client):
    add_seat(admin_client, "second@example.com")
    add_seat(admin_client, "third@example.com")


def get_outcome(response):
    return response.json()["user"]["licenseState"], response.json()["isDomainSeatUnavailable"]


def test_address_on_the_domain_takes_a_seat_at_sign_in(client, admin_client, request_link):
    submit_password(client, request_link(DRIVER).link)

    assert get_outcome(sign_in(client, DRIVER)) == ("active", False)
    assert get_members(admin_client)[DRIVER]["isPending"] is False


def test_unproven_address_takes_no_seat(client, admin_client, request_link):
    request_link(DRIVER)
    sign_in(client, DRIVER)

    assert DRIVER not in get_members(admin_client)


def test_address_on_a_subdomain_takes_no_seat(create_client):
    client = create_client("driver@north.contractor.example.com")

    assert get_outcome(client.get("/license")) == ("trial", False)


def test_user_is_told_and_keeps_the_trial_if_no_seat_is_free(client, admin_client, request_link):
    fill_seats(admin_client)
    submit_password(client, request_link(DRIVER).link)

    assert get_outcome(sign_in(client, DRIVER)) == ("trial", True)


def test_license_check_takes_a_seat_that_has_become_free(admin_client, create_client):
    fill_seats(admin_client)
    client = create_client(DRIVER)
    client.get("/license")

    remove_seat(admin_client, "third@example.com")

    assert get_outcome(client.get("/license")) == ("active", False)


def test_expired_license_gives_no_seat(create_client, organization, clock):
    clock.now = organization.expires_at

    assert get_user(create_client(DRIVER))["orgId"] is None


def test_removed_member_does_not_regain_a_seat(admin_client, member_client):
    remove_seat(admin_client, MEMBER)

    assert get_outcome(sign_in(member_client, MEMBER)) == ("trial", False)


@pytest.mark.parametrize("email", [MEMBER, "member+2@contractor.example.com"])
def test_registering_again_regains_no_removed_seat(
    client, admin_client, member_client, request_link, email
):
    remove_seat(admin_client, MEMBER)
    delete_account(member_client)

    submit_password(client, request_link(email).link)

    assert get_outcome(sign_in(client, email)) == ("trial", False)


def test_administrator_can_add_a_removed_member_again(admin_client, member_client):
    remove_seat(admin_client, MEMBER)

    add_seat(admin_client, MEMBER)

    assert get_user(member_client)["licenseState"] == "active"


def test_removing_the_domain_keeps_its_members(admin_client, create_client):
    client = create_client(DRIVER)
    client.get("/license")

    admin_client.delete("/org/domains/contractor.example.com")

    assert get_user(client)["licenseState"] == "active"
