"""Readers for the three text formats under `data/`."""

import csv
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"

Block = dict[str, list[str]]


class DataFileError(ValueError):
    """A data file is malformed."""


def split_list(text: str) -> list[str]:
    return [item.strip() for item in text.split(",") if item.strip()]


def read_lines(path: Path) -> list[str]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line.strip() for line in lines if not line.startswith("#")]


def read_blocks(path: Path) -> list[Block]:
    """Read `key: value` lines. A blank line ends a block, and a key may repeat."""
    blocks: list[Block] = [{}]
    for line in read_lines(path):
        if not line:
            blocks.append({})
            continue
        key, separator, value = line.partition(":")
        if not separator:
            raise DataFileError(f"{path.name}: expected 'key: value', found {line!r}")
        blocks[-1].setdefault(key, []).append(value.strip())
    return [block for block in blocks if block]


def read_word_lists(path: Path) -> dict[str, list[str]]:
    """Read `label: word, word` lines, joining the lines that share a label."""
    words_by_label = defaultdict(list)
    for block in read_blocks(path):
        for label, lines in block.items():
            for line in lines:
                words_by_label[label].extend(split_list(line))
    return dict(words_by_label)


def read_table(path: Path) -> Iterator[tuple[str, dict[str, str]]]:
    """Yield (name, cells) for each name of each row of a "|"-separated table.

    A blank cell inherits from the row named in the `like` column, and "-" is an empty value.
    """
    rows_by_name: dict[str, dict[str, str]] = {}
    for row in csv.DictReader(read_lines(path), delimiter="|", quoting=csv.QUOTE_NONE):
        if None in row or None in row.values():
            raise DataFileError(f"{path.name}: wrong cell count in row {row['names']!r}")
        names = split_list(row.pop("names"))
        parent_name = row.pop("like", "")
        parent = rows_by_name[parent_name] if parent_name else {}
        cells = {
            column: "" if cell == "-" else cell or parent.get(column, "")
            for column, cell in row.items()
        }
        for name in names:
            rows_by_name[name] = cells
            yield name, cells
