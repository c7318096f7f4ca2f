"""Reads a content directory: catalog.toml, one file per book, and papers/."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from django.core.exceptions import ValidationError

from content.editor_files.books import BookFile, read_book_file
from content.editor_files.catalog import read_catalog_file
from content.editor_files.papers import read_paper_file
from content.editor_files.tables import TABLE_EXTENSIONS
from content.models import Paper

CATALOG_FILE_NAME = "catalog.toml"


@dataclass(frozen=True)
class ContentDirectory:
    book_files: list[BookFile]
    papers: list[Paper]


def read_content_directory(directory: Path) -> ContentDirectory:
    """Read every file, or raise a ValidationError that lists the errors of all files."""
    errors: list[str] = []
    books = []
    with (
        _collect_errors(CATALOG_FILE_NAME, errors),
        (directory / CATALOG_FILE_NAME).open("rb") as file,
    ):
        books = read_catalog_file(file)

    book_files = []
    for book in books:
        with _collect_errors(CATALOG_FILE_NAME, errors):
            path = _find_book_path(directory, book.id)
            with _collect_errors(path.name, errors), path.open("rb") as file:
                book_files.append(read_book_file(file, path.name, book))

    papers = []
    # The pattern skips hidden files, such as the "._" metadata files of macOS.
    for path in sorted(directory.glob("papers/[!.]*.json")):
        with _collect_errors(f"papers/{path.name}", errors), path.open("rb") as file:
            paper = read_paper_file(file)
            if paper.id != path.stem:
                raise ValidationError(f"id: Expected the file's name {path.stem}, got {paper.id}.")
            papers.append(paper)

    if errors:
        raise ValidationError(errors)
    if not book_files and not papers:
        raise ValidationError(f"{directory} has no books and no papers.")
    return ContentDirectory(book_files, papers)


def _find_book_path(directory: Path, book_id: str) -> Path:
    paths = [
        path
        for path in sorted(directory.iterdir())
        if path.stem == book_id and path.suffix.lower() in TABLE_EXTENSIONS
    ]
    if not paths:
        file_names = ", ".join(book_id + extension for extension in TABLE_EXTENSIONS)
        raise ValidationError(f"Book {book_id} has no file. Expected one of {file_names}.")
    if len(paths) > 1:
        file_names = ", ".join(path.name for path in paths)
        raise ValidationError(f"Book {book_id} has several files: {file_names}. Keep one.")
    return paths[0]


@contextmanager
def _collect_errors(file_name: str, errors: list[str]) -> Iterator[None]:
    """Append a validation or I/O error of the block to `errors`, prefixed with `file_name`."""
    try:
        yield
    except ValidationError as error:
        errors.extend(f"{file_name}: {message}" for message in error.messages)
    except OSError as error:
        errors.append(f"{error.filename}: {error.strerror}.")
