from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.accounts.models import User


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_or_create_user(session: Session, email: str) -> User:
    """Returns the user with `email`, locked until the transaction ends."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    query = select(User).where(User.email == email).with_for_update(key_share=True)
    return session.scalars(query.execution_options(populate_existing=True)).one()
