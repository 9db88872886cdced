import psycopg
from psycopg import sql
from psycopg.rows import TupleRow

from config.environment import DATABASE_TIMEOUT_SECONDS


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connects to the `postgres` database of the server that database_url names."""
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=DATABASE_TIMEOUT_SECONDS
    )


def create_database_if_absent(database_url: str, name: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str, name: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
