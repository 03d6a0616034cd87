from datetime import datetime
from typing import Any, ClassVar

from alembic import command
from alembic.config import Config
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session

CONNECT_TIMEOUT_SECONDS = 5
MAX_REQUEST_CONNECTIONS = 10
MAX_JOB_CONNECTIONS = 10
MAX_READ_CONNECTIONS = 4


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        **_get_engine_options(database_url),
        pool_size=MAX_REQUEST_CONNECTIONS,
        max_overflow=MAX_JOB_CONNECTIONS,
    )


def create_read_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        **_get_engine_options(database_url),
        pool_size=MAX_READ_CONNECTIONS,
        max_overflow=0,
        # Under READ COMMITTED, BEGIN and COMMIT would only add round trips to a reader.
        isolation_level="AUTOCOMMIT",
    )


def _get_engine_options(database_url: str) -> dict[str, Any]:
    return {
        "url": make_url(database_url).set(drivername="postgresql+psycopg"),
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        # Replaces the pooled connections that a PostgreSQL restart has closed.
        "pool_pre_ping": True,
        # Statement parameters contain addresses and positions, which must not reach the log.
        "hide_parameters": True,
    }


def lock_row(session: Session, row: Base) -> None:
    """Reloads `row` and blocks its other writers until the transaction ends."""
    session.flush()
    # FOR NO KEY UPDATE, which does not block the insertion of rows that refer to `row`.
    session.refresh(row, with_for_update={"key_share": True, "of": type(row)})


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "migrations:")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
