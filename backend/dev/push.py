import logging
from dataclasses import dataclass

from app.adapters.push import PushData, PushToken

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentPush:
    device_token: str
    title: str
    body: str
    data: PushData


class RecordingPushSender:
    """Accepts any token, logs the push and sends nothing."""

    def __init__(self) -> None:
        self.sent_pushes: list[SentPush] = []

    async def send(self, device_token: PushToken, title: str, body: str, data: PushData) -> None:
        self.sent_pushes.append(SentPush(device_token.value, title, body, data))
        logger.info("Push to %s: %s: %s", device_token.value[:8], title, body)

    def list_pushes(self, device_token: str) -> list[SentPush]:
        return [push for push in self.sent_pushes if push.device_token == device_token]
