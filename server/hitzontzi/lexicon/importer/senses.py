"""Groups the translations of a headword by part of speech and meaning."""

from dataclasses import dataclass

from hitzontzi.lexicon.content import Domain
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import RankedTranslation
from hitzontzi.lexicon.importer.records import Concept, Lexeme
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph
from hitzontzi.lexicon.languages import Language
from hitzontzi.lexicon.normalization import create_key

MAX_SENSE_COUNT = 6
MAX_TRANSLATIONS_PER_SENSE = 4


@dataclass
class TranslationGroup:
    """The translations of one sense."""

    headword: Lexeme
    translations: list[Lexeme]
    # Lexemes of a third language that identify the meaning: `bank` or `bench` for `banco`.
    meanings: list[Lexeme]
    domain: Domain | None = None
    core_concept: Concept | None = None


def group_translations(
    ranked: list[RankedTranslation], lexicon: MergedLexicon
) -> list[TranslationGroup]:
    """Start with the core vocabulary's senses, then assign each other translation to a sense."""
    groups = create_core_groups(ranked, lexicon)
    listed_keys = {create_key(lexeme.term) for group in groups for lexeme in group.translations}
    for headword, translation, evidence in ranked:
        if create_key(translation.term) in listed_keys:
            continue
        listed_keys.add(create_key(translation.term))
        meanings = find_meanings(headword, translation, lexicon.graph)
        new_group = TranslationGroup(headword, [translation], meanings, evidence.domain)
        match = next((group for group in groups if is_same_sense(group, new_group, lexicon)), None)
        if match is None:
            groups.append(new_group)
        elif len(match.translations) < MAX_TRANSLATIONS_PER_SENSE:
            match.translations.append(translation)
    return groups[:MAX_SENSE_COUNT]


def create_core_groups(
    ranked: list[RankedTranslation], lexicon: MergedLexicon
) -> list[TranslationGroup]:
    """Return a group for each core concept in which the headword is the everyday term."""
    source_language, target_language = ranked[0].headword.language, ranked[0].translation.language
    groups: dict[frozenset[str], TranslationGroup] = {}
    for concept in lexicon.concepts.get_core_concepts({item.headword for item in ranked}):
        translations = concept.members[target_language]
        group = TranslationGroup(
            concept.members[source_language][0],
            list(translations),
            concept.members[get_third_language(source_language, target_language)],
            core_concept=concept,
        )
        groups.setdefault(frozenset(lexeme.term for lexeme in translations), group)
    return list(groups.values())


def get_third_language(*languages: Language) -> Language:
    return "es" if "en" in languages else "en"


def find_meanings(headword: Lexeme, translation: Lexeme, graph: TranslationGraph) -> list[Lexeme]:
    """Return the best translation that both lexemes have in a third language, if there is one."""
    language = get_third_language(headword.language, translation.language)
    headword_edges = graph.get_translations(headword, language)
    weights = {
        meaning: evidence.weight * headword_edges[meaning].weight
        for meaning, evidence in graph.get_translations(translation, language).items()
        if meaning in headword_edges
    }
    return sorted(weights, key=lambda meaning: -weights[meaning])[:1]


def is_same_sense(
    first: TranslationGroup, second: TranslationGroup, lexicon: MergedLexicon
) -> bool:
    if first.headword != second.headword:
        return False
    if first.meanings and second.meanings:
        return second.meanings[0] in first.meanings
    if lexicon.concepts.get_shared_concepts(first.translations[0], second.translations[0]):
        return True
    return not first.meanings and not second.meanings and first.domain == second.domain
