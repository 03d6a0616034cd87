import httpx
import pytest
from sqlalchemy import text

from tests.api import get_error, send_concurrently, sign_in, submit_password


def post_link_request(client, email):
    return client.post("/auth/password-link", json={"email": email, "language": "en"})


def test_link_creates_an_account(client, request_link):
    response = submit_password(client, request_link("new@example.com").link, "new-password")

    assert "Password saved" in response.text
    assert sign_in(client, "new@example.com", "new-password").status_code == 200


@pytest.mark.usefixtures("trial_client")
def test_link_replaces_the_password_of_an_existing_account(client, request_link):
    submit_password(client, request_link("worker@example.com").link, "new-password")

    assert sign_in(client, "worker@example.com").status_code == 401
    assert sign_in(client, "worker@example.com", "new-password").status_code == 200


@pytest.mark.usefixtures("trial_client")
@pytest.mark.parametrize("email", ["worker@example.com", "new@example.com"])
def test_response_does_not_reveal_whether_the_account_exists(client, email):
    response = post_link_request(client, email)

    assert (response.status_code, response.text) == (204, "")


@pytest.mark.usefixtures("trial_client")
@pytest.mark.parametrize(
    ("email", "language", "expected_subject"),
    [
        ("new@example.com", "en", "Create your Rodestein account"),
        ("new@example.com", "nb", "Opprett Rodestein-kontoen din"),
        ("worker@example.com", "en", "Reset your Rodestein password"),
        ("worker@example.com", "nb", "Tilbakestill Rodestein-passordet ditt"),
    ],
)
def test_mail_follows_the_account_and_language(request_link, email, language, expected_subject):
    message = request_link(email, language)

    assert (message.to, message.subject) == (email, expected_subject)


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [("en", "<h1>Choose a password</h1>"), ("nb", "<h1>Velg passord</h1>")],
)
def test_page_follows_the_language(client, request_link, language, expected_heading):
    assert expected_heading in client.get(request_link("new@example.com", language).link).text


def test_opening_the_link_does_not_consume_it(client, request_link):
    link = request_link("new@example.com").link
    client.get(link)

    assert submit_password(client, link).status_code == 200


def test_link_works_once(client, request_link):
    link = request_link("new@example.com").link
    submit_password(client, link, "first-password")

    assert submit_password(client, link, "second-password").status_code == 410
    assert sign_in(client, "new@example.com", "first-password").status_code == 200


def test_concurrent_submissions_consume_the_link_once(app, request_link):
    link = request_link("new@example.com").link
    request = {"method": "POST", "url": link, "data": {"password": "new-password"}}

    assert send_concurrently(app, [request] * 10) == [200] + [410] * 9


def test_newer_link_leaves_the_older_one_valid(client, request_link):
    older_link = request_link("new@example.com").link
    request_link("new@example.com")

    assert client.get(older_link).status_code == 200


def test_setting_a_password_revokes_the_other_links(client, request_link):
    other_link = request_link("new@example.com").link

    submit_password(client, request_link("new@example.com").link)

    assert client.get(other_link).status_code == 410


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 410)])
def test_link_expires_after_24_hours(client, request_link, clock, offset_seconds, expected_status):
    link = request_link("new@example.com").link
    clock.advance(hours=24, seconds=offset_seconds)

    assert submit_password(client, link).status_code == expected_status


def test_expired_link_is_not_mailed(client, deliver_mail, clock):
    post_link_request(client, "new@example.com")
    clock.advance(hours=24)

    assert deliver_mail() == []


@pytest.mark.parametrize("query", ["", "?token=truncated", "?token=%00&language=xx"])
def test_invalid_link_shows_how_to_get_a_new_one(client, query):
    response = client.get(f"/auth/set-password{query}")

    assert response.status_code == 410
    assert "tap Forgot password" in response.text


@pytest.mark.parametrize(
    ("password", "expected_text"),
    [
        ("", "The password is too short."),
        ("x" * 7, "The password is too short."),
        ("x" * 8, "Password saved"),
        ("ø" * 36, "Password saved"),
        ("ø" * 36 + "x", "The password is too long."),
    ],
)
def test_password_has_8_characters_to_72_bytes(client, request_link, password, expected_text):
    link = request_link("new@example.com").link

    assert expected_text in submit_password(client, link, password).text


def test_rejected_password_does_not_consume_the_link(client, request_link):
    link = request_link("new@example.com").link
    submit_password(client, link, "short")

    assert submit_password(client, link).status_code == 200


def test_token_is_not_stored(request_link, session):
    token = httpx.URL(request_link("new@example.com").link).params["token"]

    row_text = session.scalar(text("SELECT password_links::text FROM password_links"))

    assert token not in row_text
    assert token.encode().hex() not in row_text


def test_page_keeps_its_url_out_of_referers_and_caches(client, request_link):
    headers = client.get(request_link("new@example.com").link).headers

    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


def test_page_escapes_the_address(client, request_link):
    assert 'value="r&amp;d@example.com"' in client.get(request_link("r&d@example.com").link).text


def test_sixth_link_for_a_mailbox_is_rate_limited(client, deliver_mail):
    for index in range(5):
        post_link_request(client, f"new+{index}@example.com")

    assert get_error(post_link_request(client, "new@example.com")) == (429, "rate_limited")
    assert len(deliver_mail()) == 5


def test_host_is_limited_to_sixty_links(client):
    responses = [post_link_request(client, f"user{index}@example.com") for index in range(61)]

    assert [response.status_code for response in responses] == [204] * 60 + [429]
