"""Replaces the content of the lexicon tables."""

from collections.abc import Iterable, Mapping
from typing import Any

from psycopg.types.json import Jsonb
from sqlalchemy import JSON, Connection, Engine, delete, text

from hitzontzi.database import Base

Row = dict[str, Any]


def replace_tables(engine: Engine, rows_by_model: Mapping[type[Base], Iterable[Row]]) -> None:
    """Replace all rows in one transaction. Lookups read the old rows until it commits."""
    table_names = ", ".join(model.__tablename__ for model in rows_by_model)
    with engine.begin() as connection:
        # This mode blocks a concurrent import but no SELECT. TRUNCATE would block both.
        connection.execute(text(f"LOCK TABLE {table_names} IN EXCLUSIVE MODE"))
        for model, rows in rows_by_model.items():
            connection.execute(delete(model))
            copy_rows(connection, model, rows)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"VACUUM ANALYZE {table_names}"))


def copy_rows(connection: Connection, model: type[Base], rows: Iterable[Row]) -> None:
    """Stream `rows`, each with a value for every column, to PostgreSQL's COPY."""
    columns = model.__table__.columns
    column_names = columns.keys()
    json_names = {column.name for column in columns if isinstance(column.type, JSON)}
    statement = f"COPY {model.__tablename__} ({', '.join(column_names)}) FROM STDIN"
    with connection.connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(
                [Jsonb(row[name]) if name in json_names else row[name] for name in column_names]
            )
