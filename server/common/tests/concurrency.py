import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(functions):
    """Starts all `functions` at once, each with its own database connection, and returns their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
