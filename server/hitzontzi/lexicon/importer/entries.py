"""Builds the rows of the `Entry` table."""

from collections import defaultdict
from collections.abc import Iterable, Iterator

from hitzontzi.lexicon.content import (
    DictionaryContent,
    PartOfSpeech,
    Sense,
    Source,
    SynonymContent,
    sort_sources,
)
from hitzontzi.lexicon.importer.examples import ExampleIndex
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import rank_translations
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.senses import TranslationGroup, group_translations
from hitzontzi.lexicon.importer.storage import Row
from hitzontzi.lexicon.importer.synonym_groups import create_synonym_content
from hitzontzi.lexicon.importer.synonyms import find_synonyms
from hitzontzi.lexicon.languages import LANGUAGES_BY_DIRECTION, SYNONYM_DIRECTION, LexiconDirection
from hitzontzi.lexicon.normalization import create_key, remove_diacritics


def create_dictionary_rows(lexicon: MergedLexicon, examples: ExampleIndex) -> Iterator[Row]:
    for direction, (source_language, target_language) in LANGUAGES_BY_DIRECTION.items():
        for headwords in group_by_key(
            lexicon.graph.get_headwords(source_language, target_language)
        ):
            ranked = rank_translations(headwords, target_language, lexicon)
            groups = group_translations(ranked, lexicon)
            content = create_dictionary_content(groups, lexicon, examples)
            lexemes = [groups[0].headword, *(item.headword for item in ranked)]
            yield create_row(direction, lexemes, content, lexicon)


def create_synonym_rows(lexicon: MergedLexicon) -> Iterator[Row]:
    synonyms_by_headword = find_synonyms(lexicon)
    for headwords in group_by_key(synonyms_by_headword):
        synonyms = [synonym for headword in headwords for synonym in synonyms_by_headword[headword]]
        headwords.sort(key=lexicon.lemmas.get_frequency, reverse=True)
        yield create_row(
            SYNONYM_DIRECTION, headwords, create_synonym_content(synonyms, lexicon), lexicon
        )


def group_by_key(lexemes: Iterable[Lexeme]) -> list[list[Lexeme]]:
    """Group the lexemes that differ only in part of speech or case, in the order of the keys."""
    lexemes_by_key: dict[str, list[Lexeme]] = defaultdict(list)
    for lexeme in lexemes:
        lexemes_by_key[create_key(lexeme.term)].append(lexeme)
    return [lexemes_by_key[key] for key in sorted(lexemes_by_key)]


def create_dictionary_content(
    groups: list[TranslationGroup], lexicon: MergedLexicon, example_index: ExampleIndex
) -> DictionaryContent:
    senses: list[Sense] = []
    sources: set[Source] = set()
    for group in groups:
        source_language, target_language = group.headword.language, group.translations[0].language
        listed_texts = {text for sense in senses for text in sense.examples}
        examples = example_index.find_examples(group, listed_texts)
        senses.append(
            Sense(
                pos=get_displayed_pos(group),
                translations=[translation.term for translation in group.translations],
                examples=[example.texts[source_language] for example in examples],
                example_translations=[example.texts[target_language] for example in examples],
                domain=group.domain,
            )
        )
        edges = lexicon.graph.get_translations(group.headword, target_language)
        sources.update(*(edges[translation].sources for translation in group.translations))
        sources.update(example.source for example in examples)
    return DictionaryContent(senses=senses, sources=sort_sources(sources))


def get_displayed_pos(group: TranslationGroup) -> PartOfSpeech:
    """Most sources label names as nouns. A name has a capital in both languages."""
    is_capitalized = group.headword.term[0].isupper() and group.translations[0].term[0].isupper()
    if group.headword.pos is PartOfSpeech.NOUN and is_capitalized:
        return PartOfSpeech.PROPER_NOUN
    return group.headword.pos


def create_row(
    direction: LexiconDirection,
    lexemes: list[Lexeme],
    content: DictionaryContent | SynonymContent,
    lexicon: MergedLexicon,
) -> Row:
    """Create the row for `lexemes`, which share a key. The first one spells the headword."""
    key = create_key(lexemes[0].term)
    return {
        "direction": direction,
        "key": key,
        "unaccented_key": remove_diacritics(key),
        "headword": lexemes[0].term,
        "frequency": round(lexicon.lemmas.get_key_frequency(key, lexemes[0].language), 3),
        "parts_of_speech": list(dict.fromkeys(lexeme.pos.value for lexeme in lexemes)),
        "content": content.model_dump(mode="json"),
    }
