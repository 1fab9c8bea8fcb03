from apiflask import APIBlueprint

from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.lexicon.languages import SYNONYM_DIRECTION
from hitzontzi.lexicon.matching import EntryMatch
from hitzontzi.lexicon.queries import find_matches
from hitzontzi.lexicon.similar_terms import find_similar_terms
from hitzontzi.synonyms.schemas import SynonymPayload, SynonymQuery

blueprint = APIBlueprint("synonyms", __name__)


@blueprint.get("/synonyms")
@blueprint.input(SynonymQuery, location="query")
@blueprint.output(SynonymPayload)
@blueprint.doc(responses=[404, 422, 503])
def get_synonyms(query_data: SynonymQuery) -> SynonymPayload:
    """List the synonyms of a Basque headword or inflected form."""
    matches = find_matches(SYNONYM_DIRECTION, query_data.q)
    if matches and is_likeliest_lemma(matches[0]):
        return SynonymPayload(word=matches[0].headword, **matches[0].content)
    body = ErrorResponse(
        code="not_found",
        message="q: The term has no synonyms.",
        similar_terms=find_similar_terms(SYNONYM_DIRECTION, query_data.q),
    )
    raise ApiError(404, body)


def is_likeliest_lemma(match: EntryMatch) -> bool:
    """Check `match` against the headwords without synonyms, in the largest dictionary.

    Otherwise gorri (red), if it had no synonyms, would get those of gor (deaf) as its dative.
    """
    return match.is_exact or all(
        other.headword == match.headword or other.score <= match.score
        for other in find_matches("eu-es", match.form)
    )
