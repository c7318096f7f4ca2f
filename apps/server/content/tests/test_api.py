import gzip
import json
from datetime import UTC, datetime

import pytest

from billing.services import grant_entitlement
from config.tests.helpers import get_error
from content.tests.factories import (
    build_csv,
    build_paper,
    build_question,
    build_section,
    create_book,
    create_paper,
)

PREMIUM_PATHS = ["/books/n5/words", "/papers", "/papers/n5-1"]
PAST = datetime(2020, 1, 1, tzinfo=UTC)
FUTURE = datetime(2099, 1, 1, tzinfo=UTC)


@pytest.fixture
def premium_client(user, user_client):
    grant_entitlement(user, "yearly", FUTURE)
    return user_client


@pytest.fixture
def expired_client(user, user_client):
    grant_entitlement(user, "yearly", PAST)
    return user_client


@pytest.fixture
def premium_content(db):
    create_book(premium=True)
    create_paper()


def test_books_returns_catalog(api_client):
    create_book(level="N5")

    assert api_client.get("/books").json() == [
        {
            "id": "n5",
            "title": "N5 词汇",
            "category": "jlpt",
            "series": None,
            "level": "N5",
            "wordCount": 2,
            "premium": False,
            "version": 1,
            "description": "入门词汇",
            "attribution": "测试数据",
        }
    ]


def test_words_returns_every_field(api_client):
    create_book(
        "id,kanji,kana,meaning_zh,pos,example_ja,example_zh,lesson,pitch_accent\n"
        "7,経済,けいざい,经济,名词,経済を学ぶ。,学习经济。,3,1\n"
    )

    assert api_client.get("/books/n5/words").json() == {
        "version": 1,
        "page": 1,
        "pageCount": 1,
        "words": [
            {
                "id": "n5:7",
                "bookId": "n5",
                "kanji": "経済",
                "kana": "けいざい",
                "meaningZh": "经济",
                "pos": "名词",
                "exampleJa": "経済を学ぶ。",
                "exampleZh": "学习经济。",
                "order": 1,
                "lesson": 3,
                "pitchAccent": 1,
                "searchKey": "经济",
            }
        ],
    }


def test_words_are_split_into_pages_of_500(api_client):
    create_book(build_csv(501))

    first_page = api_client.get("/books/n5/words?page=1").json()
    last_page = api_client.get("/books/n5/words?page=2").json()

    assert [word["order"] for word in first_page["words"]] == list(range(1, 501))
    assert [word["order"] for word in last_page["words"]] == [501]
    assert last_page["pageCount"] == 2


def test_words_page_takes_two_queries(api_client, django_assert_num_queries):
    create_book(build_csv(500))

    with django_assert_num_queries(2):
        api_client.get("/books/n5/words")


@pytest.mark.parametrize("page", ["0", "-1", "first"])
def test_words_returns_400_for_invalid_page(api_client, page):
    create_book()

    assert api_client.get("/books/n5/words", {"page": page}).status_code == 400


@pytest.mark.parametrize("path", ["/books/n5/words?page=2", "/books/n4/words", "/papers/n4-1"])
def test_unknown_resource_returns_404(premium_client, premium_content, path):
    response = premium_client.get(path)

    assert get_error(response) == (404, "not_found")


def test_words_returns_503_when_book_changes_between_queries(api_client, monkeypatch):
    stale_book = create_book()
    create_book(build_csv(3))
    monkeypatch.setattr("content.views.get_object_or_404", lambda model, id: stale_book)

    assert api_client.get("/books/n5/words").status_code == 503


def test_words_are_compressed(api_client):
    create_book(build_csv(50))

    response = api_client.get("/books/n5/words", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.content))["words"]) == 50


@pytest.mark.parametrize("path", ["/books", "/paper-catalog", *PREMIUM_PATHS])
def test_matching_etag_returns_304(premium_client, premium_content, path):
    etag = premium_client.get(path, headers={"Accept-Encoding": "gzip"})["ETag"]

    response = premium_client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("path", ["/books", "/books/n5/words"])
def test_etag_of_previous_version_returns_200(api_client, path):
    create_book()
    etag = api_client.get(path)["ETag"]
    create_book(build_csv(3))

    assert api_client.get(path, headers={"If-None-Match": etag}).status_code == 200


def test_paper_catalog_is_public_and_has_no_questions(api_client):
    reading = build_section(name="阅读", timeMin=10, questions=[build_question(id="q2")])
    create_paper(sections=[build_section(), reading])

    assert api_client.get("/paper-catalog").json() == [
        {
            "id": "n5-1",
            "title": "N5 模拟卷",
            "kind": "practice",
            "level": "N5",
            "year": 2026,
            "month": 7,
            "premium": True,
            "questionCount": 2,
            "timeMin": 15,
        }
    ]


def test_papers_are_ordered_by_level_then_newest_first(premium_client):
    create_paper(id="a", level="N1")
    create_paper(id="b", level="N5", year=2025)
    create_paper(id="c", level="N5", year=2026)

    assert [paper["id"] for paper in premium_client.get("/papers").json()] == ["c", "b", "a"]


def test_paper_equals_published_document(premium_client):
    create_paper()

    assert premium_client.get("/papers/n5-1").json() == build_paper()


@pytest.mark.parametrize("path", PREMIUM_PATHS)
@pytest.mark.usefixtures("premium_content")
class TestPremiumRoute:
    def test_returns_200_for_premium_user(self, premium_client, path):
        assert premium_client.get(path).status_code == 200

    def test_returns_403_for_anonymous_user(self, api_client, path):
        response = api_client.get(path)

        assert get_error(response) == (403, "premium_required")

    def test_returns_403_for_free_user(self, user_client, path):
        response = user_client.get(path)

        assert get_error(response) == (403, "premium_required")

    def test_returns_403_for_expired_user(self, expired_client, path):
        response = expired_client.get(path)

        assert get_error(response) == (403, "premium_required")

    def test_returns_401_for_invalid_token(self, api_client, path):
        response = api_client.get(path, headers={"Authorization": "Bearer invalid"})

        assert get_error(response) == (401, "token_not_valid")

    def test_returns_403_for_matching_etag_after_expiry(self, premium_client, user, path):
        etag = premium_client.get(path)["ETag"]
        grant_entitlement(user, "yearly", PAST)

        assert premium_client.get(path, headers={"If-None-Match": etag}).status_code == 403

    def test_forbids_shared_caches(self, premium_client, path):
        assert premium_client.get(path)["Cache-Control"] == "private, no-cache"
