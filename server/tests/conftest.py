from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from app.accounts.models import User
from app.accounts.tokens import issue_token
from app.context import create_context
from app.database import Base
from app.licenses.models import Trial
from app.main import create_app
from dev.databases import create_temporary_database
from dev.settings import create_dev_settings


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


def _create_client(app, context, session, days):
    now = context.get_current_time()
    trial = Trial(address_hash=bytes([days]), started_at=now, expires_at=now + timedelta(days=days))
    user = User(email=f"worker{days}@example.com", trial=trial)
    session.add(user)
    session.commit()
    return TestClient(app, headers={"Authorization": f"Bearer {issue_token(context, user)}"})


@pytest.fixture
def trial_client(app, context, session):
    return _create_client(app, context, session, 30)


@pytest.fixture
def expired_client(app, context, session):
    return _create_client(app, context, session, 0)
