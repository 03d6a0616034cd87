import os

from app.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/rodestein_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_dev_settings(database_url: str, public_url: str = "http://localhost:8000") -> Settings:
    """Returns settings for development, tests and benchmarks. The secrets are public."""
    return Settings(
        database_url=database_url,
        public_url=public_url,
        token_secret="token-secret-for-development-only",
        address_hash_secret="address-hash-secret-for-development-only",
        smtp_host="localhost",
        mail_from="no-reply@rodestein.example.com",
        quote_recipient="sales@rodestein.example.com",
    )
