from content_builder.lexicon import Lexicon
from content_builder.tests.factories import build_entry
from content_builder.word_spans import generate_word_spans

LEXICON = Lexicon(
    [
        build_entry(1, "図書", "としょ"),
        build_entry(2, "図書館", "としょかん"),
        build_entry(3, "非常に", "ひじょうに"),
        build_entry(4, "集まり", "あつまり"),
    ],
    preferred_ids=[],
)


def find_spans(text):
    return {span.form: span.is_in_compound for span in generate_word_spans(text, LEXICON)}


def test_part_of_a_longer_noun_is_marked_as_in_a_compound():
    assert find_spans("図書館へ行く。") == {"図書館": False, "図書": True}


def test_fixed_expression_with_an_inflected_auxiliary_is_found():
    assert find_spans("非常に寒い。") == {"非常に": False}


def test_verb_stem_is_not_the_noun_with_the_same_spelling():
    assert find_spans("人が集まります。") == {}
