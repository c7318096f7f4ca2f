"""The build pipeline: download, parse, join, select, write."""

import logging
from pathlib import Path

from content_builder.books import build_books
from content_builder.corpus import Corpus
from content_builder.dictionaries import DefinitionIndex
from content_builder.download import download_sources
from content_builder.exclusions import EXCLUSIONS_DIRECTORY, load_exclusions
from content_builder.jmdict import load_entries
from content_builder.lexicon import Lexicon
from content_builder.output import write_content
from content_builder.papers import build_papers
from content_builder.sources import JLPT_LEVELS, Sources, load_sources
from content_builder.vocabulary import Vocabulary

logger = logging.getLogger(__name__)


def build_content(manifest_path: Path, cache_directory: Path, output_directory: Path) -> None:
    logger.info("Verifying the sources in %s", cache_directory)
    download_sources(manifest_path, cache_directory)
    logger.info("Parsing the sources")
    sources = load_sources(cache_directory)
    logger.info("Selecting meanings and examples")
    vocabulary = create_vocabulary(sources)
    books = build_books(sources, vocabulary)
    papers = [
        paper
        for level in JLPT_LEVELS
        for paper in build_papers(level, books[f"jlpt-{level.lower()}"], vocabulary.lexicon)
    ]
    write_content(output_directory, books, papers)
    for book_id, words in books.items():
        example_count = sum(word.example_ja is not None for word in words)
        logger.info("%-22s %5d words, %5d with an example", book_id, len(words), example_count)
    logger.info("Wrote %d books and %d papers to %s", len(books), len(papers), output_directory)


def create_vocabulary(sources: Sources) -> Vocabulary:
    exclusions = load_exclusions(EXCLUSIONS_DIRECTORY)
    entries = (entry for entry in load_entries() if entry.id not in exclusions.jmdict_ids)
    jlpt_ids = (word.jmdict_id for words in sources.jlpt_words.values() for word in words)
    lexicon = Lexicon(entries, preferred_ids=filter(None, jlpt_ids))
    corpus = Corpus(sources.sentences, lexicon)
    return Vocabulary(lexicon, DefinitionIndex(sources.definitions, lexicon), corpus, exclusions)
