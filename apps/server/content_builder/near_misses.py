"""Derives the misreadings that learners confuse with a reading: vowel length, 促音 and voicing."""

import re
from collections.abc import Iterator

_VOICELESS = "かきくけこさしすせそたてとはひふへほぱぴぷぺぽ"
_VOICED = "がぎぐげござじずぜぞだでどばびぶべぼばびぶべぼ"
_VOICING_COUNTERPARTS = {
    **dict(zip(_VOICELESS, _VOICED, strict=True)),
    # Reversed, so that ば maps to は and not to ぱ.
    **dict(zip(reversed(_VOICED), reversed(_VOICELESS), strict=True)),
}
_BEFORE_U = "こごそぞとどのほぼぽもよょろゆゅふ"
_BEFORE_I = "けげせぜてでねへべめれ"
_SUBSTITUTIONS = [
    (re.compile(f"(?<=[{_BEFORE_U}くすつ])う|(?<=[{_BEFORE_I}])い"), ""),
    (re.compile(f"(?<=[{_BEFORE_U}])(?![あいうえおっん])"), "う"),
    (re.compile(f"(?<=[{_BEFORE_I}])(?![あいうえおっん])"), "い"),
    (re.compile("っ"), ""),
    (re.compile("(?<=[^ういっん])(?=[かきくけこさしすせそたちつてと])(?![くつ]$)"), "っ"),
]


def generate_near_misses(reading: str) -> Iterator[str]:
    """Yield each string that differs from the hiragana `reading` by one sound change."""
    for pattern, replacement in _SUBSTITUTIONS:
        for match in pattern.finditer(reading):
            yield reading[: match.start()] + replacement + reading[match.end() :]
    for index, character in enumerate(reading):
        if character in _VOICING_COUNTERPARTS and not reading[:index].endswith("っ"):
            yield reading[:index] + _VOICING_COUNTERPARTS[character] + reading[index + 1 :]
