import os
import re

from app.settings import DATABASE_URL_PATTERN, Settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/rodestein_dev"
DEFAULT_PORT = 8000
STAND_IN_NVDB_PATH = "/dev/nvdb"


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if not re.match(DATABASE_URL_PATTERN, database_url):
        raise SystemExit(f"DATABASE_URL must be a PostgreSQL URL such as {DEFAULT_DATABASE_URL}")
    return database_url


def get_port() -> int:
    return int(os.environ.get("PORT") or DEFAULT_PORT)


def create_dev_settings(database_url: str) -> Settings:
    """Returns settings for development, tests and benchmarks. The secrets are public."""
    stand_in_nvdb_url = f"http://127.0.0.1:{get_port()}{STAND_IN_NVDB_PATH}"
    return Settings(
        database_url=database_url,
        public_url=f"http://localhost:{get_port()}",
        token_secret="token-secret-for-development-only",
        address_hash_secret="address-hash-secret-for-development-only",
        bcrypt_rounds=4,
        nvdb_url=os.environ.get("NVDB_URL") or stand_in_nvdb_url,
        smtp_host="localhost",
        mail_from="no-reply@rodestein.example.com",
        quote_recipient="sales@rodestein.example.com",
    )
