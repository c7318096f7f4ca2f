import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from config.environment import BASE_DIR
from content.models import WordBook

SAMPLE_DIRECTORY = BASE_DIR / "dev" / "sample_content"
CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Create and migrate the development database, and publish the sample if it has no books."
    # System checks can query the database, which may not exist yet.
    requires_system_checks = ()

    def handle(self, *args: str, **options: object) -> None:
        try:
            create_missing_database()
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"Cannot use PostgreSQL at DATABASE_URL: {reason}") from error
        try:
            redis.Redis.from_url(
                settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
            ).ping()
        except redis.RedisError as error:
            raise CommandError(f"Cannot use Redis at REDIS_URL: {error}") from error

        call_command("migrate", verbosity=0)
        if not WordBook.objects.exists():
            call_command("publish_content", str(SAMPLE_DIRECTORY), stdout=self.stdout)


def create_missing_database() -> None:
    name = connection.settings_dict["NAME"]
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    with psycopg.connect(**parameters, autocommit=True) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
