from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection

from dev.management.commands.prepare_dev_environment import create_missing_database


class Command(BaseCommand):
    help = "Rebuild the database of dev.e2e_settings, with only the sample content."
    # System checks can query the database, which may not exist yet.
    requires_system_checks = ()

    def handle(self, *args: str, **options: object) -> None:
        name = connection.settings_dict["NAME"]
        if not name.endswith("_e2e"):
            raise CommandError(f"The database name must end in _e2e, got {name}")
        create_missing_database()
        with connection.cursor() as cursor:
            cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        call_command("prepare_dev_environment", stdout=self.stdout)
