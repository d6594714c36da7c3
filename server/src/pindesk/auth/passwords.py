"""Argon2id hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

MEMORY_COST_KIB = 19 * 1024
MAX_CONCURRENT_HASHES = 2

password_hasher = PasswordHasher(time_cost=2, memory_cost=MEMORY_COST_KIB, parallelism=1)
# A pool of its own bounds the memory of a burst of sign-ins and leaves the default pool free.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


def normalize_password(password: str) -> str:
    """Keyboards encode an accented letter as either one or two code points."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    future = _executor.submit(password_hasher.hash, normalize_password(password))
    return await asyncio.wrap_future(future)


async def verify_password(*, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Equal work keeps the response time from revealing whether the account exists.
        await hash_password(password)
        return False
    future = _executor.submit(password_hasher.verify, password_hash, normalize_password(password))
    try:
        return await asyncio.wrap_future(future)
    except VerifyMismatchError:
        return False
