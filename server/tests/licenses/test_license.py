from unittest.mock import ANY

import pytest

from tests.api import get_error, get_user, remove_seat, sign_in, submit_password


def get_summary(client):
    status = client.get("/license").json()
    return status["kind"], status["user"]["licenseState"], status["user"]["licenseExpiry"]


def test_first_sign_in_starts_a_trial_of_thirty_days(client, request_link, clock):
    submit_password(client, request_link("new@example.com").link)
    clock.advance(days=4)

    assert sign_in(client, "new@example.com").json() == {
        "token": ANY,
        "serverTime": "2030-01-05T12:00:00Z",
        "user": {
            "id": ANY,
            "email": "new@example.com",
            "orgId": None,
            "isAdmin": False,
            "trialStart": "2030-01-05T12:00:00Z",
            "licenseState": "trial",
            "licenseExpiry": "2030-02-04T12:00:00Z",
        },
        "kind": "trial",
        "organizationName": None,
        "isDomainSeatUnavailable": False,
    }


@pytest.mark.usefixtures("trial_client")
def test_later_sign_in_keeps_the_trial_start(client, clock):
    clock.advance(days=10)

    user = sign_in(client, "worker@example.com").json()["user"]

    assert user["trialStart"] == "2030-01-01T12:00:00Z"


@pytest.mark.parametrize(("offset_seconds", "expected_state"), [(-1, "trial"), (0, "expired")])
def test_trial_expires_after_thirty_days(trial_client, clock, offset_seconds, expected_state):
    clock.advance(days=30, seconds=offset_seconds)

    assert get_summary(trial_client) == ("trial", expected_state, "2030-01-31T12:00:00Z")


def test_site_license_takes_precedence_over_the_trial(member_client):
    assert get_summary(member_client) == ("site", "active", "2030-03-01T00:00:00Z")


def test_status_names_the_organization(member_client, organization):
    status = member_client.get("/license").json()

    assert status["organizationName"] == "Contractor AS"
    assert status["user"]["orgId"] == str(organization.id)


def test_only_an_administrator_has_the_flag(admin_client, member_client):
    assert (get_user(admin_client)["isAdmin"], get_user(member_client)["isAdmin"]) == (True, False)


@pytest.mark.parametrize(("offset_seconds", "expected_state"), [(-1, "active"), (0, "expired")])
def test_site_license_expires(member_client, organization, clock, offset_seconds, expected_state):
    clock.now = organization.expires_at
    clock.advance(seconds=offset_seconds)

    assert get_summary(member_client) == ("site", expected_state, "2030-03-01T00:00:00Z")


def test_remaining_trial_outlasts_an_expired_site_license(
    member_client, organization, session, clock
):
    organization.expires_at = clock.now
    session.commit()

    assert get_summary(member_client) == ("trial", "trial", "2030-01-31T12:00:00Z")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 403)])
def test_road_data_ends_with_the_trial(trial_client, clock, offset_seconds, expected_status):
    clock.advance(days=30, seconds=offset_seconds)

    assert trial_client.get("/roads/counties").status_code == expected_status


def test_removed_member_loses_road_data_with_a_valid_token(admin_client, member_client, clock):
    clock.advance(days=31)

    remove_seat(admin_client, "member@contractor.example.com")

    assert get_error(member_client.get("/roads/counties")) == (403, "license_expired")
