from fastapi import APIRouter, status

from app.accounts.dependencies import CurrentUser
from app.accounts.errors import TOKEN_ERRORS
from app.dependencies import AppContext, DatabaseSession
from app.errors import RateLimitedError, describe_errors
from app.quotes.schemas import QuoteReceipt, QuoteRequest
from app.quotes.service import store_quote

router = APIRouter(tags=["quotes"])


@router.post(
    "/quotes",
    status_code=status.HTTP_201_CREATED,
    responses=describe_errors(*TOKEN_ERRORS, RateLimitedError),
)
def request_quote(
    session: DatabaseSession, context: AppContext, user: CurrentUser, body: QuoteRequest
) -> QuoteReceipt:
    """Stores the request. A job mails it and retries until the SMTP server accepts it."""
    quote = store_quote(session, context, user, body)
    return QuoteReceipt(sent_at=quote.requested_at)
