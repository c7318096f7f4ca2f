import io
import json

import openpyxl
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.http import HttpResponse
from django.utils import translation

from accounts.models import User
from content.middleware import localize_admin
from content.models import BookRevision, Paper, Word, WordBook
from content.tests.factories import (
    BOOK_METADATA,
    build_paper,
    build_question,
    build_section,
    create_book,
    create_paper,
)

HEADER = "id,kanji,kana,meaning_zh,pos\n"
STORED_CSV = f"{HEADER}1,図書館,としょかん,图书馆,名词\n2,犬,いぬ,狗,名词\n"
BOOK_PATH = "/admin/content/wordbook/n5/change/"
WORD_PATH = "/admin/content/word/n5:2/change/"
PAPER_PATH = "/admin/content/paper/n5-1/change/"
BOOK_FORM = {**BOOK_METADATA, "position": 1}
WORD_FORM = {"kanji": "犬", "kana": "いぬ", "meaning_zh": "狗", "pos": "名词", "position": 2}


@pytest.fixture(autouse=True)
def editor_session(db, client):
    create_book(STORED_CSV)
    create_paper()
    client.force_login(User.objects.create_superuser("editor@example.com"))


def build_upload(text, file_name="words.csv"):
    return SimpleUploadedFile(file_name, text.encode())


def get_form_errors(response):
    return response.context["adminform"].form.errors


def get_version():
    return WordBook.objects.get(id="n5").version


def list_words():
    return list(Word.objects.values_list("order", "kana"))


@pytest.mark.parametrize(
    "path",
    [
        "wordbook/",
        "wordbook/add/",
        "wordbook/n5/change/",
        "wordbook/n5/delete/",
        "word/?book__id__exact=n5",
        "word/add/",
        "word/n5:2/change/",
        "paper/",
        "paper/add/",
        "paper/n5-1/change/",
        "bookrevision/?book_id=n5",
    ],
)
def test_page_renders(client, path):
    assert client.get(f"/admin/content/{path}").status_code == 200


@pytest.mark.parametrize(("path", "expected"), [("/admin/", "词书"), ("/books", "word book")])
def test_only_admin_is_chinese(rf, path, expected):
    handle_request = localize_admin(lambda request: HttpResponse(translation.gettext("word book")))

    assert handle_request(rf.get(path)).text == expected


def test_upload_creates_book(client):
    form = {**BOOK_FORM, "id": "n4", "file": build_upload(STORED_CSV)}

    client.post("/admin/content/wordbook/add/", form)

    assert WordBook.objects.values_list("version", "word_count").get(id="n4") == (1, 2)


def test_new_book_requires_file(client):
    response = client.post("/admin/content/wordbook/add/", {**BOOK_FORM, "id": "n4"})

    assert get_form_errors(response) == {"file": ["A new book requires a file."]}


def test_new_book_cannot_replace_stored_book(client):
    form = {**BOOK_FORM, "id": "n5", "file": build_upload(f"{HEADER}3,猫,ねこ,猫,名词")}

    response = client.post("/admin/content/wordbook/add/", form)

    assert list(get_form_errors(response)) == ["id"]


def test_uploaded_file_can_be_downloaded(client):
    text = f"{STORED_CSV}3,猫,ねこ,猫,名词\n"
    client.post(BOOK_PATH, {**BOOK_FORM, "file": build_upload(text)})
    revision = BookRevision.objects.get(version=2)

    assert client.get(f"/admin/content/bookrevision/{revision.id}/file/").text == text


def test_invalid_upload_shows_row_and_column_in_chinese(client):
    upload = build_upload("汉字,假名,释义,词性\n猫,neko,猫,名词\n")

    with translation.override("zh-hans"):
        response = client.post(BOOK_PATH, {**BOOK_FORM, "file": upload})

    assert "第 2 行“假名”列：应为假名读音，实际为“neko”。" in response.text


def test_upload_that_removes_words_requires_confirmation(client):
    upload = build_upload(f"{HEADER}2,犬,いぬ,狗,名词\n")

    response = client.post(BOOK_PATH, {**BOOK_FORM, "file": upload})

    assert list(get_form_errors(response)) == ["allows_removal"]
    assert get_version() == 1


def test_confirmed_upload_removes_words(client):
    upload = build_upload(f"{HEADER}2,犬,いぬ,狗,名词\n")

    client.post(BOOK_PATH, {**BOOK_FORM, "file": upload, "allows_removal": True})

    assert list_words() == [(1, "いぬ")]


def test_book_edit_raises_version_and_keeps_words(client):
    client.post(BOOK_PATH, {**BOOK_FORM, "title": "N5 核心词汇"})

    assert (get_version(), list_words()) == (2, [(1, "としょかん"), (2, "いぬ")])


def test_browser_line_endings_are_not_a_change(client):
    create_book(STORED_CSV, attribution="来源\n许可")

    client.post(BOOK_PATH, {**BOOK_FORM, "attribution": "来源\r\n许可"})

    assert get_version() == 2


