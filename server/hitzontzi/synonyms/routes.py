from apiflask import APIBlueprint

from hitzontzi.synonyms.schemas import SynonymPayload, SynonymQuery

blueprint = APIBlueprint("synonyms", __name__)


@blueprint.get("/synonyms")
@blueprint.input(SynonymQuery, location="query")
@blueprint.output(SynonymPayload)
@blueprint.doc(responses=[404, 422, 503])
def get_synonyms(query_data: SynonymQuery) -> SynonymPayload:
    """List the synonyms of a Basque headword or inflected form."""
    raise NotImplementedError
