import pytest

from content_builder.jmdict import load_entries
from content_builder.lexicon import Lexicon
from content_builder.parts_of_speech import format_part_of_speech
from content_builder.tests.factories import (
    GODAN_TAG,
    ICHIDAN_TAG,
    NOUN_TAG,
    SURU_NOUN_TAG,
    build_entry,
)

LEXICON = Lexicon(
    [
        build_entry(1, "置く", "おく", tags=(GODAN_TAG,)),
        build_entry(2, "起きる", "おきる", tags=(ICHIDAN_TAG,)),
        build_entry(3, "散歩", "さんぽ", tags=(NOUN_TAG, SURU_NOUN_TAG)),
        build_entry(4, "子供 子ども", "こども"),
        build_entry(5, "雨", "あめ"),
        build_entry(6, "飴", "あめ"),
        build_entry(7, "", "プリンター プリンタ"),
        build_entry(8, "墓地", "ぼち はかち", ranked_readings=("ぼち",)),
        build_entry(9, "牡丹", "ぼたん ボタン", is_common=False),
        build_entry(10, "", "ボタン"),
        build_entry(11, "早い 速い", "はやい"),
        build_entry(12, "足る", "たる", tags=(GODAN_TAG,)),
        build_entry(13, "足りる", "たりる", tags=(ICHIDAN_TAG,)),
    ],
    preferred_ids=[],
)


@pytest.mark.parametrize(
    ("headword", "reading", "expected_key"),
    [
        ("置きます", "おきます", ("置く", "おく")),
        ("起きます", "おきます", ("起きる", "おきる")),
        ("散歩します", "さんぽします", ("散歩", "さんぽ")),
        ("散歩", "さんぽする", ("散歩", "さんぽ")),
    ],
)
def test_inflected_form_resolves_to_the_dictionary_form(headword, reading, expected_key):
    assert LEXICON.find_lexeme(headword, reading).key == expected_key


@pytest.mark.parametrize(
    ("headword", "reading", "expected_key"),
    [
        ("子ども", "こども", ("子供", "こども")),
        ("こども", "こども", ("子供", "こども")),
        ("ﾌﾟﾘﾝﾀ", "ﾌﾟﾘﾝﾀ", ("プリンター", "ぷりんたー")),
    ],
)
def test_spelling_variants_share_a_key(headword, reading, expected_key):
    assert LEXICON.find_lexeme(headword, reading).key == expected_key


def test_spellings_with_different_kanji_have_different_keys():
    assert LEXICON.find_lexeme("速い", "はやい").key == ("速い", "はやい")


def test_spelling_with_a_wrong_reading_is_unknown():
    assert LEXICON.find_lexeme("雨", "こども") is None


def test_ambiguous_kana_headword_is_unknown():
    assert LEXICON.find_lexeme("あめ", "あめ") is None


def test_jmdict_id_selects_between_homophones():
    assert LEXICON.find_lexeme("あめ", "あめ", jmdict_id=6).key == ("飴", "あめ")


def test_jmdict_id_of_an_uncommon_homophone_is_ignored():
    assert LEXICON.find_lexeme("ボタン", "ボタン", jmdict_id=9).entry.id == 10


def test_polite_form_resolves_to_the_modern_verb():
    assert LEXICON.find_lexeme("足ります", "たります").spelling == "足りる"


def test_obscure_reading_is_standardized():
    assert LEXICON.find_lexeme("墓地", "はかち").standardize_reading().kana == "ぼち"


@pytest.mark.parametrize(
    ("tags", "is_nominal", "expected"),
    [
        ([NOUN_TAG, SURU_NOUN_TAG], True, "名词·三类动词"),
        (["auxiliary verb", GODAN_TAG, "intransitive verb"], False, "一类动词·自动"),
        ([ICHIDAN_TAG, "intransitive verb", "transitive verb"], False, "二类动词"),
        ([NOUN_TAG, "adverb (fukushi)"], True, "名词"),
        (["adverb (fukushi)", NOUN_TAG], False, "副词·名词"),
        (["suffix"], True, "接尾词"),
        (["unclassified"], True, ""),
    ],
)
def test_part_of_speech_uses_classroom_terms(tags, is_nominal, expected):
    assert format_part_of_speech(tags, is_nominal=is_nominal) == expected


def test_plain_noun_is_not_a_verb():
    assert format_part_of_speech([NOUN_TAG, SURU_NOUN_TAG], is_plain_noun=True) == "名词"


def test_plain_noun_is_not_an_adjective():
    assert format_part_of_speech([NOUN_TAG, "adjectival nouns"], is_plain_noun=True) == "名词"


def test_excluded_transitivity_is_omitted():
    tags = [GODAN_TAG, "intransitive verb"]

    assert format_part_of_speech(tags, excluded_terms={"自动"}) == "一类动词"


def test_tags_of_the_installed_jmdict_map_to_classroom_terms():
    entry = next(entry for entry in load_entries() if "食べる" in entry.spellings)

    assert format_part_of_speech(entry.tags) == "二类动词·他动"
