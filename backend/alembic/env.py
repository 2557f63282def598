"""Runs migrations against DATABASE_URL, or against the `database_url` config attribute."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import app.models  # noqa: F401  (registers the tables)
from app.database import build_driver_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
