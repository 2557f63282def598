"""Turns every failure into the one error body."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import AppError, ErrorCode, InvalidInputError
from app.schemas.common import ErrorResponse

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
