from typing import Annotated

from pydantic import StringConstraints

from pindesk.schemas import EmailAddress, Schema
from pindesk.users.schemas import User

MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class SignInRequest(Schema):
    email: EmailAddress
    password: Password


class SessionResponse(Schema):
    token: str
    user: User
