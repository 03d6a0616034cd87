"""SQL for thousands of rows at a time."""

from collections.abc import Iterable, Sequence
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import ARRAY, ColumnElement, Text, any_, literal
from sqlalchemy.orm import InstrumentedAttribute, Session

from app.database import Base


def match_ids(column: InstrumentedAttribute[str], ids: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one array parameter instead of a parameter per id."""
    return column == any_(literal(list(ids), ARRAY(Text)))


def copy_rows(session: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Inserts `rows`, which have the same keys, with COPY in the session's transaction."""
    if not rows:
        return
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))
