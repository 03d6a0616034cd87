from typing import Annotated

from pydantic import Field

from app.accounts.addresses import EmailAddress
from app.languages import Language
from app.schemas import ApiModel

EnteredPassword = Annotated[str, Field(min_length=1, max_length=1024, repr=False)]


class LoginRequest(ApiModel):
    email: EmailAddress
    password: EnteredPassword


class PasswordLinkRequest(ApiModel):
    email: EmailAddress
    language: Language
    """Language of the mail and of the page that it links to."""


class AccountDeletionRequest(ApiModel):
    password: EnteredPassword
