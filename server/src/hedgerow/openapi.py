"""`python -m hedgerow.openapi [PATH]` writes the API description, by default to openapi.json."""

import argparse
import json
from pathlib import Path

from hedgerow.app import build_api
from hedgerow.events.schemas import Event


def render_openapi() -> str:
    document = build_api().openapi()
    # OpenAPI cannot describe the WebSocket route, but the app needs the type of its messages.
    event_schema = Event.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    schemas = document["components"]["schemas"]
    schemas.update(event_schema.pop("$defs"), Event=event_schema)
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("path", nargs="?", type=Path, default=Path("openapi.json"))
    parser.parse_args().path.write_text(render_openapi(), encoding="utf-8")
