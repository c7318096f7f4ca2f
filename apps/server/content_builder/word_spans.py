"""Finds the dictionary words of a sentence. One word can consist of several UniDic tokens."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from content_builder.lexicon import Lexicon
from content_builder.tokenizer import Token, tokenize_sentence

_MAX_TOKENS_PER_WORD = 4


class WordSpan(NamedTuple):
    """`is_in_compound` marks a part of a longer dictionary noun: 図書 in 図書館."""

    form: str
    reading: str
    lemma: str
    is_in_compound: bool


def generate_word_spans(text: str, lexicon: Lexicon) -> Iterator[WordSpan]:
    tokens = tokenize_sentence(text)
    compound_end = 0
    for start, first_token in enumerate(tokens):
        if start > 0 and _is_grammatical(first_token, tokens[start - 1]):
            continue
        for end in range(min(start + _MAX_TOKENS_PER_WORD, len(tokens)), start, -1):
            span = tokens[start:end]
            forms = [item for item in _list_forms(span) if lexicon.has_form(item[0])]
            for form, reading in forms:
                lemma = first_token.lemma if len(span) == 1 else form
                yield WordSpan(form, reading, lemma, is_in_compound=end <= compound_end)
            if forms and all(token.is_nominal for token in span):
                compound_end = max(compound_end, end)


def _list_forms(span: Sequence[Token]) -> list[tuple[str, str]]:
    """Return the written form and the reading of each word that `span` can be."""
    *leading_tokens, last_token = span
    stem = "".join(token.surface for token in leading_tokens)
    stem_reading = "".join(token.surface_reading for token in leading_tokens)
    forms = [(stem + last_token.base, stem_reading + last_token.base_reading)]
    # A fixed expression can end in an inflected auxiliary: 思わず, 非常に.
    if leading_tokens and last_token.is_function_word and last_token.surface != last_token.base:
        forms.append((stem + last_token.surface, stem_reading + last_token.surface_reading))
    return forms


def _is_grammatical(token: Token, previous_token: Token) -> bool:
    """Return whether `token` is a particle or an auxiliary, such as いる in ている."""
    follows_te_form = previous_token.lemma in {"て", "だ"}
    return token.is_function_word or (token.can_be_auxiliary and follows_te_form)
