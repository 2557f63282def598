import asyncio
import json
import ssl
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import BaseModel, JsonValue, ValidationError

from app.config import Settings
from app.errors import DeliveryError
from app.rules.notifications import DevicePlatform

SEND_TIMEOUT_SECONDS = 10

GORUSH_PLATFORMS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The app creates this channel.
ANDROID_CHANNEL_ID = "alerts"

# How APNs and FCM, in lower case, describe a token that will never work again.
INVALID_TOKEN_REASONS = (
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)

PushData = Mapping[str, JsonValue]


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: DevicePlatform


class PushDeliveryError(DeliveryError):
    pass


class InvalidPushTokenError(PushDeliveryError):
    """The token is permanently invalid, as after an uninstall."""


class PushSender(Protocol):
    async def send(self, device_token: PushToken, title: str, body: str, data: PushData) -> None:
        """Send one push notification, or raise `PushDeliveryError`."""


class NullPushSender:
    """Discards every push. The inbox and open apps still receive each event."""

    async def send(self, device_token: PushToken, title: str, body: str, data: PushData) -> None:
        return


class GorushLogEntry(BaseModel):
    error: str = ""


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushLogEntry] | None = None


class GorushPushSender:
    """Posts to a gorush gateway, which reports failed deliveries only with `core.sync` on."""

    def __init__(self, gateway_url: str, application_id: str) -> None:
        self._push_url = f"{gateway_url.rstrip('/')}/api/push"
        self._application_id = application_id
        # Built once, because loading the certificates blocks the event loop.
        self._ssl_context = ssl.create_default_context()

    async def send(self, device_token: PushToken, title: str, body: str, data: PushData) -> None:
        notification = {
            "tokens": [device_token.value],
            "platform": GORUSH_PLATFORMS[device_token.platform],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
            **self._build_platform_fields(device_token.platform, data),
        }
        result = await self._post_notification(notification)

        # gorush answers 200 for a failed delivery too.
        if result.logs:
            # A network error quotes the APNs URL, which ends with the token.
            reason = result.logs[0].error.replace(device_token.value, "***")
            if any(known_reason in reason.lower() for known_reason in INVALID_TOKEN_REASONS):
                raise InvalidPushTokenError(f"gateway rejected the token: error={reason!r}")
            raise PushDeliveryError(f"gateway reported error={reason!r}")
        if result.counts != 1:
            raise PushDeliveryError(
                f"gateway reported counts={result.counts} for platform={device_token.platform}"
            )

    def _build_platform_fields(self, platform: DevicePlatform, data: PushData) -> dict[str, object]:
        """expo-notifications reads `data.body`: an object on iOS, and JSON text on Android."""
        if platform == DevicePlatform.IOS:
            return {"topic": self._application_id, "data": {"body": data}}
        # On Android, `topic` would turn the push into a broadcast.
        return {"data": {"body": json.dumps(data), "channelId": ANDROID_CHANNEL_ID}}

    async def _post_notification(self, notification: Mapping[str, object]) -> GorushResponse:
        client = httpx.AsyncClient(verify=self._ssl_context, timeout=None, trust_env=False)
        try:
            async with client, asyncio.timeout(SEND_TIMEOUT_SECONDS):
                response = await client.post(self._push_url, json={"notifications": [notification]})
            if not response.is_success:
                raise PushDeliveryError(f"gateway answered status={response.status_code}")
            return GorushResponse.model_validate_json(response.content)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise PushDeliveryError(f"{type(error).__name__}: {error}") from error


def create_push_sender(settings: Settings) -> PushSender:
    if settings.push_gateway_url is None:
        return NullPushSender()
    return GorushPushSender(str(settings.push_gateway_url), settings.application_id)
