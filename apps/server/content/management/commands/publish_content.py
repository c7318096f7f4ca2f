from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError

from content.editor_files.books import BookFile
from content.editor_files.directory import read_content_directory
from content.models import BookRevision
from content.publishing import publish_directory


class Command(BaseCommand):
    help = "Validate the books and papers in a directory, then publish all of them or none."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("directory", type=Path, help="Directory that contains catalog.toml.")
        parser.add_argument(
            "--prune",
            action="store_true",
            help="Also delete the books and papers that the directory does not contain.",
        )
        parser.add_argument(
            "--dry-run", action="store_true", help="Print the changes without storing them."
        )

    def handle(self, *args: str, **options: Any) -> None:  # noqa: ANN401
        try:
            directory = read_content_directory(options["directory"])
        except ValidationError as error:
            summary = f"Nothing was published. Errors: {len(error.messages)}"
            raise CommandError("\n".join([summary, *error.messages])) from error

        result = publish_directory(directory, prune=options["prune"], dry_run=options["dry_run"])
        if options["verbosity"] == 0:
            return
        for book_file in directory.book_files:
            revision = result.revisions_by_book_id[book_file.book.id]
            self.stdout.write(format_book_result(book_file, revision))
        for paper in directory.papers:
            status = "published" if paper.id in result.changed_paper_ids else "unchanged"
            self.stdout.write(f"{paper.id}: {status}")
        for pruned_id in result.pruned_ids:
            self.stdout.write(f"{pruned_id}: deleted")
        if options["dry_run"]:
            self.stdout.write("Dry run: nothing was stored.")


def format_book_result(book_file: BookFile, revision: BookRevision | None) -> str:
    status = "unchanged"
    if revision is not None:
        status = (
            f"version {revision.version}, {len(book_file.words)} words "
            f"({revision.added_count} added, {revision.changed_count} changed, "
            f"{revision.removed_count} removed)"
        )
    if book_file.ignored_headers:
        status += f"; ignored columns: {', '.join(book_file.ignored_headers)}"
    return f"{book_file.book.id}: {status}"
