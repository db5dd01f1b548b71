from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool, so that slow work does not exhaust the pool.

    The next query takes a new one. Inside a transaction this does nothing.
    """
    if not connection.in_atomic_block:
        connection.close()
