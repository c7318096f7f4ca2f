import os
import secrets
import shutil
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from dotenv import dotenv_values

from config.environment import BASE_DIR, get_boolean, get_integer, get_secret


@pytest.fixture
def release_directory(tmp_path):
    """A copy of the server without its development code."""
    excluded = shutil.ignore_patterns(".*", "benchmark", "dev", "tests", "var")
    return shutil.copytree(BASE_DIR, tmp_path / "release", ignore=excluded)


def run_deploy_check(directory, secret_key):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=directory,
        env={
            "PATH": os.environ["PATH"],
            **dotenv_values(BASE_DIR / ".env.example"),
            "SECRET_KEY": secret_key,
        },
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean_without_development_code(release_directory):
    result = run_deploy_check(release_directory, secrets.token_urlsafe(64))

    assert (result.stderr, result.returncode) == ("", 0)


def test_startup_fails_without_secret_key(release_directory):
    result = run_deploy_check(release_directory, "")

    assert result.returncode == 1
    assert "Environment variable SECRET_KEY is required" in result.stderr


def test_short_secret_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "changeme")

    with pytest.raises(ImproperlyConfigured, match="at least 32 characters, got 8"):
        get_secret("SECRET_KEY")


@pytest.mark.parametrize(
    ("get_value", "expected_message"),
    [
        (get_integer, "OPTION must be a non-negative integer, got 'yes'"),
        (get_boolean, "OPTION must be true or false, got 'yes'"),
    ],
)
def test_invalid_variable_is_named_in_the_error(monkeypatch, get_value, expected_message):
    monkeypatch.setenv("OPTION", "yes")

    with pytest.raises(ImproperlyConfigured, match=expected_message):
        get_value("OPTION", 0)
