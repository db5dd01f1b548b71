"""Plot files, read into immutable values. docs/stories.md describes the format."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from statistics import mean

from engines.writing.bands import AgeBand
from engines.writing.data_files import DATA_DIRECTORY, Block, DataFileError, read_blocks, split_list
from engines.writing.scene_specs import SceneSpec, parse_scene_spec
from engines.writing.templates import curl_quotes

SLOT_NAMES = ("place", "friend", "thing", "activity", "goal", "topic", "lost")
ASIDE_KINDS = ("helper", "pet", "item")
HEADER_KEYS = {
    "genre",
    "themes",
    "lessons",
    "title",
    "setting",
    "about",
    "extra",
    "define",
    *SLOT_NAMES,
}
PAGE_KEYS = {"page", "scene", "text", *ASIDE_KINDS}


@dataclass(frozen=True)
class Slot:
    """A role that the idea fills, or else one of `defaults`."""

    kinds: tuple[str, ...]
    defaults: tuple[str, ...]

    def accepts_kind(self, kind: str) -> bool:
        is_small_instrument = kind == "instrument" and "small" in self.kinds
        return "any" in self.kinds or kind in self.kinds or is_small_instrument


@dataclass(frozen=True)
class Extra:
    id: str
    kind: str
    name: str | None = None
    pronouns: str | None = None


@dataclass(frozen=True)
class PlotPage:
    """`min_page_count` is the length of the shortest book that includes the page."""

    min_page_count: int
    scene: SceneSpec
    texts: tuple[str, ...]
    asides: Mapping[str, tuple[str, ...]]


@dataclass(frozen=True)
class Plot:
    id: str
    themes: tuple[str, ...]
    lessons: tuple[str, ...]
    genre: str | None
    titles: tuple[str, ...]
    settings: tuple[str, ...]
    about: str
    slots: Mapping[str, Slot]
    extras: tuple[Extra, ...]
    definitions: Mapping[str, str]
    pages: tuple[PlotPage, ...]

    @cached_property
    def usage_by_slot(self) -> dict[str, float]:
        """The fraction of pages whose text names each slot."""
        return {
            name: mean(f"{{{name}" in page.texts[0].lower() for page in self.pages)
            for name in self.slots
        }


def get_templates(block: Block, key: str) -> tuple[str, ...]:
    return tuple(map(curl_quotes, block.get(key, [])))


def get_list(block: Block, key: str) -> tuple[str, ...]:
    return tuple(split_list(",".join(block.get(key, []))))


def split_assignment(line: str) -> tuple[str, str]:
    left, separator, right = line.partition("=")
    if not separator:
        raise DataFileError(f"expected 'left = right', found {line!r}")
    return left.strip(), right.strip()


def check_keys(block: Block, allowed_keys: set[str], required_keys: set[str]) -> None:
    if wrong_keys := (block.keys() - allowed_keys) | (required_keys - block.keys()):
        raise DataFileError(f"unknown or missing keys {sorted(wrong_keys)} in block {block}")


def parse_page(block: Block) -> PlotPage:
    return PlotPage(
        min_page_count=int(block.get("page", ["0"])[0]),
        scene=parse_scene_spec(block["scene"][0]),
        texts=get_templates(block, "text"),
        asides={kind: get_templates(block, kind) for kind in ASIDE_KINDS if kind in block},
    )


def parse_slot(line: str) -> Slot:
    kinds, defaults = split_assignment(line)
    return Slot(tuple(kinds.replace(",", " ").split()), tuple(split_list(defaults)))


def parse_plot(plot_id: str, header: Block, page_blocks: list[Block]) -> Plot:
    return Plot(
        id=plot_id,
        themes=get_list(header, "themes"),
        lessons=get_list(header, "lessons"),
        genre=header["genre"][0] if "genre" in header else None,
        titles=get_templates(header, "title"),
        settings=get_templates(header, "setting"),
        about="".join(get_templates(header, "about")[:1]),
        slots={name: parse_slot(header[name][0]) for name in SLOT_NAMES if name in header},
        extras=tuple(
            Extra(extra_id, *split_list(fields)[:3])
            for extra_id, fields in map(split_assignment, header.get("extra", []))
        ),
        definitions={
            name: curl_quotes(text)
            for name, text in map(split_assignment, header.get("define", []))
        },
        pages=tuple(map(parse_page, page_blocks)),
    )


def read_plot(path: Path) -> Plot:
    header, *page_blocks = read_blocks(path)
    try:
        check_keys(header, HEADER_KEYS, {"title", "setting", "place"})
        for block in page_blocks:
            check_keys(block, PAGE_KEYS, {"page", "scene", "text"})
        return parse_plot(path.stem, header, page_blocks)
    except ValueError as error:
        raise DataFileError(f"{path.name}: {error}") from error


def list_plot_paths(band: AgeBand) -> list[Path]:
    return sorted((DATA_DIRECTORY / "plots" / band.id).glob("*.plot"))
