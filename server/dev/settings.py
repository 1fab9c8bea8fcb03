"""Settings that need no environment variables."""

import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from hitzontzi.config import Settings

NODE_MODULES_DIRECTORY = Path(__file__).parents[2] / "node_modules"


def create_dev_settings(database_url: str) -> Settings:
    """Use a random secret key, the Hunspell files from npm and no Redis."""
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(secrets.token_hex()),
        operator_contact=os.environ.get("OPERATOR_CONTACT") or "developer@example.org",
        hunspell_eu_path=NODE_MODULES_DIRECTORY / "dictionary-eu" / "index",
        hunspell_es_path=NODE_MODULES_DIRECTORY / "dictionary-es" / "index",
        redis_url=None,
    )
