"""The lines that give each supporting character and each further item a part."""

from collections.abc import Mapping, Sequence
from math import ceil

from engines.writing.characters import Character
from engines.writing.drafts import Draft
from engines.writing.fields import Fields, add_prefix, get_group_fields, get_item_fields
from engines.writing.parsing.idea import Subject
from engines.writing.scripts import Script
from engines.writing.templates import can_fill, fill_template, keep_optional_parts

MAX_GROUP_SIZE = 3


class AsideScheduler:
    """Adds lines to `drafts`, from the plot where it has room and else from `spare_lines`."""

    def __init__(
        self, script: Script, drafts: Sequence[Draft], spare_lines: Mapping[str, Sequence[str]]
    ) -> None:
        self.script = script
        self.drafts = drafts
        self.spare_lines = spare_lines
        self.spare_line_count = script.variant_number
        self.used_lines: set[tuple[int, str]] = set()
        event_keys = {figure.key for page in script.pages for figure in page.figures}
        characters = [c for c in script.casting.supporting_characters if c.key not in event_keys]
        # Invented characters come from the idea or the edits, so they take the earliest lines.
        characters.sort(key=lambda character: (not character.notes, bool(character.cast_id)))
        self.characters_by_kind = {
            "helper": [character for character in characters if character.role != "pet"],
            "pet": [character for character in characters if character.role == "pet"],
        }
        self.first_indexes: dict[str, int] = {}

    def add_line(self, index: int, templates: Sequence[str], fields: Fields) -> bool:
        draft = self.drafts[index]
        fields = draft.fields | fields
        lines = [keep_optional_parts(draft.expand_template(line), ()) for line in templates]
        lines = [line for line in lines if can_fill(line, fields)]
        return bool(lines) and draft.add_sentence(
            fill_template(lines[self.script.variant_number % len(lines)], fields)
        )

    def get_name(self, character: Character) -> str:
        """Say what kind of creature a character is, the first time."""
        if character.key in self.first_indexes or character.is_self_explanatory:
            return character.name
        return f"{character.name} the {character.label}"

    def add_group(
        self, index: int, kind: str, group: Sequence[Character], templates: Sequence[str]
    ) -> bool:
        names = [self.get_name(character) for character in group]
        if not self.add_line(index, templates, add_prefix(kind, get_group_fields(group, names))):
            return False
        self.drafts[index].figures += group
        for character in group:
            self.first_indexes.setdefault(character.key, index)
        return True

    def add_item(self, index: int, item: Subject, templates: Sequence[str]) -> bool:
        is_added = self.add_line(index, templates, add_prefix("item", get_item_fields(item)))
        self.drafts[index].things += [item] * is_added
        return is_added

    def list_free_indexes(self, kind: str) -> list[int]:
        return [
            index
            for index, draft in enumerate(self.drafts)
            if kind in draft.source.page.asides and (index, kind) not in self.used_lines
        ]

    def list_roomiest_indexes(self) -> list[int]:
        """Return the pages between the first and the last, most spare words first."""
        indexes = range(1, len(self.drafts) - 1)
        return [*sorted(indexes, key=lambda index: -self.drafts[index].count_spare_words()), 0]

    def take_spare_line(self, kind: str) -> list[str]:
        self.spare_line_count += 1
        lines = self.spare_lines[kind]
        return [lines[self.spare_line_count % len(lines)]]

    def add_first_lines(self, kind: str) -> list[Character]:
        """Share the plot's lines among the characters, and return those left without one."""
        pending = list(self.characters_by_kind[kind])
        indexes = self.list_free_indexes(kind)
        for position, index in enumerate(indexes):
            draft = self.drafts[index]
            candidates = [c for c in pending if not draft.mentions_character(c)]
            size = min(ceil(len(pending) / (len(indexes) - position)), MAX_GROUP_SIZE)
            for group_size in range(min(size, len(candidates)), 0, -1):
                group = candidates[:group_size]
                if self.add_group(index, kind, group, draft.source.page.asides[kind]):
                    self.used_lines.add((index, kind))
                    pending = [character for character in pending if character not in group]
                    break
        return pending

    def add_spare_lines(self, kind: str, pending: list[Character]) -> None:
        while pending:
            shortest_line = [min(self.spare_lines[kind], key=lambda line: len(line.split()))]
            attempts = (
                (index, pending[:size], templates)
                for templates in (self.take_spare_line(kind), shortest_line)
                for size in range(min(len(pending), MAX_GROUP_SIZE), 0, -1)
                for index in self.list_roomiest_indexes()
            )
            added = next((g for i, g, lines in attempts if self.add_group(i, kind, g, lines)), None)
            pending = pending[len(added) if added else 1 :]

    def add_item_lines(self) -> None:
        for item in self.script.items:
            for index in self.list_free_indexes("item"):
                if self.add_item(index, item, self.drafts[index].source.page.asides["item"]):
                    self.used_lines.add((index, "item"))
                    break
            else:
                templates = self.take_spare_line("item")
                self.add_item(self.list_roomiest_indexes()[0], item, templates)

    def is_mentioned(self, character: Character) -> bool:
        return any(draft.mentions_character(character) for draft in self.drafts)

    def add_required_lines(self) -> None:
        pending = {kind: self.add_first_lines(kind) for kind in self.characters_by_kind}
        for kind, characters in pending.items():
            self.add_spare_lines(kind, [c for c in characters if not self.is_mentioned(c)])
        self.add_item_lines()

    def add_repeat_lines(self) -> None:
        """Give the plot's remaining lines, in turn, to characters who have already appeared."""
        for kind, characters in self.characters_by_kind.items():
            for turn, index in enumerate(self.list_free_indexes(kind)):
                draft = self.drafts[index]
                present = [
                    character
                    for character in characters
                    if self.first_indexes.get(character.key, index) < index
                    and not draft.mentions_character(character)
                ]
                if present:
                    group = [present[turn % len(present)]]
                    self.add_group(index, kind, group, draft.source.page.asides[kind])
