"""Restores Spanish feminine nouns, which the dictionaries list under the masculine lemma."""

import re
from collections import defaultdict

from hitzontzi.lexicon.content import PartOfSpeech, Source
from hitzontzi.lexicon.importer.records import Concept, Lexeme, TermPair
from hitzontzi.lexicon.importer.translation_graph import TranslationGraph

# Pairs of a masculine ending and a feminine ending: hijo, hija; actor, actriz; conde, condesa.
GENDER_ENDINGS = (
    ("o", "a"),
    ("e", "a"),
    ("e", "esa"),
    ("e", "isa"),
    ("or", "ora"),
    ("or", "riz"),
    ("ón", "ona"),
    ("és", "esa"),
    ("ín", "ina"),
    ("os", "osa"),
    ("ey", "eina"),
    ("íncipe", "incesa"),
)
# Basque has no grammatical gender, but marks some nouns: jainkosa, lehengusina, txakur eme.
BASQUE_FEMININE_NOUN = re.compile(r"\w+(sa|ina|nata|ora| eme)")
OTHER_GENDER_FACTOR = 0.25


def get_feminine_forms(lexeme: Lexeme) -> list[Lexeme]:
    """Return the possible feminine forms of a Spanish noun. Most of them do not exist."""
    if lexeme.language != "es" or lexeme.pos is not PartOfSpeech.NOUN:
        return []
    head, separator, modifier = lexeme.term.partition(" ")
    return [
        Lexeme("es", head.removesuffix(masculine) + feminine + separator + modifier, lexeme.pos)
        for masculine, feminine in GENDER_ENDINGS
        if head.endswith(masculine)
    ]


def restore_feminine_nouns(pairs: list[TermPair], concepts: list[Concept]) -> list[TermPair]:
    """Replace `alaba: hijo` by `alaba: hija`, because the concepts of `alaba` prefer `hija`."""
    concepts_by_member: dict[Lexeme, list[Concept]] = defaultdict(list)
    for concept in concepts:
        for member in concept.get_all_members():
            concepts_by_member[member].append(concept)
    # A noun for both genders, such as `architecte`, has one entry with the tag and one without.
    tags_by_pair: dict[frozenset[Lexeme], set[bool]] = defaultdict(set)
    for pair in pairs:
        if pair.source is Source.APERTIUM:
            tags_by_pair[frozenset((pair.headword, pair.translation))].add(pair.has_feminine_tag)

    def select_form(lexeme: Lexeme, counterpart: Lexeme) -> Lexeme:
        for feminine in filter(concepts_by_member.get, get_feminine_forms(lexeme)):
            is_tagged = tags_by_pair.get(frozenset((lexeme, counterpart))) == {True}
            is_marked = is_tagged or bool(BASQUE_FEMININE_NOUN.fullmatch(counterpart.term))
            # Only Open Data Euskadi has unmarked feminine nouns, and it has no French.
            if (is_marked or counterpart.language == "eu") and prefers_feminine(
                concepts_by_member.get(counterpart, []), lexeme, feminine, is_marked=is_marked
            ):
                return feminine
        return lexeme

    return [
        pair._replace(
            headword=select_form(pair.headword, pair.translation),
            translation=select_form(pair.translation, pair.headword),
        )
        for pair in pairs
    ]


def prefers_feminine(
    concepts: list[Concept], masculine: Lexeme, feminine: Lexeme, *, is_marked: bool
) -> bool:
    """Consult the core vocabulary, then Wiktionary, then the Spanish wordnet, then the mark."""
    core_concepts = [concept for concept in concepts if concept.source is Source.CORE_VOCABULARY]
    for members in (
        [member for concept in core_concepts for member in concept.get_members("es")],
        [member for concept in concepts for member in concept.verified_members],
        [member for concept in concepts for member in concept.get_members("es")],
    ):
        if (masculine in members) != (feminine in members):
            return feminine in members
    return is_marked


def weaken_masculine_edges(graph: TranslationGraph) -> None:
    """Weaken `alaba: hijo`, which remains because the synset "child" lists both genders."""
    for headword in graph.get_headwords("eu", "es"):
        edges = graph.get_translations(headword, "es")
        for masculine, evidence in edges.items():
            if not evidence.is_in_dictionary and any(
                feminine in edges and edges[feminine].is_in_dictionary
                for feminine in get_feminine_forms(masculine)
            ):
                evidence.weight *= OTHER_GENDER_FACTOR


def is_feminine_counterpart(first: Lexeme, second: Lexeme, graph: TranslationGraph) -> bool:
    """Compare the best Spanish translations: `alaba` is `hija`, and `seme` is `hijo`."""
    first_edges = graph.get_translations(first, "es")
    second_edges = graph.get_translations(second, "es")
    if not first_edges or not second_edges:
        return False
    first_best = max(first_edges, key=lambda translation: first_edges[translation].weight)
    second_best = max(second_edges, key=lambda translation: second_edges[translation].weight)
    return first_best in get_feminine_forms(second_best)
