"""Publishes a validated content directory in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, count

from django.db import transaction

from content.editor_files.directory import ContentDirectory
from content.models import BookRevision, Paper, WordBook
from content.services import get_next_book_position, has_changes, lock_content, save_book

PAPER_FIELDS = ("title", "kind", "level", "year", "month", "sections")


@dataclass(frozen=True)
class PublishResult:
    # The value is None for an unchanged book.
    revisions_by_book_id: dict[str, BookRevision | None]
    changed_paper_ids: list[str]
    pruned_ids: list[str]


@transaction.atomic
def publish_directory(directory: ContentDirectory, *, prune: bool, dry_run: bool) -> PublishResult:
    """Store the books and papers of `directory`. With `prune`, delete all others."""
    lock_content()
    books = [book_file.book for book_file in directory.book_files]
    pruned_ids = _delete_other_content(books, directory.papers) if prune else []

    _assign_positions(books)
    revisions_by_book_id = {
        book_file.book.id: save_book(book_file.book, book_file.words)
        for book_file in directory.book_files
    }

    changed_paper_ids = []
    for paper in directory.papers:
        if has_changes(paper, Paper.objects.filter(id=paper.id).first(), PAPER_FIELDS):
            paper.save()
            changed_paper_ids.append(paper.id)

    transaction.set_rollback(dry_run)
    return PublishResult(revisions_by_book_id, changed_paper_ids, pruned_ids)


def _delete_other_content(books: Sequence[WordBook], papers: Sequence[Paper]) -> list[str]:
    other_books = WordBook.objects.exclude(id__in=[book.id for book in books])
    other_papers = Paper.objects.exclude(id__in=[paper.id for paper in papers])
    deleted_ids = [book.id for book in other_books] + [paper.id for paper in other_papers]
    other_books.delete()
    other_papers.delete()
    return deleted_ids


def _assign_positions(books: Sequence[WordBook]) -> None:
    """Put `books` in catalog order without moving any stored book that is not among them."""
    stored_books = WordBook.objects.filter(id__in=[book.id for book in books])
    positions = chain([book.position for book in stored_books], count(get_next_book_position()))
    for book, position in zip(books, positions, strict=False):
        book.position = position
