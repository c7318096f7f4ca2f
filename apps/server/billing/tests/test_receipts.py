from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError as BrokerError

from accounts.models import User
from billing.models import Entitlement, Purchase, Receipt
from billing.receipts import submit_receipt
from billing.services import has_premium
from billing.tasks import verify_receipt
from billing.verifiers import InvalidReceiptError, VerifiedPurchase
from config.errors import ApiError
from config.tests.helpers import get_error, run_concurrently

PRODUCT_ID = "com.kotoha.app.premium.monthly"
PURCHASE = VerifiedPurchase("t1", PRODUCT_ID, datetime(2099, 1, 1, tzinfo=UTC))
RENEWAL = VerifiedPurchase("t1", PRODUCT_ID, datetime(2099, 2, 1, tzinfo=UTC))
RECEIPT = f"fake-receipt|t1|{PRODUCT_ID}|2099-01-01T00:00:00.000Z"
RENEWAL_RECEIPT = f"fake-receipt|t1|{PRODUCT_ID}|2099-02-01T00:00:00.000Z"


def post_receipt(client, receipt=RECEIPT):
    return client.post("/billing/receipts", {"receipt": receipt})


def get_expiry(client):
    return client.get("/entitlement").json()["expiresAt"]


@pytest.fixture
def verifier(monkeypatch):
    mock = Mock(return_value=PURCHASE)
    monkeypatch.setattr("dev.receipt_verifier.verify_fake_receipt", mock)
    return mock


def test_receipt_returns_401_for_anonymous_user(api_client):
    assert post_receipt(api_client).status_code == 401


def test_new_receipt_is_pending(user_client):
    response = post_receipt(user_client)

    assert (response.status_code, response.json()) == (202, {"status": "pending"})


def test_polling_returns_verified(user_client):
    post_receipt(user_client)

    assert post_receipt(user_client).json() == {"status": "verified"}


def test_verified_receipt_grants_entitlement(user_client):
    post_receipt(user_client)

    assert get_expiry(user_client) == "2099-01-01T00:00:00.000Z"


def test_repeated_job_notifies_user_once(user_client, user, monkeypatch):
    notify_user = Mock()
    monkeypatch.setattr("billing.services.notify_user", notify_user)
    post_receipt(user_client)

    verify_receipt(Receipt.objects.get().id, RECEIPT)

    notify_user.assert_called_once_with(user.id, "entitlementChanged")


def test_polling_does_not_call_verifier_again(user_client, verifier):
    post_receipt(user_client)
    post_receipt(user_client)

    verifier.assert_called_once_with(RECEIPT)


@pytest.mark.parametrize(
    "receipt",
    [
        "forged",
        "fake-receipt|t1|com.example.other|2099-01-01T00:00:00.000Z",
        f"fake-receipt||{PRODUCT_ID}|2099-01-01T00:00:00.000Z",
        f"fake-receipt|t1|{PRODUCT_ID}|tomorrow",
        f"fake-receipt|t1|{PRODUCT_ID}|2099-01-01",
    ],
)
def test_invalid_receipt_is_rejected(user_client, receipt):
    post_receipt(user_client, receipt)

    assert post_receipt(user_client, receipt).json() == {"status": "rejected"}
    assert get_expiry(user_client) is None


@pytest.mark.parametrize("receipt", ["", None, "x" * 200_001], ids=["empty", "null", "too long"])
def test_malformed_request_returns_400(user_client, receipt):
    assert post_receipt(user_client, receipt).status_code == 400


def test_receipt_returns_503_without_verifier(user_client, settings):
    settings.RECEIPT_VERIFIER = None

    response = post_receipt(user_client)

    assert get_error(response) == (503, "billing_unavailable")


def test_store_failure_is_retried(user_client, user, verifier):
    verifier.side_effect = [TimeoutError, ConnectionError, PURCHASE]

    post_receipt(user_client)

    assert has_premium(user) is True


