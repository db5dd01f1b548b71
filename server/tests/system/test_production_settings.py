"""The default settings, in a copy of the server that has no `dev` package."""

import os
import secrets
import shutil
import subprocess
import sys

import pytest

from dev.stack.stack import SERVER_DIRECTORY

ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost/0",
    "EMAIL_URL": "smtp+tls://localhost",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
    "MEDIA_ROOT": "unused",
}


@pytest.fixture(scope="module")
def run_python(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release") / "server"
    ignored = shutil.ignore_patterns(".*", "__pycache__", "benchmarks", "dev", "tests", "var")
    shutil.copytree(SERVER_DIRECTORY, directory, ignore=ignored)

    def run_python(*arguments, environment=ENVIRONMENT):
        command = [sys.executable, *arguments]
        return subprocess.run(
            command, cwd=directory, env=environment, capture_output=True, text=True
        )

    return run_python


def test_deployment_check_is_clean(run_python):
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_application_loads_with_the_real_engines(run_python):
    result = run_python("-c", "import config.asgi")

    assert result.returncode == 0, result.stderr


def test_there_is_no_default_secret_key(run_python):
    environment = {name: value for name, value in ENVIRONMENT.items() if name != "SECRET_KEY"}

    assert "SECRET_KEY" in run_python("manage.py", "check", environment=environment).stderr


def test_there_is_no_default_receipt_verifier(run_python):
    result = run_python("-c", "from config import settings; print(settings.RECEIPT_VERIFIER)")

    assert result.stdout == "None\n"
