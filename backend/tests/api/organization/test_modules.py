import pytest

from app.rules.notifications import KIND_REQUIREMENTS, LinkTarget
from app.rules.permissions import REQUIRED_MODULES
from app.schemas.notifications import NotificationLink
from app.services.auth.access import load_access_by_branch
from app.services.notifications.sending import NotificationDraft, send_notifications
from tests.support.notifications import list_notification_kinds
from tests.support.server import get_body
from tests.support.team import get_membership


async def switch_module(client, module, is_enabled):
    get_body(await client.put(f"/modules/{module}", json={"is_enabled": is_enabled}))


async def send_every_notification_kind(branch, recipient):
    link = NotificationLink(target=LinkTarget.SCHEDULE)
    drafts = [
        NotificationDraft(kind=kind, params={}, link=link, employee_ids=[recipient.id])
        for kind in KIND_REQUIREMENTS
    ]
    async with branch.server.begin_transaction() as session:
        owner_access = await load_access_by_branch(session, branch.owner.id, branch.server.now)
        await send_notifications(session, owner_access[branch.id], drafts)


@pytest.mark.parametrize(("module", "required_module"), REQUIRED_MODULES.items())
async def test_module_is_disabled_with_its_required_module(branch, client, module, required_module):
    await switch_module(client, required_module, is_enabled=False)

    assert module not in (await get_membership(branch, branch.owner))["modules"]


async def test_dependent_modules_return_to_their_own_switches(branch, client):
    await switch_module(client, "tickets", is_enabled=False)
    await switch_module(client, "checkout", is_enabled=False)

    await switch_module(client, "checkout", is_enabled=True)

    modules = (await get_membership(branch, branch.owner))["modules"]
    assert {"programs", "tickets"} & set(modules) == {"programs"}


@pytest.mark.parametrize("module", sorted({module for module, _ in KIND_REQUIREMENTS.values()}))
async def test_disabled_module_sends_none_of_its_notifications(
    server, branch, client, admin, module
):
    await switch_module(client, module, is_enabled=False)

    await send_every_notification_kind(branch, admin)

    expected_kinds = {
        kind for kind, (kind_module, _) in KIND_REQUIREMENTS.items() if kind_module != module
    }
    assert set(await list_notification_kinds(server, admin)) == expected_kinds
