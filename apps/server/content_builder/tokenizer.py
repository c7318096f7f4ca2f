"""Tokenisation and pitch accent, from UniDic."""

from dataclasses import dataclass

from fugashi import Tagger, UnidicNode

from content_builder.lexicon import Lexeme
from content_builder.text import convert_to_hiragana, has_kanji

_TAGGER = Tagger()
_ANALYSIS_COUNT = 20
_NOMINAL_CLASSES = {"名詞", "接頭辞", "接尾辞"}
# UniDic assigns these words their formal reading in every context.
_EVERYDAY_READINGS = {"私": "わたし", "明日": "あした", "日本": "にほん"}


@dataclass(frozen=True, slots=True)
class Token:
    """A token as written (`surface`) and in dictionary form (`base`). Readings are hiragana.

    `is_plain_noun` marks a noun that is not also a する verb, an adjective or an adverb.
    """

    surface: str
    surface_reading: str
    base: str
    base_reading: str
    lemma: str
    is_nominal: bool
    is_plain_noun: bool
    is_function_word: bool
    can_be_auxiliary: bool


def tokenize_sentence(text: str) -> list[Token]:
    return [_convert_node(node) for node in _TAGGER(text)]


def is_lemma_of(lemma: str, lexeme: Lexeme) -> bool:
    """Return whether a kana token with `lemma` can be `lexeme` and not one of its homophones."""
    return lemma in lexeme.entry.spellings or not has_kanji(lemma) or not lexeme.entry.spellings


def find_pitch_accent(lexeme: Lexeme, written_form: str) -> int | None:
    """Return the index of the accented mora (0 for 平板型), or None unless UniDic has the word."""
    for nodes in _TAGGER.nbestToNodeList(written_form, _ANALYSIS_COUNT):
        token, feature = _convert_node(nodes[0]), nodes[0].feature
        if (
            token.surface == token.base == written_form
            and token.base_reading == convert_to_hiragana(lexeme.kana)
            and feature.pos3 != "人名"
            and (has_kanji(written_form) or is_lemma_of(token.lemma, lexeme))
        ):
            accent = feature.aType.split(",")[0]
            if accent.isdigit():
                return int(accent)
    return None


def _convert_node(node: UnidicNode) -> Token:
    feature = node.feature
    everyday_reading = _EVERYDAY_READINGS.get(node.surface)
    return Token(
        surface=node.surface,
        surface_reading=everyday_reading or convert_to_hiragana(feature.kana or ""),
        base=feature.orthBase or node.surface,
        base_reading=everyday_reading or convert_to_hiragana(feature.kanaBase or ""),
        # A lemma can have a qualifier: バス-bus, 差す-他動詞.
        lemma=(feature.lemma or node.surface).split("-")[0],
        is_nominal=feature.pos1 in _NOMINAL_CLASSES,
        is_plain_noun=feature.pos2 == "普通名詞" and feature.pos3 == "一般",
        is_function_word=feature.pos1 in {"助詞", "助動詞"},
        can_be_auxiliary=feature.pos2 == "非自立可能",
    )
