"""Each operation of the OpenAPI file, with one field at a time set to an extreme value."""

import math
from collections import defaultdict
from uuid import uuid4

import pytest

from tests.reliability.api_requests import OPERATIONS, OPERATIONS_WITH_INPUT

EXTREME_VALUES = [
    *["", "a\x00b", "\ud800", "a\r\nb", "%_\\'\"<{{", "𐐀İß\u202e", "a" * 20_000],
    *[-1, 2**31, 2**63, 10**400, math.inf, math.nan],
    *["0001-01-01", "9999-12-31", "00:00", "23:59"],
    *[None, True, [], {"a": [{}]}],
]
EXTREME_BODIES = [
    b"[" * 30_000 + b"]" * 30_000,
    b'{"a":' * 500 + b"1" + b"}" * 500,
    b'{"x": ' + b"9" * 50_000 + b"}",
    b'{"\\ud800\\u0000": 1}',
    b"\x00\xff\xfe",
    b"null",
]
# These answer before the code under test runs.
EARLY_REFUSAL_CODES = {"unauthenticated", "forbidden", "notFound", "validationFailed"}


def replace_each_field(node, value):
    """Yield a copy of `node` for each field or item in it, with that one replaced by `value`."""
    if not isinstance(node, dict | list):
        return
    for key in node if isinstance(node, dict) else range(len(node)):
        for replacement in (value, *replace_each_field(node[key], value)):
            copy = node.copy()
            copy[key] = replacement
            yield copy


def list_extreme_requests(valid_request):
    requests = [
        valid_request | {part: fields}
        for value in EXTREME_VALUES
        for part, valid_fields in valid_request.items()
        for fields in replace_each_field(valid_fields, value)
    ]
    if valid_request["body"]:
        requests += [valid_request | {"body": body} for body in EXTREME_BODIES]
    return requests


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_valid_request_reaches_the_operation(operation, caller_client, valid_request):
    response = operation.send_request(caller_client, **valid_request)

    assert not response.is_server_error
    assert response.is_success or response.json()["code"] not in EARLY_REFUSAL_CODES


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
def test_extreme_value_gives_no_server_error(operation, caller_client, valid_request):
    failed_requests = [
        request
        for request in list_extreme_requests(valid_request)
        if operation.send_request(caller_client, **request).is_server_error
    ]

    assert failed_requests == []


def test_admin_operations_refuse_an_employee(employee_client):
    any_values = defaultdict(uuid4)

    status_codes = {
        operation.send_request(employee_client, **operation.build_request(any_values)).status_code
        for operation in OPERATIONS
        if operation.path.startswith("/admin")
    }

    assert status_codes == {403}
