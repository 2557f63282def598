"""Routes for the one-tap test logins and for end-to-end tests."""

import secrets
from uuid import UUID

from fastapi import APIRouter

from app.adapters.messaging.channel import SendResult
from app.api.dependencies import AppRuntime, DatabaseSession, RequestTime
from app.schemas.auth import SessionResponse, SignInCodeRequest
from app.services.auth.sessions import start_session
from dev.adapters import DevAdapters
from dev.demo.seed import seed_demo_business
from dev.demo.staff import DEFAULT_EMAIL_DOMAIN, DemoLogin, list_demo_logins
from dev.messaging import SentMessage
from dev.push import SentPush


def create_dev_router(adapters: DevAdapters) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/logins")
    async def list_logins() -> list[DemoLogin]:
        return list_demo_logins(DEFAULT_EMAIL_DOMAIN)

    @router.post("/sessions")
    async def sign_in_without_code(
        body: SignInCodeRequest, session: DatabaseSession, runtime: AppRuntime, now: RequestTime
    ) -> SessionResponse:
        return SessionResponse(
            token=await start_session(session, runtime.settings, body.email, now)
        )

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> str | None:
        return adapters.email_sender.find_sign_in_code(email)

    @router.get("/pushes")
    async def list_sent_pushes(device_token: str) -> list[SentPush]:
        return adapters.push_sender.list_pushes(device_token)

    @router.get("/customers/{customer_id}/messages")
    async def list_sent_messages(customer_id: UUID) -> list[SentMessage]:
        return adapters.message_channels.list_messages(customer_id)

    @router.put("/customers/{customer_id}/send-result")
    async def set_send_result(customer_id: UUID, body: SendResult) -> None:
        """Set the result of every later message to the customer. An empty body means sent."""
        adapters.message_channels.results_by_customer[customer_id] = body

    @router.post("/demo-businesses")
    async def create_demo_business(session: DatabaseSession, now: RequestTime) -> list[DemoLogin]:
        """Seed a private copy of the demo data around the request's time."""
        email_domain = f"{secrets.token_hex(3)}.{DEFAULT_EMAIL_DOMAIN}"
        await seed_demo_business(session, email_domain, now)
        return list_demo_logins(email_domain)

    return router
