from dataclasses import replace
from unittest.mock import Mock

import pytest

from app.accounts.jobs import send_password_links
from app.quotes.jobs import send_quotes
from tests.api import request_quote


@pytest.fixture
def failing_context(context):
    return replace(context, send_mail=Mock(side_effect=ConnectionRefusedError))


def test_message_is_sent_once(trial_client, deliver_mail, clock):
    request_quote(trial_client)
    deliver_mail()

    clock.advance(hours=1)

    assert deliver_mail() == []


@pytest.mark.parametrize(("failure_count", "delay_seconds"), [(1, 30), (2, 60), (5, 480), (8, 900)])
def test_retry_delay_doubles_up_to_fifteen_minutes(
    trial_client, failing_context, deliver_mail, clock, failure_count, delay_seconds
):
    request_quote(trial_client)
    for _ in range(failure_count):
        clock.advance(days=1)
        send_quotes(failing_context)

    clock.advance(seconds=delay_seconds - 1)
    assert len(deliver_mail()) == 0
    clock.advance(seconds=1)
    assert len(deliver_mail()) == 1


def test_failed_message_does_not_block_the_next(
    trial_client, expired_client, failing_context, deliver_mail
):
    request_quote(trial_client)
    request_quote(expired_client)

    send_quotes(failing_context)

    assert [message.reply_to for message in deliver_mail()] == ["expired@example.com"]


def test_retried_password_link_works(client, failing_context, deliver_mail, clock):
    client.post("/auth/password-link", json={"email": "new@example.com", "language": "en"})
    send_password_links(failing_context)

    clock.advance(seconds=30)

    assert client.get(deliver_mail()[0].link).status_code == 200


def test_failure_is_logged_with_its_cause(trial_client, failing_context, caplog):
    request_quote(trial_client)

    send_quotes(failing_context)

    assert "next attempt at 2030-01-01 12:00:30+00:00: ConnectionRefusedError()" in caplog.text
