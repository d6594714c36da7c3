from uuid import UUID

from pindesk.schemas import Schema, TimeOfDay


class RescheduleRequest(Schema):
    start: TimeOfDay
    end: TimeOfDay


class TransferRequest(Schema):
    colleague_id: UUID
