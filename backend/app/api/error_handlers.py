"""Turns every failure into the one error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.database import POOL_TIMEOUT_SECONDS
from app.errors import AppError, ErrorCode, InvalidInputError, UnavailableError
from app.schemas.common import ErrorResponse

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(error: AppError) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    return JSONResponse(body.model_dump(), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(UnavailableError)
    async def handle_unavailable_error(_request: Request, error: UnavailableError) -> JSONResponse:
        logger.error(error.message, exc_info=error)
        return build_error_response(error)

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, error: PoolTimeoutError) -> JSONResponse:
        message = f"no database connection became free within {POOL_TIMEOUT_SECONDS} s"
        logger.error(message, exc_info=error)
        return build_error_response(UnavailableError(ErrorCode.DATABASE_UNAVAILABLE, message))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_issue = error.errors()[0]
        # The first element of `loc` is "body", "query" or "path".
        field = ".".join(str(part) for part in first_issue["loc"][1:])
        message = f"field={field} is invalid: {first_issue['msg']}"
        return build_error_response(
            InvalidInputError(ErrorCode.INVALID_INPUT, message, field=field)
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_INPUT)
        body = ErrorResponse(code=code, message=error.detail, params={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="unexpected error", params={})
        return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)
