from datetime import timedelta
from unittest.mock import patch

import pytest

from cast.tasks import recover_stalled_portraits
from dev.fixture_engines import FixtureAppearanceAnalyzer, FixtureIllustrator
from engines.appearance_analysis.interface import AppearanceResult
from tests.support.images import encode_image
from tests.support.inspection import get_error, list_files


@pytest.fixture
def member(parent, worker):
    member = parent.create_member()
    worker.run_all()
    return parent.get_member(member)


@pytest.fixture
def faceless_member(parent, member, worker, monkeypatch):
    """A member whose photo, like any later one, shows no face."""
    monkeypatch.setattr(
        FixtureAppearanceAnalyzer,
        "derive_appearance",
        lambda _, request: AppearanceResult(request.defaults, request.photo is not None),
    )
    upload_photo(parent, member)
    worker.run_all()
    return parent.get_member(member)


def upload_photo(parent, member, content=None):
    return parent.upload(f"/cast/{member['id']}/photo", "photo", content or encode_image())


def adjust_look(parent, member, **appearance):
    return parent.patch(f"/cast/{member['id']}", {"appearance": appearance})


def run_during_drawing(monkeypatch, action):
    draw_portrait = FixtureIllustrator.draw_portrait

    def act_then_draw(*arguments):
        monkeypatch.setattr(FixtureIllustrator, "draw_portrait", draw_portrait)
        action()
        return draw_portrait(*arguments)

    monkeypatch.setattr(FixtureIllustrator, "draw_portrait", act_then_draw)


def test_member_with_no_photo_gets_a_portrait(member, client):
    assert member["portraitStatus"] == "ready"
    assert client.get(member["referencePortraitUrl"])["Content-Type"] == "image/webp"


def test_photo_sets_the_portrait_pending(parent, member):
    response = upload_photo(parent, member)

    assert (response.status_code, response.json()["portraitStatus"]) == (202, "pending")


def test_appearance_is_derived_from_the_photo(parent, member, worker):
    upload_photo(parent, member)
    worker.run_all()

    assert parent.get_member(member)["appearance"]["hairColor"] == "ginger"


def test_later_photo_does_not_overwrite_the_parents_choice(parent, member, worker):
    adjust_look(parent, member, hairColor="black")
    upload_photo(parent, member)
    worker.run_all()

    assert parent.get_member(member)["appearance"]["hairColor"] == "black"


def test_adjusting_the_look_redraws_the_portrait(parent, member, worker):
    adjust_look(parent, member, hasGlasses=True)
    worker.run_all()

    assert parent.get_member(member)["portraitId"] != member["portraitId"]


def test_photo_without_a_face_is_reported(faceless_member):
    assert faceless_member["isFaceMissing"]


@pytest.mark.parametrize("appearance", [{"hairColor": "black"}, {}])
def test_reviewing_the_look_clears_the_missing_face(parent, faceless_member, worker, appearance):
    adjust_look(parent, faceless_member, **appearance)
    worker.run_all()

    assert not parent.get_member(faceless_member)["isFaceMissing"]


def test_new_photo_without_a_face_is_reported_again(parent, faceless_member, worker):
    adjust_look(parent, faceless_member, hairColor="black")
    upload_photo(parent, faceless_member)
    worker.run_all()

    assert parent.get_member(faceless_member)["isFaceMissing"]


def test_removing_the_photo_clears_the_missing_face(parent, faceless_member):
    assert not parent.delete(f"/cast/{faceless_member['id']}/photo").json()["isFaceMissing"]


def test_renaming_keeps_the_portrait(parent, member):
    response = parent.patch(f"/cast/{member['id']}", {"name": "May"})

    assert response.json()["portraitStatus"] == "ready"


def test_pet_that_becomes_a_person_is_drawn_as_one(parent):
    pet = parent.create_member(role="pet")
    adjust_look(parent, pet, species="cat")

    response = parent.patch(f"/cast/{pet['id']}", {"role": "parent"})

    assert response.json()["appearance"]["species"] == "human"


def test_each_swatch_has_a_colour_or_a_picture(parent, member, client):
    options = parent.get(f"/cast/{member['id']}/appearance-options").json()

    first_choices = {option["field"]: option["choices"][0] for option in options}
    assert first_choices["skinTone"]["color"].startswith("#")
    assert client.get(first_choices["hairStyle"]["previewUrl"]).status_code == 200


def test_invalid_photo_leaves_the_previous_one(parent, member, client):
    upload_photo(parent, member)

    assert get_error(upload_photo(parent, member, b"text")) == (400, "photo_invalid")
    assert client.get(parent.get_member(member)["photoUrl"]).status_code == 200


def test_oversized_photo_is_refused(parent, member):
    response = upload_photo(parent, member, bytes(25 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_new_photo_removes_the_previous_photo_and_portrait(parent, member, worker, media_root):
    for _ in range(2):
        upload_photo(parent, member)
        worker.run_all()

    assert sorted(path.name for path in list_files(media_root)) == ["photo.jpg", "portrait.webp"]


def test_deletion_removes_the_photo_and_portrait(parent, member, worker, media_root):
    upload_photo(parent, member)

    parent.delete(f"/cast/{member['id']}")
    worker.run_all()

    assert list_files(media_root) == []


def test_portrait_is_discarded_if_the_member_is_deleted_meanwhile(
    parent, member, worker, media_root, monkeypatch
):
    upload_photo(parent, member)
    run_during_drawing(
        monkeypatch, lambda: (parent.delete(f"/cast/{member['id']}"), worker.run_all())
    )

    worker.run_all()

    assert list_files(media_root) == []


def test_portrait_is_discarded_if_the_photo_changes_meanwhile(parent, member, worker, monkeypatch):
    upload_photo(parent, member)
    run_during_drawing(monkeypatch, lambda: upload_photo(parent, member))

    worker.run_next()

    assert parent.get_member(member)["portraitId"] == member["portraitId"]


def test_photo_removed_during_drawing_does_not_change_the_look(parent, member, worker, monkeypatch):
    upload_photo(parent, member)
    run_during_drawing(monkeypatch, lambda: parent.delete(f"/cast/{member['id']}/photo"))

    worker.run_all()

    assert parent.get_member(member)["appearance"] == member["appearance"]


def test_engine_error_marks_the_portrait_failed(parent, worker):
    member = parent.create_member()
    with patch.object(FixtureIllustrator, "draw_portrait", side_effect=RuntimeError):
        worker.run_all()

    assert parent.get_member(member)["portraitStatus"] == "failed"


def test_portrait_can_be_requested_again(parent, member):
    assert parent.post(f"/cast/{member['id']}/portrait").json()["portraitStatus"] == "pending"


def test_periodic_job_draws_a_portrait_whose_task_was_lost(clock, parent, worker):
    member = parent.create_member()
    worker.take_all()
    clock.shift(timedelta(minutes=2))

    recover_stalled_portraits()
    worker.run_all()

    assert parent.get_member(member)["portraitStatus"] == "ready"


def test_periodic_job_enqueues_a_portrait_once_for_each_stall_timeout(clock, parent, worker):
    parent.create_member()
    worker.take_all()
    clock.shift(timedelta(minutes=2))

    for _ in range(3):
        recover_stalled_portraits()

    assert len(worker.tasks) == 1
