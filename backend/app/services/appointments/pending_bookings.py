"""Booked appointments and class sessions as one relation, in which a class counts once."""

from sqlalchemy import select, union_all
from sqlmodel import col

from app.services.appointments.affected import PENDING_FILTERS

PENDING_BOOKINGS = union_all(
    *(
        select(
            col(model.branch_id), col(model.staff_id), col(model.start_at), col(model.end_at)
        ).where(is_pending)
        for model, is_pending in PENDING_FILTERS.items()
    )
).subquery("pending_bookings")
