"""One page's text, grown sentence by sentence within the word limit."""

import re
from collections.abc import Sequence

from engines.writing.characters import Character, shorten_name
from engines.writing.fields import build_fields, get_roles
from engines.writing.grammar import count_words
from engines.writing.parsing.idea import Subject
from engines.writing.scripts import Script, ScriptPage
from engines.writing.templates import (
    OPTIONAL_PATTERN,
    PLACEHOLDER_PATTERN,
    can_fill,
    fill_template,
    keep_optional_parts,
    list_placeholders,
    resolve_variants,
)

# After a line about somebody else, "he" would be misread, so the name is repeated.
PRONOUN_AFTER_ASIDE_PATTERN = re.compile(
    r"(\{aside\}[^{]*)\{([Hh]ero|[Ff]riend)\.they\}(?! were| are|’)"
)
SENTENCE_ENDINGS = (".", "!", "?", ".”", "!”", "?”")


class Draft:
    """`figures` and `things` collect what the added sentences put in the picture."""

    def __init__(self, script: Script, index: int, max_word_count: int) -> None:
        self.script = script
        self.source: ScriptPage = script.pages[index]
        self.max_word_count = max_word_count
        self.variant_number = script.variant_number + self.source.variant_offset
        self.roles = get_roles(self.source.casting, script.extras)
        self.fields = build_fields(self.source.casting, script.extras)
        self.fields |= {**self.source.fields, "premise": "", "aside": ""}
        self.figures = list(self.source.figures)
        self.things: list[Subject] = list(self.source.things)
        self.kept_indexes: set[int] = set()
        self.are_names_short = True
        template = self.choose_template(self.source.page.texts)
        self.template = template if "{aside}" in template else f"{template} {{aside}}"

    def expand_template(self, template: str) -> str:
        """Insert the plot's definitions and choose the variants."""

        def get_definition(name: str, original: str) -> str:
            definition = self.script.definitions.get(name.lower())
            if definition is None:
                return original
            text = resolve_variants(definition, self.variant_number)
            text = text if name.islower() else text[:1].upper() + text[1:]
            return original.replace(f"{{{name}}}", text)

        template = resolve_variants(template, self.variant_number)
        return PLACEHOLDER_PATTERN.sub(lambda match: get_definition(match[2], match[0]), template)

    def choose_template(self, texts: Sequence[str]) -> str:
        """Prefer the variants that use the most of the roles that are present."""
        templates_by_role_count: dict[int, list[str]] = {}
        for template in map(self.expand_template, texts):
            required_text = keep_optional_parts(template, ())
            if can_fill(required_text, self.fields):
                roles = {name.partition(".")[0] for name in list_placeholders(required_text)}
                role_count = len(roles & {"grownup", "sibling"})
                templates_by_role_count.setdefault(role_count, []).append(template)
        templates = templates_by_role_count[max(templates_by_role_count)]
        return templates[self.variant_number % len(templates)]

    def render_text(self) -> str:
        template = keep_optional_parts(self.template, self.kept_indexes)
        if self.fields["aside"]:
            template = PRONOUN_AFTER_ASIDE_PATTERN.sub(r"\1{\2}", template)
        text = fill_template(template, self.fields)
        if self.are_names_short:
            for character in self.script.casting.characters:
                text = text.replace(character.name, shorten_name(character.name))
        return text

    def count_spare_words(self) -> int:
        return self.max_word_count - count_words(self.render_text())

    def add_sentence(self, sentence: str, field_name: str = "aside") -> bool:
        """Append `sentence` to a field if the page has room, and return whether it had."""
        previous_value = self.fields[field_name]
        self.fields[field_name] = f"{previous_value} {sentence}".strip()
        if self.count_spare_words() < 0:
            self.fields[field_name] = previous_value
            return False
        return True

    def mentions_character(self, character: Character) -> bool:
        name = shorten_name(character.name)
        flags = re.IGNORECASE if character.is_nameless else re.NOFLAG
        return bool(re.search(rf"(?<!\w){re.escape(name)}(?!\w)", self.render_text(), flags))

    def restore_full_names(self) -> None:
        self.are_names_short = False
        self.are_names_short = self.count_spare_words() < 0

    def add_optional_parts(self) -> None:
        for index, part in enumerate(OPTIONAL_PATTERN.findall(self.template)):
            if can_fill(part, self.fields):
                self.kept_indexes.add(index)
                if self.count_spare_words() < 0:
                    self.kept_indexes.remove(index)

    def finish_text(self) -> str:
        """Return the text, cut to whole sentences if even its required words are too many."""
        words = self.render_text().split()
        if len(words) <= self.max_word_count:
            return " ".join(words)
        words = words[: self.max_word_count]
        ends = [index for index, word in enumerate(words, 1) if word.endswith(SENTENCE_ENDINGS)]
        text = " ".join(words[: ends[-1]]) if ends else " ".join(words).rstrip(",") + "…"
        return text + "”" * (text.count("“") > text.count("”"))
