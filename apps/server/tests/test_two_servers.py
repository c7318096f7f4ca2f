import time

from dev.sample_records import build_card
from tests.helpers import open_socket, receive_message


def test_record_pushed_to_one_server_is_pulled_from_the_other(http_client, proxy_client):
    proxy_client.post("/sync/push", json={"cards": [build_card()]})

    assert http_client.get("/sync/pull").json()["cards"] == [build_card()]


def test_push_to_one_server_notifies_a_socket_on_the_other(server, access_token, proxy_client):
    with open_socket(server, access_token) as socket:
        proxy_client.post("/sync/push", json={"cards": [build_card()]})

        assert receive_message(socket) == {"type": "recordsChanged"}


def test_socket_stays_open_while_idle(server, access_token, proxy_client):
    with open_socket(server, access_token) as socket:
        time.sleep(15)  # Three blocking reads of channels-redis.
        proxy_client.post("/sync/push", json={"cards": [build_card()]})

        assert receive_message(socket) == {"type": "recordsChanged"}
