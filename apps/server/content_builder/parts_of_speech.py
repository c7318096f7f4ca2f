"""Maps JMdict part-of-speech tags to the terms of Chinese classrooms."""

from collections.abc import Collection, Mapping, Sequence

GODAN_VERB = "一类动词"
ICHIDAN_VERB = "二类动词"
IRREGULAR_VERB = "三类动词"
NA_ADJECTIVE = "二类形容词"
NOUN = "名词"
ADVERB = "副词"

_MAX_TERM_COUNT = 2
_MAIN_TERMS_BY_TAG_PREFIX = {
    "Godan verb": GODAN_VERB,
    "Ichidan verb - zuru": IRREGULAR_VERB,
    "Ichidan verb": ICHIDAN_VERB,
    "Kuru verb": IRREGULAR_VERB,
    "suru verb": IRREGULAR_VERB,
    "noun or participle which takes": IRREGULAR_VERB,
    "adjective (keiyoushi)": "一类形容词",
    "adjectival nouns": NA_ADJECTIVE,
    "noun (common)": NOUN,
    "pronoun": "代词",
    "numeric": "数词",
    "counter": "量词",
    "adverb": ADVERB,
    "pre-noun adjectival": "连体词",
    "conjunction": "连词",
    "interjection": "叹词",
    "particle": "助词",
}
# These apply only to an entry without a main term: JMdict tags 終わる as an auxiliary first.
_MINOR_TERMS_BY_TAG_PREFIX = {
    "nouns which may take the genitive": NOUN,
    "noun or verb acting prenominally": "连体词",
    "noun, used as a prefix": "接头词",
    "noun, used as a suffix": "接尾词",
    "prefix": "接头词",
    "suffix": "接尾词",
    "auxiliary": "助动词",
    "expressions": "惯用语",
}
_TRANSITIVITY_BY_TAG = {"intransitive verb": "自动", "transitive verb": "他动"}


def get_main_terms(tags: Sequence[str]) -> list[str]:
    return _convert_tags(tags, _MAIN_TERMS_BY_TAG_PREFIX)


def format_part_of_speech(
    tags: Sequence[str],
    *,
    is_nominal: bool = False,
    is_plain_noun: bool = False,
    excluded_terms: Collection[str] = (),
) -> str:
    """Return at most two terms, such as 名词·三类动词 or 一类动词·他动; "" if no tag has one.

    JMdict also tags nouns as adverbs (夏), する verbs (笑顔) and adjectives (大人) where classrooms
    do not. UniDic's classes `is_nominal` and `is_plain_noun` remove those terms.
    """
    main_terms, minor_terms, transitivity = (
        [term for term in _convert_tags(tags, terms_by_prefix) if term not in excluded_terms]
        for terms_by_prefix in (
            _MAIN_TERMS_BY_TAG_PREFIX,
            _MINOR_TERMS_BY_TAG_PREFIX,
            _TRANSITIVITY_BY_TAG,
        )
    )
    terms = main_terms or minor_terms
    if is_nominal and NOUN in terms:
        terms = [term for term in terms if term != ADVERB]
    if is_plain_noun and terms[:1] == [NOUN]:
        terms = [term for term in terms if term not in {IRREGULAR_VERB, NA_ADJECTIVE}]
    if terms and len(transitivity) == 1:
        terms += transitivity
    return "·".join(terms[:_MAX_TERM_COUNT])


def _convert_tags(tags: Sequence[str], terms_by_prefix: Mapping[str, str]) -> list[str]:
    terms = (
        next((term for prefix, term in terms_by_prefix.items() if tag.startswith(prefix)), None)
        for tag in tags
    )
    return list(dict.fromkeys(filter(None, terms)))
