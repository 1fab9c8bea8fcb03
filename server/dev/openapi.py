"""Writes openapi.json: `python -m dev.openapi`."""

import json
from pathlib import Path

from dev.databases import get_database_url
from dev.settings import create_dev_settings
from hitzontzi import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(create_dev_settings(get_database_url()))
    OPENAPI_PATH.write_text(json.dumps(app.spec, indent=2, sort_keys=True) + "\n")
