"""Detection of the feeling or life event that a parent wants a story about."""

from dataclasses import dataclass

import regex

from engines.writing.data_files import DATA_DIRECTORY, read_blocks, split_list

FEELING_PATTERN = regex.compile(
    r"\b(?:(?:is|am|feels?|gets|and(?= \w+ (?:about|of)\b)) (?:\w+ ){0,2}?"
    r"(?:worried|scared|afraid|nervous|anxious|embarrassed"
    r"|sad|upset|jealous|frightened|angry|cross|shy|frustrated|stressed)"
    r" (?:about|of|that|to|when|nobody|no)"
    r"|(?:doesn't|don't) (?:want|like) (?:to|it)|(?:being|is|am) the only)\b"
    r"(?:(?! (?:and|so|but|because|us|we|our|me|my|i|tomorrow|next)\b)[^.,!?])+",
    regex.IGNORECASE,
)


@dataclass(frozen=True)
class Lesson:
    id: str
    patterns: tuple[regex.Pattern[str], ...]
    topic_pattern: regex.Pattern[str] | None
    related_ids: tuple[str, ...]
    similar_ids: tuple[str, ...]
    needs_child: bool

    def find_topic(self, text: str) -> str | None:
        match = self.topic_pattern.search(text) if self.topic_pattern else None
        return match[0].lower() if match else None


def read_lessons() -> dict[str, Lesson]:
    lessons = {}
    for block in read_blocks(DATA_DIRECTORY / "parsing" / "lessons.txt"):
        topics = [regex.compile(pattern, regex.IGNORECASE) for pattern in block.get("topic", [])]
        lessons[block["lesson"][0]] = Lesson(
            id=block["lesson"][0],
            patterns=tuple(regex.compile(pattern, regex.IGNORECASE) for pattern in block["match"]),
            topic_pattern=topics[0] if topics else None,
            related_ids=tuple(split_list(block.get("related", [""])[0])),
            similar_ids=tuple(split_list(block.get("similar", [""])[0])),
            needs_child="needs" in block,
        )
    return lessons


LESSONS = read_lessons()


def find_lesson(text: str) -> Lesson | None:
    for lesson in LESSONS.values():
        if any(pattern.search(text) for pattern in lesson.patterns):
            return lesson
    return None


def find_feeling_clause(text: str) -> str:
    """Return the child's own feeling in `text` as a first-person clause, or "" if it has none."""
    match = FEELING_PATTERN.search(text)
    return "I " + regex.sub(r"(?i)^(?:being|and)", "am", match[0]) if match else ""
