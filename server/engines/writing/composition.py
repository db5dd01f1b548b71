"""From a script to finished pages. Sentences are added in order of importance while they fit."""

from collections.abc import Sequence

from engines.writing.asides import AsideScheduler
from engines.writing.catalogue import Catalogue
from engines.writing.coverage import list_unnamed_subjects, write_identities, write_thought
from engines.writing.drafts import Draft
from engines.writing.scripts import Script


def add_early(drafts: Sequence[Draft], sentence: str, start_index: int) -> int:
    """Add `sentence` to the first page from `start_index` with room, and return its index.

    The pages before `start_index` come next, and the bedtime page last.
    """
    last_index = len(drafts) - 1
    for index in (*range(start_index, last_index), *reversed(range(start_index)), last_index):
        field_name = "premise" if "{premise}" in drafts[index].template.lower() else "aside"
        if drafts[index].add_sentence(sentence, field_name):
            return index
    return start_index


def add_premise(script: Script, drafts: Sequence[Draft]) -> None:
    index = next((i for i, draft in enumerate(drafts) if "{premise}" in draft.template.lower()), 0)
    for sentence in script.premise:
        index = add_early(drafts, sentence, index)


def add_unnamed_subjects(script: Script, drafts: Sequence[Draft], catalogue: Catalogue) -> None:
    text = " ".join(draft.render_text() for draft in drafts)
    thoughts = write_thought(list_unnamed_subjects(script, text), script, catalogue)
    for sentence in (*write_identities(script, text, catalogue), *thoughts):
        add_early(drafts, sentence, 0)


def add_notes(script: Script, drafts: Sequence[Draft]) -> None:
    for sentence in script.notes:
        add_early(drafts, sentence, 0)
    for character in script.casting.characters:
        for note in character.notes:
            indexes = (i for i, draft in enumerate(drafts) if draft.mentions_character(character))
            add_early(drafts, note, next(indexes, 0))


def compose_drafts(script: Script, catalogue: Catalogue) -> list[Draft]:
    drafts = [Draft(script, i, catalogue.band.max_word_count) for i in range(len(script.pages))]
    scheduler = AsideScheduler(script, drafts, catalogue.spare_lines)
    add_premise(script, drafts)
    scheduler.add_required_lines()
    add_notes(script, drafts)
    add_unnamed_subjects(script, drafts, catalogue)
    for draft in drafts:
        draft.restore_full_names()
    scheduler.add_repeat_lines()
    for draft in drafts:
        draft.add_optional_parts()
    return drafts
