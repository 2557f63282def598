from uuid import UUID

from app.schemas.attendance_requests import AttendanceRequestSummary, LeavePeriod, LeaveTypeResponse
from app.schemas.common import IdempotentRequest, Instant, LongText, RequestModel
from app.schemas.reassignments import ReassignmentRequest, StaffBookings


class LeaveReassignmentQuery(RequestModel):
    staff_id: UUID
    start_at: Instant
    end_at: Instant


class LeaveReassignmentRequest(LeavePeriod, ReassignmentRequest, IdempotentRequest):
    """With `leave_type_id`, the period is recorded as approved leave.

    `customer_message` goes to everyone booked with `staff_id` in the period at this branch.
    """

    staff_id: UUID
    leave_type_id: UUID | None
    customer_message: LongText


class LeaveReassignmentPreview(StaffBookings):
    """Both lists are empty unless the caller may approve the employee's leave.

    `has_automatic_messages` is true if the branch tells customers of changes and cancellations.
    """

    leave_types: list[LeaveTypeResponse]
    overlapping_leave: list[AttendanceRequestSummary]
    has_message_channel: bool
    has_automatic_messages: bool
