"""Decides which of a file's customers and balances are already stored."""

from collections import Counter, defaultdict
from collections.abc import Container, Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from app.rules.imports.records import BalanceRecord, CustomerRecord, RowError, build_name_key
from app.rules.imports.values import RowErrorCode


class StoredCustomer(NamedTuple):
    id: UUID
    search_name: str
    phone: str | None
    email: str | None


class ImportedBalance(NamedTuple):
    """A balance from an earlier import, with the keys of the records that created it."""

    customer_id: UUID
    customer_key: str
    balance_key: str


class NewBalance(NamedTuple):
    """`customer_id` is None if the same import creates `customer`."""

    customer_id: UUID | None
    customer: CustomerRecord
    record: BalanceRecord


@dataclass
class ImportPlan:
    new_customers: list[CustomerRecord] = field(default_factory=list)
    new_balances: list[NewBalance] = field(default_factory=list)
    existing_customer_count: int = 0
    deleted_customer_count: int = 0
    existing_balance_count: int = 0
    errors: list[RowError] = field(default_factory=list)


class CustomerIndex:
    def __init__(
        self, customers: Iterable[StoredCustomer], balances: Iterable[ImportedBalance]
    ) -> None:
        self._ids_by_key = {balance.customer_key: balance.customer_id for balance in balances}
        self._customers_by_name: dict[str, list[StoredCustomer]] = defaultdict(list)
        for customer in customers:
            self._customers_by_name[build_name_key(customer.search_name)].append(customer)

    def list_matching_ids(self, record: CustomerRecord) -> list[UUID]:
        """Families share a phone and an email, so the name must match as well."""
        # An imported balance still leads to its customer after an edit or a merge.
        if customer_id := self._ids_by_key.get(record.key):
            return [customer_id]
        namesakes = self._customers_by_name.get(build_name_key(record.search_name), [])
        if not record.phone and not record.email:
            return [customer.id for customer in namesakes]
        same_phone_ids = [
            item.id for item in namesakes if item.phone and item.phone == record.phone
        ]
        same_email_ids = [
            item.id for item in namesakes if item.email and item.email == record.email
        ]
        return same_phone_ids or same_email_ids


def list_customer_match_keys(search_name: str, phone: str | None, email: str | None) -> list[str]:
    """A record matches the customer if `list_record_match_keys` returns one of these keys."""
    return _build_match_keys(search_name, ["", *filter(None, [phone, email])])


def list_record_match_keys(record: CustomerRecord) -> list[str]:
    """As in `CustomerIndex`, only a record without a phone and an email matches by name alone."""
    contacts = list(filter(None, [record.phone, record.email]))
    return [record.key, *_build_match_keys(record.search_name, contacts or [""])]


def _build_match_keys(search_name: str, contacts: list[str]) -> list[str]:
    return [f"{build_name_key(search_name)}\n{contact}" for contact in contacts]


def plan_import(
    records: Iterable[CustomerRecord],
    stored_customers: Iterable[StoredCustomer],
    imported_balances: list[ImportedBalance],
    deleted_record_keys: Container[str],
) -> ImportPlan:
    index = CustomerIndex(stored_customers, imported_balances)
    # Counted, because a customer can hold the same program twice.
    unmatched_counts = Counter((item.customer_id, item.balance_key) for item in imported_balances)
    plan = ImportPlan()
    for record in records:
        matching_ids = index.list_matching_ids(record)
        if len(matching_ids) > 1 and record.balances:
            plan.errors += [
                RowError(row_number, RowErrorCode.AMBIGUOUS_CUSTOMER, record.name)
                for row_number in record.row_numbers
            ]
        elif matching_ids:
            _plan_existing_customer(plan, record, matching_ids[0], unmatched_counts)
        elif record.key in deleted_record_keys:
            plan.deleted_customer_count += 1
        else:
            plan.new_customers.append(record)
            plan.new_balances += [NewBalance(None, record, balance) for balance in record.balances]
    return plan


def _plan_existing_customer(
    plan: ImportPlan,
    record: CustomerRecord,
    customer_id: UUID,
    unmatched_counts: Counter[tuple[UUID, str]],
) -> None:
    plan.existing_customer_count += 1
    for balance in record.balances:
        key = (customer_id, balance.key)
        if unmatched_counts[key] > 0:
            unmatched_counts[key] -= 1
            plan.existing_balance_count += 1
        else:
            plan.new_balances.append(NewBalance(customer_id, record, balance))
