"""Groups the translations of a headword by part of speech and meaning."""

from dataclasses import dataclass

from hitzontzi.lexicon.content import Domain
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import MAIN_TRANSLATION_COUNT, RankedTranslation
from hitzontzi.lexicon.importer.records import Concept, Lexeme
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph
from hitzontzi.lexicon.importer.variants import are_variants
from hitzontzi.lexicon.languages import Language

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
    for headword, translation, evidence in ranked:
        listed = (lexeme for group in groups for lexeme in group.translations)
        if any(are_variants(translation, lexeme) for lexeme in listed):
            continue
        meanings = find_meanings(headword, translation, lexicon.graph)
        new_group = TranslationGroup(headword, [translation], meanings, evidence.domain)
        match = next((group for group in groups if is_same_sense(group, new_group, lexicon)), None)
        if match is None:
            groups.append(new_group)
        elif can_extend_group(match, groups):
            match.translations.append(translation)
    parts_of_speech = [group.headword.pos for group in groups]
    return sorted(
        groups[:MAX_SENSE_COUNT], key=lambda group: parts_of_speech.index(group.headword.pos)
    )


def can_extend_group(group: TranslationGroup, groups: list[TranslationGroup]) -> bool:
    """Refuse a synonym that would move a better translation out of the main translations."""
    if len(group.translations) >= MAX_TRANSLATIONS_PER_SENSE:
        return False
    counts = [len(item.translations) for item in groups]
    insertion_index = sum(counts[: groups.index(group) + 1])
    return not insertion_index < MAIN_TRANSLATION_COUNT <= sum(counts)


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
    language = get_third_language(headword.language, translation.language)
    return graph.find_shared_translations(headword, translation, language)


def is_same_sense(
    group: TranslationGroup, new_group: TranslationGroup, lexicon: MergedLexicon
) -> bool:
    if group.headword != new_group.headword or group.domain != new_group.domain:
        return False
    new_translation = new_group.translations[0]
    if all(
        lexicon.concepts.are_distinguished(new_translation, item) for item in group.translations
    ):
        return False
    if group.meanings and new_group.meanings:
        return group.meanings[0] in new_group.meanings or new_group.meanings[0] in group.meanings
    if not group.meanings and not new_group.meanings:
        return True
    return bool(lexicon.concepts.get_shared_concepts(group.translations[0], new_translation))
