import pytest

from tests.support.images import encode_image
from tests.support.inspection import get_error, list_files


@pytest.fixture
def path(parent, worker):
    """The path of a member whose photo gave them ginger hair."""
    member_path = f"/cast/{parent.create_member()['id']}"
    parent.upload(f"{member_path}/photo", "photo", encode_image())
    worker.run_all()
    return member_path


def test_removal_deletes_only_the_photo(parent, path, worker, media_root):
    parent.delete(f"{path}/photo")
    worker.run_all()

    assert [file.name for file in list_files(media_root)] == ["portrait.webp"]


def test_removal_returns_the_member_with_the_same_look(parent, path):
    before = parent.get(path).json()

    after = parent.delete(f"{path}/photo").json()

    assert after["photoUrl"] is None
    assert (after["appearance"], after["portraitId"]) == (
        before["appearance"],
        before["portraitId"],
    )


def test_look_survives_a_later_redraw(parent, path, worker):
    parent.delete(f"{path}/photo")
    parent.patch(path, {"age": 5})
    worker.run_all()

    assert parent.get(path).json()["appearance"]["hairColor"] == "ginger"


def test_removal_can_be_repeated(parent, path):
    parent.delete(f"{path}/photo")

    assert parent.delete(f"{path}/photo").status_code == 200


def test_another_account_cannot_remove_the_photo(other_parent, path):
    assert get_error(other_parent.delete(f"{path}/photo")) == (404, "not_found")
