"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, Secret, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.nvdb.settings import NvdbSettings

DATABASE_URL_PATTERN = r"^postgres(ql)?(\+psycopg)?://"

# RFC 7518 requires an HMAC-SHA256 key of at least 256 bits.
HmacSecret = Secret[Annotated[str, Field(min_length=32)]]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=DATABASE_URL_PATTERN, repr=False)


class Settings(NvdbSettings, DatabaseSettings):
    public_url: HttpUrl
    token_secret: HmacSecret
    # Separate from token_secret, so that rotating that one restarts no trial.
    address_hash_secret: HmacSecret
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
    quote_recipient: EmailStr


def load_settings() -> Settings:
    """Exits with one line per missing or invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
