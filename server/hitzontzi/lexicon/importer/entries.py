"""Builds the rows of the `Entry` table."""

from collections.abc import Iterator

from hitzontzi.lexicon.content import (
    DictionaryContent,
    Sense,
    SynonymContent,
    sort_sources,
)
from hitzontzi.lexicon.importer.examples import ExampleIndex
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import rank_translations
from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.importer.senses import TranslationGroup, group_translations
from hitzontzi.lexicon.importer.storage import Row
from hitzontzi.lexicon.importer.synonym_groups import create_synonym_content, rank_synonyms
from hitzontzi.lexicon.importer.synonyms import find_synonyms
from hitzontzi.lexicon.languages import LANGUAGES_BY_DIRECTION, SYNONYM_DIRECTION, LexiconDirection
from hitzontzi.lexicon.normalization import remove_diacritics


def create_dictionary_rows(lexicon: MergedLexicon, examples: ExampleIndex) -> Iterator[Row]:
    for direction, (source_language, target_language) in LANGUAGES_BY_DIRECTION.items():
        for key, lexemes in lexicon.lemmas.get_lexemes_by_key(source_language).items():
            if ranked := rank_translations(lexemes, target_language, lexicon):
                groups = group_translations(ranked, lexicon)
                examples.add_examples(groups)
                content = create_dictionary_content(groups, lexicon)
                yield create_row(direction, key, groups[0].headword, content, lexicon)


def create_synonym_rows(lexicon: MergedLexicon) -> Iterator[Row]:
    synonyms_by_headword = find_synonyms(lexicon)
    for key, lexemes in lexicon.lemmas.get_lexemes_by_key("eu").items():
        if synonyms := [
            item for lexeme in lexemes for item in synonyms_by_headword.get(lexeme, ())
        ]:
            ranked = rank_synonyms(synonyms, lexicon)
            content = create_synonym_content(ranked, lexicon)
            yield create_row(SYNONYM_DIRECTION, key, ranked[0].headword, content, lexicon)


def create_dictionary_content(
    groups: list[TranslationGroup], lexicon: MergedLexicon
) -> DictionaryContent:
    sources = {example.source for group in groups for example in group.examples}
    for group in groups:
        for translation in group.translations:
            sources.update(lexicon.graph.get_evidence(group.headword, translation).sources)
    return DictionaryContent(senses=list(map(create_sense, groups)), sources=sort_sources(sources))


def create_sense(group: TranslationGroup) -> Sense:
    headword, translation = group.headword, group.translations[0]
    basque = headword if headword.language == "eu" else translation
    return Sense(
        pos=basque.inflection_pos,
        translations=[lexeme.term for lexeme in group.translations],
        examples=[example.texts[headword.language] for example in group.examples],
        example_translations=[example.texts[translation.language] for example in group.examples],
        domain=group.domain,
    )


def create_row(
    direction: LexiconDirection,
    key: str,
    headword: Lexeme,
    content: DictionaryContent | SynonymContent,
    lexicon: MergedLexicon,
) -> Row:
    lexemes = lexicon.lemmas.get_lexemes_by_key(headword.language)[key]
    return {
        "direction": direction,
        "key": key,
        "unaccented_key": remove_diacritics(key),
        "headword": headword.term,
        "frequency": round(sum(map(lexicon.lemmas.get_frequency, lexemes)), 3),
        "parts_of_speech": sorted({lexeme.inflection_pos for lexeme in lexemes}),
        "content": content,
    }
