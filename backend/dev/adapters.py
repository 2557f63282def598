from dataclasses import dataclass, field

from app.adapters import Adapters
from dev.clock import DevClock
from dev.email import RecordingEmailSender
from dev.messaging import RecordingChannelProvider
from dev.push import RecordingPushSender


@dataclass(frozen=True)
class DevAdapters(Adapters):
    """The stand-ins for development, tests and benchmarks."""

    clock: DevClock = field(default_factory=DevClock)
    email_sender: RecordingEmailSender = field(default_factory=RecordingEmailSender)
    message_channels: RecordingChannelProvider = field(default_factory=RecordingChannelProvider)
    push_sender: RecordingPushSender = field(default_factory=RecordingPushSender)
