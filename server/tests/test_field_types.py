import pytest
from pydantic import TypeAdapter, ValidationError

from pindesk.schemas import Name

validate_name = TypeAdapter(Name).validate_python


def test_name_is_trimmed():
    assert validate_name("  Zoë Müller\n") == "Zoë Müller"


@pytest.mark.parametrize(
    ("value", "expected_type"),
    [
        ("   ", "string_too_short"),
        ("a" * 101, "string_too_long"),
        ("a\x00b", "invalid_characters"),
        ("a\r\nBcc: b", "invalid_characters"),
        pytest.param("a\ud800", "string_unicode", id="lone-surrogate"),
    ],
)
def test_unstorable_name_is_rejected(value, expected_type):
    with pytest.raises(ValidationError, match=expected_type):
        validate_name(value)
