from apiflask import APIBlueprint

from hitzontzi.dictionary.schemas import CompletionQuery, DictionaryEntry, DictionaryQuery
from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.lexicon.queries import find_matches
from hitzontzi.schemas import Completions

blueprint = APIBlueprint("dictionary", __name__)


@blueprint.get("/dictionary")
@blueprint.input(DictionaryQuery, location="query")
@blueprint.output(DictionaryEntry)
@blueprint.doc(responses=[404, 422, 503])
def get_dictionary_entry(query_data: DictionaryQuery) -> DictionaryEntry:
    """Look up a headword or an inflected form."""
    matches = find_matches(query_data.dir, [query_data.q]).get(query_data.q)
    if not matches:
        raise ApiError(404, ErrorResponse(code="not_found", message="q: No entry was found."))
    best_match, *alternatives = matches
    return DictionaryEntry(
        headword=best_match.headword,
        inflection=best_match.inflection,
        alternative_headwords=[match.headword for match in alternatives],
        **best_match.content,
    )


@blueprint.get("/suggest")
@blueprint.input(CompletionQuery, location="query")
@blueprint.output(Completions)
@blueprint.doc(responses=[422, 503])
def get_completions(query_data: CompletionQuery) -> Completions:
    """List at most 8 headwords that start with the query, most frequent first."""
    raise NotImplementedError
