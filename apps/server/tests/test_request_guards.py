import json
import socket

import pytest
import redis
from websockets import ConnectionClosed

from config.tests.helpers import get_error
from dev.local_deployment import TIMEOUT_SECONDS
from dev.sample_records import build_card, build_custom_word
from tests.helpers import open_socket, receive_message


@pytest.fixture
def empty_rate_limits(deployment):
    yield
    with redis.Redis(host="127.0.0.1", port=deployment.redis.port) as client:
        client.delete(*client.keys("*rate-limit*"))


def verify_from(client, forwarded_for):
    body = {"email": "a@example.com", "code": "000000"}
    return client.post("/auth/verify", json=body, headers={"X-Forwarded-For": forwarded_for})


def reach_rate_limit(client, forwarded_for_template):
    # Twice the limit of 60, in case the requests span two windows.
    return any(
        verify_from(client, forwarded_for_template.format(index)).status_code == 429
        for index in range(121)
    )


def test_forwarded_header_from_an_untrusted_peer_is_ignored(http_client, empty_rate_limits):
    assert reach_rate_limit(http_client, "192.0.2.{}")


def test_only_the_address_appended_by_a_trusted_proxy_is_limited(proxy_client, empty_rate_limits):
    assert reach_rate_limit(proxy_client, "192.0.2.{}, 198.51.100.1")
    assert verify_from(proxy_client, "198.51.100.2").status_code == 400


def test_plain_http_is_redirected(proxy_client):
    response = proxy_client.get("/books", headers={"X-Forwarded-Proto": "http"})

    assert response.status_code == 301


def test_health_is_not_redirected(proxy_client):
    assert proxy_client.get("/health", headers={"X-Forwarded-Proto": "http"}).status_code == 200


def test_dev_login_does_not_exist(http_client):
    assert get_error(http_client.post("/dev/login", json={"account": "free"})) == (404, "not_found")


def test_oversized_content_length_is_refused_before_the_body_is_sent(server):
    with socket.create_connection(("127.0.0.1", server.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(
            b"POST /sync/push HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 5242881\r\n\r\n"
        )

        assert connection.recv(12) == b"HTTP/1.1 413"


def test_chunked_push_is_refused(http_client):
    chunks = iter([json.dumps({"cards": [build_card()]}).encode()])

    response = http_client.post(
        "/sync/push", content=chunks, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (400, "invalid_request")


def test_push_of_maximum_length_words_is_within_the_size_limit(http_client):
    text = {"kanji": "𠮷" * 40, "kana": "あ" * 40, "meaningZh": "🌸" * 200, "note": "🌸" * 500}
    words = [build_custom_word(**text) for _ in range(1000)]

    response = http_client.post("/sync/push", json={"customWords": words})

    assert response.json()["rejectedRecords"] == []


def test_deeply_nested_body_returns_400(http_client):
    response = http_client.post(
        "/sync/push", content=b'{"cards":' * 500_000, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (400, "invalid_request")


def test_oversized_socket_message_closes_with_1009(server, access_token):
    with open_socket(server, access_token) as connection:
        connection.send("a" * 4097)

        with pytest.raises(ConnectionClosed, match="1009"):
            receive_message(connection)
