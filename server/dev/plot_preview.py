"""Tools for plot authors: `python -m dev.plot_preview check|print`. See docs/stories.md."""

import argparse
import sys
from dataclasses import replace
from pathlib import Path

from dev.plot_validation import build_single_plot_writer, find_plot_problems, summarize_plot
from dev.sample_briefs import build_brief, parse_cast
from engines.scene import Scene
from engines.writing.bands import AGE_BANDS
from engines.writing.data_files import DATA_DIRECTORY
from engines.writing.grammar import count_words
from engines.writing.interface import Outline, Story

BANDS_BY_ID = {band.id: band for band in AGE_BANDS}


def format_scene(scene: Scene) -> str:
    figures = [f"{c.appearance.species} {c.pose} {c.held_prop or ''}" for c in scene.characters]
    parts = [f"{scene.location} {scene.time_of_day} {scene.shot}", *figures, *scene.props]
    return " | ".join(part.strip() for part in (*parts, scene.vehicle) if part)


def print_book(outline: Outline, story: Story, has_scenes: bool) -> None:
    print(f"{outline.title}  [{outline.plot_id}]\n{outline.setting}")
    for character in outline.characters:
        print(f"  {character.name}: {character.description}")
    for number, page in enumerate(story.pages, 1):
        print(f"{number:2} ({count_words(page.text)}) {page.text}")
        if has_scenes:
            print(f"        {format_scene(page.scene)}")


def print_plot(arguments: argparse.Namespace) -> None:
    path = DATA_DIRECTORY / "plots" / f"{arguments.plot}.plot"
    band = BANDS_BY_ID[path.parent.name]
    writer = build_single_plot_writer(path)
    brief = build_brief(arguments.idea, band.max_age, parse_cast(arguments.cast), arguments.seed)
    brief = replace(brief, page_count=arguments.pages or brief.page_count)
    outline = writer.write_outline(brief)
    print_book(outline, writer.write_story(brief, outline), arguments.scenes)


def check_plots(arguments: argparse.Namespace) -> None:
    problem_count = 0
    for path in arguments.paths:
        problems = find_plot_problems(path)
        print(f"{path.parent.name}/{path.stem}: {'FAILED' if problems else summarize_plot(path)}")
        print("".join(f"    {problem}\n" for problem in problems), end="")
        problem_count += len(problems)
    sys.exit(bool(problem_count))


def run_command() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    commands = parser.add_subparsers(required=True)
    check_parser = commands.add_parser("check", help="validate plot files")
    check_parser.add_argument("paths", nargs="+", type=Path)
    check_parser.set_defaults(run=check_plots)
    print_parser = commands.add_parser("print", help="print a book from one plot")
    print_parser.add_argument("plot", help="BAND/NAME, such as 2-4/big_rumble")
    print_parser.add_argument("--idea", default="surprise me")
    print_parser.add_argument("--pages", type=int)
    print_parser.add_argument(
        "--cast", default="Mia:child:she", help="NAME:ROLE:PRONOUNS[:SPECIES],..."
    )
    print_parser.add_argument("--seed", default="0")
    print_parser.add_argument("--scenes", action="store_true", help="also print each page's scene")
    print_parser.set_defaults(run=print_plot)
    arguments = parser.parse_args()
    arguments.run(arguments)


if __name__ == "__main__":
    run_command()
