"""The desk code: the whole content of a desk's QR code."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from pindesk.schemas import SINGLE_LINE

# Omits the look-alikes 0/O, 1/I/L and U/V.
QR_TOKEN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
QR_TOKEN_LENGTH = 16
# The capacity of a QR code, so that any foreign code is reported as unknown, not as invalid.
MAX_SCANNED_LENGTH = 7089
# Phone keyboards can replace a typed hyphen with a dash from U+2010 to U+2015.
SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def generate_qr_token() -> str:
    return "".join(secrets.choice(QR_TOKEN_ALPHABET) for _ in range(QR_TOKEN_LENGTH))


def normalize_qr_token(value: str) -> str:
    return SEPARATOR_PATTERN.sub("", value).upper()


ScannedQrToken = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_SCANNED_LENGTH),
    AfterValidator(normalize_qr_token),
    SINGLE_LINE,
]
