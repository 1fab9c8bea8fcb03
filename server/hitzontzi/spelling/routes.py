from apiflask import APIBlueprint

from hitzontzi.config import get_settings
from hitzontzi.hunspell import load_hunspell
from hitzontzi.rate_limiting import limiter
from hitzontzi.spelling.checker import find_misspellings
from hitzontzi.spelling.dictionaries import get_dictionary_paths
from hitzontzi.spelling.schemas import SpellingPayload, SpellingRequest

# 35 clients behind one address, each sending a request every 1.5 s.
RATE_LIMIT = "1400/minute"

blueprint = APIBlueprint("spelling", __name__)


@blueprint.post("/spelling")
@limiter.limit(RATE_LIMIT)
@blueprint.input(SpellingRequest)
@blueprint.output(SpellingPayload)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def check_spelling(json_data: SpellingRequest) -> SpellingPayload:
    """List the misspelled words of a text, with replacements."""
    hunspell = load_hunspell(get_dictionary_paths(get_settings())[json_data.language])
    misspellings = find_misspellings(json_data.text, json_data.language, hunspell)
    return SpellingPayload(misspellings=misspellings)
