"""Every write to books and words. Each change gives the book a new version."""

from collections.abc import Collection, Sequence

from django.core.files import File
from django.db import connection, transaction
from django.db.models import Max, Model

from accounts.models import User
from content.japanese import convert_to_simplified
from content.models import BookRevision, Word, WordBook

BOOK_FIELDS = ("title", "category", "series", "level", "premium", "description", "attribution")
WORD_FIELDS = (
    "kanji",
    "kana",
    "meaning_zh",
    "pos",
    "example_ja",
    "example_zh",
    "lesson",
    "pitch_accent",
)
STORED_WORD_FIELDS = (*WORD_FIELDS, "order", "search_key")


def lock_content() -> None:
    """Block other writers of content until the transaction ends. Readers are not blocked."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('content'))")


def get_next_book_position() -> int:
    last_position: int = WordBook.objects.aggregate(last=Max("position", default=0))["last"]
    return last_position + 1


@transaction.atomic
def save_book(
    book: WordBook,
    words: Sequence[Word] | None = None,
    *,
    editor: User | None = None,
    source_file: "File[bytes] | None" = None,
) -> BookRevision | None:
    """Store `book` and replace its words with `words`, or keep them if `words` is None.

    Return the new revision, or None if neither the book nor its words changed.
    """
    lock_content()
    stored_book = WordBook.objects.filter(id=book.id).first()
    stored_words = {word.id: word for word in Word.objects.filter(book_id=book.id)}
    if words is None:
        words = list(stored_words.values())
    for order, word in enumerate(words, start=1):
        word.order = order
        word.search_key = convert_to_simplified(word.kanji) if word.kanji else None

    removed_ids = stored_words.keys() - {word.id for word in words}
    modified_words = [
        word for word in words if has_changes(word, stored_words.get(word.id), STORED_WORD_FIELDS)
    ]
    if not (removed_ids or modified_words or has_changes(book, stored_book, BOOK_FIELDS)):
        WordBook.objects.filter(id=book.id).update(position=book.position)
        return None

    revisions = BookRevision.objects.filter(book_id=book.id)
    book.version = revisions.aggregate(last=Max("version", default=0))["last"] + 1
    book.word_count = len(words)
    book.save()
    Word.objects.filter(id__in=removed_ids).delete()
    Word.objects.bulk_create(
        modified_words,
        batch_size=2000,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=STORED_WORD_FIELDS,
    )
    return BookRevision.objects.create(
        book_id=book.id,
        version=book.version,
        added_count=sum(word.id not in stored_words for word in modified_words),
        changed_count=sum(
            word.id in stored_words and has_changes(word, stored_words[word.id], WORD_FIELDS)
            for word in modified_words
        ),
        removed_count=len(removed_ids),
        editor=editor,
        source_file=source_file,
    )


@transaction.atomic
def save_word(word: Word, order: int | None, editor: User) -> None:
    """Store `word` at the 1-based position `order` of its book, or last if `order` is None."""
    lock_content()
    book = WordBook.objects.get(id=word.book_id)
    words = list(book.words.exclude(id=word.id))
    words.insert(len(words) if order is None else order - 1, word)
    save_book(book, words, editor=editor)


@transaction.atomic
def delete_words(word_ids: Collection[str], editor: User) -> None:
    lock_content()
    for book in WordBook.objects.filter(words__id__in=word_ids).distinct():
        save_book(book, list(book.words.exclude(id__in=word_ids)), editor=editor)


def has_changes(record: Model, stored_record: Model | None, field_names: Sequence[str]) -> bool:
    return stored_record is None or any(
        getattr(record, name) != getattr(stored_record, name) for name in field_names
    )
