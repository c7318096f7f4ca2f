import tomllib
from dataclasses import replace

from content_builder.books import build_books
from content_builder.output import write_content
from content_builder.records import ListedWord, Sentence
from content_builder.sources import JLPT_LEVELS, Sources
from content_builder.sources.learnjapan import GrammarNote
from content_builder.tests.factories import (
    build_definition,
    build_entry,
    build_vocabulary,
    build_word,
)

CAT = ListedWord("猫", "ねこ")
DOG = ListedWord("犬", "いぬ")
ENTRIES = [build_entry(1, "猫", "ねこ"), build_entry(2, "犬", "いぬ")]
DEFINITIONS = [build_definition("猫", "ねこ", "猫"), build_definition("犬", "いぬ", "狗")]


def build_library(jlpt_words=None, sentences=(), book_ids=None, **source_lists):
    empty_sources = Sources(
        jlpt_words={level: [] for level in JLPT_LEVELS} | (jlpt_words or {}),
        biaori_words=[],
        minna_words=[],
        genki_words=[],
        kaoyan_words=[],
        college_words=[],
        grammar_notes=[],
        definitions={"krdict": []},
        sentences=[],
    )
    vocabulary = build_vocabulary(ENTRIES, DEFINITIONS, sentences, book_ids=book_ids or {})
    return build_books(replace(empty_sources, **source_lists), vocabulary)


def list_words(books):
    return {
        book_id: [word.written_form for word in words] for book_id, words in books.items() if words
    }


def write_catalog(tmp_path):
    write_content(tmp_path, {}, [])
    catalog = tomllib.loads((tmp_path / "catalog.toml").read_text(encoding="utf-8"))
    return {book["id"]: book for book in catalog["books"]}


def test_jlpt_word_is_kept_at_its_easiest_level():
    books = list_words(build_library({"N5": [CAT], "N1": [CAT, DOG]}))

    assert (books["jlpt-n5"], books["jlpt-n1"]) == (["猫"], ["犬"])


def test_jlpt_book_is_ordered_by_corpus_frequency():
    sentences = [Sentence("猫と犬がいます。", "有猫和狗。"), Sentence("猫が好きです。", "喜欢猫。")]

    assert list_words(build_library({"N5": [DOG, CAT]}, sentences))["jlpt-n5"] == ["猫", "犬"]


def test_frequent_beginner_word_comes_last_in_an_advanced_book():
    sentences = [Sentence("猫が好きです。", "喜欢猫。")]

    books = build_library({"N1": [CAT, DOG]}, sentences, minna_words=[replace(CAT, lesson=1)])

    assert list_words(books)["jlpt-n1"] == ["犬", "猫"]


def test_jtest_book_joins_two_jlpt_levels():
    assert list_words(build_library({"N4": [DOG], "N3": [CAT]}))["jtest-de"] == ["犬", "猫"]


def test_textbook_is_split_into_volumes_by_lesson():
    books = build_library(minna_words=[replace(CAT, lesson=25), replace(DOG, lesson=26)])

    assert list_words(books) == {"minna-1": ["猫"], "minna-2": ["犬"]}


def test_repeated_textbook_word_is_kept_in_its_first_lesson():
    books = build_library(genki_words=[replace(CAT, lesson=9), replace(CAT, lesson=4)])

    assert [word.lesson for word in books["genki-1"]] == [4]


def test_intermediate_lessons_restart_at_1():
    books = build_library(biaori_words=[replace(CAT, lesson=49)])

    assert [word.lesson for word in books["biaori-intermediate"]] == [1]


def test_grammar_is_split_after_lesson_48():
    notes = [GrammarNote("1", 48, "~っぽい", "像", ""), GrammarNote("2", 49, "~げ", "显得", "")]

    assert list_words(build_library(grammar_notes=notes)) == {
        "grammar-elementary": ["～っぽい"],
        "grammar-intermediate": ["～げ"],
    }


def test_daily_book_has_only_words_whose_published_sense_has_the_topic():
    definitions = [
        build_definition("猫", "ねこ", "猫", topic="동식물 > 동물류"),
        build_definition("犬", "いぬ", "间谍", topic="사회 생활 > 직업"),
    ]

    assert list_words(build_library(definitions={"krdict": definitions})) == {
        "daily-nature": ["猫"]
    }


def test_word_excluded_from_one_book_stays_in_the_others():
    books = build_library(
        kaoyan_words=[CAT], college_words=[CAT], book_ids={("猫", "ねこ"): {"exam203-core"}}
    )

    assert list_words(books) == {"exam203-college": ["猫"]}


def test_catalog_lists_exactly_the_built_books(tmp_path):
    assert write_catalog(tmp_path).keys() == build_library().keys()


def test_catalog_credits_the_dictionaries_in_word_books_only(tmp_path):
    catalog = write_catalog(tmp_path)

    assert [
        book_id for book_id, book in catalog.items() if "维基词典" not in book["attribution"]
    ] == [
        "grammar-elementary",
        "grammar-intermediate",
    ]


def test_book_file_has_the_editor_columns(tmp_path):
    write_content(tmp_path, {"pets": [build_word("猫", "ねこ", "猫", id="1", pitch_accent=0)]}, [])

    assert (tmp_path / "pets.csv").read_text(encoding="utf-8").splitlines() == [
        "id,kanji,kana,meaning_zh,pos,example_ja,example_zh,lesson,pitch_accent",
        "1,猫,ねこ,猫,名词,,,,0",
    ]
