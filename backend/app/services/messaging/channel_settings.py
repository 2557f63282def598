"""Which channel a branch uses, and which automatic messages it sends."""

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.adapters.messaging.channel import MessageChannelProvider
from app.errors import ConflictError, ErrorCode, InvalidInputError
from app.models.messaging import BranchChannel
from app.rules.audit import AuditAction
from app.rules.permissions import Module
from app.schemas.events import EventType
from app.schemas.messaging import ChannelOption, ChannelSettingsRequest, ChannelSettingsResponse
from app.services.audit import record_audit_entry
from app.services.context import BranchAccess, BranchContext
from app.services.events import publish_event

CHANNEL_QUERY = select(BranchChannel).where(BranchChannel.branch_id == bindparam("branch_id"))


async def find_channel(session: AsyncSession, context: BranchContext) -> BranchChannel | None:
    """Return None if the branch has no channel or its messaging module is disabled."""
    if Module.MESSAGING not in context.modules:
        return None
    return (await session.exec(CHANNEL_QUERY, params={"branch_id": context.branch_id})).first()


async def load_channel(session: AsyncSession, context: BranchContext) -> BranchChannel:
    channel = await find_channel(session, context)
    if channel is None:
        raise ConflictError(
            ErrorCode.NO_MESSAGE_CHANNEL, f"branch_id={context.branch_id} has no channel"
        )
    return channel


async def get_channel_settings(
    session: AsyncSession, context: BranchContext, provider: MessageChannelProvider
) -> ChannelSettingsResponse:
    channel = await find_channel(session, context)
    credentials = provider.list_credentials(context.organization_id)
    return ChannelSettingsResponse(
        organization_id=context.organization_id,
        options=[
            ChannelOption(credential_ref=credential_ref, type=channel_type)
            for credential_ref, channel_type in credentials.items()
        ],
        credential_ref=channel.credential_ref if channel else None,
        disabled_kinds=channel.disabled_kinds if channel else [],
    )


async def update_channel_settings(
    session: AsyncSession,
    access: BranchAccess,
    provider: MessageChannelProvider,
    request: ChannelSettingsRequest,
) -> ChannelSettingsResponse:
    credentials = provider.list_credentials(access.organization_id)
    if request.credential_ref is None:
        await session.exec(
            delete(BranchChannel).where(col(BranchChannel.branch_id) == access.branch_id)
        )
    elif request.credential_ref in credentials:
        values = {**request.model_dump(mode="json"), "type": credentials[request.credential_ref]}
        await session.exec(
            insert(BranchChannel)
            .values(branch_id=access.branch_id, **values)
            .on_conflict_do_update(index_elements=["branch_id"], set_=values)
        )
    else:
        raise InvalidInputError(
            ErrorCode.CREDENTIAL_NOT_CONFIGURED,
            f"credential_ref={request.credential_ref!r} is not configured "
            f"for organization_id={access.organization_id}",
            field="credential_ref",
        )
    record_audit_entry(
        session,
        access,
        AuditAction.MESSAGE_CHANNEL_CHANGED,
        access.branch_id,
        **request.model_dump(),
    )
    await publish_event(session, EventType.MESSAGE_CHANNEL_CHANGED, access.branch_id)
    return await get_channel_settings(session, access, provider)
