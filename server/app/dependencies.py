"""Dependencies of all routes. Those without I/O are coroutines, which need no worker thread."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from app.context import Context


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Queues requests in the event loop while all pooled connections are in use.

    Otherwise a burst deadlocks: every worker thread waits for a connection, while the requests
    that hold the connections wait for a worker thread.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_request_session(
    context: AppContext, _: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    with context.open_session() as session:
        yield session
        session.commit()


# With the default scope the commit would run after the response has been sent.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
