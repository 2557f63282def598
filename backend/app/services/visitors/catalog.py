from collections import defaultdict
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.schemas.visitors import VisitorCatalog, VisitorCategory, VisitorService, VisitorStaffMember
from app.services.appointments.staff import list_bookable_staff
from app.services.catalog.listing import get_catalog
from app.services.visitors.access import VisitorAccess


async def get_visitor_catalog(session: AsyncSession, access: VisitorAccess) -> VisitorCatalog:
    """Return the active services that at least one staff member offers."""
    catalog = await get_catalog(session, access.branch_id)
    staff = await list_bookable_staff(session, access.branch_id)

    services_by_category: dict[UUID | None, list[VisitorService]] = defaultdict(list)
    for service in catalog.services:
        staff_ids = [
            member.id
            for member in staff
            if member.service_ids is None or service.id in member.service_ids
        ]
        if staff_ids and not service.is_archived:
            services_by_category[service.category_id].append(
                VisitorService(
                    **service.model_dump(),
                    is_class=service.class_capacity is not None,
                    staff_ids=staff_ids,
                )
            )

    category_names = [
        *((category.id, category.name) for category in catalog.categories),
        (None, None),
    ]
    return VisitorCatalog(
        brand=access.brand,
        branch=access.branch,
        first_date=access.today,
        last_date=access.last_bookable_date,
        categories=[
            VisitorCategory(name=name, services=services_by_category[category_id])
            for category_id, name in category_names
            if category_id in services_by_category
        ],
        staff=[VisitorStaffMember.model_validate(member) for member in staff],
    )
