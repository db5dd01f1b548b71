from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(*functions):
    """Call `functions` at the same moment, each on its own PostgreSQL connection."""
    barrier = Barrier(len(functions))

    def call_function(function):
        connection.ensure_connection()
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
