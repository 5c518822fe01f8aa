import { SHARED_BAY } from '../support/database.mjs';
import { captureState } from './captureState.mjs';

async function selectFirstResult(app, query) {
  await app.searchFor(query);
  await app.expectText('Results');
  await app.page.keyboard.press('Enter');
  await app.expectText('Always check local signs');
}

async function addRecentSearches(app) {
  const segment = await app.launchAt(SHARED_BAY);
  await selectFirstResult(app, 'wc2n');
  await selectFirstResult(app, segment.street_name);
}

captureState('search-empty', 'Where are you going?', async (app) => {
  await app.launch();
  await app.searchFor('');
});

captureState('search-results', 'Results', async (app) => {
  const segment = await app.launchAt(SHARED_BAY);
  await app.searchFor(segment.borough_id === 'camden' ? 'camden' : 'aldermere');
});

captureState('search-marked-place', 'Always check local signs', addRecentSearches);

captureState('search-recents', 'Recent', async (app) => {
  await addRecentSearches(app);
  await app.searchFor('');
});

captureState('search-outside-coverage', 'Outside coverage', async (app) => {
  await app.launch();
  await app.searchFor('M1 1AE');
});

captureState('search-offline', 'You’re offline', async (app) => {
  await addRecentSearches(app);
  await app.setOffline(true);
  await app.pressButton(/^Search\./);
});
