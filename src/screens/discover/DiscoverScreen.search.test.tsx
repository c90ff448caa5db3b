import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  BATH,
  buildVenueAt,
  getListedNames,
  renderDiscover,
  searchAreaForBath,
  typeInto,
} from '../../../test/discoverFixtures';
import {
  errorResponse,
  type FakeRequest,
  pendingResponse,
} from '../../../test/fakes/FakeApi';
import {installFakeBackButton, pressButton} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';

const LOUNGE = buildVenueAt('Harbour Lounge', 120);
const CAFE = buildVenueAt('Café Brønd', 240);
const FAR_LIGHTS = buildVenueAt('Harbour Lights', 300_000);

/** Renders the two nearby venues; `answerSearch` answers requests with `q`. */
async function renderSearch(answerSearch: (q: unknown) => unknown) {
  const context = await renderDiscover([], {
    routes: {
      'GET /venues': ({query}: FakeRequest) =>
        query.q ? answerSearch(query.q) : {items: [LOUNGE, CAFE]},
    },
  });
  await screen.findByText('Harbour Lounge');
  return context;
}

describe('venue search', () => {
  test('filters before the server answers, ignoring case and accents', async () => {
    await renderSearch(pendingResponse);

    typeInto('Search venues', 'CAFE brond');

    expect(getListedNames()).toEqual(['Café Brønd']);
  });

  test('finds venues beyond the loaded area', async () => {
    await renderSearch(() => ({items: [FAR_LIGHTS, LOUNGE]}));

    typeInto('Search venues', 'harbour');

    await screen.findByText('Harbour Lights');
    expect(getListedNames()).toEqual(['Harbour Lounge', 'Harbour Lights']);
  });

  test('never lets a slow reply replace a newer one', async () => {
    const farCafe = buildVenueAt('Café Nord', 300_000);
    let sendSlowReply: ((reply: object) => void) | undefined;
    await renderSearch(q =>
      q === 'harbour'
        ? new Promise(resolve => (sendSlowReply = resolve))
        : {items: [farCafe]},
    );
    typeInto('Search venues', 'harbour');
    await waitFor(() => expect(sendSlowReply).toBeDefined());
    typeInto('Search venues', 'nord');
    await screen.findByText('Café Nord');

    await act(async () => sendSlowReply?.({items: [FAR_LIGHTS]}));

    expect(getListedNames()).toEqual(['Café Nord']);
  });

  test('does not report "no match" before the server has answered', async () => {
    await renderSearch(pendingResponse);

    typeInto('Search venues', 'lights');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('restores the list from the "no match" state', async () => {
    await renderSearch(() => ({items: []}));
    typeInto('Search venues', 'zebra');
    await screen.findByText('No venue matches “zebra”');

    fireEvent.press(screen.getByText('Clear search'));

    expect(getListedNames()).toEqual(['Harbour Lounge', 'Café Brønd']);
  });

  test('says that only the saved list was searched when the request fails', async () => {
    await renderSearch(() => errorResponse(500, 'internal_error'));

    typeInto('Search venues', 'lights');

    expect(
      await screen.findByText(
        'Only your saved list can be searched right now.',
      ),
    ).toBeOnTheScreen();
  });

  test('treats whitespace as no query', async () => {
    await renderSearch(() => ({items: []}));

    typeInto('Search venues', '   ');

    expect(getListedNames()).toHaveLength(2);
  });
});

describe('area search', () => {
  test('tells namesakes apart by region and country', async () => {
    const namesake = {...BATH, region: 'Maine', countryCode: 'US', lat: 43.9};
    await renderDiscover([], {
      routes: {'GET /places': {items: [BATH, namesake]}},
    });

    typeInto('Search area', 'bath');

    expect(await screen.findByText('Maine, US')).toBeOnTheScreen();
    expect(screen.getByText('England, GB')).toBeOnTheScreen();
  });

  test('loads the venues around the chosen place', async () => {
    const {api} = await renderDiscover([]);

    await searchAreaForBath();

    await screen.findByText('No venues in Bath yet.');
    expect(api.getRequests('GET /venues').at(-1)?.query).toMatchObject({
      lat: 51.381,
      lng: -2.36,
    });
  });

  test('chooses the first suggestion with the return key', async () => {
    await renderDiscover([]);
    typeInto('Search area', 'bath');
    await screen.findByText('England, GB');

    fireEvent(screen.getByLabelText('Search area'), 'submitEditing');

    expect(await screen.findByText('No venues in Bath yet.')).toBeOnTheScreen();
  });

  test("leads back to the patron's own area", async () => {
    await renderDiscover([]);
    await searchAreaForBath();

    await pressButton('Back to near me');

    expect(
      await screen.findByText('No venues near you yet.'),
    ).toBeOnTheScreen();
  });

  test('says when there is no such place', async () => {
    await renderDiscover([], {routes: {'GET /places': {items: []}}});

    typeInto('Search area', 'Atlantis');

    expect(
      await screen.findByText('No place called “Atlantis”'),
    ).toBeOnTheScreen();
  });

  test('retries a failed place search', async () => {
    const {api} = await renderDiscover([], {
      routes: {'GET /places': () => errorResponse(500, 'internal_error')},
    });
    typeInto('Search area', 'bath');
    await screen.findByText('Couldn’t search places');
    api.on('GET /places', {items: [BATH]});

    await pressButton('Try again');

    expect(await screen.findByText('England, GB')).toBeOnTheScreen();
  });

  test('offers the last searched place after a restart', async () => {
    await renderDiscover([]);
    await searchAreaForBath();
    await restartApp();

    fireEvent(screen.getByLabelText('Search area'), 'focus');

    expect(screen.getByText('England, GB')).toBeOnTheScreen();
  });

  test('returns to the list on Cancel', async () => {
    await renderDiscover([LOUNGE]);
    fireEvent(screen.getByLabelText('Search area'), 'focus');

    fireEvent.press(screen.getByText('Cancel'));

    expect(await screen.findByText('Harbour Lounge')).toBeOnTheScreen();
  });

  test('closes on the hardware back button', async () => {
    const pressBack = installFakeBackButton();
    await renderDiscover([LOUNGE]);
    fireEvent(screen.getByLabelText('Search area'), 'focus');

    await pressBack();

    expect(await screen.findByText('Harbour Lounge')).toBeOnTheScreen();
  });
});
