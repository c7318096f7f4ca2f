import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from content.models import WordBook
from dev.local_deployment import find_free_port

pytestmark = pytest.mark.django_db


def test_sample_is_published_into_an_empty_database():
    call_command("prepare_dev_environment")

    assert WordBook.objects.filter(id="jlpt-n5").exists()


def test_existing_books_are_not_replaced():
    call_command("prepare_dev_environment")
    WordBook.objects.update(title="已编辑")

    call_command("prepare_dev_environment")

    assert WordBook.objects.get(id="jlpt-n5").title == "已编辑"


def test_unreachable_postgresql_gives_one_line_naming_the_variable(monkeypatch):
    monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
    monkeypatch.setitem(connection.settings_dict, "PORT", find_free_port())

    with pytest.raises(CommandError, match=r"\ACannot use PostgreSQL at DATABASE_URL: .*\Z"):
        call_command("prepare_dev_environment")


def test_unreachable_redis_gives_one_line_naming_the_variable(settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"

    with pytest.raises(CommandError, match=r"\ACannot use Redis at REDIS_URL: .*\Z"):
        call_command("prepare_dev_environment")
