import hmac

from app.settings import Settings


def compute_keyed_hash(settings: Settings, text: str) -> bytes:
    """Returns a lookup key for `text` that a copy of the database alone cannot reverse."""
    secret = settings.address_hash_secret.get_secret_value()
    return hmac.digest(secret.encode(), text.encode(), "sha256")
