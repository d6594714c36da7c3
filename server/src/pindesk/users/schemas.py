from pindesk.auth.field_types import Password
from pindesk.schemas import Schema


class AccountDeletionRequest(Schema):
    password: Password
