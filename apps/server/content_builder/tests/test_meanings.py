from content_builder.meanings import rank_candidates, select_candidates
from content_builder.tests.factories import build_definition


def select_glosses(headword="道", excluded=(), **glosses_by_dictionary):
    definitions = {
        dictionary_name: [build_definition(headword, "", *glosses)]
        for dictionary_name, glosses in glosses_by_dictionary.items()
    }
    candidates = select_candidates(rank_candidates(headword, definitions), excluded)
    return [candidate.gloss for candidate in candidates]


def test_shared_gloss_displaces_glosses_of_one_dictionary():
    assert select_glosses(wiktionary=["道理", "道路"], krdict=["街头", "道路"]) == ["道路"]


def test_first_gloss_of_each_dictionary_is_selected_without_agreement():
    assert select_glosses(wiktionary=["道路", "道理"], krdict=["马路", "街头"]) == ["道路", "马路"]


def test_first_tufs_gloss_accompanies_a_shared_gloss():
    assert select_glosses(tufs=["马路"], wiktionary=["道路"], krdict=["道路"]) == ["道路", "马路"]


def test_at_most_three_glosses_are_selected():
    glosses = ["道路", "马路", "路途", "方法"]

    assert select_glosses(wiktionary=glosses, krdict=glosses) == ["道路", "马路", "路途"]


def test_shared_gloss_is_published_without_a_note():
    assert select_glosses(wiktionary=["（乡间）道路"], krdict=["道路"]) == ["道路"]


def test_chinese_cognate_ranks_first():
    assert select_glosses("発展", wiktionary=["进步", "发展"]) == ["发展", "进步"]


def test_definition_ranks_below_an_equivalent():
    assert select_glosses(wiktionary=["供人行走的地方"], krdict=["道路"]) == ["道路"]


def test_exclusion_does_not_append_a_weaker_gloss():
    glosses = select_glosses(wiktionary=["道路", "道理"], krdict=["街头"], excluded={"街头"})

    assert glosses == ["道路"]


def test_weaker_gloss_is_selected_when_every_stronger_one_is_excluded():
    assert select_glosses(wiktionary=["道理", "道路"], excluded={"道理"}) == ["道路"]


def test_no_gloss_is_selected_when_all_are_excluded():
    assert select_glosses(wiktionary=["道理"], excluded={"道理"}) == []
