"""The Celery application and its mail task."""

from celery import Celery
from flask import Flask, current_app

from hitzontzi.config import Settings
from hitzontzi.inbox import mail

MAIL_TASK_NAME = "mail_new_suggestions"
BROKER_TIMEOUT_SECONDS = 5


def init_app(app: Flask, settings: Settings) -> None:
    mail.init_app(app, settings)
    celery = Celery("hitzontzi", set_as_current=False)
    celery.conf.update(
        # Without MAIL_SERVER no worker runs, and tasks would accumulate in Redis.
        broker_url=settings.redis_url if settings.mail_server else None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Unlike the default scheduler, this one needs no writable state file.
        beat_scheduler="celery.beat:Scheduler",
        # The periodic run sends the mail that an outage of Redis or SMTP delayed.
        beat_schedule={
            MAIL_TASK_NAME: {
                "task": MAIL_TASK_NAME,
                "schedule": settings.mail_retry_interval_seconds,
            }
        },
    )

    @celery.task(name=MAIL_TASK_NAME, shared=False)
    def run_mail_task() -> None:
        with app.app_context():
            mail.mail_new_suggestions()

    app.extensions["celery"] = celery


def enqueue_mail_task() -> None:
    """Enqueue the task, if mail is configured."""
    celery: Celery = current_app.extensions["celery"]
    if celery.conf.broker_url:
        celery.tasks[MAIL_TASK_NAME].delay()
