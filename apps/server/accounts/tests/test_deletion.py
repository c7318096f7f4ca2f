from django.apps import apps
from django.utils import timezone

from accounts.tests.helpers import receive_code, request_code, verify_code
from billing.services import grant_entitlement
from config.tests.helpers import get_error, run_concurrently
from dev.sample_records import build_push
from progress.models import ScoreCount


def list_nonempty_models():
    """ScoreCount is exempt: its rows are totals and belong to no user."""
    return [
        model.__name__
        for app_label in ("accounts", "billing", "progress")
        for model in apps.get_app_config(app_label).get_models()
        if model is not ScoreCount and model.objects.exists()
    ]


def test_deletion_erases_every_row_of_the_user(user_client, user):
    user_client.post("/sync/push", build_push())
    grant_entitlement(user, "com.kotoha.app.premium.yearly", timezone.now())
    request_code(user_client)

    assert user_client.delete("/account").status_code == 204
    assert list_nonempty_models() == []


def test_deletion_keeps_the_records_of_other_users(user_client, other_client):
    other_client.post("/sync/push", build_push())

    user_client.delete("/account")

    assert len(other_client.get("/sync/pull").json()["cards"]) == 1


def test_repeated_deletion_returns_user_not_found(user_client):
    user_client.delete("/account")

    assert get_error(user_client.delete("/account")) == (401, "user_not_found")


def test_code_requested_before_deletion_is_invalid(user_client):
    code = receive_code(user_client)
    user_client.delete("/account")

    assert get_error(verify_code(user_client, code)) == (400, "invalid_code")


def test_old_token_cannot_access_a_new_account_with_the_same_email(user_client, api_client):
    user_client.delete("/account")
    verify_code(api_client, receive_code(api_client))

    assert get_error(user_client.get("/sync/pull")) == (401, "user_not_found")


def test_pushes_concurrent_with_deletion_leave_no_rows(transactional_db, client_factory, user):
    def push_records():
        return client_factory(user).post("/sync/push", build_push(20))

    responses = run_concurrently(
        [push_records, push_records, lambda: client_factory(user).delete("/account"), push_records]
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert list_nonempty_models() == []
