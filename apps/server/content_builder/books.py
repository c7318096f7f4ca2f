"""Selects and orders the words of each book in catalog.toml."""

from collections.abc import Iterable
from dataclasses import replace
from typing import NamedTuple

from content_builder.grammar import build_grammar_word
from content_builder.lexicon import Lexeme
from content_builder.records import ListedWord, Word, WordKey
from content_builder.sources import Sources
from content_builder.sources.learnjapan import ELEMENTARY_LESSON_COUNT
from content_builder.topics import CATEGORY_PREFIXES_BY_BOOK_ID, find_topic_lexemes
from content_builder.vocabulary import Vocabulary


class BookItem(NamedTuple):
    lexeme: Lexeme
    lesson: int | None = None


def build_books(sources: Sources, vocabulary: Vocabulary) -> dict[str, list[Word]]:
    """Return the words of every book by book id."""
    textbooks = build_textbooks(sources, vocabulary)
    jlpt_books = defer_beginner_words(build_jlpt_books(sources.jlpt_words, vocabulary), textbooks)
    kaoyan_items = resolve_words(sources.kaoyan_words, vocabulary)
    college_items = sort_by_frequency(resolve_words(sources.college_words, vocabulary), vocabulary)
    return {
        **jlpt_books,
        **textbooks,
        **build_grammar_books(sources, vocabulary),
        **build_daily_books(sources, vocabulary),
        "exam203-core": build_book("exam203-core", kaoyan_items, vocabulary),
        "exam203-college": build_book("exam203-college", college_items, vocabulary),
        "jtest-fg": jlpt_books["jlpt-n5"],
        "jtest-de": jlpt_books["jlpt-n4"] + jlpt_books["jlpt-n3"],
        "jtest-ac": jlpt_books["jlpt-n2"] + jlpt_books["jlpt-n1"],
    }


def build_jlpt_books(
    words_by_level: dict[str, list[ListedWord]], vocabulary: Vocabulary
) -> dict[str, list[Word]]:
    """Keep a word at the first level of `words_by_level` that lists it."""
    books = {}
    earlier_keys: set[WordKey] = set()
    for level, listed_words in words_by_level.items():
        items = [
            BookItem(item.lexeme.standardize_reading())
            for item in resolve_words(listed_words, vocabulary)
        ]
        new_items = [item for item in items if item.lexeme.key not in earlier_keys]
        earlier_keys.update(item.lexeme.key for item in items)
        book_id = f"jlpt-{level.lower()}"
        books[book_id] = build_book(book_id, sort_by_frequency(new_items, vocabulary), vocabulary)
    return books


def defer_beginner_words(
    jlpt_books: dict[str, list[Word]], textbooks: dict[str, list[Word]]
) -> dict[str, list[Word]]:
    """Move the words of a first textbook volume, such as さん, to the end of N3, N2 and N1."""
    beginner_word_ids = {
        word.id
        for book_id in ("biaori-elementary-1", "minna-1", "genki-1")
        for word in textbooks[book_id]
    }
    return jlpt_books | {
        book_id: sorted(jlpt_books[book_id], key=lambda word: word.id in beginner_word_ids)
        for book_id in ("jlpt-n3", "jlpt-n2", "jlpt-n1")
    }


def build_textbooks(sources: Sources, vocabulary: Vocabulary) -> dict[str, list[Word]]:
    volumes = {
        "biaori-elementary-1": (sources.biaori_words, 1, 24),
        "biaori-elementary-2": (sources.biaori_words, 25, 48),
        "biaori-intermediate": (sources.biaori_words, 49, 80),
        "minna-1": (sources.minna_words, 1, 25),
        "minna-2": (sources.minna_words, 26, 50),
        "genki-1": (sources.genki_words, 1, 12),
        "genki-2": (sources.genki_words, 13, 23),
    }
    books = {}
    for book_id, (listed_words, first_lesson, last_lesson) in volumes.items():
        lessons = range(first_lesson, last_lesson + 1)
        items = resolve_words((word for word in listed_words if word.lesson in lessons), vocabulary)
        items.sort(key=lambda item: item.lesson or 0)
        books[book_id] = build_book(book_id, items, vocabulary)
    books["biaori-intermediate"] = _select_intermediate_words(books["biaori-intermediate"])
    return books


def build_grammar_books(sources: Sources, vocabulary: Vocabulary) -> dict[str, list[Word]]:
    words = [
        word
        for note in sorted(sources.grammar_notes, key=lambda note: note.lesson)
        if (
            word := build_grammar_word(note, vocabulary.exclusions.grammar_glosses.get(note.id, ()))
        )
    ]
    return {
        "grammar-elementary": [
            word for word in words if word.lesson and word.lesson <= ELEMENTARY_LESSON_COUNT
        ],
        "grammar-intermediate": _select_intermediate_words(words),
    }


def build_daily_books(sources: Sources, vocabulary: Vocabulary) -> dict[str, list[Word]]:
    books = {}
    for book_id, category_prefixes in CATEGORY_PREFIXES_BY_BOOK_ID.items():
        lexemes = find_topic_lexemes(category_prefixes, sources.definitions["krdict"], vocabulary)
        items = sort_by_frequency(map(BookItem, lexemes), vocabulary)
        books[book_id] = build_book(book_id, items, vocabulary)
    return books


def resolve_words(listed_words: Iterable[ListedWord], vocabulary: Vocabulary) -> list[BookItem]:
    return [
        BookItem(lexeme, word.lesson)
        for word in listed_words
        if (lexeme := vocabulary.lexicon.find_lexeme(word.headword, word.reading, word.jmdict_id))
    ]


def sort_by_frequency(items: Iterable[BookItem], vocabulary: Vocabulary) -> list[BookItem]:
    return sorted(items, key=lambda item: vocabulary.compute_frequency_key(item.lexeme))


def build_book(book_id: str, items: Iterable[BookItem], vocabulary: Vocabulary) -> list[Word]:
    """Return the publishable words of `items`, without a repeated id or card front."""
    words: dict[str, Word] = {}
    card_fronts = set()
    for lexeme, lesson in items:
        if book_id in vocabulary.exclusions.book_ids.get(lexeme.key, ()):
            continue
        word = vocabulary.build_word(lexeme)
        if word and word.id not in words and (word.kanji, word.kana) not in card_fronts:
            words[word.id] = replace(word, lesson=lesson)
            card_fronts.add((word.kanji, word.kana))
    return list(words.values())


def _select_intermediate_words(words: Iterable[Word]) -> list[Word]:
    """Return the words of intermediate 新标准日本语, whose printed lesson numbers restart at 1."""
    return [
        replace(word, lesson=word.lesson - ELEMENTARY_LESSON_COUNT)
        for word in words
        if word.lesson and word.lesson > ELEMENTARY_LESSON_COUNT
    ]
