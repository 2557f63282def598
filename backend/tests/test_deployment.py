import subprocess
import sys

from alembic import command
from sqlalchemy import CheckConstraint, column, table
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import SQLModel, select

from dev.database import create_alembic_config


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_migrations_create_the_constraints_that_alembic_does_not_compare(server):
    expected_names = {
        constraint.name
        for model_table in SQLModel.metadata.tables.values()
        for constraint in model_table.constraints
        if isinstance(constraint, CheckConstraint | ExcludeConstraint)
    }

    stored_names = await server.fetch_all(
        select(column("conname")).select_from(table("pg_constraint"))
    )

    assert expected_names <= set(stored_names)


def test_production_entry_point_names_its_missing_settings():
    result = subprocess.run(
        [sys.executable, "-c", "import app.main"], env={}, capture_output=True, text=True
    )

    assert all(name in result.stderr for name in ["database_url", "secret_key", "public_url"])
