from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, update

from app.errors import ConflictError, ErrorCode
from app.models.invoices import Invoice, InvoiceCounter
from app.services.sales import checkout
from tests.support.sales import (
    CASH_WITH_INVOICE,
    build_prepaid_payment,
    check_out_visit,
    create_invoice,
    get_order,
    issue_invoice,
    void_invoice,
)
from tests.support.server import get_body, get_error_code


async def test_number_of_a_rolled_back_payment_is_used_again(
    server, branch, client, visit, monkeypatch
):
    async def fail_after_invoice(*_args):
        raise ConflictError(ErrorCode.INTERNAL_ERROR, "injected failure")

    await server.insert_row(InvoiceCounter(branch_id=branch.id, prefix="CEN", last_number=41))
    with monkeypatch.context() as patch:
        patch.setattr(checkout, "prepare_order_detail", fail_after_invoice)
        assert (await check_out_visit(client, visit, CASH_WITH_INVOICE)).is_error

    assert (await create_invoice(branch)).number == "CEN-000042"


async def test_invoice_is_unchanged_by_later_edits(server, branch, client, service, paid_order):
    await server.update_row(service, name="Coaching", price=Decimal("1500.00"))
    await server.update_row(branch.row, name="Harbour", address="1 Pier Road")

    assert (await get_order(client, paid_order["id"]))["invoices"] == paid_order["invoices"]


async def test_renamed_branch_keeps_its_series(server, branch, paid_order):
    await server.update_row(branch.row, name="Harbour")

    assert (await create_invoice(branch)).number == "CEN-000002"


async def test_voided_invoice_is_replaced_with_the_next_number(client, paid_order):
    await void_invoice(client, paid_order["invoices"][0]["id"])

    order = get_body(await issue_invoice(client, paid_order["id"], buyer_tax_id="12345675"))

    assert [(invoice["number"], invoice["buyer_tax_id"]) for invoice in order["invoices"]] == [
        ("CEN-000002", "12345675"),
        ("CEN-000001", None),
    ]


async def test_second_valid_invoice_is_refused(client, paid_order):
    assert get_error_code(await issue_invoice(client, paid_order["id"])) == "invoice_already_issued"


async def test_retry_issues_one_invoice(client, visit):
    order_id, key = get_body(await check_out_visit(client, visit))["id"], uuid4()
    await issue_invoice(client, order_id, idempotency_key=key)

    order = get_body(await issue_invoice(client, order_id, idempotency_key=key))

    assert len(order["invoices"]) == 1


async def test_second_void_of_an_invoice_is_refused(client, paid_order):
    invoice_id = paid_order["invoices"][0]["id"]
    await void_invoice(client, invoice_id)

    assert get_error_code(await void_invoice(client, invoice_id)) == "invoice_void"


async def test_open_order_gets_no_invoice(client, open_order):
    assert get_error_code(await issue_invoice(client, open_order["id"])) == "order_not_paid"


async def test_redemption_gets_no_invoice(client, visit, ticket):
    order = get_body(await check_out_visit(client, visit, build_prepaid_payment(ticket)))

    assert get_error_code(await issue_invoice(client, order["id"])) == "invoice_requires_money"


@pytest.mark.parametrize("statement", [update(Invoice).values(total=1), delete(Invoice)])
async def test_database_refuses_to_change_an_invoice(server, paid_order, statement):
    with pytest.raises(DBAPIError, match="is refused"):
        async with server.begin_transaction() as session:
            await session.exec(statement.where(Invoice.order_id == paid_order["id"]))
