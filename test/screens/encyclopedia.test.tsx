import { fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ARTICLES } from '@/dev/fake-records';
import { ResultCache } from '@/src/lib/storage/result-cache';
import { FONTS } from '@/src/lib/theme/typography';
import {
  advanceTime,
  openMoreScreen,
  pressControl,
  pressHardwareBack,
  pullToRefresh,
  renderApp,
  restartApp,
  setWindowSize,
  submitSearch,
  TABLET_LANDSCAPE,
} from '@/test/app-driver';
import { createTestServices, setAirplaneMode } from '@/test/test-services';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const FIELD_LABEL = 'Search Wikipedia';
const LEAD_TEXT = 'Donostia Gipuzkoako hiriburua da.';
const SECTION_TEXT = 'Hiriak hiru hondartza ditu.';
const IMAGE_URL = 'https://upload.wikimedia.org/a.png';
const IMAGE_DATA_URL = `data:image/png;base64,${'A'.repeat(10_000)}`;

async function searchForArticle() {
  // The HTML renderer logs a false warning about frequent updates while the fake clock is at zero.
  await advanceTime(100);
  await submitSearch('Donostia', FIELD_LABEL);
}

async function openArticle(overrides = {}, services = createTestServices()) {
  jest
    .spyOn(services.provider, 'getArticle')
    .mockResolvedValueOnce({ ...ARTICLES[0], ...overrides });
  await renderApp({ url: '/encyclopedia', services });
  await searchForArticle();
  return services;
}

function openIllustratedArticle(imageResponse = Promise.resolve(IMAGE_DATA_URL)) {
  const services = createTestServices();
  jest.spyOn(services.provider, 'getImageDataUrl').mockReturnValueOnce(imageResponse);
  return openArticle({ imageUrl: IMAGE_URL }, services);
}

async function pressLink(name) {
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime();
}

