"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    push_gateway_url: HttpUrl | None = None
    signup_allowlist: Annotated[frozenset[str], NoDecode] = frozenset()
    # These identify the phone app that may open this server's booking links.
    application_id: str = "app.foyer.mobile"
    apple_team_id: str | None = None
    android_certificate_sha256: str | None = None

    @field_validator("signup_allowlist", mode="before")
    @classmethod
    def split_allowlist(cls, value: object) -> object:
        if isinstance(value, str):
            return {entry.strip().lower() for entry in value.split(",")}
        return value

    def allows_signup(self, email: str) -> bool:
        return "*" in self.signup_allowlist or email in self.signup_allowlist


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_", hide_input_in_errors=True)

    host: str
    port: int = 587
    sender: str = Field(validation_alias="smtp_from")
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"
