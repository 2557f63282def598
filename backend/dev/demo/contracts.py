"""Contract templates, what requires them, and signed copies for staff and some customers."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.balances import Product
from app.models.contracts import ContractTemplate, SignedContract
from app.models.files import StoredFile
from app.models.organization import Branch
from app.rules.contracts import Placeholder, PlaceholderValues, SigningOrigin, TemplateKind
from app.services.auth.branch_context import BRANCH_CONTEXT_QUERY, build_branch_context
from app.services.contracts.drafts import build_employee_values, prepare_draft
from app.services.contracts.signature_images import encode_signature
from app.services.queries import fetch_rows
from dev.demo.business import DEMO_TIMEZONE, DemoBranch, DemoBusiness
from dev.signatures import draw_signature

WAIVER = "Health and safety waiver"
MEMBERSHIP_AGREEMENT = "Membership agreement"

CUSTOMER_TEMPLATES = {
    WAIVER: [
        "I, {{name}}, confirm that I have told {{brand}} about any injury, allergy or medical "
        "condition that could affect my visit.",
        "I will follow the instructions of the staff at {{branch}}, and will tell them at once if "
        "I feel pain or discomfort.",
        "Signed on {{date}}.",
    ],
    MEMBERSHIP_AGREEMENT: [
        "This agreement is made on {{date}} between {{brand}}, {{address}}, and {{name}}.",
        "1. Program\nThe member buys {{item}} at a list price of {{price}}. Its sessions can be "
        "used at any branch until it expires.",
        "2. Cancelling\nA session that is cancelled less than 24 hours ahead may count as used.",
        "3. Refunds\nUnused sessions are refunded on request, in proportion to the amount paid.",
    ],
}
ONBOARDING_TEMPLATES = {
    "Employment agreement": [
        "{{brand}} employs {{name}} (employee no. {{employee_number}}) at {{branch}} from "
        "{{hire_date}}.",
        "1. Pay\nThe salary is paid monthly. Overtime is paid when a manager has approved it.",
        "2. Notice\nEither side may end this agreement with 30 days’ written notice.",
    ],
    "Code of conduct": [
        "I, {{name}}, will treat customers and colleagues with respect, and record my own hours "
        "truthfully.",
        "I will use customers’ details only for my work at {{brand}}.",
    ],
}

SERVICES_WITH_WAIVER = {"Boxing", "Full colour"}
PRODUCTS_WITH_AGREEMENT = {"Monthly all-access", "Glow facial course"}
SIGNING_CUSTOMER_COUNT = 4


async def seed_contracts(session: AsyncSession, demo: DemoBusiness) -> None:
    brand_ids = {demo_branch.brand.id for demo_branch in demo.branches.values()}
    templates_by_brand = {
        brand_id: await _seed_templates(session, brand_id) for brand_id in brand_ids
    }
    for demo_branch in demo.branches.values():
        templates = templates_by_brand[demo_branch.brand.id]
        for service in demo_branch.services:
            if service.name in SERVICES_WITH_WAIVER:
                service.contract_template_id = templates[WAIVER].id
        await _seed_signed_contracts(session, demo, demo_branch, templates)


async def _seed_templates(session: AsyncSession, brand_id: UUID) -> dict[str, ContractTemplate]:
    templates = {
        title: ContractTemplate(
            brand_id=brand_id,
            kind=TemplateKind.CUSTOMER if title in CUSTOMER_TEMPLATES else TemplateKind.ONBOARDING,
            title=title,
            body="\n\n".join(paragraphs),
        )
        for title, paragraphs in (CUSTOMER_TEMPLATES | ONBOARDING_TEMPLATES).items()
    }
    session.add_all(templates.values())
    await session.exec(
        update(Product)
        .where(col(Product.brand_id) == brand_id, col(Product.name).in_(PRODUCTS_WITH_AGREEMENT))
        .values(contract_template_id=templates[MEMBERSHIP_AGREEMENT].id)
    )
    return templates


async def _seed_signed_contracts(
    session: AsyncSession,
    demo: DemoBusiness,
    demo_branch: DemoBranch,
    templates: dict[str, ContractTemplate],
) -> None:
    branch_id = demo_branch.branch.id
    [branch_row] = await fetch_rows(
        session, BRANCH_CONTEXT_QUERY.where(col(Branch.id) == branch_id)
    )
    signature_content = encode_signature(draw_signature())
    files: list[StoredFile] = []
    contracts: list[SignedContract] = []

    async def add_contract(
        title: str,
        values: PlaceholderValues,
        signed_at: datetime,
        origin: SigningOrigin,
        **signer_id: UUID,
    ) -> None:
        draft = await prepare_draft(
            session, build_branch_context(branch_row, signed_at), templates[title], values
        )
        file = StoredFile(content=signature_content, content_type="image/webp", is_public=False)
        files.append(file)
        contracts.append(
            SignedContract(
                template_id=templates[title].id,
                branch_id=branch_id,
                title=title,
                text="".join(draft.text_parts),
                signer_name=values[Placeholder.NAME],
                signature_file_id=file.id,
                signed_at=signed_at,
                origin=origin,
                **signer_id,
            )
        )

    for employee in demo_branch.home_staff:
        hired_at = datetime.combine(employee.hire_date, time(9, 30), DEMO_TIMEZONE)
        for title in ONBOARDING_TEMPLATES:
            await add_contract(
                title,
                build_employee_values(build_branch_context(branch_row, hired_at), employee),
                hired_at,
                employee_id=employee.id,
                origin=SigningOrigin.ONBOARDING,
            )
    for customer in demo_branch.customers[:SIGNING_CUSTOMER_COUNT]:
        await add_contract(
            WAIVER,
            {Placeholder.NAME: customer.name},
            demo.now - timedelta(days=12),
            customer_id=customer.id,
            origin=SigningOrigin.STAFF_PHONE,
        )
    session.add_all(files)
    await session.flush()
    session.add_all(contracts)
