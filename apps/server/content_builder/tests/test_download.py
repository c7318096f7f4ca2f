import hashlib
import threading
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import pytest

from content_builder.build import build_content
from content_builder.download import DownloadError, download_sources
from content_builder.tests.factories import write_file

CONTENT = "猫,ねこ"
CHECKSUM = hashlib.sha256(CONTENT.encode()).hexdigest()


@pytest.fixture
def served_directory(tmp_path):
    directory = tmp_path / "served"
    directory.mkdir()
    return directory


@pytest.fixture
def manifest_path(tmp_path, served_directory, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    handler = partial(SimpleHTTPRequestHandler, directory=served_directory)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=partial(server.serve_forever, poll_interval=0.01)).start()
        url = f"http://127.0.0.1:{server.server_port}/words.csv"
        manifest = f"file\turl\tsha256\nlist/words.csv\t{url}\t{CHECKSUM}\n"
        yield write_file(tmp_path / "manifest.tsv", manifest)
        server.shutdown()


def test_download_stores_the_file_under_its_manifest_name(
    tmp_path, served_directory, manifest_path
):
    write_file(served_directory / "words.csv", CONTENT)

    download_sources(manifest_path, tmp_path / "cache")

    assert (tmp_path / "cache/list/words.csv").read_text(encoding="utf-8") == "猫,ねこ"


def test_download_does_not_request_a_cached_file(tmp_path, served_directory, manifest_path):
    write_file(served_directory / "words.csv", CONTENT)
    download_sources(manifest_path, tmp_path / "cache")
    (served_directory / "words.csv").unlink()

    download_sources(manifest_path, tmp_path / "cache")

    assert (tmp_path / "cache/list/words.csv").read_text(encoding="utf-8") == "猫,ねこ"


def test_download_replaces_a_corrupt_cached_file(tmp_path, served_directory, manifest_path):
    write_file(served_directory / "words.csv", CONTENT)
    (tmp_path / "cache/list").mkdir(parents=True)
    cached_path = write_file(tmp_path / "cache/list/words.csv", "猫")

    download_sources(manifest_path, tmp_path / "cache")

    assert cached_path.read_text(encoding="utf-8") == "猫,ねこ"


def test_download_rejects_a_checksum_mismatch(tmp_path, served_directory, manifest_path):
    write_file(served_directory / "words.csv", "犬,いぬ")

    with pytest.raises(DownloadError, match=r"cannot download list/words\.csv: SHA256"):
        download_sources(manifest_path, tmp_path / "cache")

    assert not (tmp_path / "cache/list/words.csv").exists()


def test_build_names_a_missing_file_and_writes_nothing(tmp_path, manifest_path):
    with pytest.raises(DownloadError, match=r"cannot download list/words\.csv: 404"):
        build_content(manifest_path, tmp_path / "cache", tmp_path / "content")

    assert not (tmp_path / "content").exists()
