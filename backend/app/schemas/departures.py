from uuid import UUID

from pydantic import Field

from app.schemas.common import LocalDate, RequestModel, ResponseModel
from app.schemas.employees import EmployeeOption
from app.schemas.reassignments import ReassignmentRequest, StaffBookings


class DepartureTerms(RequestModel):
    """Access ends after `last_day`, or at once with `should_end_access_now`."""

    last_day: LocalDate
    should_end_access_now: bool


class CustomerHandover(RequestModel):
    brand_id: UUID
    coach_id: UUID


class DepartureRequest(DepartureTerms, ReassignmentRequest):
    """Bookings that are left out stay as they are. Customers that are left out lose their coach."""

    customer_handovers: list[CustomerHandover] = Field(max_length=100)


class BrandCustomers(ResponseModel):
    """`coaches` are those to whom the caller may assign the brand's customers."""

    brand_id: UUID
    brand_name: str
    customer_count: int
    coaches: list[EmployeeOption]


class DeparturePreview(StaffBookings):
    brands: list[BrandCustomers]
