from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from dev.management.commands.render_contact_sheets import Command


def render_sheets(output_directory, *arguments):
    call_command(Command(), *arguments, output_directory=output_directory)
    return sorted(path.stem for path in output_directory.iterdir())


def list_orientations(sheet_names):
    return [name.rpartition("-")[2] for name in sheet_names]


def test_each_named_kind_of_artwork_gives_a_sheet(tmp_path):
    assert render_sheets(tmp_path, "--artwork", "props", "vehicles") == ["props", "vehicles"]


def test_an_idea_gives_a_sheet_for_each_orientation(tmp_path):
    names = render_sheets(tmp_path, "--idea", "a shy fox", "--age", "2", "--page-count", "6")
    assert list_orientations(names) == ["landscape", "portrait"]


def test_a_stored_book_gives_a_sheet_for_each_orientation(parent, worker, tmp_path):
    book = parent.create_book()
    worker.run_all()
    names = render_sheets(tmp_path / "sheets", "--book-id", book["id"])
    assert list_orientations(names) == ["landscape", "portrait"]


def test_an_unknown_book_id_is_an_error(db, tmp_path):
    with pytest.raises(CommandError, match="No ready book"):
        render_sheets(tmp_path, "--book-id", str(uuid4()))
