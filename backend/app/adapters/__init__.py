"""Interfaces to the outside world. An entry point chooses the implementations."""

from dataclasses import dataclass

from app.adapters.clock import Clock
from app.adapters.email import EmailSender
from app.adapters.messaging.channel import MessageChannelProvider
from app.adapters.push import PushSender


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    message_channels: MessageChannelProvider
    push_sender: PushSender
