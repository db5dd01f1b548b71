"""The time of day and the weather that a parent's words call for."""

import re
from dataclasses import replace

from engines.scene import TimeOfDay, Weather
from engines.writing.casting import Casting

TIME_PATTERNS: dict[TimeOfDay, str] = {
    "day": r"morning|next day|sunrise|dawn|breakfast",
    "sunset": r"sunset|dusk|twilight|evening",
    "night": r"night|midnight|moonlight|moonlit|starry|asleep|goodnight",
}
WEATHER_PATTERNS: dict[Weather, str] = {
    "rainbow": r"rainbow",
    "rain": r"rain(?:y|s|ed|ing)?|storm(?:y)?|thunderstorm",
    "snow": r"snow(?:y|s|ed|ing)|winter|blizzard",
    "wind": r"windy|gale",
    "clear": r"sunny|sunshine|summer|morning",
}


def has_word(text: str, pattern: str) -> bool:
    return bool(re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE))


def apply_conditions(casting: Casting, text: str) -> Casting:
    """Return `casting` with the time and the weather in `text`, keeping any that it omits."""
    times = [time for time, pattern in TIME_PATTERNS.items() if has_word(text, pattern)]
    weathers = [kind for kind, pattern in WEATHER_PATTERNS.items() if has_word(text, pattern)]
    return replace(
        casting,
        time_of_day=times[0] if times else casting.time_of_day,
        weather=weathers[0] if weathers else casting.weather,
    )
