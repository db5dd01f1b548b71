import os
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.stack.processes import LOOPBACK_HOST, Service, find_free_port

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


class Stack:
    """PostgreSQL, Redis, the API, a worker and beat, with all their data under `directory`."""

    def __init__(self, directory: Path, overrides: Mapping[str, str]) -> None:
        self.directory = directory
        self.media_directory = directory / "media"
        self.mail_directory = directory / "mail"
        self.postgres = self._create_postgres()
        self.redis = self._create_redis()
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "dev.stack.settings",
            "ALLOWED_HOSTS": LOOPBACK_HOST,
            "DATABASE_URL": f"postgres://moonquill@{LOOPBACK_HOST}:{self.postgres.port}/moonquill",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis.port}/0",
            "EMAIL_URL": f"filemail:///{self.mail_directory}",
            "MEDIA_ROOT": str(self.media_directory),
            **overrides,
        }
        port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        options = f"--port {port} --no-access-log --timeout-keep-alive 30"
        self.api = self._create_python_service(
            "api", f"uvicorn config.asgi:application {options}", port
        )
        self.worker = self.create_worker(process_count=2)
        self.beat = self._create_python_service(
            "beat", f"celery -A config beat --schedule {directory / 'schedule'}"
        )

    def create_worker(self, *, process_count: int) -> Service:
        return self._create_python_service(
            "worker", f"celery -A config worker --concurrency {process_count}"
        )

    def start(self) -> None:
        self.postgres.start()
        self.redis.start()
        command = [sys.executable, "manage.py", "prepare_database"]
        subprocess.run(
            command, cwd=SERVER_DIRECTORY, env=self.environment, check=True, capture_output=True
        )
        for service in (self.worker, self.beat, self.api):
            service.start()

    def stop(self) -> None:
        for service in (self.api, self.beat, self.worker, self.redis, self.postgres):
            service.stop()

    def read_application_logs(self) -> str:
        services = (self.api, self.worker, self.beat)
        return "".join(service.log_path.read_text() for service in services)

    def _create_python_service(self, name: str, arguments: str, port: int | None = None) -> Service:
        command = [sys.executable, "-m", *arguments.split()]
        log_path = self.directory / f"{name}.log"
        return Service(command, log_path, SERVER_DIRECTORY, self.environment, port)

    def _create_redis(self) -> Service:
        port = find_free_port()
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
        return Service(command, self.directory / "redis.log", self.directory, port=port)

    def _create_postgres(self) -> Service:
        programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        data_directory = self.directory / "postgres"
        data_directory.mkdir(mode=0o700)
        if POSTGRES_USER:
            self.directory.chmod(0o755)
            shutil.chown(data_directory, POSTGRES_USER)
        options = ["--username=moonquill", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [programs / "initdb", *options, "."],
            cwd=data_directory,
            user=POSTGRES_USER,
            check=True,
            capture_output=True,
        )
        port = find_free_port()
        return Service(
            [programs / "postgres", "-D", ".", "-h", LOOPBACK_HOST, "-p", str(port), "-k", ""],
            self.directory / "postgres.log",
            data_directory,
            port=port,
            user=POSTGRES_USER,
            stop_signal=signal.SIGINT,
        )


@contextmanager
def run_stack(**environment_overrides: str) -> Iterator[Stack]:
    with TemporaryDirectory() as directory:
        stack = Stack(Path(directory), environment_overrides)
        try:
            stack.start()
            yield stack
        finally:
            stack.stop()
