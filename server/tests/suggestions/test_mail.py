import smtplib
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.inbox import TEST_EMAIL, TEST_PASSWORD, configure_dev_inbox
from hitzontzi.inbox import mail
from hitzontzi.inbox.maintainers import create_maintainer
from hitzontzi.inbox.tasks import MAIL_TASK_NAME
from tests.suggestions.clients import BODY, EMAIL, PASSWORD, create_suggestion, sign_in, wait_until


@pytest.fixture
def settings(settings, smtp_server):
    return settings.model_copy(update=smtp_server.settings)


def run_mail_task(app):
    app.extensions["celery"].tasks[MAIL_TASK_NAME]()


def test_mail_goes_to_every_maintainer(app, client, maintainer, smtp_server):
    with app.app_context():
        create_maintainer("second@example.org", PASSWORD)
    create_suggestion(client)

    run_mail_task(app)

    [message] = smtp_server.messages
    assert set(message["To"].split(", ")) == {EMAIL, "second@example.org"}
    assert BODY in message.get_content()


def test_mail_links_to_the_inbox(create_test_app, client, maintainer, smtp_server):
    create_suggestion(client)

    run_mail_task(create_test_app({"inbox_url": "https://example.org/inbox/"}))

    assert "https://example.org/inbox/" in smtp_server.messages[0].get_content()


def test_message_text_reaches_no_header(app, client, maintainer, smtp_server):
    create_suggestion(client, body="Kaixo\r\nBcc: other@example.org\r\n.\r\nñ")

    run_mail_task(app)

    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("[Hitzontzi] New suggestion: content", None)
    assert "> Bcc: other@example.org\r\n> .\r\n> ñ" in message.get_content()


def test_longest_body_fits_the_smtp_line_limit(app, client, maintainer, smtp_server):
    create_suggestion(client, body="😀" * 1000)

    run_mail_task(app)

    assert smtp_server.messages[0].get_content().count("😀") == 1000


def test_concurrent_tasks_mail_a_suggestion_once(app, client, maintainer, smtp_server):
    create_suggestion(client)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_mail_task, [app] * 4))

    assert len(smtp_server.messages) == 1


def test_backlog_is_mailed_in_batches(app, client, maintainer, smtp_server):
    for _ in range(60):
        create_suggestion(client)

    run_mail_task(app)

    assert [message.get_content().count(BODY) for message in smtp_server.messages] == [50, 10]


def test_mail_goes_out_after_an_smtp_outage(app, client, maintainer, smtp_server):
    create_suggestion(client)
    smtp_server.is_available = False
    with pytest.raises(smtplib.SMTPDataError):
        run_mail_task(app)

    smtp_server.is_available = True
    run_mail_task(app)

    assert len(smtp_server.messages) == 1


def test_unresponsive_smtp_server_times_out(
    create_test_app, client, maintainer, unresponsive_port, monkeypatch
):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    create_suggestion(client)

    with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
        run_mail_task(create_test_app({"mail_port": unresponsive_port}))


def test_smtp_password_is_not_sent_without_tls(create_test_app, client, maintainer):
    create_suggestion(client)

    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        run_mail_task(create_test_app({"mail_username": "inbox"}))


def test_mail_stays_pending_until_a_maintainer_exists(app, client, smtp_server):
    create_suggestion(client)
    run_mail_task(app)

    with app.app_context():
        create_maintainer(EMAIL, PASSWORD)
    run_mail_task(app)

    assert len(smtp_server.messages) == 1


def test_dev_inbox_prints_mail_instead_of_sending_it(app, smtp_server, capsys):
    configure_dev_inbox(app)

    create_suggestion(app.test_client())

    wait_until(lambda: BODY in capsys.readouterr().out)
    assert smtp_server.messages == []


def test_dev_inbox_creates_the_test_login(app):
    configure_dev_inbox(app)

    assert sign_in(app.test_client(), TEST_EMAIL, TEST_PASSWORD).location == "/inbox/"
