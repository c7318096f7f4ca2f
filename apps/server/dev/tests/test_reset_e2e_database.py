import pytest
from django.core.management import CommandError, call_command


def test_reset_refuses_a_database_without_the_e2e_suffix(db):
    with pytest.raises(CommandError, match="must end in _e2e"):
        call_command("reset_e2e_database")
