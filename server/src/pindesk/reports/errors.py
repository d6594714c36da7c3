from pindesk.errors import ValidationFailedError


class DateRangeReversedError(ValidationFailedError):
    code = "dateRangeReversed"
    field = "endDate"


class DateRangeTooLongError(ValidationFailedError):
    code = "dateRangeTooLong"
    field = "endDate"
