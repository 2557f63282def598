from app.models.outbox import OutboxKind
from app.services.messaging.delivery import deliver_message
from app.services.notifications.push import deliver_push
from app.services.organization.invitations import deliver_invitation
from app.services.outbox import DeliveryHandler, deliver_due_entries
from app.services.runtime import Runtime

DELIVERY_HANDLERS: dict[OutboxKind, DeliveryHandler] = {
    OutboxKind.INVITATION: deliver_invitation,
    OutboxKind.PUSH: deliver_push,
    OutboxKind.MESSAGE: deliver_message,
}


async def drain_outbox(runtime: Runtime) -> None:
    await deliver_due_entries(runtime, DELIVERY_HANDLERS)