describe('content', () => {
  test('a section is collapsed until its heading is pressed', async () => {
    await openArticle();
    expect(screen.queryByText(SECTION_TEXT)).not.toBeOnTheScreen();

    await pressControl('Geografia');

    expect(screen.getByText(SECTION_TEXT)).toBeOnTheScreen();
  });

  test('the table of contents expands the selected section', async () => {
    await openArticle();
    await pressControl('Contents');
    await advanceTime(100);

    fireEvent.press(screen.getByRole('menuitem', { name: 'Geografia' }));

    expect(screen.getByText(SECTION_TEXT)).toBeOnTheScreen();
  });

  test('a long lead is rendered only as far as the list needs', async () => {
    await openArticle({ extractHtml: '<p>Paragrafoa</p>'.repeat(1000) });

    expect(screen.getAllByText('Paragrafoa').length).toBeLessThan(20);
  });

  test('the HTML renderer under test is the source code that phones load', () => {
    expect(jest.requireActual('react-native-render-html')).toBe(
      jest.requireActual('react-native-render-html/src'),
    );
  });

  test.each([
    ['s', { textDecorationLine: 'line-through' }],
    ['code', { fontFamily: Platform.select({ ios: 'Menlo', android: 'monospace' }) }],
    ['b', { fontFamily: FONTS.serifSemiBold }],
    ['i', { fontFamily: FONTS.serifItalic }],
  ])('<%s> has its style', async (tag, expectedStyle) => {
    await openArticle({ extractHtml: `<p>Hau <${tag}>hitza</${tag}> da.</p>` });

    expect(screen.getByText('hitza')).toHaveStyle(expectedStyle);
  });

  test('HTML is sanitized before it is rendered', async () => {
    await openArticle({ extractHtml: '<p><a href="tel:1" style="color:red">Deitu</a></p>' });

    expect(screen.queryByRole('link', { name: 'Deitu' })).not.toBeOnTheScreen();
    expect(screen.getByText('Deitu')).not.toHaveStyle({ color: 'red' });
  });

  test('entities are decoded once', async () => {
    await openArticle({ extractHtml: '<p>&lt;b&gt; &amp;amp;</p>' });

    expect(screen.getByText('<b> &amp;')).toBeOnTheScreen();
  });

  test('a table scrolls horizontally', async () => {
    await openArticle({ extractHtml: '<table><tr><th>Hila</th><td>Urria</td></tr></table>' });

    const scrollView = screen.getByTestId('wide-content');
    expect(scrollView).toHaveProp('horizontal', true);
    expect(within(scrollView).getByText('Urria')).toBeOnTheScreen();
  });

  test('pulling down refetches the article', async () => {
    await openArticle({ extractHtml: '<p>Testu zaharra.</p>' });

    await pullToRefresh();

    expect(screen.getByText(LEAD_TEXT)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('an internal link opens the next article', async () => {
    await openArticle();

    await pressLink('Gipuzkoako');

    expect(screen.getByRole('heading', { name: 'Gipuzkoa' })).toBeOnTheScreen();
    expect(screen.queryByText(LEAD_TEXT)).not.toBeOnTheScreen();
  });

  test('Back returns to the previous article with its sections expanded', async () => {
    await openArticle();
    await pressControl('Geografia');
    await pressLink('Gipuzkoako');

    await pressControl('Back');

    expect(screen.getByText(SECTION_TEXT)).toBeOnTheScreen();
  });

  test('Back returns from a link that failed offline', async () => {
    setAirplaneMode(await openArticle(), true);
    await pressLink('Gipuzkoako');
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByText(LEAD_TEXT)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the hardware Back button returns through the articles to the search field', async () => {
      await openArticle();
      await pressLink('Gipuzkoako');

      await pressHardwareBack();
      expect(screen.getByText(LEAD_TEXT)).toBeOnTheScreen();

      await pressHardwareBack();
      expect(screen.getByLabelText(FIELD_LABEL)).toBeOnTheScreen();
    });
  }

  test('an external link opens in the system browser', async () => {
    await openArticle({ extractHtml: '<p><a href="https://example.org/?a&amp;b">Web</a></p>' });

    await pressLink('Web');

    expect(openURL).toHaveBeenLastCalledWith('https://example.org/?a&b');
  });

  test('the credit names the licence and links to the original', async () => {
    await openArticle();

    await pressControl('Original article');

    expect(screen.getByText(/CC BY-SA 4\.0/)).toBeOnTheScreen();
    expect(openURL).toHaveBeenLastCalledWith('https://eu.wikipedia.org/wiki/Donostia');
  });

  test('a missing article leaves the search field on the screen', async () => {
    await renderApp({ url: '/encyclopedia' });

    await submitSearch('Ezezaguna', FIELD_LABEL);

    expect(screen.getByText('No article found')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Ezezaguna');
  });

  test('rotation adds the search pane and keeps the expanded sections', async () => {
    await openArticle();
    await pressControl('Geografia');

    setWindowSize(TABLET_LANDSCAPE);

    expect(within(screen.getByTestId('side-pane')).getByLabelText(FIELD_LABEL)).toBeOnTheScreen();
    expect(within(screen.getByTestId('main-pane')).getByText(SECTION_TEXT)).toBeOnTheScreen();
  });
});

describe('images', () => {
  test('the text does not wait for the lead image', async () => {
    await openIllustratedArticle(new Promise(() => undefined));

    expect(screen.getByText(LEAD_TEXT)).toBeOnTheScreen();
  });

  test('the lead image shows offline', async () => {
    const services = await openIllustratedArticle();
    setAirplaneMode(services, true);

    await restartApp(services, '/encyclopedia');
    await searchForArticle();

    expect(screen.getByTestId('lead-image')).toHaveProp('source', [{ uri: IMAGE_DATA_URL }]);
  });

  test('the lead image counts toward the size of the cache entry', async () => {
    const { storage } = await openIllustratedArticle();

    const { entryCount, sizeBytes } = await new ResultCache(storage).getUsage();

    expect(entryCount).toBe(1);
    expect(sizeBytes).toBeGreaterThan(IMAGE_DATA_URL.length);
  });

  test('a lead image that arrives after "Clear cache" is not stored', async () => {
    let resolveImage;
    const { storage } = await openIllustratedArticle(
      new Promise((resolve) => (resolveImage = resolve)),
    );
    await openMoreScreen('Offline cache');
    await pressControl('Clear cache');
    await pressControl('Clear');

    resolveImage(IMAGE_DATA_URL);
    await advanceTime();

    expect(await new ResultCache(storage).getUsage()).toMatchObject({ sizeBytes: 0 });
  });

  test('an unavailable lead image leaves no frame', async () => {
    await openArticle({ imageUrl: IMAGE_URL });

    expect(screen.getByText(LEAD_TEXT)).toBeOnTheScreen();
    expect(screen.queryByTestId('lead-image-frame')).not.toBeOnTheScreen();
  });

  test.each([`<figure><img src="${IMAGE_URL}"></figure>`, `<p>A <img src="${IMAGE_URL}"></p>`])(
    'the image of %s is requested from the proxy',
    async (extractHtml) => {
      const { provider } = await openArticle({ extractHtml });

      const uri = provider.getImageProxyUrl(IMAGE_URL);
      expect(screen.getByTestId('figure-image')).toHaveProp('source', [{ uri }]);
    },
  );

  test('an unavailable figure is removed with its caption', async () => {
    const extractHtml = `<figure><img src="${IMAGE_URL}"><figcaption>Badia</figcaption></figure>`;
    await openArticle({ extractHtml });

    fireEvent(screen.getByTestId('figure-image'), 'error', { nativeEvent: { error: '404' } });

    expect(screen.queryByText('Badia')).not.toBeOnTheScreen();
  });
});
