import pytest

from tests.support.notifications import create_notification, list_notifications, remove_roles
from tests.support.organization import assign_role, create_branch
from tests.support.server import get_body, get_error_code, get_instant


@pytest.fixture
def inbox_client(server, coach):
    return server.create_client(coach.token)


async def get_unread_summary(client):
    return get_body(await client.get("/notifications/unread"))


async def test_inbox_pages_from_newest_to_oldest(inbox_client, branch, coach):
    middle, newest, oldest = [
        str((await create_notification(branch, coach, created_at=get_instant(time))).id)
        for time in ("06:00", "07:00", "05:00")
    ]

    first_page = get_body(await inbox_client.get("/notifications", params={"limit": 2}))
    params = {"cursor": first_page["next_cursor"]}
    second_page = get_body(await inbox_client.get("/notifications", params=params))

    assert [item["id"] for item in first_page["items"]] == [newest, middle]
    assert [item["id"] for item in second_page["items"]] == [oldest]


async def test_inbox_covers_all_of_the_users_branches(server, branch, coach):
    riverside = await create_branch(branch)
    await assign_role(riverside, coach)
    await create_notification(branch, coach)
    await create_notification(riverside, coach)

    notifications = await list_notifications(server, coach)

    assert [item["branch_name"] for item in notifications] == ["Riverside", "Central"]


async def test_inbox_omits_a_branch_without_a_role(server, branch, coach):
    await create_notification(branch, coach)

    await remove_roles(branch, coach)

    assert await list_notifications(server, coach) == []


async def test_unread_summary_leaves_out_read_notifications(inbox_client, branch, coach):
    await create_notification(branch, coach)
    latest_unread = await create_notification(branch, coach)
    await create_notification(branch, coach, is_read=True)

    summary = await get_unread_summary(inbox_client)

    assert (summary["count"], summary["latest"]["id"]) == (2, str(latest_unread.id))


async def test_unread_count_stops_at_100(inbox_client, branch, coach):
    for _ in range(101):
        await create_notification(branch, coach)

    assert (await get_unread_summary(inbox_client))["count"] == 100


async def test_marking_one_leaves_the_others_unread(server, inbox_client, branch, coach):
    older = await create_notification(branch, coach)
    await create_notification(branch, coach)

    await inbox_client.post(f"/notifications/{older.id}/read")

    assert [item["is_read"] for item in await list_notifications(server, coach)] == [False, True]


async def test_notification_of_a_colleague_cannot_be_marked(inbox_client, branch, other_coach):
    notification = await create_notification(branch, other_coach)

    response = await inbox_client.post(f"/notifications/{notification.id}/read")

    assert get_error_code(response) == "not_found"


async def test_marking_all_affects_only_the_callers_inbox(
    server, inbox_client, branch, coach, other_coach
):
    for recipient in (coach, coach, other_coach):
        await create_notification(branch, recipient)

    await inbox_client.post("/notifications/read")

    assert await get_unread_summary(inbox_client) == {"count": 0, "latest": None}
    assert (await get_unread_summary(server.create_client(other_coach.token)))["count"] == 1
