import pytest
from sqlalchemy import update

from app.accounts.queries import find_user
from app.rate_limits import RateLimitCounter
from tests.api import add_seat, get_error, remove_seat, sign_in, submit_password


def test_invited_address_sets_a_password_and_is_licensed(client, admin_client, deliver_mail):
    add_seat(admin_client, "new@example.com")

    submit_password(client, deliver_mail()[0].link)

    assert sign_in(client, "new@example.com").json()["user"]["licenseState"] == "active"


def test_invited_address_cannot_sign_in_without_a_password(client, admin_client):
    add_seat(admin_client, "new@example.com")

    assert get_error(sign_in(client, "new@example.com")) == (401, "invalid_credentials")


@pytest.mark.usefixtures("trial_client")
def test_existing_account_gets_no_link(admin_client, deliver_mail):
    add_seat(admin_client, "worker@example.com")

    assert deliver_mail() == []


@pytest.mark.parametrize(
    ("language", "expected_start"),
    [("en", "Contractor AS has given you a license"), ("nb", "Contractor AS har gitt deg lisens")],
)
def test_invitation_follows_the_language(admin_client, deliver_mail, language, expected_start):
    add_seat(admin_client, "new@example.com", language)

    assert deliver_mail()[0].text.startswith(expected_start)


def test_html_part_escapes_the_organization_name(
    admin_client, organization, session, deliver_mail, sent_mail
):
    organization.name = "<b>Veg & {Bru}</b>"
    session.commit()
    add_seat(admin_client, "new@example.com")

    deliver_mail()

    html = sent_mail[0].get_body(preferencelist=("html",)).get_content()
    assert "&lt;b&gt;Veg &amp; {Bru}&lt;/b&gt; has given you" in html


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 410)])
def test_invitation_expires_after_seven_days(
    client, admin_client, deliver_mail, clock, offset_seconds, expected_status
):
    add_seat(admin_client, "new@example.com")
    link = deliver_mail()[0].link

    clock.advance(days=7, seconds=offset_seconds)

    assert client.get(link).status_code == expected_status


def test_removal_revokes_the_invitation(client, admin_client, deliver_mail):
    add_seat(admin_client, "new@example.com")
    link = deliver_mail()[0].link

    remove_seat(admin_client, "new@example.com")

    assert client.get(link).status_code == 410


def test_removal_deletes_an_address_that_never_got_an_account(admin_client, session):
    add_seat(admin_client, "new@example.com")

    remove_seat(admin_client, "new@example.com")

    assert find_user(session, "new@example.com") is None


def test_eleventh_invitation_of_a_mailbox_is_rate_limited(admin_client):
    for _ in range(10):
        add_seat(admin_client, "new@example.com")
        remove_seat(admin_client, "new@example.com")

    assert get_error(add_seat(admin_client, "new@example.com")) == (429, "rate_limited")


def set_request_counts(session, request_count):
    session.execute(update(RateLimitCounter).values(request_count=request_count))
    session.commit()


def test_organization_is_limited_to_300_additions(admin_client, session):
    add_seat(admin_client, "first@example.com")
    set_request_counts(session, 299)

    assert add_seat(admin_client, "second@example.com").status_code == 201
    assert get_error(add_seat(admin_client, "third@example.com")) == (429, "rate_limited")


def test_limit_on_additions_applies_per_organization(admin_client, other_admin_client, session):
    add_seat(admin_client, "first@example.com")
    set_request_counts(session, 300)

    assert add_seat(other_admin_client, "second@example.com").status_code == 201
