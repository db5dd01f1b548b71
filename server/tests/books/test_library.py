import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from books.models import StoryRequest
from tests.support.inspection import get_error, list_files


@pytest.fixture
def book(parent, worker):
    book = parent.create_book()
    worker.run_all()
    return book


def count_queries(parent, path):
    with CaptureQueriesContext(connection) as queries:
        parent.get(path)
    return len(queries)


def test_books_are_listed_newest_first(parent, book):
    parent.purchase("pack_30")
    newer_book = parent.create_book()

    results = parent.get("/books").json()["results"]

    assert [item["id"] for item in results] == [newer_book["id"], book["id"]]


@pytest.mark.parametrize("path", ["/books", "/account", "/cast", "/credits/transactions"])
def test_query_count_does_not_grow_with_the_rows(parent, book, path):
    expected_count = count_queries(parent, path)
    parent.purchase("pack_80")
    for _ in range(3):
        parent.create_book()

    assert count_queries(parent, path) == expected_count


def test_unfinished_book_has_no_pages(parent):
    response = parent.get(f"/books/{parent.create_book()['id']}/pages")

    assert get_error(response) == (409, "book_not_ready")


def test_ready_book_cannot_be_retried(parent, book):
    assert get_error(parent.post(f"/books/{book['id']}/retry")) == (409, "book_not_failed")


def test_book_can_be_renamed(parent, book):
    parent.patch(f"/books/{book['id']}", {"title": " Zoë’s  Cloud "})

    assert parent.get_book(book)["title"] == "Zoë’s Cloud"


def test_flagged_title_is_refused(parent, book):
    response = parent.patch(f"/books/{book['id']}", {"title": "unsuitable"})

    assert get_error(response) == (422, "flagged")


def test_deletion_removes_the_idea_and_outline(parent, book):
    parent.delete(f"/books/{book['id']}")

    assert not StoryRequest.objects.exists()


def test_deletion_removes_the_books_files(parent, book, worker, media_root):
    parent.delete(f"/books/{book['id']}")
    worker.run_all()

    assert [path for path in list_files(media_root) if "books" in path.parts] == []
