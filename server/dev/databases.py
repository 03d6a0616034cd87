"""Creates and drops databases on the PostgreSQL server that a database URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text
from sqlalchemy.exc import DBAPIError

from app.database import create_database_engine, migrate_database
from dev.settings import get_database_url


def prepare_dev_database() -> str:
    """Creates and migrates the database in DATABASE_URL, and returns its URL."""
    database_url = get_database_url()
    _create_database_if_missing(database_url)
    migrate_database(database_url)
    return database_url


def _create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a new, migrated database and drops it afterwards."""
    name = f"rodestein_test_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    _create_database_if_missing(url)
    try:
        migrate_database(url)
        yield url
    finally:
        with _connect_to_server(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    maintenance_url = make_url(database_url).set(database="postgres")
    engine = create_database_engine(maintenance_url.render_as_string(hide_password=False))
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            yield connection
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot use PostgreSQL at {maintenance_url} ({cause}): start it, or set DATABASE_URL "
            "to postgresql://USER:PASSWORD@HOST:PORT/rodestein_dev with a user who may create "
            "databases."
        ) from None
    finally:
        engine.dispose()
