"""Contact sheets of a whole book, with each page's text under its picture."""

import io
from collections.abc import Sequence
from dataclasses import dataclass

from django.core.files.storage import default_storage
from PIL import Image

from books.models import Book
from dev.contact_sheets.grid import build_sheet
from engines.illustration.illustrator import VectorIllustrator
from engines.illustration.interface import IllustrationPrompt, PageImages
from engines.writing.interface import StoryBrief
from engines.writing.writer import PlotWriter


@dataclass(frozen=True)
class IllustratedBook:
    title: str
    cover: bytes
    pages: Sequence[tuple[str, PageImages]]


def generate_book(brief: StoryBrief) -> IllustratedBook:
    writer, illustrator = PlotWriter(), VectorIllustrator()
    outline = writer.write_outline(brief)
    story = writer.write_story(brief, outline)
    cover = illustrator.draw_cover(IllustrationPrompt(story.cover, brief.request_id))
    pages = [
        (page.text, illustrator.draw_page(IllustrationPrompt(page.scene, brief.request_id, index)))
        for index, page in enumerate(story.pages)
    ]
    return IllustratedBook(outline.title, cover.full, pages)


def load_book(book: Book) -> IllustratedBook:
    """`book` must be ready."""
    pages = [
        (page.text, PageImages(_read_file(page.image_path), _read_file(page.landscape_image_path)))
        for page in book.pages.all()
    ]
    return IllustratedBook(book.title, _read_file(str(book.cover_path)), pages)


def render_book_sheets(book: IllustratedBook) -> dict[str, Image.Image]:
    cover = book.title, _decode_image(book.cover)
    portraits = [(text, _decode_image(images.portrait)) for text, images in book.pages]
    landscapes = [(text, _decode_image(images.landscape)) for text, images in book.pages]
    return {
        "portrait": build_sheet([*portraits, cover], 6),
        "landscape": build_sheet([*landscapes, cover], 3),
    }


def _read_file(path: str) -> bytes:
    with default_storage.open(path) as file:
        return bytes(file.read())


def _decode_image(data: bytes) -> Image.Image:
    return Image.open(io.BytesIO(data))
