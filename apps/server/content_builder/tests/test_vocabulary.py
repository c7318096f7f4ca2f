import pytest

from content_builder.corpus import is_usable_example
from content_builder.exclusions import EXCLUSIONS_DIRECTORY, load_exclusions
from content_builder.records import Sentence, Word
from content_builder.tests.factories import (
    ICHIDAN_TAG,
    build_definition,
    build_entry,
    build_vocabulary,
)

ENTRIES = [
    build_entry(1, "橋", "はし"),
    build_entry(2, "箸", "はし", other_tags=("counter",)),
    build_entry(3, "見る", "みる", tags=(ICHIDAN_TAG,)),
    build_entry(4, "図書", "としょ"),
    build_entry(5, "図書館", "としょかん"),
    build_entry(6, "林檎", "りんご", is_usually_kana=True),
    build_entry(7, "橋", "きょう"),
]
DEFINITIONS = [
    build_definition("橋", "はし", "桥"),
    build_definition("箸", "はし", "筷子"),
    build_definition("見る", "みる", "看"),
    build_definition("図書", "としょ", "图书"),
    build_definition("図書館", "としょかん", "图书馆"),
    build_definition("林檎", "りんご", "苹果"),
    build_definition("橋", "きょう", "脑桥"),
]
BRIDGE_SENTENCE = Sentence("古い橋を渡りました。", "过了一座老桥。")
LIBRARY_SENTENCE = Sentence("図書館へ行く。", "去图书馆。")


def build_word(headword, reading, sentences=(), definitions=DEFINITIONS, **exclusions):
    vocabulary = build_vocabulary(ENTRIES, definitions, sentences, **exclusions)
    return vocabulary.build_word(vocabulary.lexicon.find_lexeme(headword, reading))


def test_word_joins_meaning_example_part_of_speech_and_accent():
    assert build_word("橋", "はし", [BRIDGE_SENTENCE]) == Word(
        id="289056681748",
        kanji="橋",
        kana="はし",
        meaning_zh="桥",
        pos="名词",
        example_ja="古い橋を渡りました。",
        example_zh="过了一座老桥。",
        pitch_accent=2,
    )


def test_word_id_does_not_depend_on_the_meaning():
    word = build_word("橋", "はし", definitions=[build_definition("橋", "はし", "桥梁")])

    assert word.id == "289056681748"


def test_homophone_has_its_own_pitch_accent():
    assert build_word("箸", "はし").pitch_accent == 1


def test_compound_that_unidic_splits_has_no_pitch_accent():
    assert build_word("図書館", "としょかん").pitch_accent is None


def test_word_without_a_meaning_is_omitted():
    assert build_word("橋", "はし", definitions=[]) is None


def test_word_listed_in_kana_has_its_kanji_if_the_corpus_has_neither_form():
    assert build_word("としょ", "としょ").kanji == "図書"


def test_word_that_is_usually_kana_has_no_kanji():
    assert build_word("林檎", "りんご").kanji is None


def test_word_that_is_usually_kana_keeps_the_kanji_that_the_corpus_prefers():
    assert (
        build_word("林檎", "りんご", [Sentence("林檎を買いました。", "买了苹果。")]).kanji == "林檎"
    )


def test_example_matches_an_inflected_form():
    word = build_word("見る", "みる", [Sentence("海を見ました。", "看了海。")])

    assert word.example_ja == "海を見ました。"


@pytest.mark.parametrize(
    ("headword", "reading", "sentence"),
    [
        pytest.param("橋", "きょう", BRIDGE_SENTENCE, id="other reading"),
        pytest.param("図書", "としょ", Sentence("図書館へ行く。", "去阅览室。"), id="compound"),
        pytest.param("見る", "みる", Sentence("一度食べて見る。", "吃吃看。"), id="auxiliary"),
    ],
)
def test_example_does_not_match_another_use_of_the_spelling(headword, reading, sentence):
    assert build_word(headword, reading, [sentence]).example_ja is None


def test_compound_is_an_example_if_its_translation_has_the_gloss():
    assert build_word("図書", "としょ", [LIBRARY_SENTENCE]).example_ja == "図書館へ行く。"


def test_example_with_the_separate_word_is_preferred_to_a_compound():
    sentences = [LIBRARY_SENTENCE, Sentence("図書を買う。", "买书。")]

    assert build_word("図書", "としょ", sentences).example_ja == "図書を買う。"


def test_meaning_includes_the_dictionary_gloss_that_the_example_uses():
    definitions = [build_definition("見る", "みる", "观看", "照顾")]

    word = build_word("見る", "みる", [Sentence("子供を見ます。", "照顾孩子。")], definitions)

    assert word.meaning_zh == "观看；照顾"


def test_example_whose_translation_has_the_gloss_is_preferred():
    idiom = Sentence("そんな危ない橋は渡りたくない。", "我不想冒那样的险。")

    assert build_word("橋", "はし", [idiom, BRIDGE_SENTENCE]).example_zh == "过了一座老桥。"


@pytest.mark.parametrize(
    "sentence",
    [
        pytest.param(Sentence("橋ですね。", "是桥。"), id="5 characters"),
        pytest.param(Sentence("橋" * 45 + "。", "桥。"), id="46 characters"),
        pytest.param(Sentence("橋を渡ります。", "橋をわたります。"), id="kana translation"),
        pytest.param(Sentence("橋を渡ります。", "過橋。"), id="traditional script"),
        pytest.param(Sentence("橋を渡ります。", "他(她)过桥。"), id="translator's note"),
        pytest.param(Sentence("バスで渡ります。", "坐公车过去。"), id="regional usage"),
        pytest.param(Sentence("トムが渡ります。", "Tom过桥。"), id="untranslated name"),
        pytest.param(Sentence("橋を渡ります。", "我 过桥。"), id="stray space"),
    ],
)
def test_unsuitable_sentence_is_not_an_example(sentence):
    assert not is_usable_example(sentence)


@pytest.mark.parametrize(
    "exclusions",
    [
        {"example_digests": {("橋", "はし"): {BRIDGE_SENTENCE.digest}}},
        {"example_digests": {("橋", "はし"): {"*"}}},
        {"sentence_digests": {BRIDGE_SENTENCE.digest}},
    ],
)
def test_excluded_example_is_omitted(exclusions):
    assert build_word("橋", "はし", [BRIDGE_SENTENCE], **exclusions).example_ja is None


def test_wildcard_gloss_exclusion_omits_the_word():
    assert build_word("橋", "はし", glosses={("橋", "はし"): {"*"}}) is None


def test_excluded_pitch_accent_is_omitted():
    assert build_word("橋", "はし", pitch_accents={("橋", "はし"): {"2"}}).pitch_accent is None


def test_excluded_part_of_speech_is_replaced_by_that_of_a_later_sense():
    word = build_word("箸", "はし", parts_of_speech={("箸", "はし"): {"名词"}})

    assert word.pos == "量词"


def test_exclusion_files_are_indexed_by_word_key():
    assert load_exclusions(EXCLUSIONS_DIRECTORY).glosses["野菜", "やさい"] == {"蔬菜店"}
