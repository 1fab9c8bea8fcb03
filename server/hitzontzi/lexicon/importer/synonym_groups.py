"""Groups the synonyms of a headword by meaning, and labels each group."""

from hitzontzi.lexicon.content import Glosses, Source, SynonymContent, SynonymGroup, sort_sources
from hitzontzi.lexicon.importer.merged_lexicon import MergedLexicon
from hitzontzi.lexicon.importer.ranking import get_frequency_factor
from hitzontzi.lexicon.importer.synonyms import CORE_CONCEPT, Synonym, get_sources
from hitzontzi.lexicon.languages import Language

MAX_GROUP_COUNT = 5
MAX_SYNONYMS_PER_GROUP = 6
MIN_SCORE_SHARE = 0.35


def create_synonym_content(ranked: list[Synonym], lexicon: MergedLexicon) -> SynonymContent:
    """Put synonyms with the same gloss in one group. The best synonym labels it."""
    groups: list[SynonymGroup] = []
    sense_weights: dict[str, float] = {}
    sources: set[Source] = set()
    for synonym in ranked:
        if any(synonym.lexeme.term in group.synonyms for group in groups):
            continue
        new_group = create_group(synonym, lexicon)
        group = next((group for group in groups if is_same_sense(group, new_group)), None)
        if group is None and len(groups) < MAX_GROUP_COUNT:
            groups.append(new_group)
            sense_weights[synonym.lexeme.term] = get_sense_weight(synonym, lexicon)
        elif group is not None and len(group.synonyms) < MAX_SYNONYMS_PER_GROUP:
            group.synonyms.append(synonym.lexeme.term)
        else:
            continue
        sources.update(get_sources(synonym, lexicon.graph))
    groups.sort(key=lambda group: -sense_weights[group.synonyms[0]])
    return SynonymContent(groups=groups, sources=sort_sources(sources))


def rank_synonyms(synonyms: list[Synonym], lexicon: MergedLexicon) -> list[Synonym]:
    """Return the core vocabulary's synonyms, then the best of the others."""
    scores = {
        synonym: synonym.similarity
        * synonym.basis.reliability
        * get_frequency_factor(synonym.headword, synonym.lexeme, lexicon)
        for synonym in synonyms
    }
    ranked = sorted(scores, key=lambda synonym: -scores[synonym])
    min_score = scores[ranked[0]] * MIN_SCORE_SHARE
    return [item for item in ranked if item.basis is CORE_CONCEPT] + [
        item for item in ranked if item.basis is not CORE_CONCEPT and scores[item] >= min_score
    ]


def create_group(synonym: Synonym, lexicon: MergedLexicon) -> SynonymGroup:
    glosses = Glosses(
        es=find_gloss(synonym, "es", lexicon),
        fr=find_gloss(synonym, "fr", lexicon),
        en=find_gloss(synonym, "en", lexicon),
    )
    return SynonymGroup(
        sense=glosses.es, synonyms=[synonym.lexeme.term], pos=synonym.lexeme.pos, glosses=glosses
    )


def find_gloss(synonym: Synonym, language: Language, lexicon: MergedLexicon) -> str | None:
    glosses = lexicon.graph.find_shared_translations(synonym.headword, synonym.lexeme, language)
    return glosses[0].term if glosses else None


def get_sense_weight(synonym: Synonym, lexicon: MergedLexicon) -> float:
    """Return the weight of the Spanish gloss for the headword, which is high for a common sense."""
    glosses = lexicon.graph.find_shared_translations(synonym.headword, synonym.lexeme, "es")
    return lexicon.graph.get_evidence(synonym.headword, glosses[0]).weight if glosses else 0.0


def is_same_sense(first: SynonymGroup, second: SynonymGroup) -> bool:
    has_same_spanish = first.glosses.es == second.glosses.es
    has_same_english = first.glosses.en is not None and first.glosses.en == second.glosses.en
    return first.pos == second.pos and (has_same_spanish or has_same_english)
