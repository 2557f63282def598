"""One JSON object per log record. No record may hold a token, a code or a customer detail."""

import logging
import sys
from traceback import walk_tb

import psycopg
import structlog
from structlog.typing import EventDict, WrappedLogger

# The keys of a log call's `extra` argument that are written.
EXTRA_FIELDS = ("method", "operation", "status", "duration_ms")


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("app").setLevel(logging.INFO)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # It prints each URL, with search strings and private-link tokens. See `RequestLogMiddleware`.
    logging.getLogger("uvicorn.access").disabled = True


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(EXTRA_FIELDS),
            _add_exception_chain,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def _add_exception_chain(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    _, error, _ = event.pop("exc_info", (None, None, None))
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    if chain:
        event["exceptions"] = [_describe_exception(error) for error in chain]
    return event


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message, in which PostgreSQL, Pydantic and mail servers quote their input."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, psycopg.OperationalError) and error.sqlstate is None:
        # The reason for a failed connection, which no statement has contributed to.
        description["message"] = str(error)
    return description
