from pindesk.errors import ConflictError


class LastAdminError(ConflictError):
    code = "lastAdmin"


class UnverifiedUserPromotionError(ConflictError):
    code = "unverifiedUserPromotion"
