from tests.support.server import get_body


async def test_apple_association_names_the_app_and_the_booking_path(server, monkeypatch):
    monkeypatch.setattr(server.runtime.settings, "apple_team_id", "TEAM123456")

    association = get_body(
        await server.create_client().get("/.well-known/apple-app-site-association")
    )

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.foyer.mobile"], "components": [{"/": "/book/*"}]}
    ]


async def test_android_statement_names_the_certificate(server, monkeypatch):
    monkeypatch.setattr(server.runtime.settings, "android_certificate_sha256", "AB:CD")

    [statement] = get_body(await server.create_client().get("/.well-known/assetlinks.json"))

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


async def test_unconfigured_server_names_no_android_app(server):
    assert get_body(await server.create_client().get("/.well-known/assetlinks.json")) == []
