"""Configuration, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field, HttpUrl, NonNegativeInt, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

VERSION = "1.0.0"
INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: Annotated[str, Field(pattern=r"^postgresql(\+psycopg)?://")]
    secret_key: Annotated[SecretStr, Field(min_length=16)]
    operator_contact: Annotated[str, Field(pattern=r"^[ -~]+$")]
    wikipedia_url: HttpUrl = HttpUrl("https://eu.wikipedia.org")
    hunspell_eu_path: Path = Path("/usr/share/hunspell/eu")
    hunspell_es_path: Path = Path("/usr/share/hunspell/es_ES")
    translation_model_directory: Path = INSTANCE_DIRECTORY / "translation-models"
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")] | None = None
    redis_key_prefix: str = "hitzontzi:"
    ratelimit_enabled: bool = True
    trusted_proxy_count: NonNegativeInt = 0
    screenshot_directory: Path = INSTANCE_DIRECTORY / "screenshots"
    session_cookie_secure: bool = True
    inbox_url: HttpUrl | None = None
    # Half of the threads that gunicorn.conf.py gives each worker.
    inbox_max_socket_count: PositiveInt = 4
    mail_server: str | None = None
    mail_port: Annotated[int, Field(ge=1, le=65535)] = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_default_sender: str | None = None
    mail_retry_interval_seconds: PositiveInt = 60


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    settings: Settings = current_app.config["SETTINGS"]
    return settings
