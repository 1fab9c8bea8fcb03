"""The SQLAlchemy engine and the base class of all models."""

from collections.abc import Mapping, Sequence
from typing import Any

from flask import Flask, current_app
from sqlalchemy import Engine, Executable, MetaData, Row, create_engine
from sqlalchemy.orm import DeclarativeBase, Session

from hitzontzi.config import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 8


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


def create_database_engine(database_url: str) -> Engine:
    """Create an engine whose exceptions omit bound parameters, which contain search terms."""
    return create_engine(
        database_url,
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def init_app(app: Flask, settings: Settings) -> None:
    app.extensions["database_engine"] = create_database_engine(settings.database_url)


def get_engine() -> Engine:
    """Return the engine of the current application."""
    engine: Engine = current_app.extensions["database_engine"]
    return engine


def create_session() -> Session:
    """Create an ORM session. The caller closes it, typically in a `with` statement."""
    return Session(get_engine(), expire_on_commit=False)


def fetch_rows(statement: Executable, parameters: Mapping[str, Any]) -> Sequence[Row[Any]]:
    """Run a read-only statement."""
    with get_engine().connect() as connection:
        return connection.execute(statement, parameters).all()
