import {expect, test} from './support/fixtures';
import {buildTrackRecord} from './support/tracks';

test('lists only the 3 tracks of the active playlist', async ({
  app,
  checkInAtNewVenue,
}) => {
  await checkInAtNewVenue({
    playlistTrackIds: ['Neon Orchard', 'Paper Moons', 'Saltwater'],
  });

  await app.openBrowse();

  await expect(app.getQueueButton('Neon Orchard')).toBeVisible();
  await expect(app.getQueueButton('Paper Moons')).toBeVisible();
  await expect(app.getQueueButton('Saltwater')).toBeVisible();
  await expect(app.getButton(/^Queue /)).toHaveCount(3);
});

test('reloads an open list when the playlist changes', async ({
  app,
  checkInAtNewVenue,
}) => {
  const venue = await checkInAtNewVenue({playlistTrackIds: ['Saltwater']});
  await app.openBrowse();
  await expect(app.getQueueButton('Saltwater')).toBeVisible();

  await venue.setPlaylistTracks(['Open Late']);

  await expect(app.getQueueButton('Open Late')).toBeVisible();
  await expect(app.getQueueButton('Saltwater')).toBeHidden();
});

test('keeps the query, genre and scroll offset after a request', async ({
  app,
  checkInAtNewVenue,
}) => {
  const tracks = Array.from({length: 200}, (_, index) =>
    buildTrackRecord(
      `Night ${100 + index}`,
      'Mara Quill',
      index % 2 ? 'House' : 'Disco',
    ),
  );
  await checkInAtNewVenue({
    tracks: [buildTrackRecord('Morning', 'Mara Quill', 'Disco'), ...tracks],
  });
  await app.openBrowse();
  const searchField = app.page.getByLabel('Search title or artist');
  const genreChip = app.page.getByRole('radio', {name: 'Disco'});
  await searchField.fill('night');
  await genreChip.click();
  await expect(app.getText(/^100 matches/)).toBeVisible();
  const list = app.page.getByTestId('track-list');
  const queueButton = app.getQueueButton('Night 240');
  await expect(async () => {
    await list.evaluate(element => element.scrollBy(0, 300));
    await expect(queueButton).toBeInViewport({ratio: 1, timeout: 200});
  }).toPass({intervals: [0]});
  const scrollOffset = await list.evaluate(element => element.scrollTop);

  await app.queueTrack('Night 240');

  await expect(app.getText('Yours')).toBeVisible();
  await expect(searchField).toHaveValue('night');
  await expect(genreChip).toBeChecked();
  await expect(list).toHaveJSProperty('scrollTop', scrollOffset);
});
