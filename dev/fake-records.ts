import type { ArticlePayload, DictionaryEntry, SynonymPayload } from '@/src/lib/api/types';
import type { Direction } from '@/src/lib/languages';

export const FAKE_SOURCES = ['Fake provider'];

function createNounEntry(headword: string, ...translations: string[]): DictionaryEntry {
  return { headword, senses: [{ pos: 'iz.', translations, examples: [] }] };
}

export const ENTRIES_BY_DIRECTION: Record<Direction, DictionaryEntry[]> = {
  'eu-es': [
    {
      headword: 'etxe',
      senses: [
        { pos: 'iz.', translations: ['casa'], examples: ['Etxe handia'] },
        { pos: 'iz.', translations: ['empresa'], examples: [], domain: 'economics' },
      ],
    },
    createNounEntry('etorkizun', 'futuro'),
    createNounEntry('mendi', 'monte', 'montaña'),
    createNounEntry('txakur', 'perro'),
    {
      headword: 'eskerrik asko',
      senses: [{ pos: 'esap.', translations: ['gracias'], examples: [] }],
    },
  ],
  'es-eu': [createNounEntry('casa', 'etxe'), createNounEntry('perro', 'txakur')],
  'eu-fr': [createNounEntry('etxe', 'maison'), createNounEntry('txakur', 'chien')],
  'fr-eu': [createNounEntry('maison', 'etxe'), createNounEntry('chien', 'txakur')],
  'eu-en': [createNounEntry('etxe', 'house'), createNounEntry('txakur', 'dog')],
  'en-eu': [createNounEntry('house', 'etxe'), createNounEntry('dog', 'txakur')],
};

export const SYNONYM_PAYLOADS: SynonymPayload[] = [
  { word: 'polita', groups: [{ sense: null, synonyms: ['eder', 'dotore'] }] },
  {
    word: 'eder',
    groups: [
      {
        sense: 'hermoso',
        pos: 'adj.',
        glosses: { es: 'hermoso', fr: 'beau', en: 'beautiful' },
        synonyms: ['polit', 'galant'],
      },
    ],
  },
  { word: 'etxe', groups: [{ sense: 'casa', pos: 'iz.', synonyms: ['etxebizitza'] }] },
];

export const SENTENCE_PAIRS = [
  { eu: 'Kaixo, zer moduz?', es: 'Hola, ¿qué tal?' },
  { eu: 'Gaur etxera noa.', es: 'Hoy voy a casa.' },
  { eu: 'eskerrik asko', es: 'gracias' },
];

export const REPLACEMENTS_BY_WORD = new Map([
  ['etchera', ['etxera']],
  ['cancion', ['canción']],
]);

export const ARTICLES: ArticlePayload[] = [
  {
    title: 'Donostia',
    extractHtml: '<p><b>Donostia</b> <a href="/wiki/Gipuzkoa">Gipuzkoako</a> hiriburua da.</p>',
    imageUrl: null,
    sections: [{ heading: 'Geografia', html: '<p>Hiriak hiru hondartza ditu.</p>' }],
    url: 'https://eu.wikipedia.org/wiki/Donostia',
  },
  {
    title: 'Gipuzkoa',
    extractHtml: '<p><b>Gipuzkoa</b> Euskal Herriko lurralde bat da.</p>',
    imageUrl: null,
    sections: [],
    url: 'https://eu.wikipedia.org/wiki/Gipuzkoa',
  },
];
