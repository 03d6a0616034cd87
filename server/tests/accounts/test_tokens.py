import jwt
import pytest

from tests.api import get_error, get_user, submit_password


def get_license(client, token):
    return client.get("/license", headers={"Authorization": f"Bearer {token}"})


def test_token_is_valid_until_ninety_days_have_passed(trial_client, clock):
    clock.advance(days=90, seconds=-1)

    assert trial_client.get("/license").status_code == 200


def test_token_expires_after_ninety_days(trial_client, clock):
    clock.advance(days=90)

    assert get_error(trial_client.get("/license")) == (401, "invalid_token")


def test_license_check_renews_the_token(client, trial_client, clock):
    clock.advance(days=89)
    renewed_token = trial_client.get("/license").json()["token"]
    clock.advance(days=89)

    assert get_license(client, renewed_token).status_code == 200


def test_renewal_does_not_revoke_the_previous_token(trial_client, clock):
    clock.advance(days=1)
    trial_client.get("/license")

    assert trial_client.get("/license").status_code == 200


def test_password_change_ends_existing_sessions(client, trial_client, request_link):
    submit_password(client, request_link("worker@example.com").link)

    assert get_error(trial_client.get("/license")) == (401, "invalid_token")


def test_unused_password_link_ends_no_session(trial_client, request_link):
    request_link("worker@example.com")

    assert trial_client.get("/license").status_code == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_rejected(client, trial_client, key, algorithm):
    claims = {"sub": get_user(trial_client)["id"], "ver": 0, "exp": 4_000_000_000}

    response = get_license(client, jwt.encode(claims, key, algorithm))

    assert get_error(response) == (401, "invalid_token")


def test_malformed_token_is_rejected(client):
    assert get_error(get_license(client, "not-a-token")) == (401, "invalid_token")
