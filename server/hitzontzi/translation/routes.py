from apiflask import APIBlueprint

from hitzontzi.translation.schemas import TranslationPayload, TranslationRequest

blueprint = APIBlueprint("translation", __name__)


@blueprint.post("/translate")
@blueprint.input(TranslationRequest)
@blueprint.output(TranslationPayload)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def translate_text(json_data: TranslationRequest) -> TranslationPayload:
    """Translate a text between Spanish and Basque."""
    raise NotImplementedError
