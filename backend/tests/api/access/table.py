"""The vocabulary of the access table. Each module in cases/ lists its area's routes as `CASES`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, IntEnum, auto

from app.rules.permissions import Module, Permission, ReportGroup
from tests.support.openapi import ITEM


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
    """Stands for the id of a record that `create(branch)` makes when the case runs.

    `level=None` marks a value that is valid from anywhere, such as a booking code. `parents` maps
    keyword arguments of `create` to the record ids whose records it receives at the own branch.
    """

    name: str
    level: Level | None
    create: Callable
    attribute: str = "id"
    not_found_code: str = "not_found"
    parents: dict = field(default_factory=dict)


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

    @property
    def values(self):
        return {"path": self.path, "query": self.query, "body": self.body}

    def list_record_ids(self):
        return list(dict.fromkeys(record_id for _, record_id in find_record_ids(self.values)))


def find_record_ids(value, location=()):
    """Yield each `RecordId` in `value` after its location, as `RequestField` spells it."""
    if isinstance(value, RecordId):
        yield location, value
    elif isinstance(value, dict):
        for key, item in value.items():
            yield from find_record_ids(item, (*location, key))
    elif isinstance(value, list):
        for item in value:
            yield from find_record_ids(item, (*location, ITEM))


def replace_record_ids(value, replacements):
    if isinstance(value, RecordId):
        return replacements[value]
    if isinstance(value, dict):
        return {key: replace_record_ids(item, replacements) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_record_ids(item, replacements) for item in value]
    return value
