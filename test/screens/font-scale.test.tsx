import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/app-driver';

test.each([
  { width: 320, height: 568, fontScale: 1, expected: 'Search in Basque' },
  { width: 320, height: 568, fontScale: 2, expected: 'Search' },
  { width: 740, height: 360, fontScale: 2, expected: 'Search' },
])(
  'at width $width and font scale $fontScale, the search placeholder is $expected',
  async ({ expected, ...windowSize }) => {
    await renderApp({ windowSize });

    expect(screen.getByLabelText('Search in Basque')).toHaveProp('placeholder', expected);
  },
);
