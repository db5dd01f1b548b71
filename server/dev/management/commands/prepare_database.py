from argparse import ArgumentParser
from typing import Any

import psycopg
from django.conf import settings
from django.core.cache import cache
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database in DATABASE_URL if it is missing, and migrate it."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="first empty that database and the Redis database"
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            create_database(should_reset=reset)
        except psycopg.OperationalError as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL refused DATABASE_URL: {reason}") from error
        if reset:
            cache.clear()
        call_command("migrate", verbosity=0)
        self.stdout.write(f"Narrator: {settings.NARRATOR_ENGINE.rpartition('.')[2]}")


def create_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance:
        if should_reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            maintenance.execute(statement.format(sql.Identifier(name)))
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
