"""Builds and sends requests for the operations of server/openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, urlencode

from pydantic.alias_generators import to_camel

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


def resolve_reference(schema):
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def definition(self):
        return OPENAPI["paths"][self.path][self.method]

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    def build_request(self, values):
        """Return the request's parts, with every field set to its entry in `values`."""
        request = {"path": {}, "query": {}, "body": {}}
        for parameter in self.definition.get("parameters", []):
            name = parameter["name"]
            request[parameter["in"]][name] = values[to_camel(name)]
        for media_type in self.body_content.values():
            properties = resolve_reference(media_type["schema"])["properties"]
            request["body"] = {name: values[name] for name in properties}
        return request

    def send_request(self, client, *, path, query, body):
        segments = {name: quote(encode_text(value), safe="") for name, value in path.items()}
        query_string = urlencode(query, doseq=True, errors="surrogatepass")
        url = f"{self.path.format(**segments)}?{query_string}"
        if "multipart/form-data" in self.body_content and isinstance(body, dict):
            files = {"file": encode_text(body.get("file"))}
            return client.request(self.method, url, files=files)
        content = body if isinstance(body, bytes) else json.dumps(body, default=str)
        headers = {"Content-Type": "application/json"}
        return client.request(self.method, url, content=content, headers=headers)


OPERATIONS = [Operation(method, path) for path, item in OPENAPI["paths"].items() for method in item]
OPERATIONS_WITH_INPUT = [
    operation
    for operation in OPERATIONS
    if {"parameters", "requestBody"} & set(operation.definition)
]
