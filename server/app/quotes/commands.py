import typer
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from app.command_support import open_transaction
from app.quotes.models import Quote
from app.rendering import render_template

commands = typer.Typer(help="Read quote requests.", no_args_is_help=True)


@commands.command("list")
def list_quotes(invocation: typer.Context) -> None:
    """List all quote requests, the newest last."""
    with open_transaction(invocation) as session:
        query = select(Quote).options(joinedload(Quote.user)).order_by(Quote.id)
        quotes = session.scalars(query).all()
    typer.echo("\n\n".join(map(_format_quote, quotes)) or "No quote requests.")


def _format_quote(quote: Quote) -> str:
    status = "sent" if quote.send_at is None else f"not sent, attempts: {quote.attempt_count}"
    return f"{render_template('quote.txt', quote=quote)}\nMail:     {status}"
