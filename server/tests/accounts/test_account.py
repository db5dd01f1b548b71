from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.apps import apps
from django.db import transaction

from accounts.tasks import purge_deleted_accounts
from books.services import create_book
from common.storage import StorageError
from common.tasks import complete_pending_removals
from dev.fixture_engines import FixtureIllustrator
from engines.writing.interface import OutlineCharacter
from tests.support.concurrency import run_concurrently
from tests.support.images import encode_image
from tests.support.inspection import get_error, list_files
from tests.support.parent import Parent


def count_rows(*app_labels):
    configs = [apps.get_app_config(label) for label in app_labels]
    return sum(model.objects.count() for config in configs for model in config.get_models())


@pytest.fixture
def family(parent, worker):
    child = parent.create_member()
    parent.upload(f"/cast/{child['id']}/photo", "photo", encode_image())
    parent.create_book(child)
    worker.run_all()
    return parent


def test_narration_settings_are_saved(parent):
    parent.patch("/account", {"voiceId": "ash", "narrationSpeed": 1.2})

    account = parent.get("/account").json()
    assert (account["voiceId"], account["narrationSpeed"]) == ("ash", 1.2)


@pytest.mark.parametrize("change", [{"voiceId": "nobody"}, {"narrationSpeed": 3}])
def test_unknown_narration_setting_is_refused(parent, change):
    assert list(parent.patch("/account", change).json()["fields"]) == list(change)


def test_balance_cannot_be_patched(parent):
    assert parent.patch("/account", {"creditBalance": 99}).json()["creditBalance"] == 10


def test_each_voice_has_a_playable_sample(parent, client):
    samples = [client.get(voice["sampleUrl"]) for voice in parent.get("/voices").json()]

    assert [sample["Content-Type"] for sample in samples] == ["audio/mp4"] * 3


def test_deletion_ends_access_on_every_phone_at_once(parent):
    second_phone = Parent.create("sam@example.com")

    parent.delete("/account")

    assert get_error(second_phone.get("/account")) == (401, "not_authenticated")


def test_deletion_removes_every_row(family, worker):
    family.delete("/account")
    worker.run_all()

    assert count_rows("accounts", "credits", "cast", "books") == 0


def test_deletion_removes_every_file(family, worker, media_root):
    family.delete("/account")
    worker.run_all()

    assert list_files(media_root) == []


def test_deletion_leaves_other_accounts_whole(family, other_parent, worker, media_root):
    files = list_files(media_root)

    other_parent.delete("/account")
    worker.run_all()

    assert list_files(media_root) == files
    assert family.get("/account").json()["bookCount"] == 1


def test_address_starts_afresh_before_the_removal_has_run(family):
    family.delete("/account")

    assert Parent.create("sam@example.com").get("/books").json()["results"] == []


def test_periodic_job_completes_a_deletion_whose_task_was_lost(family, worker, media_root):
    family.delete("/account")
    worker.take_all()

    purge_deleted_accounts()
    worker.run_all()

    assert list_files(media_root) == []


def test_removal_waits_for_a_confirmation_in_progress(parent):
    child = parent.create_member()
    outline = parent.create_outline(child)
    parent.delete("/account")

    with ThreadPoolExecutor() as executor, transaction.atomic():
        create_book(
            user_id=parent.user_id,
            request_id=outline["requestId"],
            title="A title",
            setting="A meadow",
            characters=[OutlineCharacter("Maya", "", child["id"])],
        )
        removal = executor.submit(run_concurrently, purge_deleted_accounts)
        wait([removal], timeout=0.5)

    assert removal.exception() is None
    assert count_rows("accounts", "credits", "cast", "books") == 0


def test_two_simultaneous_removals_both_succeed(family):
    family.delete("/account")

    run_concurrently(purge_deleted_accounts, purge_deleted_accounts)

    assert count_rows("accounts", "credits", "cast", "books") == 0


def test_periodic_job_completes_a_removal_that_storage_refused(clock, family, worker, media_root):
    family.delete("/account")
    with patch("shutil.rmtree", side_effect=PermissionError), pytest.raises(StorageError):
        worker.run_all()
    clock.shift(timedelta(minutes=5))

    complete_pending_removals()

    assert list_files(media_root) == []


def test_book_that_is_generating_leaves_no_file(parent, worker, media_root, monkeypatch):
    draw_page = FixtureIllustrator.draw_page

    def delete_account_then_draw(illustrator, prompt):
        parent.delete("/account")
        worker.run_all()
        return draw_page(illustrator, prompt)

    monkeypatch.setattr(FixtureIllustrator, "draw_page", delete_account_then_draw)
    parent.create_book()
    worker.run_all()

    assert list_files(media_root) == []


def test_account_states_the_price_of_a_page(parent):
    assert parent.get("/account").json()["creditsPerPage"] == 1
