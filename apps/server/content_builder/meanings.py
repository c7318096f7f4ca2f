"""Ranks the glosses that the dictionaries give a word and selects the published ones."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Literal

from content import japanese
from content_builder.glosses import normalize_gloss
from content_builder.records import Definition

DictionaryName = Literal["tufs", "wiktionary", "krdict", "wiktionary_fallback"]

MAX_GLOSS_COUNT = 3

# TUFS is written for learners. krdict pairs Japanese with Chinese only through Korean.
_DICTIONARY_WEIGHTS: dict[DictionaryName, float] = {
    "tufs": 1.7,
    "wiktionary": 1.1,
    "krdict": 1.0,
    "wiktionary_fallback": 1.0,
}
_AGREEMENT_BONUS = 1.0
_COGNATE_BONUS = 1.0
_DESCRIPTION_FACTOR = 0.4
_MIN_DESCRIPTION_LENGTH = 5
_MIN_SCORE_RATIO = 0.6


@dataclass(frozen=True, slots=True)
class Candidate:
    gloss: str
    score: float
    dictionary_count: int


def rank_candidates(
    headword: str, definitions: Mapping[DictionaryName, Iterable[Definition]]
) -> list[Candidate]:
    """Merge the glosses of one word across dictionaries, best first."""
    scores: dict[str, list[float]] = defaultdict(list)
    variants: dict[str, list[str]] = defaultdict(list)
    for dictionary_name, dictionary_definitions in definitions.items():
        weights: dict[str, float] = defaultdict(float)
        for definition in dictionary_definitions:
            for gloss, weight in definition.gloss_weights.items():
                weights[normalize_gloss(gloss)] += weight
                variants[normalize_gloss(gloss)].append(gloss)
        for gloss, weight in weights.items():
            relative_weight = weight / max(weights.values())
            scores[gloss].append(_DICTIONARY_WEIGHTS[dictionary_name] * relative_weight)
    cognate = japanese.convert_to_simplified(headword)
    candidates = [
        Candidate(
            # A note such as （才能等） narrows a gloss, so a variant without one is preferred.
            gloss=min(variants[gloss], key=lambda variant: "（" in variant),
            score=_combine_scores(gloss, dictionary_scores, cognate),
            dictionary_count=len(dictionary_scores),
        )
        for gloss, dictionary_scores in scores.items()
    ]
    return sorted(candidates, key=lambda candidate: -candidate.score)


def _combine_scores(gloss: str, dictionary_scores: Sequence[float], cognate: str) -> float:
    score = sum(dictionary_scores) + (_COGNATE_BONUS if gloss == cognate and len(gloss) > 1 else 0)
    if len(dictionary_scores) > 1:
        return score + _AGREEMENT_BONUS
    # A long gloss that no other dictionary has is usually a description, not an equivalent.
    return score * _DESCRIPTION_FACTOR if len(gloss) >= _MIN_DESCRIPTION_LENGTH else score


def select_candidates(
    candidates: Sequence[Candidate], excluded_glosses: Collection[str]
) -> list[Candidate]:
    """Return the best of the ranked `candidates` without `excluded_glosses`.

    Weaker candidates are considered only when every stronger one is excluded, so that an
    exclusion does not append an unreviewed gloss to a reviewed meaning.
    """
    while candidates:
        group = [item for item in candidates[:MAX_GLOSS_COUNT] if _is_strong(item, candidates[0])]
        if selected := [item for item in group if item.gloss not in excluded_glosses]:
            return selected
        candidates = [item for item in candidates if item not in group]
    return []


def _is_strong(candidate: Candidate, best_candidate: Candidate) -> bool:
    min_score = min(best_candidate.score * _MIN_SCORE_RATIO, _DICTIONARY_WEIGHTS["tufs"])
    if len(best_candidate.gloss) == 1:
        # One character is ambiguous (下), so the first gloss of any dictionary may accompany it.
        min_score = min(min_score, *_DICTIONARY_WEIGHTS.values())
    return candidate.dictionary_count > 1 or candidate.score >= min_score