def test_uploading_export_changes_nothing(client):
    content = client.get("/admin/content/wordbook/n5/export/").content

    response = client.post(BOOK_PATH, {**BOOK_FORM, "file": SimpleUploadedFile("n5.xlsx", content)})

    assert (response.status_code, get_version()) == (302, 1)


def test_export_stores_formula_as_text(client):
    create_book(f"{HEADER}1,猫,ねこ,=1+1,名词\n")

    content = client.get("/admin/content/wordbook/n5/export/").content

    cell = openpyxl.load_workbook(io.BytesIO(content)).active["D2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("path", ["wordbook/n5/export/", "bookrevision/1/file/"])
def test_download_requires_view_permission(client, path):
    client.force_login(User.objects.create_user("staff@example.com", is_staff=True))

    assert client.get(f"/admin/content/{path}").status_code == 403


def test_word_edit_raises_version(client):
    client.post(WORD_PATH, {**WORD_FORM, "meaning_zh": "狗；犬"})

    assert get_version() == 2


def test_saving_unchanged_word_keeps_version(client):
    response = client.post(WORD_PATH, WORD_FORM)

    assert (response.status_code, get_version()) == (302, 1)


def test_spelling_edit_keeps_id_and_updates_search_key(client):
    client.post(WORD_PATH, {**WORD_FORM, "kanji": "経済", "kana": "けいざい"})

    assert Word.objects.get(id="n5:2").search_key == "经济"


@pytest.mark.parametrize("kana", ["inu", "", "\u200b"])
def test_word_form_refuses_invalid_reading(client, kana):
    response = client.post(WORD_PATH, {**WORD_FORM, "kana": kana})

    assert list(get_form_errors(response)) == ["kana"]


def test_added_word_is_inserted_at_its_order(client):
    form = {**WORD_FORM, "book": "n5", "kanji": "猫", "kana": "ねこ", "position": 2}

    client.post("/admin/content/word/add/", form)

    assert list_words() == [(1, "としょかん"), (2, "ねこ"), (3, "いぬ")]


def test_added_word_without_order_is_last(client):
    form = {**WORD_FORM, "book": "n5", "kanji": "猫", "kana": "ねこ", "position": ""}

    client.post("/admin/content/word/add/", form)

    assert list_words() == [(1, "としょかん"), (2, "いぬ"), (3, "ねこ")]


def test_word_form_refuses_duplicate(client):
    response = client.post("/admin/content/word/add/", {**WORD_FORM, "book": "n5"})

    assert get_form_errors(response) == {
        "kana": ["The book already has a word with this kanji and kana."]
    }


def test_word_form_refuses_used_id(client):
    form = {**WORD_FORM, "book": "n5", "id_suffix": "2"}

    assert get_form_errors(client.post("/admin/content/word/add/", form)) == {
        "id_suffix": ["犬（いぬ） already has the id n5:2. Enter another id."]
    }


def test_word_deletion_renumbers_words_and_raises_version(client):
    client.post("/admin/content/word/n5:1/delete/", {"post": "yes"})

    assert (get_version(), list_words()) == (2, [(1, "いぬ")])


def test_book_without_words_leaves_catalog(client):
    form = {"action": "delete_selected", "_selected_action": ["n5:1", "n5:2"], "post": "yes"}

    client.post("/admin/content/word/", form)

    assert client.get("/books").json() == []


def test_word_search_accepts_simplified_characters(client):
    create_book(f"{HEADER}1,手紙,てがみ,信,名词\n2,犬,いぬ,狗,名词\n")

    response = client.get("/admin/content/word/", {"q": "手纸"})

    assert [word.id for word in response.context["cl"].result_list] == ["n5:1"]


def test_upload_creates_paper(client):
    upload = build_upload(json.dumps(build_paper(id="n5-2")), "paper.json")

    client.post("/admin/content/paper/add/", {"file": upload})

    assert Paper.objects.get(id="n5-2").question_count == 1


def test_upload_does_not_replace_stored_paper(client):
    upload = build_upload(json.dumps(build_paper()), "paper.json")

    assert get_form_errors(client.post("/admin/content/paper/add/", {"file": upload})) == {
        "file": ["Paper n5-1 exists. Edit it, or delete it before the upload."]
    }


def test_paper_edit_updates_totals(client):
    client.post(PAPER_PATH, build_paper(sections=json.dumps([build_section(timeMin=30)])))

    assert Paper.objects.get().time_min == 30


def test_paper_edit_is_validated(client):
    sections = [build_section(questions=[build_question(stem="")])]

    response = client.post(PAPER_PATH, build_paper(sections=json.dumps(sections)))

    assert "sections[0].questions[0].stem: " in response.text


def test_paper_preview_escapes_markup(client):
    create_paper(sections=[build_section(questions=[build_question(stem="<i>猫</i>")])])

    assert "<b>q1</b> &lt;i&gt;猫&lt;/i&gt;" in client.get(PAPER_PATH).text
