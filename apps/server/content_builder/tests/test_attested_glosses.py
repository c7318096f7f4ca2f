import pytest

from content_builder.attested_glosses import add_attested_gloss


def test_most_frequent_dictionary_gloss_of_the_translations_is_appended():
    translations = ["基本完成了。", "几乎每天下雨。", "几乎没有。"]

    assert add_attested_gloss(["大约"], ["基本", "几乎"], translations) == ["大约", "几乎"]


def test_attested_gloss_replaces_the_third_gloss():
    glosses = add_attested_gloss(["大约", "大致", "大略"], ["几乎"], ["几乎没有。"])

    assert glosses == ["大约", "大致", "几乎"]


def test_translation_with_a_selected_gloss_attests_no_other():
    assert add_attested_gloss(["大约"], ["左右"], ["大约十点左右。"]) == ["大约"]


def test_gloss_of_one_character_is_not_appended():
    assert add_attested_gloss(["大约"], ["有"], ["几乎没有。"]) == ["大约"]


@pytest.mark.parametrize(("other_count", "expected"), [(4, ["大约", "几乎"]), (5, ["大约"])])
def test_attested_gloss_needs_a_fifth_of_the_translations(other_count, expected):
    translations = ["几乎没有。", *["大约十点。"] * other_count]

    assert add_attested_gloss(["大约"], ["几乎"], translations) == expected
