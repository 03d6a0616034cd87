import smtplib
from dataclasses import replace
from functools import partial

import pytest
from pydantic import SecretStr

from app.mail import create_message, send_smtp_mail
from app.quotes.jobs import send_quotes
from tests.api import request_quote
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def settings(context, smtp_server):
    host, port = smtp_server.server_address
    return context.settings.model_copy(
        update={"smtp_host": host, "smtp_port": port, "smtp_security": "none"}
    )


def send_message(settings, recipient="worker@example.com"):
    message = create_message(settings, recipient=recipient, subject="Prøve", text="Brøyting på E6")
    send_smtp_mail(settings, message)


def test_norwegian_text_arrives_unchanged(settings, smtp_server):
    send_message(settings)

    [message] = smtp_server.messages
    assert (message["Subject"], message.get_content()) == ("Prøve", "Brøyting på E6\r\n")


def test_non_ascii_domain_is_sent_in_idna_form(settings, smtp_server):
    send_message(settings, "worker@brøyting.example.com")

    assert smtp_server.recipients == ["<worker@xn--bryting-r1a.example.com>"]


def test_authenticates_if_a_username_is_set(settings, smtp_server):
    settings.smtp_username = "mailer"
    settings.smtp_password = SecretStr("smtp-password")

    send_message(settings)

    assert smtp_server.credentials == [b"mailer", b"smtp-password"]


def test_sends_nothing_if_starttls_is_required_but_not_offered(settings, smtp_server):
    settings.smtp_security = "starttls"
    settings.smtp_username = "mailer"

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_message(settings)

    assert (smtp_server.credentials, smtp_server.messages) == (None, [])


def test_quote_submitted_while_smtp_is_down_is_delivered_later(
    context, settings, smtp_server, trial_client, clock
):
    smtp_context = replace(context, send_mail=partial(send_smtp_mail, settings))
    smtp_server.is_down = True
    assert request_quote(trial_client).status_code == 201
    send_quotes(smtp_context)
    assert smtp_server.messages == []

    smtp_server.is_down = False
    clock.advance(seconds=30)
    send_quotes(smtp_context)

    assert [message["Reply-To"] for message in smtp_server.messages] == ["worker@example.com"]
