import os

from pydantic import HttpUrl, SecretStr

from app.config import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/foyer_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-secret-key-not-for-production"),
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", "http://localhost:8082")),
        signup_allowlist=frozenset({"*"}),
        # The benchmark and the load test send all their requests with one token.
        session_requests_per_minute=1_000_000,
    )
