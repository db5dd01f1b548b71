from datetime import timedelta
from unittest.mock import patch

import pytest
from celery.canvas import Signature
from kombu.exceptions import OperationalError

from books.lifecycle import MAX_RESUME_COUNT
from books.tasks import recover_stalled_books
from dev.fixture_engines import FixtureIllustrator, FixtureModerator, FixtureNarrator
from engines.narration.interface import NarrationError
from tests.support.inspection import list_files

STALL_DURATION = timedelta(minutes=2)


@pytest.fixture
def child(parent, worker):
    child = parent.create_member(appearanceNote="Red curls")
    worker.run_all()
    return child


@pytest.fixture
def book(parent, child):
    """A confirmed book whose first task has not run."""
    return parent.create_book(child)


def get_pages(parent, book):
    return parent.get(f"/books/{book['id']}/pages").json()


def get_outcome(parent, book):
    book = parent.get_book(book)
    return book["status"], book["errorCode"], parent.get_balance()


def spy_on(engine_class, method_name):
    method = getattr(engine_class, method_name)
    return patch.object(engine_class, method_name, autospec=True, side_effect=method)


def fail_narration(monkeypatch, *text_prefixes):
    narrate_text = FixtureNarrator.narrate_text

    def narrate_or_fail(narrator, text, voice_id):
        if text.startswith(text_prefixes):
            raise NarrationError
        return narrate_text(narrator, text, voice_id)

    monkeypatch.setattr(FixtureNarrator, "narrate_text", narrate_or_fail)


def test_every_page_has_both_pictures_and_audio(parent, book, worker, client):
    worker.run_all()

    fields = ("imageUrl", "landscapeImageUrl", "audioUrl")
    urls = [page[field] for page in get_pages(parent, book) for field in fields]
    assert [client.get(url).status_code for url in urls] == [200] * 24


def test_every_word_has_a_timing(parent, book, worker):
    worker.run_all()

    page = get_pages(parent, book)[0]
    assert [set(timing) for timing in page["wordTimings"]] == [{"startMs", "endMs"}] * len(
        page["text"].split()
    )


def test_progress_counts_finished_pages(parent, book, worker):
    worker.run_next(2 + 3)  # The story, the cover and three pages.

    book = parent.get_book(book)
    assert (book["status"], book["pagesDone"]) == ("generating", 3)


def test_edited_characters_reach_the_writer(parent, worker):
    outline = parent.create_outline()
    characters = [outline["characters"][0], {"name": "Bo", "description": "A fox"}]
    book = parent.confirm_outline(outline, characters=characters).json()

    worker.run_all()

    assert get_pages(parent, book)[0]["text"] == "Page 1 shows Maya and Bo."


def test_each_prompt_carries_the_members_portrait_appearance_and_note(book, child, worker):
    with spy_on(FixtureIllustrator, "draw_page") as draw_page:
        worker.run_all()

    references = [call.args[1].cast_references[0] for call in draw_page.call_args_list]
    assert [
        (item.portrait[8:12], item.appearance.outfit_color, item.appearance_note)
        for item in references
    ] == [(b"WEBP", child["appearance"]["outfitColor"], "Red curls")] * 8


def test_deleting_a_member_does_not_affect_a_running_book(parent, book, child, worker):
    parent.delete(f"/cast/{child['id']}")
    worker.run_all()

    assert parent.get_book(book)["status"] == "ready"


def test_voice_is_fixed_when_the_book_is_created(parent, book, worker):
    parent.patch("/account", {"voiceId": "ash"})

    with spy_on(FixtureNarrator, "narrate_text") as narrate_text:
        worker.run_all()

    assert {call.args[2] for call in narrate_text.call_args_list} == {"willow"}


def test_one_page_without_narration_leaves_the_book_ready(parent, book, worker, monkeypatch):
    fail_narration(monkeypatch, "Page 2")
    worker.run_all()

    assert [page["index"] for page in get_pages(parent, book) if not page["audioUrl"]] == [1]


