"""Dependencies of all routes. Those without I/O are coroutines, which need no worker thread."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from app.context import Context


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


def open_request_session(context: AppContext) -> Iterator[Session]:
    with context.open_session() as session:
        yield session
        session.commit()


# With the default scope the commit would run after the response has been sent.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
