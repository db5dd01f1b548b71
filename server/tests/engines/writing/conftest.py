from dataclasses import replace

import pytest

from dev.sample_briefs import SOLO_CAST, build_brief
from engines.writing.writer import PlotWriter


@pytest.fixture(scope="session")
def writer():
    return PlotWriter()


@pytest.fixture(scope="session")
def write_book(writer):
    """Return a function that writes a book, applying `edit` to its outline first."""

    def write(idea_text, age=4, members=SOLO_CAST, edit=lambda outline: outline, **brief_fields):
        brief = replace(build_brief(idea_text, age, members), **brief_fields)
        return writer.write_story(brief, edit(writer.write_outline(brief)))

    return write


@pytest.fixture(scope="session")
def write_text(write_book):
    def write(*args, **kwargs):
        return " ".join(page.text for page in write_book(*args, **kwargs).pages)

    return write
