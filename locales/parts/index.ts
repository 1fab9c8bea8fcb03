import translatorEu from './translator/eu.json';
import translatorEs from './translator/es.json';
import translatorFr from './translator/fr.json';
import translatorEn from './translator/en.json';
import suggestionsEu from './suggestions/eu.json';
import suggestionsEs from './suggestions/es.json';
import suggestionsFr from './suggestions/fr.json';
import suggestionsEn from './suggestions/en.json';
import encyclopediaEu from './encyclopedia/eu.json';
import encyclopediaEs from './encyclopedia/es.json';
import encyclopediaFr from './encyclopedia/fr.json';
import encyclopediaEn from './encyclopedia/en.json';
import grammarEu from './grammar/eu.json';
import grammarEs from './grammar/es.json';
import grammarFr from './grammar/fr.json';
import grammarEn from './grammar/en.json';
import aboutEu from './about/eu.json';
import aboutEs from './about/es.json';
import aboutFr from './about/fr.json';
import aboutEn from './about/en.json';

export const PARTS = {
  eu: {
    translator: translatorEu,
    suggestions: suggestionsEu,
    encyclopedia: encyclopediaEu,
    grammar: grammarEu,
    about: aboutEu,
  },
  es: {
    translator: translatorEs,
    suggestions: suggestionsEs,
    encyclopedia: encyclopediaEs,
    grammar: grammarEs,
    about: aboutEs,
  },
  fr: {
    translator: translatorFr,
    suggestions: suggestionsFr,
    encyclopedia: encyclopediaFr,
    grammar: grammarFr,
    about: aboutFr,
  },
  en: {
    translator: translatorEn,
    suggestions: suggestionsEn,
    encyclopedia: encyclopediaEn,
    grammar: grammarEn,
    about: aboutEn,
  },
};
