from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis are reachable, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def handle(self, **options: Any) -> None:
        if connection.vendor != "postgresql":
            raise CommandError("DATABASE_URL is not a postgres:// URL")
        try:
            create_missing_database()
        except psycopg.Error as error:
            raise CommandError(f"PostgreSQL at DATABASE_URL is not usable: {str(error).splitlines()[0]}") from error
        try:
            redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
        except (redis.RedisError, ValueError) as error:
            raise CommandError(f"Redis at REDIS_URL is not usable: {error}") from error
        call_command("migrate", verbosity=0)


def create_missing_database() -> None:
    parameters = {**connection.get_connection_params(), "connect_timeout": 5, "autocommit": True}
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        # libpq gives no error code for a failed connection. Any other cause fails the next connection too.
        with psycopg.connect(**{**parameters, "dbname": "postgres"}) as maintenance_connection:
            maintenance_connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(parameters["dbname"])))
