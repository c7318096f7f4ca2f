import pytest


@pytest.mark.parametrize(
    ("account", "expected_premium"), [("free", False), ("premium", True), ("expired", False)]
)
def test_dev_login_returns_a_session_with_the_entitlement(api_client, account, expected_premium):
    session = api_client.post("/dev/login", {"account": account}).json()
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}")

    assert session["user"]["email"] == f"{account}@kotoha.test"
    assert api_client.get("/entitlement").json()["premium"] is expected_premium


def test_dev_login_returns_400_for_unknown_account(api_client):
    assert api_client.post("/dev/login", {"account": "editor"}).status_code == 400
