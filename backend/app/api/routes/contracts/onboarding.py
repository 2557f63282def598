from app.api.dependencies import DatabaseSession, OnboardingAccess
from app.api.routing import create_branch_router
from app.schemas.contracts import OnboardingDocument, SigningRequest
from app.schemas.events import Topic
from app.services.contracts import onboarding

# The home branch's module decides, so these routes check none at the requested branch.
router = create_branch_router(Topic.CONTRACTS, "/onboarding-documents")


@router.get("")
async def list_onboarding_documents(
    session: DatabaseSession, access: OnboardingAccess
) -> list[OnboardingDocument]:
    return await onboarding.list_documents(session, access)


@router.post("")
async def sign_onboarding_document(
    body: SigningRequest, session: DatabaseSession, access: OnboardingAccess
) -> list[OnboardingDocument]:
    await onboarding.sign_document(session, access, body)
    return await onboarding.list_documents(session, access)
