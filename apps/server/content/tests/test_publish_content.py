from functools import partial
from unittest.mock import Mock

import pytest
from django.conf import settings
from django.core.management import CommandError
from django.db import DatabaseError

from config import settings as production_settings
from config.tests.helpers import run_concurrently
from content.models import Paper, Word, WordBook
from content.tests.factories import (
    BOOK_CSV,
    build_csv,
    create_book,
    run_publish,
    write_books,
    write_paper,
)

pytestmark = pytest.mark.django_db

SAMPLE_DIRECTORY = settings.BASE_DIR / "dev" / "sample_content"
HEADER = "kanji,kana,meaning_zh,pos\n"
CAT_ROW = "猫,ねこ,猫,名词\n"
DOG_ROW = "犬,いぬ,狗,名词\n"


def publish_books(directory, csv_by_book_id, *arguments, **overrides):
    write_books(directory, csv_by_book_id, **overrides)
    return run_publish(directory, *arguments)


def read_errors(directory, *arguments):
    with pytest.raises(CommandError) as error_info:
        run_publish(directory, *arguments)
    return str(error_info.value).splitlines()[1:]


def list_book_ids():
    return [book.id for book in WordBook.objects.all()]


def test_sample_has_every_category_and_two_papers():
    run_publish(SAMPLE_DIRECTORY)

    categories = {book.category for book in WordBook.objects.all()}
    assert categories == {"textbook", "jlpt", "grammar", "exam203", "jtest", "daily"}
    assert Paper.objects.count() == 2


def test_production_settings_refuse_sample(settings):
    settings.ALLOW_SAMPLE_CONTENT = production_settings.ALLOW_SAMPLE_CONTENT

    assert read_errors(SAMPLE_DIRECTORY) == [
        "catalog.toml: sample: Sample content is test data, and ALLOW_SAMPLE_CONTENT is False."
    ]


def test_unchanged_content_keeps_version(tmp_path):
    write_paper(tmp_path)
    publish_books(tmp_path, {"n5": BOOK_CSV})

    assert run_publish(tmp_path) == "n5: unchanged\nn5-1: unchanged\n"
    assert WordBook.objects.get().version == 1


def test_changed_file_replaces_words(tmp_path):
    publish_books(tmp_path, {"n5": HEADER + CAT_ROW + DOG_ROW})

    output = publish_books(tmp_path, {"n5": f"{HEADER}鳥,とり,鸟,名词\n猫,ねこ,小猫,名词\n"})

    assert output == "n5: version 2, 2 words (1 added, 1 changed, 1 removed)\n"
    assert [word.meaning_zh for word in Word.objects.all()] == ["鸟", "小猫"]


def test_changed_metadata_raises_version(tmp_path):
    publish_books(tmp_path, {"n5": BOOK_CSV})
    publish_books(tmp_path, {"n5": BOOK_CSV}, premium=True)

    assert WordBook.objects.values_list("version", "premium").get() == (2, True)


def test_reordered_words_keep_ids(tmp_path):
    publish_books(tmp_path, {"n5": HEADER + CAT_ROW + DOG_ROW})
    cat_id, dog_id = (word.id for word in Word.objects.all())

    publish_books(tmp_path, {"n5": HEADER + DOG_ROW + CAT_ROW})

    assert [word.id for word in Word.objects.all()] == [dog_id, cat_id]


def test_explicit_id_survives_corrected_spelling(tmp_path):
    publish_books(tmp_path, {"n5": f"id,{HEADER}7,猫,ねご,猫,名词\n"})
    publish_books(tmp_path, {"n5": f"id,{HEADER}7,{CAT_ROW}"})

    assert Word.objects.values_list("id", "kana").get() == ("n5:7", "ねこ")


def test_word_keeps_id_when_file_drops_id_column(tmp_path):
    publish_books(tmp_path, {"n5": f"id,{HEADER}7,{CAT_ROW}"})
    publish_books(tmp_path, {"n5": HEADER + CAT_ROW})

    assert Word.objects.get().id == "n5:7"


def test_changed_paper_is_replaced(tmp_path):
    write_paper(tmp_path)
    publish_books(tmp_path, {"n5": BOOK_CSV})
    write_paper(tmp_path, month=12)

    run_publish(tmp_path)

    assert Paper.objects.get().month == 12


def test_books_follow_catalog_order(tmp_path):
    publish_books(tmp_path, {"a": BOOK_CSV, "b": BOOK_CSV})
    publish_books(tmp_path, {"c": BOOK_CSV, "b": BOOK_CSV, "a": BOOK_CSV})

    assert list_book_ids() == ["c", "b", "a"]


