"""Adjustments to APIFlask's OpenAPI document, for the app's generated client."""

import json
import re
from typing import Any

from flask import Flask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from gatepost.core.errors import ErrorCode
from gatepost.schemas.events import RealtimeEvent

# An OpenAPI document is arbitrary JSON.
Document = dict[str, Any]

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message", "fieldErrors"],
    "properties": {
        "code": {"$ref": "#/components/schemas/ErrorCode"},
        "message": {"type": "string"},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def process_document(app: Flask, document: Document) -> Document:
    document = flatten_schema_names(document)
    error_codes = sorted(code.value for group in ErrorCode.__subclasses__() for code in group)
    document["components"]["schemas"]["ErrorCode"] = {"type": "string", "enum": error_codes}
    document["components"]["schemas"]["ErrorResponse"] = ERROR_SCHEMA
    document["components"]["schemas"] |= build_event_schemas()
    function_names = {
        (re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), method.lower()): rule.endpoint
        for rule in app.url_map.iter_rules()
        for method in rule.methods or ()
    }
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            operation["operationId"] = to_camel(function_names[path, method].split(".")[-1])
            operation["responses"]["default"] = ERROR_RESPONSE
    return document


def build_event_schemas() -> Document:
    """Return each socket event's schema, and `RealtimeEvents`, which maps their names to them."""
    events = {event.event_name: event for event in RealtimeEvent.__subclasses__()}
    references, definitions = models_json_schema(
        [(event, "serialization") for event in events.values()],
        ref_template="#/components/schemas/{model}",
    )
    properties = {name: references[event, "serialization"] for name, event in events.items()}
    event_map = {"type": "object", "required": sorted(events), "properties": properties}
    return {**definitions["$defs"], "RealtimeEvents": event_map}


def flatten_schema_names(document: Document) -> Document:
    """Rename each nested schema, such as `InvitePage.InviteResponse`, to its own name."""
    text = re.sub(r"(#/components/schemas/)(?:\w+\.)+", r"\1", json.dumps(document))
    flattened: Document = json.loads(text)
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {
        name.split(".")[-1]: schema for name, schema in schemas.items()
    }
    return flattened
