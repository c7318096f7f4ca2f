from content_builder.corpus import Corpus
from content_builder.dictionaries import DefinitionIndex
from content_builder.exclusions import Exclusions
from content_builder.jmdict import UNRANKED_BAND, Entry
from content_builder.lexicon import Lexicon
from content_builder.records import Definition, Word
from content_builder.vocabulary import Vocabulary

NOUN_TAG = "noun (common) (futsuumeishi)"
GODAN_TAG = "Godan verb with 'ku' ending"
ICHIDAN_TAG = "Ichidan verb"
SURU_NOUN_TAG = "noun or participle which takes the aux. verb suru"


def build_entry(entry_id, spellings, readings, **overrides):
    """`spellings` and `readings` are space-separated."""
    defaults = {
        "tags": (NOUN_TAG,),
        "other_tags": (),
        "is_usually_kana": not spellings,
        "is_common": True,
        "ranked_readings": tuple(readings.split()),
        "frequency_band": UNRANKED_BAND,
        "english_glosses": (),
    }
    return Entry(
        entry_id, tuple(spellings.split()), tuple(readings.split()), **defaults | overrides
    )


def build_definition(headword, reading, *glosses, **overrides):
    weights = {gloss: 1 / index for index, gloss in enumerate(glosses, 1)}
    return Definition(headword, reading, weights, **overrides)


def build_word(kanji, kana, meaning_zh, **overrides):
    defaults = {"id": kanji or kana, "pos": "名词"}
    return Word(kanji=kanji, kana=kana, meaning_zh=meaning_zh, **defaults | overrides)


def build_vocabulary(entries, definitions, sentences=(), **exclusions):
    lexicon = Lexicon(entries, [])
    corpus = Corpus([sentences], lexicon)
    definition_index = DefinitionIndex({"wiktionary": definitions}, lexicon)
    return Vocabulary(lexicon, definition_index, corpus, Exclusions(**exclusions))


def write_file(path, text):
    path.write_text(text, encoding="utf-8")
    return path
