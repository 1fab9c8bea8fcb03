from apiflask import APIBlueprint

from hitzontzi.dictionary.schemas import CompletionQuery, DictionaryEntry, DictionaryQuery
from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.lexicon.completions import find_completions
from hitzontzi.lexicon.languages import SYNONYM_DIRECTION, Direction, reverse_direction
from hitzontzi.lexicon.queries import find_matches
from hitzontzi.lexicon.similar_terms import find_similar_terms
from hitzontzi.schemas import Completions

blueprint = APIBlueprint("dictionary", __name__)


@blueprint.get("/dictionary")
@blueprint.input(DictionaryQuery, location="query")
@blueprint.output(DictionaryEntry)
@blueprint.doc(responses=[404, 422, 503])
def get_dictionary_entry(query_data: DictionaryQuery) -> DictionaryEntry:
    """Look up a headword or an inflected form."""
    matches = find_matches(query_data.dir, query_data.q)
    if not matches:
        raise ApiError(404, describe_miss(query_data.dir, query_data.q))
    best_match, *alternatives = matches
    entry = DictionaryEntry(
        headword=best_match.headword,
        inflection=best_match.inflection,
        alternative_headwords=[match.headword for match in alternatives],
        **best_match.content,
    )
    entry.senses = best_match.sort_senses(entry.senses)
    return entry


@blueprint.get("/suggest")
@blueprint.input(CompletionQuery, location="query")
@blueprint.output(Completions)
@blueprint.doc(responses=[422, 503])
def get_completions(query_data: CompletionQuery) -> Completions:
    """List at most 8 headwords that start with the query, most frequent first."""
    if query_data.tool == "synonyms":
        return Completions(find_completions(SYNONYM_DIRECTION, query_data.q))
    return Completions(find_completions(query_data.dir, query_data.q))


def describe_miss(direction: Direction, term: str) -> ErrorResponse:
    body = ErrorResponse(
        code="not_found",
        message=f"q: No entry matches the term in the direction {direction}.",
        similar_terms=find_similar_terms(direction, term),
    )
    opposite_direction = reverse_direction(direction)
    if find_matches(opposite_direction, term):
        body.opposite_direction = opposite_direction
    return body
