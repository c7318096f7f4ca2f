import uuid
from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User


@pytest.fixture(autouse=True)
def isolated_services(settings, tmp_path):
    """Give each test its own cache keys and media directory, and run Celery tasks in process."""
    prefix = f"test-{uuid.uuid4().hex}"
    settings.CACHES = {
        alias: {**cache, "KEY_PREFIX": prefix} for alias, cache in settings.CACHES.items()
    }
    layer = settings.CHANNEL_LAYERS["default"]
    settings.CHANNEL_LAYERS = {
        "default": {**layer, "CONFIG": {**layer["CONFIG"], "prefix": prefix}}
    }
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.CELERY_TASK_ALWAYS_EAGER = True
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]


@pytest.fixture
def clock(time_machine):
    """Frozen at Friday 2027-01-08 12:00 UTC. `clock.shift(seconds)` advances it."""
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def user(db):
    return User.objects.create_user("learner@example.com")


@pytest.fixture
def other_user(db):
    return User.objects.create(
        id=uuid.UUID("ab12cd34-0000-4000-8000-000000000000"), email="other@example.com"
    )


@pytest.fixture
def api_client(db):
    """An anonymous client."""
    return APIClient()


@pytest.fixture
def client_factory(db):
    """A function that returns a client with an access token of the given user."""

    def create_client(user):
        return APIClient(headers={"Authorization": f"Bearer {AccessToken.for_user(user)}"})

    return create_client


@pytest.fixture
def user_client(client_factory, user):
    return client_factory(user)


@pytest.fixture
def other_client(client_factory, other_user):
    return client_factory(other_user)
