from pindesk.errors import ConflictError


class LastAdminError(ConflictError):
    code = "lastAdmin"
