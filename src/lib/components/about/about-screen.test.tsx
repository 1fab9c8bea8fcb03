import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { libraries } from '@/src/lib/components/about/licenses.generated.json';
import { openMoreScreen, pressControl, renderApp } from '@/test/app-driver';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '3.1.4', scheme: 'hitzontzi' } },
}));

test('About shows the version of the build', async () => {
  await renderApp();

  await openMoreScreen('About');

  expect(screen.getByText('Version 3.1.4')).toBeOnTheScreen();
});

test('About discloses that speech may reach the vendor of the device', async () => {
  await renderApp({ url: '/more/about' });

  expect(screen.getByText(/may send the audio to its vendor/)).toBeOnTheScreen();
});

test.each([
  ['Tatoeba, Website', 'https://tatoeba.org/'],
  ['Tatoeba, CC BY 2.0 FR licence', 'https://creativecommons.org/licenses/by/2.0/fr/'],
])('the link "%s" opens the system browser', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url: '/more/about' });
  await pressControl(/^Sources, /);

  await pressControl(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a library opens the text of each of its licences', async () => {
  await renderApp({ url: '/more/about' });
  await pressControl(/^Licences, /);

  await pressControl('@expo-google-fonts/inter, MIT AND OFL-1.1');

  expect(screen.getByText('MIT License')).toBeOnTheScreen();
  expect(screen.getByText(/^Copyright \d+ The Inter Project Authors/)).toBeOnTheScreen();
});

test('a package without a licence file shows the text from its monorepo', async () => {
  await renderApp({ url: '/more/license-text?name=%40react-native%2Fvirtualized-lists' });

  expect(screen.getByText(/^Copyright \(c\) Meta Platforms/)).toBeOnTheScreen();
});

test('a package without any licence text links to the standard text', async () => {
  await renderApp({ url: '/more/license-text?name=standard-navigation' });

  expect(screen.getByLabelText('standard-navigation, MIT licence')).toBeOnTheScreen();
});

test('a link to an unknown library opens the list', async () => {
  await renderApp({ url: '/more/license-text?name=unknown' });

  expect(screen).toHavePathname('/more/licenses');
});

test('the list includes native-only modules and excludes build tools', () => {
  const names = libraries.map(({ name }) => name);

  expect(names).toContain('expo-image-loader');
  expect(names).not.toContain('metro');
});
