from unittest.mock import Mock

import bcrypt
import pytest

from tests.api import get_error, sign_in, submit_password

pytestmark = pytest.mark.usefixtures("trial_client")


def test_returns_a_token_that_authenticates_the_user(client):
    token = sign_in(client, "worker@example.com").json()["token"]

    response = client.get("/license", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["user"]["email"] == "worker@example.com"


def test_address_ignores_case_and_surrounding_spaces(client):
    assert sign_in(client, "  Worker@EXAMPLE.com\u00a0").status_code == 200


@pytest.mark.parametrize("password", ["wrong-password", "x" * 73, "nul\x00character"])
def test_wrong_password_is_rejected(client, password):
    response = sign_in(client, "worker@example.com", password)

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_address_gets_the_response_of_a_wrong_password(client):
    known = sign_in(client, "worker@example.com", "wrong-password")
    unknown = sign_in(client, "unknown@example.com", "wrong-password")

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)


def test_unknown_address_costs_one_password_hash(client, monkeypatch):
    hash_function = Mock(wraps=bcrypt.hashpw)
    monkeypatch.setattr(bcrypt, "hashpw", hash_function)

    sign_in(client, "unknown@example.com")

    assert hash_function.call_count == 1


def test_malformed_address_is_reported_as_such(client):
    assert get_error(sign_in(client, "worker@example")) == (422, "invalid_email")


def test_composed_and_decomposed_letters_are_the_same_password(client, request_link):
    submit_password(client, request_link("worker@example.com").link, "bl\u00e5 asfalt")

    assert sign_in(client, "worker@example.com", "bla\u030a asfalt").status_code == 200


def fail_sign_in(client, attempt_count, email="worker@example.com"):
    return [sign_in(client, email, "wrong-password").status_code for _ in range(attempt_count)]


@pytest.mark.parametrize("email", ["worker@example.com", "unknown@example.com"])
def test_eleventh_failure_for_an_address_is_rate_limited(client, email):
    assert fail_sign_in(client, 11, email) == [401] * 10 + [429]


def test_rate_limit_also_rejects_the_correct_password(client):
    fail_sign_in(client, 10)

    assert get_error(sign_in(client, "worker@example.com")) == (429, "rate_limited")


def test_success_resets_the_failure_count(client):
    fail_sign_in(client, 9)
    sign_in(client, "worker@example.com")

    assert fail_sign_in(client, 10) == [401] * 10


def test_password_reset_lifts_the_rate_limit(client, request_link):
    fail_sign_in(client, 11)

    submit_password(client, request_link("worker@example.com").link)

    assert sign_in(client, "worker@example.com").status_code == 200


def test_host_is_limited_to_sixty_attempts_across_addresses(client):
    statuses = [sign_in(client, f"user{index}@example.com").status_code for index in range(61)]

    assert statuses == [401] * 60 + [429]
