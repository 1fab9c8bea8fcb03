"""Configuration, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field, HttpUrl, NonNegativeInt, SecretStr, ValidationError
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
    redis_url: str | None = None
    ratelimit_enabled: bool = True
    trusted_proxy_count: NonNegativeInt = 0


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
