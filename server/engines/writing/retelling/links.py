"""The connecting pages of a retelling. Each is about something in the event beside it."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

from engines.writing.casting import Casting
from engines.writing.grammar import WORD_CLASSES
from engines.writing.lexicon import TERMS, CharacterEntry, PlaceEntry, ThingEntry
from engines.writing.parsing.idea import Subject
from engines.writing.retelling.passages import Passage

# In page order within one gap. A link with a lower cost is used in a shorter book.
STAGE_COSTS = {
    "start": 8,
    "place": 3,
    "character": 2,
    "crowd": 3,
    "thing": 2.5,
    "occasion": 2,
    "action": 3.5,
    "trouble": 1,
    "wish": 1,
    "recap": 4,
    "middle": 9,
    "idea": 0,
    "choice": 1.5,
    "end": 0.5,
}
REPEAT_COST = 3
CROWDING_COST = 1.5
PROBLEM_BEATS = frozenset({"trouble", "wish"})
HELPFUL_BEATS = frozenset({"help", "make", "talk"})
UNPLANNED_BEATS = frozenset({"find", "sleep", *PROBLEM_BEATS})
MIN_RECAP_SUBJECT_COUNT = 3


@dataclass(frozen=True)
class Link:
    """`gap_index` is the number of passages before the link."""

    gap_index: int
    stage: str
    subject: Subject | None = None
    extra_cost: float = 0


def get_subject_stage(subject: Subject, casting: Casting) -> str | None:
    if isinstance(subject.entry, PlaceEntry):
        return None if subject.is_plural else "place"
    if isinstance(subject.entry, ThingEntry):
        return "thing" if subject.noun in TERMS else None
    if isinstance(subject.entry, CharacterEntry):
        is_invented = any(c.key == subject.key and not c.role for c in casting.characters)
        return "crowd" if subject.is_plural else "character" if is_invented else None
    return "occasion" if subject.noun in WORD_CLASSES["gathering"] else None


def list_subject_links(passages: Sequence[Passage], casting: Casting) -> Iterator[Link]:
    """A subject's page follows its first event. A character or a thing may get a second, later."""
    seen_keys: set[str] = set()
    recap_subject_count = 0
    for gap_index, passage in enumerate(passages, 1):
        for subject in passage.subjects:
            stage = get_subject_stage(subject, casting)
            is_absent = passage.beat in PROBLEM_BEATS and stage != "character"
            if stage is None or is_absent or subject.key in seen_keys:
                continue
            seen_keys.add(subject.key)
            recap_subject_count += stage != "place"
            yield Link(gap_index, stage, subject, REPEAT_COST * (gap_index == len(passages)))
            if stage in {"character", "thing"} and gap_index + 1 < len(passages):
                yield Link(gap_index + 1, stage, subject, REPEAT_COST)
        if recap_subject_count >= MIN_RECAP_SUBJECT_COUNT and gap_index < len(passages):
            yield Link(gap_index, "recap")


def list_event_links(passages: Sequence[Passage]) -> Iterator[Link]:
    """After a problem, the child proposes what happens next, or else chooses to go on."""
    has_problem = False
    for index, passage in enumerate(passages):
        is_last = index == len(passages) - 1
        is_planned = passage.action is not None and passage.beat not in UNPLANNED_BEATS
        is_late_help = index >= len(passages) - 2 and passage.beat in HELPFUL_BEATS
        if has_problem and is_planned and (passage.is_heros_action or is_late_help):
            yield Link(index, "idea")
            has_problem = False
        elif has_problem and is_last:
            yield Link(index, "choice")
        elif is_planned:
            yield Link(index + 1, "action", extra_cost=is_last)
        if passage.beat in PROBLEM_BEATS:
            yield Link(index + 1, passage.beat)
            has_problem = True


def plan_links(
    passages: Sequence[Passage], casting: Casting, link_count: int, frame_counts: Mapping[str, int]
) -> list[Link]:
    """Choose `link_count` links, in page order, using no frame twice while others remain."""
    last_gap_index = len(passages)
    open_gaps = [i for i in range(1, last_gap_index) if not passages[i].is_attached]
    candidates = [
        link
        for link in (*list_event_links(passages), *list_subject_links(passages, casting))
        if link.gap_index in (*open_gaps, last_gap_index)
    ]
    for index in range(link_count):
        candidates += [Link(gap, "middle") for gap in open_gaps or [last_gap_index]]
        candidates.append(Link(0, "start", extra_cost=index))
        candidates.append(Link(last_gap_index, "end", extra_cost=2 * REPEAT_COST * bool(index)))
    links: list[Link] = []
    gap_counts: Counter[int] = Counter()
    stage_counts: Counter[str] = Counter()

    def get_cost(link: Link) -> tuple[bool, float]:
        cost = STAGE_COSTS[link.stage] + link.extra_cost + stage_counts[link.stage] / 2
        is_exhausted = stage_counts[link.stage] >= frame_counts[link.stage]
        return is_exhausted, cost + CROWDING_COST * gap_counts[link.gap_index]

    while len(links) < link_count:
        link = min(candidates, key=get_cost)
        candidates.remove(link)
        links.append(link)
        gap_counts[link.gap_index] += 1
        stage_counts[link.stage] += 1
    return sorted(links, key=lambda link: (link.gap_index, list(STAGE_COSTS).index(link.stage)))
