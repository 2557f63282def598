import asyncio
from dataclasses import dataclass, field

import pytest
from fastapi import FastAPI
from fastapi.responses import JSONResponse

from app.adapters import push
from app.adapters.push import GorushPushSender, InvalidPushTokenError, PushDeliveryError, PushToken
from app.rules.notifications import DevicePlatform
from tests.support.loopback import serve_app


@dataclass
class Gateway:
    url: str = ""
    status_code: int = 200
    response_body: object = field(
        default_factory=lambda: {"counts": 1, "logs": [], "success": "ok"}
    )
    delay_seconds: float = 0
    notifications: list = field(default_factory=list)

    def report_failure(self, error):
        self.response_body["logs"] = [{"type": "failed-push", "token": "abc", "error": error}]


@pytest.fixture
async def gateway():
    gateway = Gateway()
    app = FastAPI()

    @app.post("/api/push")
    async def receive_push(body: dict):
        gateway.notifications += body["notifications"]
        await asyncio.sleep(gateway.delay_seconds)
        return JSONResponse(gateway.response_body, gateway.status_code)

    async with serve_app(app) as url:
        gateway.url = url
        yield gateway


async def send_push(gateway_url, platform=DevicePlatform.IOS):
    sender = GorushPushSender(f"{gateway_url}/", "com.example.foyer")
    await sender.send(PushToken("abc", platform), "New booking", "陳小姐", {"id": "1"})


async def test_ios_push_has_the_bundle_id_as_its_topic(gateway):
    await send_push(gateway.url)

    assert gateway.notifications == [
        {
            "tokens": ["abc"],
            "platform": 1,
            "title": "New booking",
            "message": "陳小姐",
            "priority": "high",
            "sound": "default",
            "topic": "com.example.foyer",
            "data": {"body": {"id": "1"}},
        }
    ]


async def test_android_push_has_no_topic(gateway):
    await send_push(gateway.url, DevicePlatform.ANDROID)

    [notification] = gateway.notifications
    assert notification["platform"] == 2
    assert "topic" not in notification


async def test_android_data_holds_only_strings(gateway):
    await send_push(gateway.url, DevicePlatform.ANDROID)

    assert gateway.notifications[0]["data"] == {"body": '{"id": "1"}', "channelId": "alerts"}


@pytest.mark.parametrize(
    "reason", ["Unregistered", "BadDeviceToken", "Requested entity was not found."]
)
async def test_rejected_token_is_reported_as_invalid(gateway, reason):
    gateway.report_failure(reason)

    with pytest.raises(InvalidPushTokenError):
        await send_push(gateway.url)


async def test_other_logged_failure_does_not_invalidate_the_token(gateway):
    gateway.report_failure("TooManyRequests")

    with pytest.raises(PushDeliveryError, match="TooManyRequests") as exception_info:
        await send_push(gateway.url)

    assert exception_info.type is PushDeliveryError


@pytest.mark.parametrize(
    ("status_code", "response_body"),
    [(200, {"counts": 0, "logs": []}), (200, "ok"), (400, {"code": 400, "message": "invalid"})],
    ids=["platform-disabled", "not-gorush", "refused"],
)
async def test_unconfirmed_push_raises_a_delivery_error(gateway, status_code, response_body):
    gateway.status_code, gateway.response_body = status_code, response_body

    with pytest.raises(PushDeliveryError):
        await send_push(gateway.url)


async def test_slow_gateway_times_out(gateway, monkeypatch):
    monkeypatch.setattr(push, "SEND_TIMEOUT_SECONDS", 0.05)
    gateway.delay_seconds = 0.3

    with pytest.raises(PushDeliveryError, match="TimeoutError"):
        await send_push(gateway.url)


async def test_stopped_gateway_raises_a_delivery_error():
    async with serve_app(FastAPI()) as url:
        pass

    with pytest.raises(PushDeliveryError, match="ConnectError"):
        await send_push(url)