def test_rejection_is_not_retried(user_client, verifier):
    verifier.side_effect = InvalidReceiptError

    post_receipt(user_client)

    assert verifier.call_count == 1


def test_receipt_stays_pending_after_last_retry(user_client, verifier):
    verifier.side_effect = TimeoutError
    post_receipt(user_client)

    assert post_receipt(user_client).json() == {"status": "pending"}
    assert verifier.call_count == 8


def test_same_receipt_is_verified_again_after_five_minutes(user_client, verifier, time_machine):
    verifier.side_effect = [PURCHASE, RENEWAL]
    post_receipt(user_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=5))

    post_receipt(user_client)

    assert get_expiry(user_client) == "2099-02-01T00:00:00.000Z"


def test_receipt_is_queued_again_after_broker_failure(user_client, user, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("billing.receipts.verify_receipt", Mock(delay=Mock(side_effect=BrokerError)))
        assert post_receipt(user_client).status_code == 503

    post_receipt(user_client)

    assert has_premium(user) is True


def test_renewal_extends_entitlement(user_client):
    post_receipt(user_client, RECEIPT)
    post_receipt(user_client, RENEWAL_RECEIPT)

    assert get_expiry(user_client) == "2099-02-01T00:00:00.000Z"


def test_older_receipt_does_not_shorten_entitlement(user_client):
    post_receipt(user_client, RENEWAL_RECEIPT)
    post_receipt(user_client, RECEIPT)

    assert get_expiry(user_client) == "2099-02-01T00:00:00.000Z"


def test_receipt_of_another_account_returns_409(user_client, other_client):
    post_receipt(user_client)

    response = post_receipt(other_client)

    assert get_error(response) == (409, "receipt_already_claimed")


def test_renewal_of_another_accounts_purchase_returns_409_when_polled(user_client, other_client):
    post_receipt(user_client)
    post_receipt(other_client, RENEWAL_RECEIPT)

    assert post_receipt(other_client, RENEWAL_RECEIPT).status_code == 409
    assert get_expiry(other_client) is None


def test_owner_can_post_renewal_that_another_account_posted_first(user_client, other_client):
    post_receipt(user_client)
    post_receipt(other_client, RENEWAL_RECEIPT)

    post_receipt(user_client, RENEWAL_RECEIPT)

    assert get_expiry(user_client) == "2099-02-01T00:00:00.000Z"


def test_purchase_can_be_restored_after_owner_is_deleted(user_client, user, other_client):
    post_receipt(user_client)
    post_receipt(other_client, RENEWAL_RECEIPT)
    user.delete()

    post_receipt(other_client, RENEWAL_RECEIPT)

    assert get_expiry(other_client) == "2099-02-01T00:00:00.000Z"


def test_receipt_of_an_account_deleted_during_the_request_is_refused(user):
    User.objects.all().delete()

    with pytest.raises(ApiError, match="deleted during the request"):
        submit_receipt(user, RECEIPT)


def test_job_of_deleted_account_stores_nothing(user):
    receipt = Receipt.objects.create(user=user, digest="digest")
    user.delete()

    verify_receipt(receipt.id, RECEIPT)

    assert Purchase.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_grant_one_entitlement(user, other_user):
    receipts = [Receipt.objects.create(user=owner, digest="digest") for owner in (user, other_user)]

    run_concurrently([partial(verify_receipt, receipt.id, RECEIPT) for receipt in receipts])

    assert Entitlement.objects.count() == 1


def test_61st_new_receipt_in_an_hour_returns_429(user_client, user):
    Receipt.objects.bulk_create(Receipt(user=user, digest=str(index)) for index in range(60))

    assert post_receipt(user_client).status_code == 429


def test_polling_is_not_throttled(user_client, user):
    post_receipt(user_client)
    Receipt.objects.bulk_create(Receipt(user=user, digest=str(index)) for index in range(60))

    assert post_receipt(user_client).status_code == 202
