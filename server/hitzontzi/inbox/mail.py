"""Mails new suggestions to the maintainers. `Suggestion.is_mailed` records what is pending."""

import smtplib
import ssl
from collections.abc import Sequence

from flask import Flask, current_app, render_template
from flask_mail import Connection, Mail, Message
from sqlalchemy import func, select, update

from hitzontzi.config import Settings
from hitzontzi.database import create_session
from hitzontzi.inbox.maintainers import Maintainer
from hitzontzi.suggestions.models import Suggestion

MAX_SUGGESTIONS_PER_MAIL = 50
SMTP_TIMEOUT_SECONDS = 30


class VerifiedConnection(Connection):
    """Adds what Flask-Mail has no setting for: a socket timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        address = (self.mail.server, self.mail.port)
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
            # A password is never sent unencrypted.
            if self.mail.use_tls or self.mail.username:
                host.starttls(context=context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


def init_app(app: Flask, settings: Settings) -> None:
    app.config.update(
        INBOX_URL=settings.inbox_url,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USE_SSL=settings.mail_use_ssl,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def mail_new_suggestions() -> None:
    """Mail all pending suggestions in batches. If SMTP fails, the current batch stays pending."""
    select_batch = (
        select(Suggestion)
        .where(~Suggestion.is_mailed)
        .order_by(Suggestion.created_at)
        .limit(MAX_SUGGESTIONS_PER_MAIL)
    )
    while True:
        with create_session() as session, session.begin():
            # Serializes concurrent tasks. Row locks would block screenshot uploads during SMTP.
            session.execute(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
            recipients = session.scalars(select(Maintainer.email)).all()
            suggestions = session.scalars(select_batch).all()
            if not recipients or not suggestions:
                return
            with VerifiedConnection(current_app.extensions["mail"]) as connection:
                connection.send(create_message(suggestions, recipients))
            mailed_ids = [suggestion.id for suggestion in suggestions]
            session.execute(
                update(Suggestion).where(Suggestion.id.in_(mailed_ids)).values(is_mailed=True)
            )


def create_message(suggestions: Sequence[Suggestion], recipients: Sequence[str]) -> Message:
    """Create a plain-text mail whose headers contain no user input."""
    summary = "New suggestion" if len(suggestions) == 1 else f"{len(suggestions)} new suggestions"
    categories = ", ".join(sorted({suggestion.category for suggestion in suggestions}))
    return Message(
        subject=f"[Hitzontzi] {summary}: {categories}",
        recipients=list(recipients),
        body=render_template("inbox/mail.txt", suggestions=suggestions),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
