import json
import unicodedata
from datetime import datetime
from itertools import product
from pathlib import Path
from random import Random
from uuid import uuid4

from pydantic import BaseModel, TypeAdapter

from dev.seed.paths import ACCOUNTS_PATH
from pindesk.auth.passwords import password_hasher
from pindesk.models import User, UserRole, UserStatus

OPT_IN_RATE = 0.85


class Account(BaseModel):
    name: str
    email: str
    mobile: str
    password: str
    role: UserRole


def load_accounts() -> list[Account]:
    return TypeAdapter(list[Account]).validate_json(ACCOUNTS_PATH.read_bytes())


def build_active_user(*, name: str, email: str, mobile: str, created_at: datetime) -> User:
    return User(
        id=uuid4(),
        name=name,
        email=email,
        mobile=mobile,
        email_verified=True,
        mobile_verified=True,
        status=UserStatus.ACTIVE,
        created_at=created_at,
    )


def build_account_user(account: Account, *, created_at: datetime) -> User:
    user = build_active_user(
        name=account.name, email=account.email, mobile=account.mobile, created_at=created_at
    )
    user.role = account.role
    user.password_hash = password_hasher.hash(account.password)
    return user


def build_email_address(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return f"{ascii_name.lower().replace(' ', '.')}@example.com"


def build_colleagues(*, count: int, created_at: datetime, random: Random) -> list[User]:
    """Return users who have no password."""
    names = json.loads(Path(__file__).with_name("names.json").read_bytes())
    full_names = [" ".join(parts) for parts in product(names["first"], names["last"])]
    colleagues = []
    for index, name in enumerate(random.sample(full_names, count)):
        colleague = build_active_user(
            name=name,
            email=build_email_address(name),
            # Ofcom reserves 07700 900000 to 900999 for fiction.
            mobile=f"+447700900{999 - index:03}",
            created_at=created_at,
        )
        colleague.visible_to_colleagues = random.random() < OPT_IN_RATE
        colleagues.append(colleague)
    return colleagues
