import pytest
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from accounts.models import LoginCode, User
from accounts.tasks import send_login_code
from accounts.tests.helpers import build_wrong_code, receive_code, request_code, verify_code
from config.tests.helpers import get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


def test_code_is_mailed_in_chinese(api_client, mailoutbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 4207)

    request_code(api_client)

    [message] = mailoutbox
    assert message.to == ["learner@example.com"]
    assert message.subject == "言叶日语登录验证码"
    assert "004207\n\n验证码 10 分钟内有效" in message.body


def test_response_does_not_reveal_whether_the_account_exists(api_client, user):
    responses = [request_code(api_client, email) for email in (user.email, "new@example.com")]

    assert [response.json() for response in responses] == [{"resendAfterSeconds": 60}] * 2


def test_requesting_a_code_creates_no_account(api_client):
    request_code(api_client)

    assert User.objects.count() == 0


@pytest.mark.parametrize(
    "email", ["", "learner", "a@example.com\nBcc: b@example.com", "a\x00@example.com", None, 5]
)
def test_code_request_returns_400_for_invalid_email(api_client, email):
    assert get_error(request_code(api_client, email)) == (400, "invalid_request")


def test_stored_hash_depends_on_the_secret_key(api_client, settings):
    code = receive_code(api_client)
    settings.SECRET_KEY = "another-key"

    assert get_error(verify_code(api_client, code)) == (400, "invalid_code")


def test_first_verification_creates_an_account_without_a_password(api_client):
    session = verify_code(api_client, receive_code(api_client)).json()

    user = User.objects.get()
    assert session["user"] == {"id": str(user.id), "email": "learner@example.com"}
    assert not user.has_usable_password()


def test_access_token_from_verification_authenticates(api_client):
    session = verify_code(api_client, receive_code(api_client)).json()

    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    assert api_client.get("/sync/pull", headers=headers).status_code == 200


def test_email_case_and_surrounding_spaces_are_ignored(api_client, user):
    code = receive_code(api_client, " Learner@Example.COM ")

    session = verify_code(api_client, code, "LEARNER@example.com\t").json()

    assert session["user"]["id"] == str(user.id)


def test_verify_returns_400_for_wrong_code(api_client):
    code = receive_code(api_client)

    assert get_error(verify_code(api_client, build_wrong_code(code))) == (400, "invalid_code")


def test_verify_returns_400_for_the_code_of_another_email(api_client):
    code = receive_code(api_client, "other@example.com")

    assert get_error(verify_code(api_client, code)) == (400, "invalid_code")


def test_verify_returns_400_for_deactivated_user(api_client, user):
    User.objects.update(is_active=False)

    assert get_error(verify_code(api_client, receive_code(api_client))) == (400, "invalid_code")


def test_code_is_valid_just_before_ten_minutes(api_client, clock):
    code = receive_code(api_client)
    clock.shift(599)

    assert verify_code(api_client, code).status_code == 200


def test_verify_returns_400_for_expired_code(api_client, clock):
    code = receive_code(api_client)
    clock.shift(600)

    assert get_error(verify_code(api_client, code)) == (400, "code_expired")


def test_code_is_single_use(api_client):
    code = receive_code(api_client)
    verify_code(api_client, code)

    assert get_error(verify_code(api_client, code)) == (400, "invalid_code")


def test_code_is_single_use_under_concurrent_requests(api_client, transactional_db):
    code = receive_code(api_client)

    responses = run_concurrently([lambda: verify_code(APIClient(), code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(api_client, failure_count, expected_status):
    code = receive_code(api_client)
    for _ in range(failure_count):
        verify_code(api_client, build_wrong_code(code))

    assert verify_code(api_client, code).status_code == expected_status


def test_concurrent_requests_share_five_attempts(api_client, transactional_db):
    wrong_code = build_wrong_code(receive_code(api_client))

    responses = run_concurrently([lambda: verify_code(APIClient(), wrong_code)] * 7)

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["code_expired"] * 2 + ["invalid_code"] * 5


def test_new_code_invalidates_the_previous_code(api_client, clock, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    request_code(api_client)
    clock.shift(60)
    request_code(api_client)

    assert verify_code(api_client, "111111").status_code == 400
    assert verify_code(api_client, "222222").status_code == 200


def test_new_code_resets_the_attempt_count(api_client, clock):
    request_code(api_client)
    LoginCode.objects.update(attempt_count=5)
    clock.shift(60)

    assert verify_code(api_client, receive_code(api_client)).status_code == 200


def test_delayed_task_of_a_replaced_request_sends_nothing(api_client, clock, mailoutbox):
    request_code(api_client)
    replaced_request_id = LoginCode.objects.get().request_id
    clock.shift(60)
    request_code(api_client)

    send_login_code(str(replaced_request_id))

    assert len(mailoutbox) == 2


def test_broker_failure_returns_503_and_allows_an_immediate_retry(api_client, monkeypatch):
    def raise_broker_error(request_id):
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr(send_login_code, "delay", raise_broker_error)
        assert get_error(request_code(api_client)) == (503, "service_unavailable")

    assert request_code(api_client).status_code == 200


def test_code_request_purges_codes_that_expired_over_an_hour_ago(api_client, clock):
    request_code(api_client, "old@example.com")
    clock.shift(70 * 60 + 1)

    request_code(api_client, "new@example.com")

    assert [login_code.email for login_code in LoginCode.objects.all()] == ["new@example.com"]
