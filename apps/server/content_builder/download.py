"""Downloads the pinned source files into the cache."""

import csv
from pathlib import Path

import pooch

MANIFEST_PATH = Path(__file__).with_name("manifest.tsv")


class DownloadError(Exception):
    """A source file is unreachable or does not match its checksum."""


def download_sources(manifest_path: Path, cache_directory: Path) -> None:
    """Download each manifest file that `cache_directory` lacks or holds with another checksum."""
    with manifest_path.open(encoding="utf-8", newline="") as manifest:
        rows = list(csv.DictReader(manifest, delimiter="\t"))
    cache = pooch.create(
        path=cache_directory,
        base_url="",
        registry={row["file"]: f"sha256:{row['sha256']}" for row in rows},
        urls={row["file"]: row["url"] for row in rows},
    )
    for row in rows:
        try:
            cache.fetch(row["file"], progressbar=True)
        except (OSError, ValueError) as error:
            raise DownloadError(f"cannot download {row['file']}: {error}") from error
