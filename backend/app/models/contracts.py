from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from app.models.base import Entity, create_enum_type
from app.rules.contracts import SigningOrigin, TemplateKind


class ContractTemplate(Entity, table=True):
    __tablename__ = "contract_templates"

    brand_id: UUID = Field(foreign_key="brands.id", index=True)
    kind: TemplateKind = Field(sa_type=create_enum_type(TemplateKind))
    title: str
    body: str
    # Onboarding documents are signed in the order of `position`, then `id`.
    position: int = 0
    version: int = 1
    is_archived: bool = False


class SignedContract(Entity, table=True):
    """Triggers allow only erasing a customer's contract, and deleting an erased one.

    Erasing empties `text` and `signer_name` and sets `signature_file_id` to null.
    """

    __tablename__ = "signed_contracts"
    __table_args__ = (
        CheckConstraint("num_nonnulls(customer_id, employee_id) = 1", name="one_signer"),
        UniqueConstraint("employee_id", "template_id"),
    )

    template_id: UUID = Field(foreign_key="contract_templates.id")
    branch_id: UUID = Field(foreign_key="branches.id")
    customer_id: UUID | None = Field(default=None, foreign_key="customers.id", index=True)
    employee_id: UUID | None = Field(default=None, foreign_key="employees.id")
    order_id: UUID | None = Field(default=None, foreign_key="orders.id", unique=True)
    origin: SigningOrigin = Field(sa_type=create_enum_type(SigningOrigin))
    title: str
    text: str
    signer_name: str
    # Indexed, because deleting any file checks this foreign key.
    signature_file_id: UUID | None = Field(foreign_key="stored_files.id", index=True)
    signed_at: datetime
