import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

Value = TypeVar("Value")

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(get_value: Callable[[], Value | None], timeout_seconds: float = 120) -> Value:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} gave no value in {timeout_seconds} s")
        time.sleep(0.1)
    return value


@dataclass
class Service:
    """A restartable process group. `start` returns once `port`, if given, accepts connections."""

    command: Sequence[str | Path]
    log_path: Path
    directory: Path
    environment: Mapping[str, str] | None = None
    port: int | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        if port := self.port:
            wait_until(lambda: is_port_open(port))

    def stop(self) -> None:
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
            self.process.wait()
            self.process = None
        if port := self.port:
            wait_until(lambda: not is_port_open(port))
