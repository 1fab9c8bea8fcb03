"""Runs the inbox without Redis, SMTP or HTTPS, and provides the test login."""

from flask import Flask
from flask_mail import Mail, Message, email_dispatched

from hitzontzi.inbox import maintainers

TEST_EMAIL = "maintainer@example.org"
TEST_PASSWORD = "hitzontzi-dev-password"


def configure_dev_inbox(app: Flask) -> None:
    """Call after `create_app` and the migrations, and before the first request."""
    app.config.update(
        SESSION_COOKIE_SECURE=False,
        MAIL_SUPPRESS_SEND=True,
        MAIL_DEFAULT_SENDER="hitzontzi@example.org",
    )
    Mail(app)
    email_dispatched.connect(print_mail, app)
    app.extensions["celery"].conf.update(broker_url="memory://", task_always_eager=True)
    with app.app_context():
        if maintainers.find_by_email(TEST_EMAIL) is None:
            maintainers.create_maintainer(TEST_EMAIL, TEST_PASSWORD)
    print(f"Test login for /inbox/: {TEST_EMAIL}, password {TEST_PASSWORD}", flush=True)


def print_mail(_app: Flask, message: Message) -> None:
    recipients = ", ".join(map(str, message.recipients))
    print(f"To: {recipients}\nSubject: {message.subject}\n\n{message.body}\n", flush=True)
