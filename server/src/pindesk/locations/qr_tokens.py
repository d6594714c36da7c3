"""The desk code: the whole content of a desk's QR code."""

import secrets

# Omits the look-alikes 0/O, 1/I/L and U/V.
QR_TOKEN_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
QR_TOKEN_LENGTH = 16


def generate_qr_token() -> str:
    return "".join(secrets.choice(QR_TOKEN_ALPHABET) for _ in range(QR_TOKEN_LENGTH))
