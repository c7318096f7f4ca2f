"""Selects the example sentence of a word."""

from collections.abc import Collection, Iterable, Sequence

from content_builder.corpus import Occurrence
from content_builder.glosses import contains_gloss
from content_builder.records import Sentence

_IDEAL_SENTENCE_LENGTH = 16


def select_example(
    occurrences: Iterable[Occurrence], linked_examples: Collection[Sentence], glosses: Sequence[str]
) -> Sentence | None:
    """Return the best sentence, or None without an occurrence.

    A translation that contains one of `glosses` is evidence that the sentence uses a published
    sense, so it ranks first. Next come `linked_examples`, which a dictionary wrote for the word.
    """

    def rank_occurrence(occurrence: Occurrence) -> tuple[bool, bool, int, int]:
        sentence = occurrence.sentence
        return (
            not contains_gloss(sentence.chinese, glosses),
            sentence not in linked_examples,
            occurrence.source_index,
            abs(len(sentence.japanese) - _IDEAL_SENTENCE_LENGTH),
        )

    best_occurrence = min(occurrences, key=rank_occurrence, default=None)
    return best_occurrence.sentence if best_occurrence else None
