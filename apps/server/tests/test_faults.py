import os
import re
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event

import httpx
import pytest
from django.db import connection, transaction
from websockets import ConnectionClosed

from accounts.services import lock_user
from config.tests.helpers import get_error
from dev.local_deployment import wait_until
from dev.sample_records import build_card, build_study_log
from progress.models import StudyLog
from tests.helpers import open_socket, receive_message


def request_code(client, email):
    return client.post("/auth/code", json={"email": email})


def verify_mailed_code(deployment, client, email):
    code = deployment.receive_login_code(email)
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_server_reconnects_after_postgresql_closes_its_connections(http_client):
    http_client.get("/health")
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'test-server'"
        )
        assert cursor.rowcount > 0

    wait_until(lambda: http_client.get("/health").status_code != 503, "a new connection")
    assert http_client.get("/sync/pull").status_code == 200


def test_killed_server_worker_loses_no_acknowledged_record(server, http_client):
    acknowledged_ids = []
    stop_event = Event()

    def push_until_stopped():
        while not stop_event.is_set():
            logs = [build_study_log() for _ in range(50)]
            with suppress(httpx.TransportError):
                http_client.post("/sync/push", json={"studyLogs": logs}).raise_for_status()
                acknowledged_ids.extend([log["id"] for log in logs])

    def wait_for_more_pushes():
        expected_count = len(acknowledged_ids) + 500
        wait_until(lambda: len(acknowledged_ids) >= expected_count, "ten acknowledged pushes")

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(push_until_stopped) for _ in range(3)]
        try:
            wait_for_more_pushes()
            worker_pid = re.findall(r"Started server process \[(\d+)", server.read_log())[-1]
            os.kill(int(worker_pid), signal.SIGKILL)
            wait_for_more_pushes()
        finally:
            stop_event.set()

    stored_ids = {log.key for log in StudyLog.objects.all()}
    assert [future.exception() for future in futures] == [None] * 3
    assert set(acknowledged_ids) - stored_ids == set()
    assert len(stored_ids) % 50 == 0


def test_abandoned_pushes_do_not_exhaust_the_connection_pool(http_client, user):
    for _ in range(12):  # The pool has 10 connections.
        with transaction.atomic():
            lock_user(user)
            with pytest.raises(httpx.TimeoutException):
                http_client.post("/sync/push", json={"studyLogs": [build_study_log()]}, timeout=0.1)

    assert http_client.post("/sync/push", json={}).status_code == 200


def test_sync_works_without_redis(deployment, http_client):
    deployment.redis.kill()

    assert http_client.post("/sync/push", json={"cards": [build_card()]}).status_code == 200
    assert http_client.get("/sync/pull").json()["cards"] == [build_card()]


def test_books_work_without_redis(deployment, http_client):
    deployment.redis.kill()

    assert http_client.get("/books").status_code == 200


def test_account_deletion_works_without_redis(deployment, http_client):
    deployment.redis.kill()

    assert http_client.delete("/account").status_code == 204


def test_code_request_returns_503_without_redis(deployment, http_client):
    deployment.redis.kill()

    assert get_error(request_code(http_client, "a@example.com")) == (503, "service_unavailable")


def test_socket_is_dropped_without_redis(deployment, server, access_token):
    with open_socket(server, access_token) as socket:
        deployment.redis.kill()

        with pytest.raises(ConnectionClosed):
            receive_message(socket)


def test_live_updates_recover_after_redis_restarts(deployment, server, http_client, access_token):
    with open_socket(server, access_token):
        deployment.redis.kill()
    deployment.redis.start()

    with open_socket(server, access_token) as socket:
        http_client.post("/sync/push", json={"cards": [build_card()]})
        assert receive_message(socket) == {"type": "recordsChanged"}


def test_sign_in_recovers_after_redis_restarts(deployment, http_client):
    request_code(http_client, "before@example.com")
    deployment.receive_login_code("before@example.com")
    deployment.redis.kill()
    deployment.redis.start()

    assert request_code(http_client, "after@example.com").status_code == 200
    assert verify_mailed_code(deployment, http_client, "after@example.com").status_code == 200


def test_code_is_sent_when_the_celery_worker_restarts(deployment, http_client):
    deployment.worker.kill()
    request_code(http_client, "queued@example.com")

    deployment.worker.start()

    assert verify_mailed_code(deployment, http_client, "queued@example.com").status_code == 200


def test_code_is_sent_when_smtp_restarts(deployment, http_client):
    deployment.stop_smtp()
    request_code(http_client, "retried@example.com")
    wait_until(lambda: "Retry in 1s" in deployment.worker.read_log(), "a failed delivery")

    deployment.start_smtp()

    assert verify_mailed_code(deployment, http_client, "retried@example.com").status_code == 200


def test_logs_hold_no_code_token_or_email(deployment, server, http_client):
    email = "private@example.com"
    request_code(http_client, email)
    code = deployment.receive_login_code(email)
    session = http_client.post("/auth/verify", json={"email": email, "code": code}).json()
    http_client.post("/auth/verify", json={"email": email, "code": code})
    http_client.post("/auth/refresh", json={"refreshToken": session["accessToken"]})

    logs = server.read_log() + deployment.worker.read_log()

    assert "Bad Request: /auth/verify" in logs
    assert re.findall(rf"\b{code}\b|{email}|{session['accessToken']}", logs) == []
