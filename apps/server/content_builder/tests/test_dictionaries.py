import pytest

from content_builder.dictionaries import DefinitionIndex
from content_builder.lexicon import Lexicon
from content_builder.tests.factories import build_definition, build_entry

LEXICON = Lexicon(
    [
        build_entry(1, "宿 屋戸", "やど"),
        build_entry(2, "札", "さつ"),
        build_entry(3, "札", "ふだ"),
    ],
    preferred_ids=[],
)
PRIMARY_DEFINITION = build_definition("宿", "やど", "住处")
FALLBACK_DEFINITION = build_definition("宿", "やど", "旅馆")


def select_glosses(word=("宿", "やど"), excluded=(), **definition_by_dictionary):
    definitions = {name: [definition] for name, definition in definition_by_dictionary.items()}
    return DefinitionIndex(definitions, LEXICON).select_glosses(
        LEXICON.find_lexeme(*word), excluded
    )


def test_fallback_is_ignored_if_a_primary_dictionary_has_a_gloss():
    glosses = select_glosses(krdict=PRIMARY_DEFINITION, wiktionary_fallback=FALLBACK_DEFINITION)

    assert glosses == ["住处"]


@pytest.mark.parametrize("excluded", [{"住处"}, {"krdict"}])
def test_fallback_replaces_an_excluded_gloss_or_dictionary(excluded):
    glosses = select_glosses(
        excluded=excluded, krdict=PRIMARY_DEFINITION, wiktionary_fallback=FALLBACK_DEFINITION
    )

    assert glosses == ["旅馆"]


def test_definition_of_another_spelling_applies_to_a_word_without_its_own():
    assert select_glosses(("屋戸", "やど"), krdict=PRIMARY_DEFINITION) == ["住处"]


def test_definition_without_a_reading_applies_to_the_only_word_with_its_spelling():
    assert select_glosses(wiktionary_fallback=build_definition("宿", "", "旅馆")) == ["旅馆"]


def test_definition_without_a_reading_is_ignored_if_two_words_have_its_spelling():
    definition = build_definition("札", "", "牌子")

    assert select_glosses(("札", "さつ"), wiktionary_fallback=definition) == []


@pytest.mark.parametrize(
    ("dictionary_name", "expected"), [("tufs", ["旅馆"]), ("wiktionary", ["旅馆"]), ("krdict", [])]
)
def test_kana_definition_of_a_kanji_word_is_ignored_only_in_krdict(dictionary_name, expected):
    assert select_glosses(**{dictionary_name: build_definition("やど", "やど", "旅馆")}) == expected


def test_kana_definition_in_wiktionary_is_only_a_fallback_for_a_kanji_word():
    definition = build_definition("やど", "やど", "旅馆")

    assert select_glosses(wiktionary=definition, krdict=PRIMARY_DEFINITION) == ["住处"]
