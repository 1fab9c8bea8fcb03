from apiflask import APIBlueprint
from flask import current_app

from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.lexicon.languages import DIRECTION_BY_LANGUAGES
from hitzontzi.rate_limiting import limiter
from hitzontzi.translation.engine import (
    ModelMissingError,
    TranslationEngine,
    TranslationTimeoutError,
)
from hitzontzi.translation.glossary import create_glossary
from hitzontzi.translation.pipeline import create_translation
from hitzontzi.translation.schemas import TranslationPayload, TranslationRequest

# 35 clients behind one address, each sending a request every 5 s.
RATE_LIMIT = "420/minute"

blueprint = APIBlueprint("translation", __name__)


@blueprint.post("/translate")
@limiter.limit(RATE_LIMIT)
@blueprint.input(TranslationRequest)
@blueprint.output(TranslationPayload)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def translate_text(json_data: TranslationRequest) -> TranslationPayload:
    """Translate a text between Spanish and Basque."""
    source_language, target_language = json_data.source_language, json_data.target_language
    direction = DIRECTION_BY_LANGUAGES.get((source_language, target_language))
    if direction is None:
        message = f"Unsupported language pair: from and to are both {source_language!r}."
        raise ApiError(422, ErrorResponse(code="validation_error", message=message))

    engine: TranslationEngine = current_app.extensions["translation_engine"]
    try:
        translation = create_translation(json_data.text, source_language, direction, engine)
    except ModelMissingError as error:
        body = ErrorResponse(code="translation_model_missing", message=str(error))
        raise ApiError(503, body) from error
    except TranslationTimeoutError as error:
        body = ErrorResponse(code="translation_timeout", message=str(error))
        raise ApiError(503, body) from error

    return TranslationPayload(
        source=json_data.text,
        target=translation.text,
        source_language=source_language,
        target_language=target_language,
        sources=translation.sources,
        glossary=create_glossary(json_data.text, direction),
    )
