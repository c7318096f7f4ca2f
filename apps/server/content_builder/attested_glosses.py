"""Completes a meaning with a dictionary gloss that the corpus translations use."""

from collections.abc import Sequence

from content_builder.glosses import contains_gloss, normalize_gloss
from content_builder.meanings import MAX_GLOSS_COUNT

_MIN_TRANSLATION_RATIO = 0.2


def add_attested_gloss(
    glosses: Sequence[str], dictionary_glosses: Sequence[str], translations: Sequence[str]
) -> list[str]:
    """Append the dictionary gloss that is most frequent in the `translations` without `glosses`.

    Dictionaries often agree on one sense and omit the usual one (ほぼ as 大约 without 几乎).
    """
    unmatched = [text for text in translations if not contains_gloss(text, glosses)]
    match_counts = {
        gloss: sum(contains_gloss(text, [gloss]) for text in unmatched)
        for gloss in dictionary_glosses
        # One character matches unrelated words of a translation (的, 有).
        if len(normalize_gloss(gloss)) > 1
        and not any(contains_gloss(selected_gloss, [gloss]) for selected_gloss in glosses)
    }
    min_count = max(1, len(translations) * _MIN_TRANSLATION_RATIO)
    if max(match_counts.values(), default=0) < min_count:
        return list(glosses)
    return [*glosses[: MAX_GLOSS_COUNT - 1], max(match_counts, key=match_counts.__getitem__)]
