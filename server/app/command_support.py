"""Argument parsing, transactions and output formats that the operator's commands share."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from zoneinfo import ZoneInfo

import typer
from sqlalchemy.orm import Session

NORWEGIAN_TIME_ZONE = ZoneInfo("Europe/Oslo")


@contextmanager
def open_transaction(invocation: typer.Context) -> Iterator[Session]:
    with invocation.obj.open_session() as session, session.begin():
        yield session


def create_parser(normalize: Callable[[str], str]) -> Callable[[str], str]:
    """Adapts `normalize` to Typer, which would discard the message of its ValueError."""

    def parse_argument(text: str) -> str:
        try:
            return normalize(text)
        except ValueError as error:
            raise typer.BadParameter(f"{text!r}: {error}") from error

    return parse_argument


def format_time(time: datetime) -> str:
    return time.astimezone(NORWEGIAN_TIME_ZONE).strftime("%Y-%m-%d %H:%M %Z")
