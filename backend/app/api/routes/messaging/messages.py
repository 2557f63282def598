from typing import Annotated
from uuid import UUID

from fastapi import Query

from app.api.dependencies import AppRuntime, DatabaseSession, require_permission
from app.api.routing import create_branch_router
from app.rules.permissions import Module, Permission
from app.schemas.common import Page
from app.schemas.events import Topic
from app.schemas.messaging import (
    ChannelSettingsRequest,
    ChannelSettingsResponse,
    ChannelTestRequest,
    MessageCreateRequest,
    MessageListQuery,
    MessageResponse,
    Reachability,
)
from app.services.context import BranchAccess
from app.services.messaging import channel_settings, log, staff_messages

router = create_branch_router(Topic.MESSAGING)

ChannelAccess = Annotated[
    BranchAccess, require_permission(Permission.SETTINGS_EDIT, Module.MESSAGING)
]
MessagesAccess = Annotated[
    BranchAccess, require_permission(Permission.MESSAGES_SEND, Module.MESSAGING)
]


@router.get("/message-channel")
async def get_channel_settings(
    session: DatabaseSession, runtime: AppRuntime, access: ChannelAccess
) -> ChannelSettingsResponse:
    provider = runtime.adapters.message_channels
    return await channel_settings.get_channel_settings(session, access, provider)


@router.put("/message-channel")
async def update_channel_settings(
    body: ChannelSettingsRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    access: ChannelAccess,
) -> ChannelSettingsResponse:
    provider = runtime.adapters.message_channels
    return await channel_settings.update_channel_settings(session, access, provider, body)


@router.post("/message-channel/test")
async def send_test_message(
    body: ChannelTestRequest, session: DatabaseSession, access: MessagesAccess
) -> MessageResponse:
    return await staff_messages.send_test_message(session, access, body)


@router.get("/customers/{customer_id}/reachability")
async def get_reachability(
    customer_id: UUID, session: DatabaseSession, access: MessagesAccess
) -> Reachability:
    return await staff_messages.get_reachability(session, access, customer_id)


@router.get("/messages")
async def list_messages(
    query: Annotated[MessageListQuery, Query()], session: DatabaseSession, access: MessagesAccess
) -> Page[MessageResponse]:
    return await log.list_messages(session, access, query)


@router.post("/messages")
async def send_message(
    body: MessageCreateRequest, session: DatabaseSession, access: MessagesAccess
) -> MessageResponse:
    return await staff_messages.send_message(session, access, body)


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID, session: DatabaseSession, access: MessagesAccess
) -> MessageResponse:
    return await log.get_message(session, access, message_id)


@router.post("/messages/{message_id}/retry")
async def retry_message(
    message_id: UUID, session: DatabaseSession, access: MessagesAccess
) -> MessageResponse:
    return await staff_messages.retry_message(session, access, message_id)
