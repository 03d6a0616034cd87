from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from app.schemas import ApiModel

MAX_SEAT_COUNT = 10_000

# PostgreSQL's text type cannot store U+0000.
_Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class QuoteRequest(ApiModel):
    company: _Text = Field(min_length=1, max_length=120)
    seats: int = Field(ge=1, le=MAX_SEAT_COUNT)
    message: _Text = Field(max_length=2000)


class QuoteReceipt(ApiModel):
    sent_at: datetime
