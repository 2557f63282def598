from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.appointment_status import AppointmentSource, AppointmentStatus, PaymentStatus
from app.rules.codes import generate_code
from app.rules.languages import Language

# Predicates of partial indexes. A query repeats one as text, since the planner cannot match an
# index predicate against the parameters of a prepared statement.
IS_PAYMENT_OUTSTANDING = text(
    "appointments.payment_status = 'unpaid' AND appointments.status NOT IN ('cancelled', 'no_show')"
)
IS_PREPAID_AND_CHECKED_IN = text(
    "appointments.payment_status = 'paid' AND appointments.status = 'checked_in'"
)


class Appointment(Entity, table=True):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "branch_id", "start_at"),
        Index(None, "staff_id", "start_at"),
        Index(None, "staff_id", "customer_id"),
        Index(None, "customer_id", "start_at"),
        Index(
            None, "visitor_token", unique=True, postgresql_where=text("visitor_token IS NOT NULL")
        ),
        Index(
            "ix_appointments_unpaid",
            "branch_id",
            "start_at",
            postgresql_where=IS_PAYMENT_OUTSTANDING,
        ),
        Index("ix_appointments_prepaid", "end_at", postgresql_where=IS_PREPAID_AND_CHECKED_IN),
        Index(None, "class_session_id", postgresql_where=text("class_session_id IS NOT NULL")),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        CheckConstraint(
            "class_session_id IS NULL OR resource_id IS NULL", name="seat_without_resource"
        ),
        ExcludeConstraint(
            ("staff_id", "="),
            (text("tstzrange(start_at, end_at)"), "&&"),
            where=text("status NOT IN ('cancelled', 'no_show') AND class_session_id IS NULL"),
            name="ex_appointments_staff_overlap",
        ),
    )

    branch_id: UUID = Field(foreign_key="branches.id")
    customer_id: UUID = Field(foreign_key="customers.id")
    service_id: UUID = Field(foreign_key="service_items.id", index=True)
    staff_id: UUID = Field(foreign_key="employees.id")
    resource_id: UUID | None = Field(default=None, foreign_key="resources.id", index=True)
    # Set for a seat in a class, which mirrors its session's service, staff member and time.
    class_session_id: UUID | None = Field(default=None, foreign_key="class_sessions.id")
    start_at: datetime
    end_at: datetime
    status: AppointmentStatus = Field(
        default=AppointmentStatus.BOOKED, sa_type=create_enum_type(AppointmentStatus)
    )
    source: AppointmentSource = Field(
        default=AppointmentSource.STAFF, sa_type=create_enum_type(AppointmentSource)
    )
    check_in_code: str = Field(default_factory=generate_code, unique=True)
    checked_in_at: datetime | None = None
    # The name that a visitor typed, which need not be the matched customer's.
    visitor_name: str | None = None
    # The secret in a visitor's private link.
    visitor_token: str | None = None
    # The language that a visitor booked in. Null means that messages use the brand's.
    visitor_language: Language | None = Field(default=None, sa_type=create_enum_type(Language))
    price: Decimal
    payment_status: PaymentStatus = Field(
        default=PaymentStatus.UNPAID, sa_type=create_enum_type(PaymentStatus)
    )
    notes: str = ""
    version: int = 1
    created_by_id: UUID | None = Field(default=None, foreign_key="employees.id")
    created_at: datetime
