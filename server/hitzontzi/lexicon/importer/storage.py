"""Replaces the content of the lexicon tables."""

from collections.abc import Iterable, Mapping
from typing import Any, cast

import psycopg
import pydantic_core
from psycopg.types.json import set_json_dumps
from sqlalchemy import Connection, Engine, delete, text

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
    column_names = model.__table__.columns.keys()
    table_name, column_list = model.__tablename__, ", ".join(column_names)
    driver_connection = cast(psycopg.Connection[Any], connection.connection.driver_connection)
    with driver_connection.cursor() as cursor:
        # This function also serializes pydantic models.
        set_json_dumps(pydantic_core.to_json, cursor)
        columns = cursor.execute(f"SELECT {column_list} FROM {table_name} LIMIT 0").description
        with cursor.copy(f"COPY {table_name} ({column_list}) FROM STDIN (FORMAT BINARY)") as copy:
            copy.set_types([column.type_code for column in columns or ()])
            for row in rows:
                copy.write_row([row[name] for name in column_names])
