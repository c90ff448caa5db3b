"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from jukepin.app import create_app
from jukepin.resources import Services
from jukepin.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi_document() -> None:
    # The app is never started, so it opens no connection and its settings need no real values.
    app = create_app(Settings.model_construct(), Services())
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    write_openapi_document()
