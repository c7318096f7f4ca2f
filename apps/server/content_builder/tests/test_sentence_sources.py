from content_builder.records import Sentence
from content_builder.sources import jec, tatoeba
from content_builder.tests.factories import write_file


def test_tatoeba_converts_script_and_punctuation(tmp_path):
    path = write_file(tmp_path / "dev.txt", "jpn\tcmn_Hant\t鳥は好き?\t那, 妳喜歡鳥嗎?\n")

    assert tatoeba.parse_sentences(path) == [Sentence("鳥は好き？", "那，你喜欢鸟吗？")]


def test_tatoeba_skips_translations_that_are_not_mandarin(tmp_path):
    path = write_file(tmp_path / "dev.txt", "jpn\tyue_Hant\t鳥です。\t係雀仔。\n")

    assert tatoeba.parse_sentences(path) == []


def test_jec_adds_the_final_full_stop(tmp_path):
    path = write_file(tmp_path / "jec.csv", '#1\t鳥が飛ぶ\t"Birds fly.\t鸟在飞。 \n')

    assert jec.parse_sentences(path) == [Sentence("鳥が飛ぶ。", "鸟在飞。")]


def test_jec_skips_sentences_with_placeholders(tmp_path):
    path = write_file(tmp_path / "jec.csv", "#1\tXが飛ぶ\tX flies.\tX在飞。\n")

    assert jec.parse_sentences(path) == []


def test_jec_skips_sentences_with_an_unspecified_subject(tmp_path):
    path = write_file(tmp_path / "jec.csv", "#1\tそれが飛ぶ\tIt flies.\t那个在飞。\n")

    assert jec.parse_sentences(path) == []
