from tests.reliability.api_requests import OPERATIONS, resolve_reference

LIMIT_KEYWORDS_BY_TYPE = {
    "string": {"maxLength", "enum", "format", "pattern", "contentMediaType"},
    "array": {"maxItems"},
    "integer": {"maximum"},
    "number": {"maximum"},
}


def find_unlimited_fields(name, schema):
    if "$ref" in schema:
        schema = resolve_reference(schema)
    limit_keywords = LIMIT_KEYWORDS_BY_TYPE.get(schema.get("type"))
    if limit_keywords and limit_keywords.isdisjoint(schema):
        yield name
    for alternative in schema.get("anyOf", []):
        yield from find_unlimited_fields(name, alternative)
    for property_name, property_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(property_name, property_schema)
    if "items" in schema:
        yield from find_unlimited_fields(f"{name}[]", schema["items"])


def test_every_request_field_has_an_upper_limit():
    unlimited_fields = []
    for operation in OPERATIONS:
        for parameter in operation.definition.get("parameters", []):
            unlimited_fields += find_unlimited_fields(parameter["name"], parameter["schema"])
        for media_type in operation.body_content.values():
            unlimited_fields += find_unlimited_fields("body", media_type["schema"])

    assert unlimited_fields == []
