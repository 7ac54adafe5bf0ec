"""NUL characters and lone surrogates, in every request field of the OpenAPI file."""

import json
import re
from uuid import uuid4

import pytest

from dev.databases import SERVER_DIRECTORY
from tests.factories.coaches import create_coach
from tests.harness import get_field_errors

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    f"{method} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def list_query_names(route):
    return [
        item["name"] for item in OPERATIONS[route].get("parameters", []) if item["in"] == "query"
    ]


def fill_schema(schema, text):
    """Return a value with the structure of `schema`, in which every scalar is `text`."""
    match schema:
        case {"$ref": reference}:
            return fill_schema(DOCUMENT["components"]["schemas"][reference.split("/")[-1]], text)
        case {"anyOf": [first_schema, *_]}:
            return fill_schema(first_schema, text)
        case {"properties": properties}:
            return {name: fill_schema(item, text) for name, item in properties.items()}
        case {"items": item_schema}:
            return [fill_schema(item_schema, text)]
    return text


def list_scalar_paths(value, prefix=""):
    if isinstance(value, str):
        return [prefix.removesuffix(".")]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [path for key, child in children for path in list_scalar_paths(child, f"{prefix}{key}.")]


def list_rejected_fields(api, route, **options):
    method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()
    return sorted(get_field_errors(create_coach(api).request(method, path, **options)))


@pytest.mark.parametrize("text", ["valid\x00text", "valid\ud800text"], ids=["nul", "surrogate"])
@pytest.mark.parametrize(
    "route", [key for key, item in OPERATIONS.items() if "requestBody" in item]
)
def test_every_body_field_rejects_unstorable_text(api, route, text):
    body = fill_schema(
        OPERATIONS[route]["requestBody"]["content"]["application/json"]["schema"], text
    )
    headers = {"Content-Type": "application/json"}

    rejected_fields = list_rejected_fields(api, route, content=json.dumps(body), headers=headers)

    assert rejected_fields == sorted(list_scalar_paths(body))


# A URL is decoded as UTF-8, so it cannot carry a lone surrogate.
@pytest.mark.parametrize("route", [route for route in OPERATIONS if list_query_names(route)])
def test_every_query_parameter_rejects_nul(api, route):
    query = dict.fromkeys(list_query_names(route), "valid\x00text")

    assert list_rejected_fields(api, route, params=query) == sorted(query)
