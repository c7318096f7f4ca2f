def push_records(client, **body):
    response = client.post("/sync/push", body)
    assert response.status_code == 200, response.json()
    return response.json()


def pull_records(client, **query):
    response = client.get("/sync/pull", query)
    assert response.status_code == 200, response.json()
    return response.json()


def list_word_ids(page):
    return [card["wordId"] for card in page["cards"]]
