from tests.support.server import generate_email, get_body, get_error_code


async def delete_account(server, actor):
    return await server.create_client(actor.token).delete("/account")


async def test_every_session_ends(server, coach):
    other_device = server.create_client(await server.create_token(coach.email))

    get_body(await delete_account(server, coach))

    assert get_error_code(await other_device.get("/account")) == "unauthenticated"


async def test_same_address_starts_an_empty_account(server, coach):
    get_body(await delete_account(server, coach))

    client = server.create_client(await server.create_token(coach.email))

    assert get_body(await client.get("/account"))["memberships"] == []


async def test_employer_keeps_the_employee_without_the_address(server, client, coach):
    get_body(await delete_account(server, coach))

    employee = get_body(await client.get(f"/employees/{coach.id}"))

    assert (employee["name"], employee["email"]) == ("Coach A", "")


async def test_employer_can_invite_the_employee_again(server, client, coach):
    get_body(await delete_account(server, coach))
    email = generate_email()
    body = {"name": "Coach A", "email": email, "employee_number": "7", "is_bookable": True}

    get_body(await client.put(f"/employees/{coach.id}", json=body))

    new_client = server.create_client(await server.create_token(email))
    [membership] = get_body(await new_client.get("/account"))["memberships"]
    assert membership["employee"]["id"] == str(coach.id)


async def test_default_merchant_with_colleagues_is_refused(server, branch, coach):
    response = await delete_account(server, branch.owner)

    assert get_error_code(response) == "brand_transfer_required"


async def test_brand_without_anyone_left_takes_no_visitor_booking(server, branch, coach, visitor):
    get_body(await delete_account(server, coach))

    get_body(await delete_account(server, branch.owner))

    assert get_error_code(await visitor.list_slots()) == "module_disabled"
