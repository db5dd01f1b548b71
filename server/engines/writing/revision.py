"""The plot, casting and idea that remain once the parent's edits are applied."""

from dataclasses import dataclass, replace

from engines.writing.caster import Caster
from engines.writing.casting import Casting, get_kind
from engines.writing.catalogue import RETELLING_PLOT_ID, Catalogue
from engines.writing.characters import Character
from engines.writing.conditions import apply_conditions
from engines.writing.edits import edit_characters
from engines.writing.event_text import drop_removed_events
from engines.writing.fields import build_fields
from engines.writing.interface import Outline, StoryBrief
from engines.writing.lexicon import PLACE_NAME_BY_CUE
from engines.writing.outlines import fill_all, write_setting
from engines.writing.parsing.idea import ParsedIdea, Subject
from engines.writing.plots import Plot
from engines.writing.selection import list_general_plots, rank_plots, select_plot, split_plot_id
from engines.writing.setting_edits import read_setting


@dataclass(frozen=True)
class Revision:
    """`notes` are sentences that tell the part of an edited setting that `{place}` cannot."""

    plot: Plot
    casting: Casting
    idea: ParsedIdea
    notes: tuple[str, ...] = ()


def find_plot(brief: StoryBrief, outline: Outline, idea: ParsedIdea, catalogue: Catalogue) -> Plot:
    """Select afresh if the outline's plot has since left the catalogue."""
    name, _ = split_plot_id(outline.plot_id)
    if name == RETELLING_PLOT_ID:
        return catalogue.retelling
    return catalogue.plots.get(name) or select_plot(idea, brief, catalogue)


def remove_characters(idea: ParsedIdea, proposed: Casting, edited: Casting) -> ParsedIdea:
    kept_keys = {character.key for character in edited.characters}
    removed = [character for character in proposed.characters if character.key not in kept_keys]
    removed_keys = {character.key for character in removed}
    return replace(
        idea,
        subjects=tuple(subject for subject in idea.subjects if subject.key not in removed_keys),
        events=tuple(drop_removed_events(idea.events, removed_keys)),
        steps=tuple(drop_removed_events(idea.steps, removed_keys)),
        excluded_words=idea.excluded_words | {c.noun for c in removed if not c.cast_id},
        goal=idea.goal if edited.friend else None,
    )


def find_understudy(plot: Plot, casting: Casting) -> Character | None:
    """Return the friend, or else an invented character who can take the role."""
    slot = plot.slots.get("friend")
    if slot is None or casting.friend:
        return casting.friend if slot else None
    candidates = [other for other in casting.supporting_characters if not other.role]
    return next((other for other in candidates if slot.accepts_kind(other.entry.kind)), None)


def can_tell(plot: Plot, casting: Casting, idea: ParsedIdea) -> bool:
    if not plot.pages:
        return bool(idea.events)
    has_friend = "friend" not in plot.slots or find_understudy(plot, casting) is not None
    has_lost = "lost" not in plot.slots or casting.lost is not None
    has_place = bool(plot.lessons) or plot.slots["place"].accepts_kind(get_kind(casting.place))
    return has_friend and has_lost and has_place


def replace_plot(brief: StoryBrief, revision: Revision, catalogue: Catalogue) -> Revision:
    """Move the edited characters and place to the best general plot that can use them."""
    casting, idea = revision.casting, revision.idea
    plots = rank_plots(list_general_plots(catalogue), idea, brief)
    plots.sort(key=lambda plot: "friend" in plot.slots and not find_understudy(plot, casting))
    plot = next((plot for plot in plots if can_tell(plot, casting, idea)), plots[0])
    casting = replace(
        Caster(brief, idea).cast_plot(plot),
        characters=casting.characters,
        place=casting.place,
        friend=casting.friend,
        lost=None,
        time_of_day=casting.time_of_day,
        weather=casting.weather,
    )
    return replace(revision, plot=plot, casting=casting)


def remove_place(idea: ParsedIdea, noun: str) -> ParsedIdea:
    """Stop the place `noun`, or a thing that implies it, from setting any scene."""

    def filter_subjects(subjects: tuple[Subject, ...]) -> tuple[Subject, ...]:
        return tuple(s for s in subjects if noun not in (s.noun, PLACE_NAME_BY_CUE.get(s.noun)))

    return replace(
        idea,
        subjects=tuple(subject for subject in idea.subjects if subject.noun != noun),
        events=tuple(replace(e, subjects=filter_subjects(e.subjects)) for e in idea.events),
        steps=tuple(replace(e, subjects=filter_subjects(e.subjects)) for e in idea.steps),
    )


def edit_setting(
    revision: Revision, text: str, proposed_text: str, catalogue: Catalogue
) -> Revision:
    setting = read_setting(text, proposed_text, catalogue.band.max_note_word_count - 4)
    idea, casting = revision.idea, apply_conditions(revision.casting, text)
    if setting.place and setting.place.noun != casting.place.noun:
        idea = remove_place(idea, casting.place.noun)
    casting = replace(casting, place=setting.place or casting.place)
    fields = build_fields(casting, {}) | {"detail": setting.detail}
    notes = fill_all(catalogue.spare_lines[setting.detail_kind], fields, 0)[: bool(setting.detail)]
    return Revision(revision.plot, casting, idea, tuple(notes))


def revise_story(
    brief: StoryBrief, outline: Outline, idea: ParsedIdea, catalogue: Catalogue
) -> Revision:
    plot = find_plot(brief, outline, idea, catalogue)
    caster = Caster(brief, idea)
    proposed = caster.cast_plot(plot)
    casting = edit_characters(brief, outline.characters, plot, proposed, catalogue.band)
    revision = Revision(plot, casting, remove_characters(idea, proposed, casting))
    proposed_setting = write_setting(plot, proposed, caster.offset)
    if outline.setting.strip() != proposed_setting:
        revision = edit_setting(revision, outline.setting, proposed_setting, catalogue)
    if not can_tell(plot, revision.casting, revision.idea):
        revision = replace_plot(brief, revision, catalogue)
    friend = find_understudy(revision.plot, revision.casting) if revision.plot.pages else None
    casting = replace(revision.casting, friend=friend, excluded_words=revision.idea.excluded_words)
    if proposed.lost and not casting.lost:
        casting = replace(casting, topic=Caster(brief, ParsedIdea()).cast_plot(revision.plot).topic)
    return replace(revision, casting=casting)