def test_two_pages_without_narration_fail_the_book(parent, book, worker, monkeypatch):
    fail_narration(monkeypatch, "Page 2", "Page 5")
    worker.run_all()

    assert get_outcome(parent, book) == ("failed", "narration_failed", 10)


def test_illustrator_error_fails_the_book(parent, book, worker):
    with patch.object(FixtureIllustrator, "draw_page", side_effect=RuntimeError):
        worker.run_all()

    assert get_outcome(parent, book) == ("failed", "illustration_failed", 10)


def test_storage_error_fails_the_book(parent, book, worker):
    with patch("os.makedirs", side_effect=PermissionError):
        worker.run_all()

    assert get_outcome(parent, book) == ("failed", "storage_failed", 10)


def test_flagged_finished_text_fails_the_book(parent, book, worker):
    with patch.object(FixtureModerator, "is_flagged", return_value=True):
        worker.run_all()

    assert get_outcome(parent, book) == ("failed", "writing_failed", 10)


def test_tasks_delivered_twice_store_each_file_once(parent, book, worker, media_root):
    while tasks := worker.take_all():
        for task in tasks * 2:
            task()

    assert get_outcome(parent, book) == ("ready", None, 2)
    assert len(list_files(media_root)) == 8 * 3 + 2 + 1  # Pages, covers and the portrait.


def test_late_tasks_of_a_failed_attempt_do_not_affect_the_retry(parent, book, worker):
    worker.run_next()
    late_tasks = list(worker.tasks)
    with patch.object(FixtureIllustrator, "draw_page", side_effect=RuntimeError):
        worker.run_all()
    parent.post(f"/books/{book['id']}/retry")
    worker.run_next()

    for task in late_tasks:
        task()

    assert parent.get_book(book)["pagesDone"] == 0


def test_retry_replaces_the_cover_of_the_failed_attempts_story(parent, book, worker, media_root):
    with patch.object(FixtureIllustrator, "draw_page", side_effect=RuntimeError):
        worker.run_all()
    failed_cover_id = parent.get_book(book)["coverId"]

    parent.post(f"/books/{book['id']}/retry")
    worker.run_all()

    cover_ids = [path.parent.name for path in media_root.rglob("cover.webp")]
    assert cover_ids == [parent.get_book(book)["coverId"]] != [failed_cover_id]


def test_accounts_second_book_waits_for_its_first(parent, book, child, worker):
    parent.purchase("pack_30")
    second_book = parent.create_book(child)
    assert second_book["status"] == "queued"

    worker.run_all()

    assert parent.get_book(second_book)["status"] == "ready"


def test_deleting_the_running_book_starts_the_next(parent, book, child):
    parent.purchase("pack_30")
    second_book = parent.create_book(child)

    parent.delete(f"/books/{book['id']}")

    assert parent.get_book(second_book)["status"] == "generating"


def test_book_confirmed_while_the_broker_is_down_is_made_later(clock, parent, child, worker):
    with patch.object(Signature, "apply_async", side_effect=OperationalError):
        book = parent.create_book(child)
    clock.shift(STALL_DURATION)

    recover_stalled_books()
    worker.run_all()

    assert get_outcome(parent, book) == ("ready", None, 2)


def test_stalled_book_resumes_with_only_its_missing_pages(clock, book, worker):
    worker.run_next(2 + 3)
    worker.take_all()
    clock.shift(STALL_DURATION)

    recover_stalled_books()
    worker.run_next()

    assert [task.kwargs["page_index"] for task in worker.tasks] == [3, 4, 5, 6, 7]


def test_book_that_never_progresses_fails_with_a_refund(clock, parent, book):
    for _ in range(MAX_RESUME_COUNT + 1):
        clock.shift(STALL_DURATION)
        recover_stalled_books()

    assert get_outcome(parent, book) == ("failed", "timed_out", 10)
