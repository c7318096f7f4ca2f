"""Builds the open word books and practice papers: `python -m content_builder`."""

import logging
import os
import sys
from pathlib import Path

from content_builder.build import build_content
from content_builder.download import MANIFEST_PATH, DownloadError

VAR_DIRECTORY = Path(__file__).parent.parent / "var"

logging.basicConfig(level=logging.INFO, format="%(message)s")
try:
    build_content(
        MANIFEST_PATH,
        cache_directory=Path(
            os.environ.get("CONTENT_CACHE_DIRECTORY") or VAR_DIRECTORY / "sources"
        ),
        output_directory=VAR_DIRECTORY / "content",
    )
except DownloadError as error:
    sys.exit(str(error))
