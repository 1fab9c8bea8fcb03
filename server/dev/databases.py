"""Creates, migrates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from hitzontzi.database import CONNECT_TIMEOUT_SECONDS

# Without a host, libpq uses the local socket and the operating system's user name.
DEFAULT_DATABASE_URL = "postgresql:///hitzontzi"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def connect_to_maintenance_database(database_url: str) -> Connection:
    return create_engine(
        make_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def create_alembic_config(database_url: str) -> Config:
    config_path = Path(__file__).parent.parent / "alembic.ini"
    return Config(config_path, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the DATABASE_URL server, then drop it."""
    name = f"hitzontzi_temporary_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    prepare_database(url)
    try:
        yield url
    finally:
        with connect_to_maintenance_database(url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
