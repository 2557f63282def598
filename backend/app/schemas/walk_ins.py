from uuid import UUID

from app.schemas.common import IdempotentRequest, Name, ResponseModel
from app.schemas.schedule import ConflictResponse


class WalkInRequest(IdempotentRequest):
    """Without `customer_id`, a customer named `customer_name` is created.

    Without `staff_id`, the free staff member with the fewest appointments today is assigned.
    """

    customer_id: UUID | None
    customer_name: Name
    service_id: UUID
    staff_id: UUID | None


class WalkInStaffMember(ResponseModel):
    """`conflict` is null for a staff member who can start the service now."""

    id: UUID
    name: str
    conflict: ConflictResponse | None