def test_partial_catalog_keeps_other_books_and_their_order(tmp_path):
    publish_books(tmp_path, {"c": BOOK_CSV, "b": BOOK_CSV, "a": BOOK_CSV})
    publish_books(tmp_path, {"b": HEADER + CAT_ROW})

    assert list_book_ids() == ["c", "b", "a"]


def test_prune_deletes_other_books_and_papers(tmp_path):
    run_publish(SAMPLE_DIRECTORY)

    publish_books(tmp_path, {"n5": BOOK_CSV}, "--prune")

    assert (list_book_ids(), Word.objects.count(), Paper.objects.count()) == (["n5"], 2, 0)


def test_pruned_book_does_not_reuse_version(tmp_path):
    publish_books(tmp_path, {"n5": HEADER + CAT_ROW})
    publish_books(tmp_path, {"n4": BOOK_CSV}, "--prune")

    publish_books(tmp_path, {"n5": HEADER + DOG_ROW})

    assert WordBook.objects.get(id="n5").version == 2


def test_prune_refuses_empty_catalog(tmp_path):
    (tmp_path / "catalog.toml").write_text("books = []")

    assert read_errors(tmp_path, "--prune") == [f"{tmp_path} has no books and no papers."]


def test_dry_run_stores_nothing(tmp_path):
    publish_books(tmp_path, {"n5": BOOK_CSV}, "--dry-run")

    assert list_book_ids() == []


def test_errors_of_all_files_are_reported_and_nothing_is_published(tmp_path):
    write_books(
        tmp_path, {"n5": BOOK_CSV, "n4": f"{HEADER}猫,,猫,名词", "n3": f"{HEADER}犬,いぬ,狗,"}
    )
    write_paper(tmp_path, id="other")

    assert read_errors(tmp_path) == [
        "n4.csv: row 2, column kana: This field cannot be blank.",
        "n3.csv: row 2, column pos: This field cannot be blank.",
        "papers/n5-1.json: id: Expected the file's name n5-1, got other.",
    ]
    assert list_book_ids() == []


def test_database_failure_rolls_back_every_book(tmp_path, monkeypatch):
    write_paper(tmp_path)
    monkeypatch.setattr(Paper, "save", Mock(side_effect=DatabaseError))

    with pytest.raises(DatabaseError):
        publish_books(tmp_path, {"n5": BOOK_CSV})

    assert list_book_ids() == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_publications_get_distinct_versions():
    books = run_concurrently([partial(create_book, build_csv(count)) for count in (10, 20, 30)])

    assert sorted(book.version for book in books) == [1, 2, 3]


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("id", "../n5", "Use lowercase letters, digits and hyphens, as in jlpt-n5."),
        ("category", "music", '"music" is not a valid choice.'),
        ("series", "标准日语", "A cover line holds at most 6 Latin or 3 CJK characters."),
        ("levle", "N5", "Unknown key."),
    ],
)
def test_reports_invalid_catalog_value(tmp_path, key, value, expected):
    write_books(tmp_path, {"n5": BOOK_CSV}, **{key: value})

    assert read_errors(tmp_path) == [f"catalog.toml: books[0].{key}: {expected}"]


def test_reports_repeated_book_id(tmp_path):
    write_books(tmp_path, {"n5": BOOK_CSV, "n4": BOOK_CSV}, id="n5")

    assert read_errors(tmp_path) == [
        "catalog.toml: books: Values of id must be unique. Repeated: n5."
    ]


def test_reports_invalid_toml(tmp_path):
    (tmp_path / "catalog.toml").write_text("[[books]]\nid = n5\n")

    assert read_errors(tmp_path) == [
        "catalog.toml: Invalid TOML: Invalid value (at line 2, column 6)"
    ]


def test_reports_missing_catalog(tmp_path):
    assert read_errors(tmp_path) == [f"{tmp_path}/catalog.toml: No such file or directory."]


def test_reports_missing_book_file(tmp_path):
    write_books(tmp_path, {"n5": BOOK_CSV})
    (tmp_path / "n5.csv").unlink()

    assert read_errors(tmp_path) == [
        "catalog.toml: Book n5 has no file. Expected one of n5.csv, n5.tsv, n5.txt, n5.xlsx."
    ]


def test_reports_several_files_for_one_book(tmp_path):
    write_books(tmp_path, {"n5": BOOK_CSV})
    (tmp_path / "n5.xlsx").touch()

    assert read_errors(tmp_path) == [
        "catalog.toml: Book n5 has several files: n5.csv, n5.xlsx. Keep one."
    ]
