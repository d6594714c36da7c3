"""Valid and invalid requests that Schemathesis generates from the OpenAPI file."""

import pytest
import schemathesis
from hypothesis import given, seed
from hypothesis import strategies as st

from tests.reliability.api_requests import OPENAPI, OPERATIONS
from tests.reliability.generation import SEED, create_settings

EXAMPLES_PER_OPERATION = 15
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)


def has_query_or_body(operation):
    parameters = operation.definition.get("parameters", [])
    return operation.body_content or any(parameter["in"] == "query" for parameter in parameters)


def apply_seeded_values(fields, seeded_values):
    """Replace the generated ids and secrets, which would end at the first look-up."""
    if not isinstance(fields, dict):
        return fields
    return {name: seeded_values.get(name, value) for name, value in fields.items()}


@pytest.mark.parametrize("operation", list(filter(has_query_or_body, OPERATIONS)), ids=str)
def test_generated_request_gives_no_server_error(
    operation, caller_client, seeded_values, valid_request
):
    generator = SCHEMA[operation.path][operation.method]

    @seed(SEED)
    @create_settings(example_count=EXAMPLES_PER_OPERATION)
    @given(st.one_of(generator.as_strategy(mode) for mode in schemathesis.GenerationMode))
    def send_case(case):
        response = operation.send_request(
            caller_client,
            path=valid_request["path"],
            query=apply_seeded_values(case.query, seeded_values),
            body=apply_seeded_values(case.body, seeded_values),
        )

        assert not response.is_server_error

    send_case()
