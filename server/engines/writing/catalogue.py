"""Everything that is written for one age band: its plots and its retelling frames."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from functools import cache

from engines.writing.bands import AgeBand
from engines.writing.data_files import DATA_DIRECTORY, read_blocks
from engines.writing.plots import (
    Plot,
    PlotPage,
    get_list,
    get_templates,
    list_plot_paths,
    parse_page,
    parse_plot,
    read_plot,
)

RETELLING_PLOT_ID = "retelling"


@dataclass(frozen=True)
class Frame:
    """A page of a retelling. `stage` is opening, start, event, middle, choice, end or bed.

    A frame with `beats` holds, or follows, only an event with one of those beats.
    """

    stage: str
    beats: tuple[str, ...]
    page: PlotPage


@dataclass(frozen=True)
class Catalogue:
    """`retelling` has no pages of its own. `spare_lines` serve a plot that has none to suit."""

    band: AgeBand
    plots: Mapping[str, Plot]
    retelling: Plot
    frames: tuple[Frame, ...]
    spare_lines: Mapping[str, tuple[str, ...]]


@cache
def read_frames(band: AgeBand) -> Catalogue:
    """Return the catalogue of `band` without its plots."""
    header, spare_block, *blocks = read_blocks(DATA_DIRECTORY / "frames" / f"{band.id}.frames")
    return Catalogue(
        band=band,
        plots={},
        retelling=parse_plot(RETELLING_PLOT_ID, header, []),
        frames=tuple(
            Frame(block["stage"][0], get_list(block, "beats"), parse_page(block))
            for block in blocks
        ),
        spare_lines={kind: get_templates(spare_block, kind) for kind in spare_block},
    )


def read_catalogue(band: AgeBand) -> Catalogue:
    plots = {path.stem: read_plot(path) for path in list_plot_paths(band)}
    return replace(read_frames(band), plots=plots)
