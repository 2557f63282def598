from sqlmodel import select

from app.models.audit import AuditEntry
from app.rules.permissions import Permission
from tests.support.appointments import create_appointment, list_open_slots
from tests.support.availability import get_affected_ids
from tests.support.catalog import create_service
from tests.support.organization import assign_role, build_day_hours, create_branch, create_employee
from tests.support.server import get_body, get_error_code

TUESDAY_AFTERNOON = [build_day_hours(2, 14, 18, breaks=[])]


async def update_availability(client, staff, weekly_hours=None, service_ids=None):
    body = {"weekly_hours": weekly_hours, "service_ids": service_ids}
    return await client.put(f"/employees/{staff.id}/availability", json=body)


async def test_saved_hours_and_services_are_returned(client, coach, service):
    get_body(await update_availability(client, coach, TUESDAY_AFTERNOON, [service.id]))

    saved = get_body(await client.get(f"/employees/{coach.id}/availability"))

    assert (saved["weekly_hours"], saved["service_ids"]) == (TUESDAY_AFTERNOON, [str(service.id)])


async def test_own_hours_limit_the_open_slots(client, coach, service):
    get_body(await update_availability(client, coach, TUESDAY_AFTERNOON))

    assert len(await list_open_slots(client, service)) == 7


async def test_null_hours_follow_the_branch_again(client, coach, service):
    get_body(await update_availability(client, coach, TUESDAY_AFTERNOON))

    get_body(await update_availability(client, coach, weekly_hours=None))

    assert len(await list_open_slots(client, service)) == 14


async def test_hours_apply_at_one_branch_only(branch, client, coach, service):
    other_branch = await create_branch(branch)
    await assign_role(other_branch, coach)

    get_body(await update_availability(other_branch.owner.client, coach, TUESDAY_AFTERNOON))

    assert len(await list_open_slots(client, service)) == 14


async def test_unlisted_service_is_refused(branch, client, coach, book_appointment):
    other_service = await create_service(branch)
    get_body(await update_availability(client, coach, service_ids=[other_service.id]))

    assert get_error_code(await book_appointment("10:00")) == "service_not_offered"


async def test_new_hours_list_the_bookings_outside_them(branch, client, coach):
    morning_appointment = await create_appointment(branch, "10:00", staff=coach)
    await create_appointment(branch, "15:00", staff=coach)

    response = await update_availability(client, coach, TUESDAY_AFTERNOON)

    assert get_affected_ids(response) == [str(morning_appointment.id)]


async def test_invalid_hours_are_refused(client, coach):
    response = await update_availability(client, coach, [build_day_hours(2, 18, 9)])

    assert get_error_code(response) == "hours_close_before_open"


async def test_employee_with_more_access_cannot_be_edited(branch, coach):
    editor = await create_employee(branch, [Permission.EMPLOYEES_EDIT])

    response = await update_availability(editor.client, coach)

    assert get_error_code(response) == "permission_escalation"


async def test_change_is_audited(server, branch, client, coach):
    await update_availability(client, coach, TUESDAY_AFTERNOON)

    [entry] = await server.fetch_all(select(AuditEntry).where(AuditEntry.branch_id == branch.id))
    assert (entry.action, entry.entity_id) == ("staff_availability_changed", coach.id)
