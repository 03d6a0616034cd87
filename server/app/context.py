from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from functools import partial

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from app.database import create_database_engine
from app.mail import send_smtp_mail
from app.settings import Settings


@dataclass(frozen=True)
class Context:
    """What routes, jobs and commands need from outside. The entry point supplies it."""

    settings: Settings
    engine: Engine
    send_mail: Callable[[EmailMessage], None]
    get_current_time: Callable[[], datetime]

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    def open_read_session(self) -> Session:
        """Without BEGIN and COMMIT, which change nothing for a reader under READ COMMITTED."""
        return Session(self.engine, execution_options={"isolation_level": "AUTOCOMMIT"})


def create_context(settings: Settings) -> Context:
    return Context(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        send_mail=partial(send_smtp_mail, settings),
        get_current_time=partial(datetime.now, UTC),
    )
