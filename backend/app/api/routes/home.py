from app.api.dependencies import DatabaseSession, MemberAccess
from app.api.routing import create_branch_router
from app.schemas.events import Topic
from app.schemas.home import HomeResponse
from app.services import home

router = create_branch_router(Topic.HOME, "/home")


@router.get("")
async def get_home(session: DatabaseSession, access: MemberAccess) -> HomeResponse:
    return await home.get_home(session, access)
