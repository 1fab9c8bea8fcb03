"""Obscenities and slurs. The wordnets link them to neutral words, without any label."""

from hitzontzi.lexicon.importer.records import Lexeme
from hitzontzi.lexicon.languages import Language

WORD_LISTS: dict[Language, str] = {
    "en": (
        "arse arsehole asshole bitch bullshit chinaman cocksucker coolie cunt dago darky "
        "dickhead dyke fag faggot fuck fucker fucking gook honky jap kike motherfucker negro "
        "nigga nigger piccaninny poontang redskin shit slut spic tits tribade twat wank wanker "
        "wetback whore wog"
    ),
    "es": (
        "cabrón cagada cagar chingar chocho cojones coño follar gilipollas gilipollez joder "
        "jodido marica maricón mierda pendejo polla puta putada puto subnormal sudaca tortillera"
    ),
    "fr": (
        "bite bougnoule chier con connard connasse conne connerie couille couilles emmerder "
        "enculer enculé foutre gouine merde merder niquer nègre négro pute putain pédé salaud "
        "salope"
    ),
    "eu": "atzelari kabroi marikoi maritxu puta putakeria putakume puto urdanga",
}
OFFENSIVE_WORDS = {language: frozenset(words.split()) for language, words in WORD_LISTS.items()}


def is_offensive(lexeme: Lexeme) -> bool:
    return not OFFENSIVE_WORDS[lexeme.language].isdisjoint(lexeme.term.lower().split())
