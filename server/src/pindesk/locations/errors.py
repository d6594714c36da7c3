from pindesk.errors import ConflictError, ValidationFailedError


class HasActiveBookingsError(ConflictError):
    code = "hasActiveBookings"


class DeskLabelTakenError(ConflictError):
    code = "deskLabelTaken"
    field = "label"


class TooManyLocationsError(ConflictError):
    code = "tooManyLocations"


class TooManyFloorsError(ConflictError):
    code = "tooManyFloors"


class TooManyFloorDesksError(ConflictError):
    code = "tooManyFloorDesks"


class PlanEmptyError(ValidationFailedError):
    code = "planEmpty"


class PlanFormatUnsupportedError(ValidationFailedError):
    code = "planFormatUnsupported"


class PlanDamagedError(ValidationFailedError):
    code = "planDamaged"


class PlanEncryptedError(ValidationFailedError):
    code = "planEncrypted"


class PlanTooManyPixelsError(ValidationFailedError):
    code = "planTooManyPixels"


class PlanTooComplexError(ValidationFailedError):
    code = "planTooComplex"


class ClosureEndsBeforeStartError(ValidationFailedError):
    code = "closureEndsBeforeStart"
    field = "endDate"


class ClosureOutOfRangeError(ValidationFailedError):
    code = "closureOutOfRange"
