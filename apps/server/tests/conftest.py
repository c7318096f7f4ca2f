from contextlib import closing

import pytest
from django.conf import settings
from django.db import connection

from accounts.services import create_session
from dev.local_deployment import LocalDeployment


@pytest.fixture(scope="package")
def deployment(django_db_setup, tmp_path_factory):
    """Shares the test database and SECRET_KEY, so fixtures and tokens are valid in it."""
    log_directory = tmp_path_factory.mktemp("deployment")
    database_name = connection.settings_dict["NAME"]
    with closing(LocalDeployment(database_name, settings.SECRET_KEY, log_directory)) as deployment:
        yield deployment


@pytest.fixture(scope="package")
def server(deployment):
    return deployment.start_server(worker_count=1, PGAPPNAME="test-server")


@pytest.fixture(scope="package")
def proxied_server(deployment):
    """A second server, which treats the test client as its reverse proxy."""
    return deployment.start_server(
        worker_count=1, TRUSTED_PROXY_IPS="127.0.0.1", HTTPS_REDIRECT="true"
    )


@pytest.fixture(autouse=True)
def running_services(deployment, transactional_db):
    deployment.start()


@pytest.fixture
def access_token(user):
    return create_session(user).access_token


@pytest.fixture
def http_client(server, access_token):
    headers = {"Authorization": f"Bearer {access_token}"}
    with server.create_client(headers) as client:
        yield client


@pytest.fixture
def proxy_client(proxied_server, access_token):
    headers = {"Authorization": f"Bearer {access_token}", "X-Forwarded-Proto": "https"}
    with proxied_server.create_client(headers) as client:
        yield client
