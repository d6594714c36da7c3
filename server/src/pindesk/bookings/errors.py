from pindesk.errors import ConflictError, NotFoundError, ValidationFailedError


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


class BookingNotChangeableError(ConflictError):
    code = "bookingNotChangeable"


class AlreadyCheckedInError(ConflictError):
    code = "alreadyCheckedIn"


class NotCheckedInError(ConflictError):
    code = "notCheckedIn"


class EndInPastError(ValidationFailedError):
    code = "endInPast"


class ColleagueNotFoundError(NotFoundError):
    code = "colleagueNotFound"


class ColleagueAlreadyBookedError(ConflictError):
    code = "colleagueAlreadyBooked"


class BookingNotCancellableError(ConflictError):
    code = "bookingNotCancellable"


class BookingNotActiveError(ConflictError):
    code = "bookingNotActive"


class UnknownDeskCodeError(ValidationFailedError):
    code = "unknownDeskCode"
    field = "qrToken"


class WrongDeskError(ConflictError):
    code = "wrongDesk"


class NoBookingError(ConflictError):
    code = "noBooking"


class CheckInTooEarlyError(ConflictError):
    code = "checkInTooEarly"


class CheckInTooLateError(ConflictError):
    code = "checkInTooLate"
