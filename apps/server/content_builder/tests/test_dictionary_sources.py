import gzip
import json

import pytest

from content_builder.records import Definition, Sentence
from content_builder.sources import krdict, tufs, wiktionary
from content_builder.tests.factories import write_file

TUFS_DUMP = """\
COPY t_word (id, basic) FROM stdin;
1\t鳥（動物）
2\t九
\\.
COPY t_usage (usage_id, word_id, explanation, selected) FROM stdin;
10\t1\t鳥\\r\\n\\n【よみ】\\n とり\\n【意味】\\n bird\t1
11\t1\t雞\\n【よみ】\\n とり\t0
12\t2\t九\\n【よみ】\\n きゅう／く\t1
\\.
COPY t_instance (id, targetlanguage, trans) FROM stdin;
20\t鳥が\u3000鳴いて\u3000います。\t鳥正叫著。
\\.
COPY t_usage_inst_rel (usage_id, inst_id) FROM stdin;
10\t20
\\.
"""


def parse_wiktionary_file(tmp_path, *row):
    path = tmp_path / "terms.json.gz"
    path.write_bytes(gzip.compress(json.dumps([[*row, [], 0]]).encode()))
    return wiktionary.parse_definitions([path])


def parse_wiktionary_row(tmp_path, *row):
    definitions = parse_wiktionary_file(tmp_path, *row).primary
    return [(definition.headword, *definition.gloss_weights) for definition in definitions]


def parse_krdict_entry(tmp_path, japanese, chinese, lexical_unit="단어"):
    document = f"""<LexicalResource><LexicalEntry>
        <feat att="lexicalUnit" val="{lexical_unit}"/>
        <feat att="vocabularyLevel" val="중급"/>
        <feat att="semanticCategory" val="동식물 > 동물류"/>
        <Sense>
          <feat att="definition" val="&"/>
          <Equivalent>
            <feat att="language" val="일본어"/><feat att="lemma" val="{japanese}"/>
          </Equivalent>
          <Equivalent>
            <feat att="language" val="중국어"/><feat att="lemma" val="{chinese}"/>
          </Equivalent>
        </Sense>
    </LexicalEntry></LexicalResource>"""
    return list(krdict.parse_definitions(write_file(tmp_path / "entries.xml", document)))


def test_tufs_links_a_word_with_its_gloss_and_example(tmp_path):
    definitions = tufs.parse_definitions(write_file(tmp_path / "dump.sql", TUFS_DUMP))

    assert definitions[0] == Definition(
        "鳥", "とり", {"鸟": 1}, (Sentence("鳥が鳴いています。", "鸟正叫着。"),)
    )


def test_tufs_yields_each_reading_of_the_selected_usages(tmp_path):
    definitions = tufs.parse_definitions(write_file(tmp_path / "dump.sql", TUFS_DUMP))

    assert [definition.reading for definition in definitions] == ["とり", "きゅう", "く"]


@pytest.mark.parametrize("tags", [["character"], ["名词", "archaic"], ["动词", "yodan"]])
def test_wiktionary_skips_nonstandard_rows(tmp_path, tags):
    assert parse_wiktionary_file(tmp_path, "鳥", "とり", tags, ["鳥"]) == ([], [])


@pytest.mark.parametrize(("reading", "tags"), [("とり", []), ("", ["名词"])])
def test_wiktionary_row_without_tags_or_a_reading_is_a_fallback(tmp_path, reading, tags):
    definitions = parse_wiktionary_file(tmp_path, "鳥", reading, tags, ["鳥"])

    assert definitions == ([], [Definition("鳥", reading, {"鸟": 1})])


@pytest.mark.parametrize("sense", ["鳥【とり】\n名·他サ 鳥", "鳥【とり】\n名\n== 日语 ==\n鳥"])
def test_wiktionary_reads_an_untagged_row_from_its_text(tmp_path, sense):
    definitions = parse_wiktionary_file(tmp_path, "鳥", "", [], [sense])

    assert definitions.fallback == [Definition("鳥", "とり", {"鸟": 1})]


def test_wiktionary_removes_a_leading_usage_note(tmp_path):
    assert parse_wiktionary_row(tmp_path, "でも", "", ["助词"], ["[表示转折]但是"]) == [
        ("でも", "但是")
    ]


@pytest.mark.parametrize("sense", ["euphhumor\n小偷", "arch\n雞", "日本姓氏", "妓女"])
def test_wiktionary_skips_unsuitable_senses(tmp_path, sense):
    assert parse_wiktionary_row(tmp_path, "鳥", "とり", ["名词"], [sense, "鳥"]) == [("鳥", "鸟")]


@pytest.mark.parametrize("sense", ["archit\n柱子", "柱【はしら】\n柱子", "支撐物：\n柱子"])
def test_wiktionary_reads_the_gloss_below_a_heading(tmp_path, sense):
    assert parse_wiktionary_row(tmp_path, "柱", "はしら", ["名词"], [sense]) == [("柱", "柱子")]


def test_wiktionary_assigns_a_sense_of_a_kana_headword_to_its_spellings(tmp_path):
    rows = parse_wiktionary_row(tmp_path, "なく", "", ["动词"], ["鳴く，啼く： 叫"])

    assert rows == [("鳴く", "叫"), ("啼く", "叫")]


def test_krdict_weights_equivalents_by_level_and_position(tmp_path):
    assert parse_krdict_entry(tmp_path, "とり【鳥】。バード", "鸟") == [
        Definition("鳥", "とり", {"鸟": 1}, topic="동식물 > 동물류"),
        Definition("バード", "バード", {"鸟": 0.5}),
    ]


def test_krdict_writes_a_repeated_kanji_with_the_iteration_mark(tmp_path):
    assert parse_krdict_entry(tmp_path, "やまやま【山山】", "群山")[0].headword == "山々"


def test_krdict_skips_a_sense_without_a_chinese_equivalent(tmp_path):
    assert parse_krdict_entry(tmp_path, "とり【鳥】", "(无对应词汇)") == []


def test_krdict_skips_idioms(tmp_path):
    assert parse_krdict_entry(tmp_path, "とり【鳥】", "鸟", lexical_unit="관용구") == []
