from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from functools import partial
from typing import TypeVar

from sqlalchemy import Engine
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import Session

from app.database import create_database_engine, create_read_engine
from app.mail import send_smtp_mail
from app.settings import Settings

Result = TypeVar("Result")


@dataclass(frozen=True)
class Context:
    """What routes, jobs and commands need from outside. The entry point supplies it."""

    settings: Settings
    engine: Engine
    read_engine: AsyncEngine
    send_mail: Callable[[EmailMessage], None]
    get_current_time: Callable[[], datetime]

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    async def run_reader(self, reader: Callable[[Session], Result]) -> Result:
        """Runs `reader`, which must not write, in the event loop without blocking it."""
        async with AsyncSession(self.read_engine) as session:
            return await session.run_sync(reader)


def create_context(settings: Settings) -> Context:
    return Context(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        read_engine=create_read_engine(settings.database_url),
        send_mail=partial(send_smtp_mail, settings),
        get_current_time=partial(datetime.now, UTC),
    )
