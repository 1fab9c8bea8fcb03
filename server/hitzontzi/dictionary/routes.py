from apiflask import APIBlueprint

from hitzontzi.dictionary.schemas import CompletionQuery, DictionaryEntry, DictionaryQuery
from hitzontzi.schemas import Completions

blueprint = APIBlueprint("dictionary", __name__)


@blueprint.get("/dictionary")
@blueprint.input(DictionaryQuery, location="query")
@blueprint.output(DictionaryEntry)
@blueprint.doc(responses=[404, 422, 503])
def get_dictionary_entry(query_data: DictionaryQuery) -> DictionaryEntry:
    """Look up a headword or an inflected form."""
    raise NotImplementedError


@blueprint.get("/suggest")
@blueprint.input(CompletionQuery, location="query")
@blueprint.output(Completions)
@blueprint.doc(responses=[422, 503])
def get_completions(query_data: CompletionQuery) -> Completions:
    """List at most 8 headwords that start with the query, most frequent first."""
    raise NotImplementedError
