import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.api import get_error, request_quote


def test_confirms_the_request(trial_client):
    response = request_quote(trial_client)

    assert (response.status_code, response.json()) == (201, {"sentAt": "2030-01-01T12:00:00Z"})


def test_mails_the_request_with_the_user_as_reply_to(trial_client, deliver_mail):
    request_quote(trial_client)

    [message] = deliver_mail()

    assert (message.to, message.reply_to) == ("sales@rodestein.example.com", "worker@example.com")
    assert message.text.splitlines() == [
        "Time:     2030-01-01 12:00 UTC",
        "User:     worker@example.com",
        "Company:  Contractor AS",
        "Seats:    25",
        "Message:  From May.",
    ]


def test_line_break_in_the_company_stays_text(trial_client, deliver_mail, sent_mail):
    request_quote(trial_client, company="Contractor AS\r\nBcc: other@example.com")

    [message] = deliver_mail()

    assert "Company:  Contractor AS\n          Bcc: other@example.com\n" in message.text
    assert "other@example.com" not in str(sent_mail[0].items())


def test_html_in_the_company_stays_text(trial_client, deliver_mail, sent_mail):
    request_quote(trial_client, company="<b>Brøyting & {{ Strøing }}</b>")

    [message] = deliver_mail()

    assert "Company:  <b>Brøyting & {{ Strøing }}</b>\n" in message.text
    assert sent_mail[0].get_content_type() == "text/plain"


def test_control_characters_become_spaces(trial_client, deliver_mail):
    request_quote(trial_client, message="One\x00two\x1bthree")

    assert "Message:  One two three" in deliver_mail()[0].text


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"seats": 0}, 422),
        ({"seats": 1}, 201),
        ({"seats": 10_000}, 201),
        ({"seats": 10_001}, 422),
        ({"company": "  "}, 422),
        ({"company": "x" * 120}, 201),
        ({"company": "x" * 121}, 422),
        ({"message": ""}, 201),
        ({"message": "🚧" * 2000}, 201),
        ({"message": "x" * 2001}, 422),
    ],
)
def test_enforces_the_field_limits(trial_client, fields, expected_status):
    assert request_quote(trial_client, **fields).status_code == expected_status


def test_sixth_request_is_rate_limited_and_not_stored(trial_client, deliver_mail):
    for _ in range(5):
        request_quote(trial_client)

    assert get_error(request_quote(trial_client)) == (429, "rate_limited")
    assert len(deliver_mail()) == 5


@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(text=strategies.text(max_size=100))
def test_any_text_is_stored_and_mailed(trial_client, deliver_mail, clock, text):
    # Examples share one account, so each needs a new rate limit window.
    clock.advance(hours=1)

    request_quote(trial_client, company=f"A{text}", message=text)

    assert [message.to for message in deliver_mail()] == ["sales@rodestein.example.com"]
