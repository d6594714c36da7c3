from pindesk.errors import ConflictError, ValidationFailedError


class EndNotAfterStartError(ValidationFailedError):
    code = "endNotAfterStart"


class InvalidTimeStepError(ValidationFailedError):
    code = "invalidTimeStep"


class OutsideBookingHoursError(ValidationFailedError):
    code = "outsideBookingHours"


class BookingTooShortError(ValidationFailedError):
    code = "bookingTooShort"


class TooManyDesksError(ValidationFailedError):
    code = "tooManyDesks"


class TooManyBookingsError(ValidationFailedError):
    code = "tooManyBookings"


class DateOutOfRangeError(ValidationFailedError):
    code = "dateOutOfRange"


class WeekdayNotBookableError(ValidationFailedError):
    code = "weekdayNotBookable"


class StartInPastError(ValidationFailedError):
    code = "startInPast"


class DeskNotFoundError(ValidationFailedError):
    code = "deskNotFound"


class DeskDisabledError(ConflictError):
    code = "deskDisabled"


class LocationInactiveError(ConflictError):
    code = "locationInactive"


class LocationClosedError(ConflictError):
    code = "locationClosed"


class DeskAlreadyBookedError(ConflictError):
    code = "deskAlreadyBooked"


class UserAlreadyBookedError(ConflictError):
    code = "userAlreadyBooked"
