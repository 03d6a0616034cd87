import pytest
from sqlalchemy import delete

from app.accounts.models import User
from app.database import Base
from tests.api import (
    delete_account,
    get_error,
    get_members,
    request_quote,
    set_admin,
    sign_in,
    submit_password,
)


def test_deleted_account_cannot_sign_in(client, trial_client):
    assert delete_account(trial_client).status_code == 204
    assert sign_in(client, "worker@example.com").status_code == 401


def test_wrong_password_keeps_the_account_and_the_session(trial_client):
    assert get_error(delete_account(trial_client, "wrong-password")) == (403, "wrong_password")
    assert trial_client.get("/license").status_code == 200


def test_password_attempts_are_rate_limited(trial_client):
    statuses = [delete_account(trial_client, "wrong-password").status_code for _ in range(11)]

    assert statuses == [403] * 10 + [429]


def test_no_table_retains_the_address(trial_client, request_link, session):
    request_quote(trial_client)
    request_link("worker@example.com")

    delete_account(trial_client)

    rows = [session.execute(table.select()).all() for table in Base.metadata.sorted_tables]
    assert "worker@example.com" not in str(rows)


def test_token_stays_revoked_after_registering_again(client, trial_client, request_link):
    delete_account(trial_client)

    submit_password(client, request_link("worker@example.com").link)

    assert get_error(trial_client.get("/license")) == (401, "account_deleted")


def test_repeated_deletion_reports_the_deleted_account(trial_client):
    delete_account(trial_client)

    assert get_error(delete_account(trial_client)) == (401, "account_deleted")


def test_account_absent_from_a_restored_backup_is_not_reported_as_deleted(trial_client, session):
    session.execute(delete(User))
    session.commit()

    assert get_error(trial_client.get("/license")) == (401, "invalid_token")


@pytest.mark.parametrize("email", ["expired@example.com", "expired+2@example.com"])
def test_registering_again_restarts_no_trial(client, expired_client, request_link, email):
    delete_account(expired_client)

    submit_password(client, request_link(email).link)

    assert sign_in(client, email).json()["user"]["licenseState"] == "expired"


def test_deletion_frees_the_seat(admin_client, member_client):
    delete_account(member_client)

    assert list(get_members(admin_client)) == ["admin@contractor.example.com"]


def test_last_administrator_cannot_delete_the_account(admin_client):
    assert get_error(delete_account(admin_client)) == (422, "last_administrator")


@pytest.mark.usefixtures("member_client")
def test_administrator_can_delete_the_account_after_handing_over(admin_client):
    set_admin(admin_client, "member@contractor.example.com", is_admin=True)

    assert delete_account(admin_client).status_code == 204
