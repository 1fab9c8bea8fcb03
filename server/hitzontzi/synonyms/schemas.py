from hitzontzi.lexicon.content import SynonymContent
from hitzontzi.schemas import ApiModel, SearchQuery


class SynonymQuery(ApiModel):
    q: SearchQuery


class SynonymPayload(SynonymContent):
    word: str
