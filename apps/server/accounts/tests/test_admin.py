import pytest

from accounts.models import LoginCode, User
from accounts.tests.helpers import request_code
from dev.local_deployment import find_free_port
from dev.sample_records import build_push
from progress.models import Card

PASSWORD = "a-long-editor-password"


def test_editor_logs_in_with_any_email_case(client, db):
    User.objects.create_superuser("editor@example.com", PASSWORD)

    client.post("/admin/login/", {"username": "Editor@Example.com", "password": PASSWORD})

    assert client.get("/admin/").status_code == 200


def test_admin_login_returns_503_without_redis(client, db, settings):
    unreachable_url = f"redis://127.0.0.1:{find_free_port()}"
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": unreachable_url}}

    assert client.post("/admin/login/", {"username": "a@example.com"}).status_code == 503


def test_added_user_gets_a_lowercase_email(admin_client):
    form = {"email": "Editor@Example.com", "password1": PASSWORD, "password2": PASSWORD}

    admin_client.post("/admin/accounts/user/add/", form)

    assert User.objects.get(email="editor@example.com").check_password(PASSWORD)


@pytest.mark.parametrize("path", ["?q=learner", "{id}/change/", "{id}/delete/"])
def test_user_page_shows_the_email(admin_client, user, path):
    response = admin_client.get(f"/admin/accounts/user/{path.format(id=user.id)}")

    assert "learner@example.com" in response.text


def test_deletion_page_lists_no_records(admin_client, user_client, user):
    user_client.post("/sync/push", build_push())

    assert "jlpt-n5:0" not in admin_client.get(f"/admin/accounts/user/{user.id}/delete/").text


def test_admin_deletion_erases_records_and_login_codes(admin_client, user_client, user):
    user_client.post("/sync/push", build_push())
    request_code(user_client)

    admin_client.post(f"/admin/accounts/user/{user.id}/delete/", {"post": "yes"})

    assert (Card.objects.count(), LoginCode.objects.count()) == (0, 0)
