"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# RFC 7518 requires an HMAC-SHA256 key of at least 256 bits.
HmacSecret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    public_url: HttpUrl
    token_secret: HmacSecret
    # Separate from token_secret, so that rotating that one restarts no trial.
    address_hash_secret: HmacSecret

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
    quote_recipient: EmailStr
