from pindesk.errors import ConflictError, ValidationFailedError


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
