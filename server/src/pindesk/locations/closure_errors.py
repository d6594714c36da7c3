from pindesk.errors import ValidationFailedError


class ClosureEndsBeforeStartError(ValidationFailedError):
    code = "closureEndsBeforeStart"
    field = "endDate"


class ClosureOutOfRangeError(ValidationFailedError):
    code = "closureOutOfRange"
