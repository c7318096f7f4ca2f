"""One parser per source. `load_sources` runs them all on the download cache."""

from dataclasses import dataclass
from pathlib import Path

from content_builder.meanings import DictionaryName
from content_builder.records import Definition, ListedWord, Sentence
from content_builder.sources import (
    genki,
    jec,
    jlpt,
    kaoyan,
    krdict,
    learnjapan,
    minna,
    syllabus,
    tatoeba,
    tufs,
    wiktionary,
)

JLPT_LEVELS = ("N5", "N4", "N3", "N2", "N1")


@dataclass(frozen=True)
class Sources:
    """The parsed sources. `sentences` has one list per source, best source first."""

    jlpt_words: dict[str, list[ListedWord]]
    biaori_words: list[ListedWord]
    minna_words: list[ListedWord]
    genki_words: list[ListedWord]
    kaoyan_words: list[ListedWord]
    college_words: list[ListedWord]
    grammar_notes: list[learnjapan.GrammarNote]
    definitions: dict[DictionaryName, list[Definition]]
    sentences: list[list[Sentence]]


def load_sources(cache_directory: Path) -> Sources:
    tufs_definitions = tufs.parse_definitions(cache_directory / "tufs/vmod_ja_zt.sql")
    wiktionary_definitions = wiktionary.parse_definitions(
        sorted(cache_directory.glob("zhwiktionary/terms-*.json.gz"))
    )
    return Sources(
        jlpt_words={
            level: jlpt.parse_words(cache_directory / f"jlpt-waller/{level.lower()}.csv")
            for level in JLPT_LEVELS
        },
        biaori_words=learnjapan.parse_words(cache_directory / "learnjapan/words.csv"),
        minna_words=minna.parse_words(cache_directory / "minna/vocab.json"),
        genki_words=genki.parse_words(cache_directory / "genki/vocab.json"),
        kaoyan_words=kaoyan.parse_words(cache_directory / "kaoyan-203/exam-203-sources.json"),
        college_words=syllabus.parse_words(cache_directory / "syllabus/official_vocab_2023.csv"),
        grammar_notes=learnjapan.parse_grammar_notes(cache_directory / "learnjapan/grammar.csv"),
        definitions={
            "tufs": tufs_definitions,
            "wiktionary": wiktionary_definitions.primary,
            "wiktionary_fallback": wiktionary_definitions.fallback,
            "krdict": [
                definition
                for path in sorted(cache_directory.glob("krdict/*.xml"))
                for definition in krdict.parse_definitions(path)
            ],
        },
        sentences=[
            [sentence for definition in tufs_definitions for sentence in definition.examples],
            tatoeba.parse_sentences(cache_directory / "tatoeba/dev.txt")
            + tatoeba.parse_sentences(cache_directory / "tatoeba/test.txt"),
            jec.parse_sentences(cache_directory / "jec/JEC_basic_sentence_v1-2.csv"),
        ],
    )
