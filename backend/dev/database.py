"""Creates, migrates and seeds a database: `python -m dev.database [--reset]`."""

import argparse
import asyncio
import sys
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import LiteralString

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url
from sqlmodel import select

from app.database import create_engine, create_session_factory
from app.models.organization import Organization
from dev.demo.seed import seed_demo_business
from dev.demo.staff import DEFAULT_EMAIL_DOMAIN, list_demo_logins
from dev.settings import get_database_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_sibling_url(name_suffix: str) -> str:
    """Return the address of another database on the server of DATABASE_URL."""
    url = make_url(get_database_url())
    return url.set(database=f"{url.database}_{name_suffix}").render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str, *, should_reset: bool, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    if should_reset:
        _run_database_command("DROP DATABASE IF EXISTS {} (FORCE)", database_url)
    with suppress(psycopg.errors.DuplicateDatabase):
        _run_database_command("CREATE DATABASE {}", database_url)
    command.upgrade(create_alembic_config(database_url), revision)


def disable_synchronous_commit(database_url: str) -> None:
    """Let commits return before they reach the disk. A PostgreSQL crash then loses them."""
    _run_database_command("ALTER DATABASE {} SET synchronous_commit = off", database_url)


def copy_database(source_url: str, target_url: str) -> None:
    _run_database_command("DROP DATABASE IF EXISTS {} (FORCE)", target_url)
    _run_database_command(
        "CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY", target_url, source_url
    )


def _run_database_command(template: LiteralString, *database_urls: str) -> None:
    """Run `template` with the database names of `database_urls` in its placeholders."""
    names = [sql.Identifier(str(make_url(url).database)) for url in database_urls]
    with psycopg.connect(database_urls[0], dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(*names))


async def seed_if_empty(database_url: str) -> None:
    engine = create_engine(database_url)
    async with create_session_factory(engine).begin() as session:
        if (await session.exec(select(Organization.id))).first() is None:
            await seed_demo_business(session, DEFAULT_EMAIL_DOMAIN, datetime.now(UTC))
    await engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    database_url = get_database_url()
    try:
        prepare_database(database_url, should_reset=parser.parse_args().reset)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use {make_url(database_url)}. Start PostgreSQL or set DATABASE_URL. ({reason})"
        )
    asyncio.run(seed_if_empty(database_url))

    print("Test logins (one tap on the sign-in screen):")
    for login in list_demo_logins(DEFAULT_EMAIL_DOMAIN):
        print(f"  {login.label:<12}{login.email}")


if __name__ == "__main__":
    main()
