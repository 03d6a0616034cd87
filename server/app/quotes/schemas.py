import re
from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints, field_validator

from app.organizations.models import MAX_NAME_LENGTH, MAX_SEAT_COUNT
from app.schemas import ApiModel

# All except tab and line feed. PostgreSQL rejects U+0000, and the operator's terminal would
# interpret escape sequences.
_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")

_Text = Annotated[str, StringConstraints(strip_whitespace=True)]


class QuoteRequest(ApiModel):
    company: _Text = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    seats: int = Field(ge=1, le=MAX_SEAT_COUNT)
    message: _Text = Field(max_length=2000)

    @field_validator("company", "message")
    @classmethod
    def replace_control_characters(cls, text: str) -> str:
        return _CONTROL_CHARACTER_PATTERN.sub(" ", "\n".join(text.splitlines()))


class QuoteReceipt(ApiModel):
    sent_at: datetime
