from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from app.accounts.jobs import send_password_links
from app.accounts.tokens import issue_token
from app.context import create_context
from app.database import Base
from app.main import create_app
from app.organizations.service import create_organization
from app.quotes.jobs import send_quotes
from dev.databases import create_temporary_database
from dev.inbox import parse_message
from dev.logins import seed_user
from dev.settings import create_dev_settings

LICENSE_EXPIRY = datetime(2030, 3, 1, tzinfo=UTC)


@dataclass
class FakeClock:
    now: datetime = datetime(2030, 1, 1, 12, tzinfo=UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(scope="session")
def shared_context():
    with create_temporary_database() as database_url:
        context = create_context(create_dev_settings(database_url))
        yield context
        context.engine.dispose()


@pytest.fixture(scope="session")
def shared_app(shared_context):
    return create_app(shared_context)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def sent_mail():
    return []


@pytest.fixture
def context(shared_context, clock, sent_mail):
    """Commits are real, so that tests can use several connections. Tables are emptied after."""
    yield replace(shared_context, send_mail=sent_mail.append, get_current_time=lambda: clock.now)
    with shared_context.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(context):
    with context.open_session() as session:
        yield session


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def client(app):
    """An anonymous client. No job is scheduled, because the lifespan does not run."""
    return TestClient(app)


@pytest.fixture
def create_client(app, context, session):
    """Returns a function that creates an account (see seed_user) and a client signed in to it."""

    def create_signed_in_client(email, **user_fields):
        user = seed_user(session, context, email, **user_fields)
        session.commit()
        return TestClient(app, headers={"Authorization": f"Bearer {issue_token(context, user)}"})

    return create_signed_in_client


@pytest.fixture
def trial_client(create_client):
    return create_client("worker@example.com")


@pytest.fixture
def expired_client(create_client):
    return create_client("expired@example.com", trial_age=timedelta(days=31))


@pytest.fixture
def organization(session):
    organization = create_organization(
        session, name="Contractor AS", seat_limit=3, expires_at=LICENSE_EXPIRY
    )
    session.commit()
    return organization


@pytest.fixture
def admin_client(create_client, organization):
    return create_client("admin@contractor.example.com", organization=organization, is_admin=True)


@pytest.fixture
def member_client(create_client, organization):
    return create_client("member@contractor.example.com", organization=organization)


@pytest.fixture
def other_admin_client(create_client, session):
    organization = create_organization(
        session, name="Other AS", seat_limit=3, expires_at=LICENSE_EXPIRY
    )
    return create_client("admin@other.example.com", organization=organization, is_admin=True)


@pytest.fixture
def deliver_mail(context, sent_mail):
    """Returns a function that runs the mail jobs and returns the messages that they sent."""

    def run_mail_jobs():
        sent_mail.clear()
        send_password_links(context)
        send_quotes(context)
        return [parse_message(message) for message in sent_mail]

    return run_mail_jobs


@pytest.fixture
def request_link(client, deliver_mail):
    """Returns a function that requests a password link and returns the mail with it."""

    def request_and_deliver_link(email, language="en"):
        body = {"email": email, "language": language}
        client.post("/auth/password-link", json=body).raise_for_status()
        return deliver_mail()[-1]

    return request_and_deliver_link
