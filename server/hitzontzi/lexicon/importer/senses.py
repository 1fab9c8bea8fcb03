"""Groups the translations of a headword by part of speech and meaning."""

from dataclasses import dataclass, field

from hitzontzi.lexicon.content import Domain
from hitzontzi.lexicon.importer.concept_index import ConceptIndex
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import MAIN_TRANSLATION_COUNT, RankedTranslation
from hitzontzi.lexicon.importer.records import Lexeme, ParallelSentence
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
    examples: list[ParallelSentence] = field(default_factory=list)


def group_translations(
    ranked: list[RankedTranslation], lexicon: MergedLexicon
) -> list[TranslationGroup]:
    """Start with the core vocabulary's senses, then assign each other translation to a sense."""
    groups = create_core_groups(ranked, lexicon)
    for item in ranked:
        listed = (lexeme for group in groups for lexeme in group.translations)
        if any(are_variants(item.translation, lexeme) for lexeme in listed):
            continue
        meanings = find_meanings(item, lexicon.graph) if len(ranked) > 1 else []
        match = next(
            (group for group in groups if has_sense(group, item, meanings, lexicon.concepts)), None
        )
        if match is None:
            domain = item.evidence.domain
            groups.append(TranslationGroup(item.headword, [item.translation], meanings[:1], domain))
        elif can_extend_group(match, groups):
            match.translations.append(item.translation)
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
            examples=list(concept.examples),
        )
        groups.setdefault(frozenset(lexeme.term for lexeme in translations), group)
    return list(groups.values())


def get_third_language(*languages: Language) -> Language:
    return "es" if "en" in languages else "en"


def find_meanings(item: RankedTranslation, graph: TranslationGraph) -> list[Lexeme]:
    language = get_third_language(item.headword.language, item.translation.language)
    basque = item.headword if item.headword.language == "eu" else item.translation
    # An inferred edge can pass through the headword, and then has all of its meanings.
    return [
        meaning
        for meaning in graph.find_shared_translations(item.headword, item.translation, language)
        if not graph.get_evidence(basque, meaning).is_inferred
    ]


def has_sense(
    group: TranslationGroup, item: RankedTranslation, meanings: list[Lexeme], concepts: ConceptIndex
) -> bool:
    """Return whether `group` has the sense of `item`, whose `meanings` can be unknown."""
    if group.headword != item.headword or group.domain != item.evidence.domain:
        return False
    if all(concepts.are_distinguished(item.translation, other) for other in group.translations):
        return False
    if group.meanings and meanings:
        return any(meaning in group.meanings for meaning in meanings)
    if not group.meanings and not meanings:
        return True
    return bool(concepts.get_shared_concepts(group.translations[0], item.translation))
