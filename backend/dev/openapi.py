"""Writes openapi.json, or with --check fails when the file is stale."""

import argparse
import json
import sys
from pathlib import Path

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from app.factory import create_app
from app.schemas.events import ControlMessage, RealtimeEvent, SocketCredentials
from app.schemas.notifications import NotificationReference
from dev.adapters import DevAdapters
from dev.settings import create_dev_settings, get_database_url

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# OpenAPI cannot describe a WebSocket or a push, but the app takes their types from the file too.
MESSAGE_MODELS: list[type[BaseModel]] = [
    ControlMessage,
    NotificationReference,
    RealtimeEvent,
    SocketCredentials,
]


def render_openapi() -> str:
    document = create_app(create_dev_settings(get_database_url()), DevAdapters()).openapi()
    _, message_schema = models_json_schema(
        [(model, "serialization") for model in MESSAGE_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = message_schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return json.dumps(document, indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        sys.exit("backend/openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
