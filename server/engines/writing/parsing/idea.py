"""The parser's output."""

from dataclasses import dataclass, field

from engines.writing.lexicon import Entry


@dataclass(frozen=True)
class Subject:
    """A character, thing, activity or place that a text names.

    `noun` is the lower-case singular and `text` is the noun as written. `entry` is None for an
    abstract noun and for a cast member.
    """

    noun: str
    text: str
    entry: Entry | None = None
    modifiers: tuple[str, ...] = ()
    is_plural: bool = False
    name: str | None = None
    cast_id: str | None = None
    pronouns: str | None = None
    is_pet: bool = False
    determiner: str = ""

    @property
    def key(self) -> str:
        return self.cast_id or (self.name or self.noun).lower()

    @property
    def label(self) -> str:
        return " ".join((*self.modifiers, self.text))


@dataclass(frozen=True)
class Reference:
    """The words of an event that stand for the character `key`, whom the parent may rename."""

    key: str
    text: str


@dataclass(frozen=True)
class Event:
    """One clause of the idea in the past tense. `parts` are its words and punctuation.

    `action` is its verb phrase in the base form, if that makes sense without the clause.
    """

    parts: tuple[str | Reference, ...]
    subjects: tuple[Subject, ...]
    beat: str
    is_state: bool
    action: str | None = None


@dataclass(frozen=True)
class ParsedIdea:
    """`subjects` and `events` are in the idea's order. `steps` are the events split at each verb.

    `goal` is a verb phrase in its base form, and `is_goal_stated` is True when the first event says
    no more than that. `topic` belongs to `lesson` or `genre`. `lost` has died or is away.
    """

    subjects: tuple[Subject, ...] = ()
    events: tuple[Event, ...] = ()
    steps: tuple[Event, ...] = ()
    themes: frozenset[str] = field(default_factory=frozenset)
    excluded_words: frozenset[str] = field(default_factory=frozenset)
    goal: str | None = None
    is_goal_stated: bool = False
    lesson: str | None = None
    genre: str | None = None
    topic: str | None = None
    lost: Subject | None = None
