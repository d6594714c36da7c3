from pindesk.errors import ValidationFailedError


class CloseNotAfterOpenError(ValidationFailedError):
    code = "closeNotAfterOpen"
    field = "closeTime"


class MinBookingExceedsHoursError(ValidationFailedError):
    code = "minBookingExceedsHours"
    field = "minBookingMinutes"


class UnknownTimezoneError(ValidationFailedError):
    code = "unknownTimezone"
    field = "timezone"
