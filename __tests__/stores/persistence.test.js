import {createTestServices, launchTestStore} from '../../test/store';

async function launchWithStoredSettings(storedJson) {
  const services = createTestServices();
  await services.keyValueStorage.setItem('settings', storedJson);
  return (await launchTestStore(services)).store;
}

it('loads the valid settings beside one that a later release wrote', async () => {
  const {settings} = await launchWithStoredSettings(
    JSON.stringify({appearance: 'sepia', player_side: 'right'}),
  );

  expect(settings).toMatchObject({appearance: 'system', player_side: 'right'});
});

describe('an unreadable stored value', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  it('does not stop the launch when its JSON is truncated', async () => {
    const {settings} = await launchWithStoredSettings('{"appearance":"da');

    expect(settings.appearance).toBe('system');
  });

  it('does not stop the launch when the storage rejects the read', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('Row too big to fit into CursorWindow'));

    const {store} = await launchTestStore(services);

    expect(store.settings.appearance).toBe('system');
  });
});
