"""Maintainer accounts."""

import secrets

from flask_login import UserMixin
from sqlalchemy import Text, delete, select, update
from sqlalchemy.orm import Mapped, mapped_column
from werkzeug.security import check_password_hash, generate_password_hash

from hitzontzi.database import Base, create_session


class Maintainer(Base, UserMixin):  # type: ignore[misc]
    __tablename__ = "maintainers"

    email: Mapped[str] = mapped_column(Text, primary_key=True)
    password_hash: Mapped[str] = mapped_column(Text)
    session_token: Mapped[str] = mapped_column(Text, unique=True, default=secrets.token_hex)

    def get_id(self) -> str:
        """Return the value that session cookies store. Changing it invalidates all of them."""
        return self.session_token


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_by_email(email: str) -> Maintainer | None:
    with create_session() as session:
        return session.get(Maintainer, normalize_email(email))


def find_by_session_token(session_token: str) -> Maintainer | None:
    with create_session() as session:
        return session.scalar(select(Maintainer).filter_by(session_token=session_token))


def find_by_credentials(email: str, password: str) -> Maintainer | None:
    maintainer = find_by_email(email)
    if maintainer is None:
        # Compute a hash anyway, so that the response time does not reveal which accounts exist.
        generate_password_hash(password)
        return None
    return maintainer if check_password_hash(maintainer.password_hash, password) else None


def create_maintainer(email: str, password: str) -> None:
    password_hash = generate_password_hash(password)
    with create_session() as session, session.begin():
        session.add(Maintainer(email=normalize_email(email), password_hash=password_hash))


def set_password(maintainer: Maintainer, password: str) -> None:
    update_maintainer(maintainer, password_hash=generate_password_hash(password))
    revoke_sessions(maintainer)


def revoke_sessions(maintainer: Maintainer) -> None:
    update_maintainer(maintainer, session_token=secrets.token_hex())


def update_maintainer(maintainer: Maintainer, **values: str) -> None:
    with create_session() as session, session.begin():
        session.execute(update(Maintainer).filter_by(email=maintainer.email).values(values))


def delete_maintainer(maintainer: Maintainer) -> None:
    with create_session() as session, session.begin():
        session.execute(delete(Maintainer).filter_by(email=maintainer.email))
