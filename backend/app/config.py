"""Settings, read from environment variables of the same name in upper case."""

from base64 import b64decode
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, HttpUrl, Secret, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SIGNING_KEY_BYTES = 24


class EmailCredential(BaseModel):
    """Lets one organization email its customers through the server's SMTP account."""

    type: Literal["email"]
    organization_id: UUID


class WebhookCredential(BaseModel):
    """One organization's bridge to a social channel. `secret` is `whsec_` and a base64 key."""

    type: Literal["webhook"]
    organization_id: UUID
    url: Secret[HttpUrl]
    secret: SecretStr

    @property
    def signing_key(self) -> bytes:
        return b64decode(self.secret.get_secret_value().removeprefix("whsec_"), validate=True)

    @model_validator(mode="after")
    def validate_signing_key(self) -> Self:
        if len(self.signing_key) < MIN_SIGNING_KEY_BYTES:
            raise ValueError(f"secret must encode at least {MIN_SIGNING_KEY_BYTES} bytes")
        return self


MessageCredential = Annotated[EmailCredential | WebhookCredential, Field(discriminator="type")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    push_gateway_url: HttpUrl | None = None
    # By `credential_ref`.
    message_credentials: dict[str, MessageCredential] = {}
    signup_allowlist: Annotated[frozenset[str], NoDecode] = frozenset()
    session_requests_per_minute: int = Field(default=3000, ge=1)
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
