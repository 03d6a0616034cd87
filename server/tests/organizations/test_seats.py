from unittest.mock import ANY

import pytest

from tests.api import add_seat, get_error, get_members, get_user, remove_seat, set_admin

ADMIN = "admin@contractor.example.com"
MEMBER = "member@contractor.example.com"

pytestmark = pytest.mark.usefixtures("member_client")


def test_lists_the_seats_with_administrators_first(admin_client):
    add_seat(admin_client, " Accountant@Example.com ")

    assert admin_client.get("/org/seats").json() == {
        "id": ANY,
        "name": "Contractor AS",
        "seats": 3,
        "licenseExpiry": "2030-03-01T00:00:00Z",
        "members": [
            {"id": ANY, "email": ADMIN, "isAdmin": True, "isPending": False},
            {"id": ANY, "email": "accountant@example.com", "isAdmin": False, "isPending": True},
            {"id": ANY, "email": MEMBER, "isAdmin": False, "isPending": False},
        ],
        "domains": [],
    }


def test_added_account_is_licensed(admin_client, expired_client):
    add_seat(admin_client, "expired@example.com")

    assert get_user(expired_client)["licenseState"] == "active"


@pytest.mark.usefixtures("trial_client")
@pytest.mark.parametrize("email", ["worker@example.com", "new@example.com"])
def test_added_seat_does_not_reveal_whether_the_account_exists(admin_client, email):
    member = add_seat(admin_client, email).json()["members"][-1]

    assert member == {"id": ANY, "email": email, "isAdmin": False, "isPending": True}


def test_seat_is_pending_until_the_next_license_check(admin_client, trial_client):
    add_seat(admin_client, "worker@example.com")

    trial_client.get("/license")

    assert get_members(admin_client)["worker@example.com"]["isPending"] is False


def test_seat_beyond_the_limit_is_rejected(admin_client):
    assert add_seat(admin_client, "third@example.com").status_code == 201
    assert get_error(add_seat(admin_client, "fourth@example.com")) == (409, "seat_limit_reached")


def test_member_cannot_be_added_twice(admin_client):
    assert get_error(add_seat(admin_client, MEMBER)) == (422, "already_member")


def test_member_of_another_organization_cannot_be_added(other_admin_client):
    assert get_error(add_seat(other_admin_client, MEMBER)) == (422, "member_of_other_organization")


def test_removal_frees_the_seat(admin_client):
    add_seat(admin_client, "third@example.com")

    remove_seat(admin_client, MEMBER)

    assert add_seat(admin_client, "fourth@example.com").status_code == 201


def test_removed_member_keeps_the_remaining_trial(admin_client, member_client):
    remove_seat(admin_client, MEMBER)

    user = get_user(member_client)
    assert (user["orgId"], user["licenseState"]) == (None, "trial")


def test_last_administrator_cannot_be_removed(admin_client):
    assert get_error(remove_seat(admin_client, ADMIN)) == (422, "last_administrator")


def test_last_administrator_cannot_be_demoted(admin_client):
    assert get_error(set_admin(admin_client, ADMIN, is_admin=False)) == (422, "last_administrator")


def test_pending_administrator_does_not_count_as_a_successor(admin_client):
    add_seat(admin_client, "mistyped@example.com")
    set_admin(admin_client, "mistyped@example.com", is_admin=True)

    assert get_error(remove_seat(admin_client, ADMIN)) == (422, "last_administrator")


def test_removed_administrator_loses_the_flag(admin_client, member_client, other_admin_client):
    set_admin(admin_client, MEMBER, is_admin=True)

    remove_seat(member_client, ADMIN)
    add_seat(other_admin_client, ADMIN)

    assert get_error(admin_client.get("/org/seats")) == (403, "not_administrator")


def test_administrator_can_hand_over_after_the_license_has_expired(admin_client, clock):
    clock.advance(days=60)

    assert set_admin(admin_client, MEMBER, is_admin=True).status_code == 200
