import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openMoreScreen,
  pressControl,
  renderApp,
  restartApp,
  submitSearch,
} from '@/test/app-driver';

let services;

beforeEach(async () => {
  services = await renderApp();
});

function listHistoryTerms() {
  const rows = screen.queryAllByLabelText(/, (Dictionary|Synonyms)\b/);
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

async function searchAtTime(query, time) {
  jest.setSystemTime(new Date(time));
  await submitSearch(query);
}

test('an entry shows its term, tool, direction and time', async () => {
  await searchAtTime('Etxe', '2027-01-08T10:42');

  await openMoreScreen('History');

  expect(screen.getByLabelText('Etxe, Dictionary · Basque → Spanish, 10:42 AM')).toBeOnTheScreen();
});

test('entries are grouped by day', async () => {
  await searchAtTime('etxe', '2027-01-02T09:00');
  await searchAtTime('mendi', '2027-01-07T23:59');
  await searchAtTime('txakur', '2027-01-08T00:01');

  await openMoreScreen('History');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'January 2, 2027']);
});

test('a tapped entry moves to the top without being duplicated', async () => {
  await submitSearch('etxe');
  await submitSearch('mendi');
  await openMoreScreen('History');

  await pressControl(/^etxe, /);

  await openMoreScreen('History');
  expect(listHistoryTerms()).toEqual(['etxe', 'mendi']);
});

test('a tapped entry runs in its own direction', async () => {
  await submitSearch('etxe');
  await pressControl('Swap languages');
  await openMoreScreen('History');

  await pressControl(/^etxe, /);

  expect(screen.getByLabelText('Direction: Basque → Spanish')).toBeOnTheScreen();
  expect(screen.getByText('casa')).toBeOnTheScreen();
});

test('a tapped entry runs in its own tool', async () => {
  await pressControl('Synonyms');
  await submitSearch('polita', 'Basque word');
  await restartApp(services, '/more/history');

  await pressControl(/^polita, /);

  expect(screen.getByText('dotore')).toBeOnTheScreen();
});

test('the same entry can be opened twice', async () => {
  await submitSearch('etxe');
  await openMoreScreen('History');
  await pressControl(/^etxe, /);
  await submitSearch('mendi');
  await openMoreScreen('History');

  await pressControl(/^etxe, /);

  expect(screen.getByText('casa')).toBeOnTheScreen();
});

test.each(['100%', 'a%20b', 'c++', 'a&dir=x#y?', 'a,b/c'])(
  'the term %s reopens unchanged',
  async (term) => {
    const senses = [{ pos: 'iz.', translations: ['casa'], examples: [] }];
    jest
      .spyOn(services.provider, 'getDictionaryEntry')
      .mockResolvedValue({ headword: term, senses });
    await submitSearch(term);
    await pressControl('Clear search');
    await openMoreScreen('History');

    await pressControl(/, Dictionary · /);

    expect(screen.getByLabelText('Search in Basque')).toHaveDisplayValue(term);
  },
);

test('the accessibility action deletes one entry', async () => {
  await submitSearch('etxe');
  await submitSearch('mendi');
  await openMoreScreen('History');

  fireEvent(screen.getByLabelText(/^etxe, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(listHistoryTerms()).toEqual(['mendi']);
});

test('cancelling "Clear all" keeps the entries', async () => {
  await submitSearch('etxe');
  await openMoreScreen('History');
  await pressControl('Clear all');

  await pressControl('Cancel');

  expect(listHistoryTerms()).toEqual(['etxe']);
});
