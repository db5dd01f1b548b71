from collections import deque
from contextlib import suppress

from books.generation import StepFailedError


class Worker:
    """Holds enqueued tasks until a test runs them, so that it controls each interleaving."""

    def __init__(self):
        self.tasks = deque()

    def enqueue(self, task):
        self.tasks.append(task)

    def run_next(self, count=1):
        for _ in range(count):
            with suppress(StepFailedError):
                self.tasks.popleft()()

    def run_all(self):
        while self.tasks:
            self.run_next()

    def take_all(self):
        """Remove and return the queued tasks, as if a broker lost or delayed them."""
        tasks = list(self.tasks)
        self.tasks.clear()
        return tasks
