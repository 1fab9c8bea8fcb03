from apiflask import APIBlueprint

from hitzontzi.spelling.schemas import SpellingPayload, SpellingRequest

blueprint = APIBlueprint("spelling", __name__)


@blueprint.post("/spelling")
@blueprint.input(SpellingRequest)
@blueprint.output(SpellingPayload)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def check_spelling(json_data: SpellingRequest) -> SpellingPayload:
    """List the misspelled words of a text, with replacements."""
    raise NotImplementedError
