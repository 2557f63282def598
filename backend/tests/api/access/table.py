"""The vocabulary of the access table. Each module in cases/ lists its area's routes as `CASES`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, IntEnum, auto

from app.rules.permissions import Module, Permission, ReportGroup


class Level(IntEnum):
    """What a record belongs to."""

    BRANCH = auto()
    BRAND = auto()
    ORGANIZATION = auto()


class Audience(Enum):
    """Who may call a route that names no permission."""

    ANYONE = auto()
    SIGNED_IN_USER = auto()
    BRANCH_MEMBER = auto()
    DEFAULT_MERCHANT = auto()


@dataclass(frozen=True, eq=False)
class RecordId:
    """Stands for the id of a record that `create(branch)` makes when the case runs."""

    name: str
    level: Level
    create: Callable
    attribute: str = "id"
    not_found_code: str = "not_found"


@dataclass(frozen=True)
class RouteCase:
    """A request that succeeds for a caller who meets `requirement`."""

    operation_id: str
    requirement: Permission | ReportGroup | Audience
    module: Module | None = None
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None
    admits_onboarding: bool = False

    def list_record_ids(self):
        return list(dict.fromkeys(_find_record_ids([self.path, self.query, self.body])))


def _find_record_ids(value):
    if isinstance(value, RecordId):
        yield value
    elif isinstance(value, dict | list):
        for item in value.values() if isinstance(value, dict) else value:
            yield from _find_record_ids(item)


def replace_record_ids(value, replacements):
    if isinstance(value, RecordId):
        return replacements[value]
    if isinstance(value, dict):
        return {key: replace_record_ids(item, replacements) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_record_ids(item, replacements) for item in value]
    return value
