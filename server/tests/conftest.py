import pytest
from celery.canvas import Signature
from django.core.cache import cache
from rest_framework.test import APIClient

from config import celery_app
from tests.support.parent import Parent
from tests.support.worker import Worker


@pytest.fixture
def worker(monkeypatch):
    celery_app.autodiscover_tasks(force=True)
    worker = Worker()
    monkeypatch.setattr(Signature, "apply_async", lambda task, **options: worker.enqueue(task))
    return worker


@pytest.fixture
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def client(transactional_db, media_root, worker):
    """A client with no token. Transactions really commit, so locks and hooks behave as deployed."""
    cache.clear()
    return APIClient()


@pytest.fixture
def parent(client):
    return Parent.create("sam@example.com")


@pytest.fixture
def other_parent(client):
    return Parent.create("alex@example.com")


@pytest.fixture
def clock(time_machine):
    """Frozen time, advanced with `clock.shift(timedelta(...))`."""
    time_machine.move_to("2027-03-01T19:30:00Z", tick=False)
    return time_machine
