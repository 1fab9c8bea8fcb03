export const LICENSE_URLS = {
  'Apache 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'CC BY 2.0 FR': 'https://creativecommons.org/licenses/by/2.0/fr/',
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC BY-SA 3.0': 'https://creativecommons.org/licenses/by-sa/3.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'CeCILL-C': 'https://spdx.org/licenses/CECILL-C.html',
  'GPL 2.0': 'https://www.gnu.org/licenses/old-licenses/gpl-2.0.html',
  'LGPL 3.0': 'https://www.gnu.org/licenses/lgpl-3.0.html',
  'OFL 1.1': 'https://openfontlicense.org/',
  'WordNet 3.0': 'https://wordnet.princeton.edu/license-and-commercial-use',
};

/** The works that the app and its server use. `key` selects the localized attribution. */
export const CREDIT_SECTIONS = [
  {
    key: 'lexicon',
    credits: [
      {
        key: 'openDataEuskadi',
        name: 'Open Data Euskadi',
        url: 'https://opendata.euskadi.eus/',
        license: 'CC BY 4.0',
      },
      {
        key: 'basqueWordNet',
        name: 'Multilingual Central Repository',
        url: 'https://github.com/omwn/omw-data/tree/main/wns/mcr',
        license: 'CC BY 3.0',
      },
      {
        key: 'princetonWordNet',
        name: 'Princeton WordNet',
        url: 'https://wordnet.princeton.edu/',
        license: 'WordNet 3.0',
      },
      {
        key: 'wolf',
        name: 'WOLF',
        url: 'https://github.com/omwn/omw-data/tree/main/wns/fra',
        license: 'CeCILL-C',
      },
      { key: 'apertium', name: 'Apertium', url: 'https://github.com/apertium', license: 'GPL 2.0' },
      {
        key: 'wiktionary',
        name: 'Wiktionary',
        url: 'https://en.wiktionary.org/',
        license: 'CC BY-SA 3.0',
      },
      { key: 'tatoeba', name: 'Tatoeba', url: 'https://tatoeba.org/', license: 'CC BY 2.0 FR' },
      {
        key: 'frequencyWords',
        name: 'FrequencyWords',
        url: 'https://github.com/hermitdave/FrequencyWords',
        license: 'CC BY-SA 4.0',
      },
    ],
  },
  {
    key: 'translator',
    credits: [
      {
        key: 'opusMt',
        name: 'OPUS-MT',
        url: 'https://github.com/Helsinki-NLP/Opus-MT',
        license: 'CC BY 4.0',
      },
      { key: 'xuxen', name: 'Xuxen', url: 'https://xuxen.eus/', license: 'LGPL 3.0' },
      {
        key: 'rlaEs',
        name: 'RLA-ES',
        url: 'https://github.com/sbosio/rla-es',
        license: 'LGPL 3.0',
      },
    ],
  },
  {
    key: 'encyclopedia',
    credits: [
      {
        key: 'wikipedia',
        name: 'Wikipedia',
        url: 'https://eu.wikipedia.org/',
        license: 'CC BY-SA 4.0',
      },
    ],
  },
  {
    key: 'design',
    credits: [
      { key: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter', license: 'OFL 1.1' },
      {
        key: 'literata',
        name: 'Literata',
        url: 'https://github.com/googlefonts/literata',
        license: 'OFL 1.1',
      },
      {
        key: 'icons',
        name: 'Material Design Icons',
        url: 'https://pictogrammers.com/library/mdi/',
        license: 'Apache 2.0',
      },
    ],
  },
] as const;

export type Credit = (typeof CREDIT_SECTIONS)[number]['credits'][number];
