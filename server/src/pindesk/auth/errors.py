from pindesk.errors import ForbiddenError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalidCredentials"


class AccountDisabledError(ForbiddenError):
    code = "accountDisabled"
