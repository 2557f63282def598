"""The transaction, the clock and the access checks that routes declare.

Every dependency is `async`: FastAPI would run a synchronous one in a thread. Those of
every request call `get_runtime` directly, which costs less than resolving it once more.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, params
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from app.rules.languages import Language, find_accepted_language
from app.rules.permissions import EmployeeStatus, Module, Permission
from app.services.auth.access import load_branch_access
from app.services.auth.sessions import decode_session_id, load_user_access
from app.services.context import BranchAccess, UserAccess
from app.services.rate_limits import RateLimit, RateLimiter
from app.services.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_request_time(runtime: AppRuntime) -> datetime:
    return runtime.adapters.clock.get_now()


RequestTime = Annotated[datetime, Depends(get_request_time)]


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(connection)
    async with runtime.session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def create_rate_limiter(runtime: AppRuntime, now: RequestTime) -> RateLimiter:
    return RateLimiter(runtime.session_factory, now)


RequestRateLimiter = Annotated[RateLimiter, Depends(create_rate_limiter)]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_accepted_language(connection: HTTPConnection) -> Language | None:
    return find_accepted_language(connection.headers.get("accept-language", ""))


AcceptedLanguage = Annotated[Language | None, Depends(get_accepted_language)]


def limit_per_address(limit: RateLimit) -> params.Depends:
    """For a route's `dependencies`, which run before those of its parameters."""

    async def count_request(rate_limiter: RequestRateLimiter, address: ClientAddress) -> None:
        await rate_limiter.count_request(limit, address)

    return params.Depends(count_request)


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def read_session_id(credentials: HTTPAuthorizationCredentials | None, runtime: Runtime) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header holds no bearer token")
    session_id = decode_session_id(credentials.credentials, runtime.settings)
    runtime.session_rate_limiter.count_request(session_id)
    return session_id


async def get_user_access(
    credentials: BearerCredentials, runtime: AppRuntime, session: DatabaseSession
) -> UserAccess:
    session_id = read_session_id(credentials, runtime)
    return await load_user_access(session, session_id, runtime.adapters.clock.get_now())


SignedInUser = Annotated[UserAccess, Depends(get_user_access)]


async def get_onboarding_access(
    branch_id: UUID,
    credentials: BearerCredentials,
    connection: HTTPConnection,
    session: DatabaseSession,
) -> BranchAccess:
    runtime = await get_runtime(connection)
    session_id = read_session_id(credentials, runtime)
    now = runtime.adapters.clock.get_now()
    return await load_branch_access(session, session_id, branch_id, now)


# Any employee with a role at the branch, even one who is still onboarding.
OnboardingAccess = Annotated[BranchAccess, Depends(get_onboarding_access)]


async def get_member_access(access: OnboardingAccess) -> BranchAccess:
    if access.employee_status == EmployeeStatus.ONBOARDING:
        raise ForbiddenError(
            ErrorCode.ONBOARDING_REQUIRED, f"employee_id={access.employee_id} is onboarding"
        )
    return access


# Any active employee with a role at the branch.
MemberAccess = Annotated[BranchAccess, Depends(get_member_access)]


async def get_employee_record_access(employee_id: UUID, access: OnboardingAccess) -> BranchAccess:
    if employee_id != access.employee_id:
        member_access = await get_member_access(access)
        member_access.require_permission(Permission.EMPLOYEES_EDIT)
    return access


# The employee whom the path's `employee_id` names, or a holder of `employees_edit`.
EmployeeRecordAccess = Annotated[BranchAccess, Depends(get_employee_record_access)]


def require_permission(permission: Permission, module: Module | None = None) -> params.Depends:
    async def check_access(access: MemberAccess) -> BranchAccess:
        if module is not None:
            access.require_module(module)
        access.require_permission(permission)
        return access

    return params.Depends(check_access)


SettingsAccess = Annotated[BranchAccess, require_permission(Permission.SETTINGS_EDIT)]
EmployeesAccess = Annotated[BranchAccess, require_permission(Permission.EMPLOYEES_EDIT)]
CheckoutAccess = Annotated[
    BranchAccess, require_permission(Permission.ORDERS_CHECKOUT, Module.CHECKOUT)
]
CancelAccess = Annotated[
    BranchAccess, require_permission(Permission.APPOINTMENTS_CANCEL, Module.APPOINTMENTS)
]
ScheduleAccess = Annotated[
    BranchAccess, require_permission(Permission.APPOINTMENTS_OWN, Module.APPOINTMENTS)
]
