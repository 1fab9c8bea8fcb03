"""Runs the migrations on the database at DATABASE_URL."""

import os

from alembic import context

from hitzontzi.database import Base, create_database_engine

# Callers of Alembic's Python API pass the URL as an attribute.
database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Invalid configuration. DATABASE_URL: Field required")

engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
