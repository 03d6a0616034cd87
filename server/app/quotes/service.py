from datetime import timedelta

from sqlalchemy.orm import Session

from app.accounts.models import User
from app.context import Context
from app.quotes.models import Quote
from app.quotes.schemas import QuoteRequest
from app.rate_limits import RateLimit, enforce_rate_limit

QUOTES_PER_USER = RateLimit("quotes-per-user", 5, timedelta(hours=1))


def store_quote(session: Session, context: Context, user: User, request: QuoteRequest) -> Quote:
    enforce_rate_limit(session, context, QUOTES_PER_USER, str(user.id))
    now = context.get_current_time()
    quote = Quote(
        user=user,
        company=request.company,
        seat_count=request.seats,
        message=request.message,
        requested_at=now,
        send_at=now,
    )
    session.add(quote)
    return quote
