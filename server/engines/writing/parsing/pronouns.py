"""Resolution of "he", "she" and "it" to the subjects of an idea."""

from collections.abc import Sequence

from engines.writing.interface import CastProfile
from engines.writing.lexicon import CharacterEntry, PlaceEntry
from engines.writing.parsing.idea import Subject

PRONOUNS_BY_WORD = {
    **dict.fromkeys(("he", "him", "his", "himself"), "he"),
    **dict.fromkeys(("she", "her", "herself"), "she"),
}


class PronounResolver:
    """Learns each character's pronouns from the first pronoun that refers to it."""

    def __init__(self, cast: Sequence[CastProfile]) -> None:
        self.hero = Subject("", "", name=cast[0].name, cast_id=cast[0].id)
        self.pronouns_by_key: dict[str, str] = {member.id: member.pronouns for member in cast}
        self.antecedents: list[Subject] = []
        self.agent: Subject | None = None
        self.topic: Subject | None = None

    def update_topic(self, subjects: Sequence[Subject]) -> None:
        """Set what "it" means next to the first object or creature among an event's `subjects`."""
        for subject in subjects:
            kind = getattr(subject.entry, "kind", "person")
            is_neuter = subject.key not in self.pronouns_by_key and kind != "person"
            if is_neuter and not subject.is_plural and not isinstance(subject.entry, PlaceEntry):
                self.topic = subject
                return

    def release_new_agent(self) -> None:
        """In "a bee offers a lift but he says no", "he" is not the bee."""
        if self.agent and self.agent.determiner in {"a", "an"} and len(self.antecedents) > 1:
            self.antecedents.insert(1, self.antecedents.pop(0))
            self.agent = self.antecedents[0]

    def add_antecedent(self, subject: Subject, is_agent: bool) -> None:
        """An agent outranks every earlier character; any other mention ranks last."""
        look = subject.entry.look.split() if isinstance(subject.entry, CharacterEntry) else []
        if stated := subject.pronouns or next((w for w in look if w in {"he", "she"}), None):
            self.pronouns_by_key.setdefault(subject.key, stated)
        self.antecedents.insert(0 if is_agent else len(self.antecedents), subject)
        self.agent = subject if is_agent else self.agent

    def resolve_pronoun(self, word: str, is_object: bool = False) -> Subject:
        """A possessive is the agent's. Else prefer a character known to match to any that may."""
        pronouns = PRONOUNS_BY_WORD[word]
        candidates = [
            subject
            for subject in self.antecedents
            if self.pronouns_by_key.get(subject.key, pronouns) == pronouns
            and not (is_object and subject == self.agent)
        ]
        is_agents_own = word in {"his", "her", "himself", "herself"} and not is_object
        candidates.sort(
            key=lambda s: (
                not (is_agents_own and s == self.agent),
                s.key not in self.pronouns_by_key,
            )
        )
        subject = next(iter(candidates), self.hero)
        self.pronouns_by_key.setdefault(subject.key, pronouns)
        return subject

    def is_ambiguous(self, word: str) -> bool:
        """Return whether two of the characters so far are known to take the pronoun `word`."""
        keys = {subject.key for subject in self.antecedents}
        return sum(self.pronouns_by_key.get(key) == PRONOUNS_BY_WORD[word] for key in keys) > 1

    def get_certain_topic(self) -> Subject | None:
        """Return what "it" means, or None if the text has had two creatures that it could be."""
        keys = {s.key for s in self.antecedents if getattr(s.entry, "kind", "person") != "person"}
        return self.topic if len(keys - self.pronouns_by_key.keys()) < 2 else None
