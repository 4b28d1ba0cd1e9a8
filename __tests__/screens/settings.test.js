import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitForSheetsToClose,
} from '../../test/screens';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

describe('Settings', () => {
  it('keeps a chosen option after a restart', async () => {
    const app = await openSettings();
    await pressButton('Default background, Lined');
    await pressControl('radio', 'Dot grid');
    await waitForSheetsToClose(app);

    await restartApp(app);
    await openTab('Settings');

    expect(
      screen.getByRole('button', {name: 'Default background, Dot grid'}),
    ).toBeOnTheScreen();
  });

  it('accepts a lead-in of zero seconds', async () => {
    const app = await openSettings();

    await pressButton(/^Review lead-in/);
    await pressControl('radio', '0 seconds');
    await waitForSheetsToClose(app);

    expect(app.store.settings.preroll_seconds).toBe(0);
  });

  it('changes nothing when the options are dismissed', async () => {
    const app = await openSettings();

    await pressButton(/^Player side/);
    await pressButton('Close');
    await waitForSheetsToClose(app);

    expect(app.store.settings.player_side).toBe('left');
  });

  it('turns "Pause while I write" on', async () => {
    await openSettings();

    await pressControl('switch', /^Pause while I write/);

    expect(
      screen.getByRole('switch', {name: /^Pause while I write/}),
    ).toBeChecked();
  });

  it('turns "Hold to straighten" off', async () => {
    const {store} = await openSettings();

    await pressControl('switch', /^Hold to straighten/);

    expect(store.settings.hold_to_straighten).toBe(false);
  });

  it("opens YouTube's terms", async () => {
    const {services} = await openSettings();

    await pressControl('link', 'YouTube Terms of Service');

    expect(services.linking.openedUrls).toEqual([
      'https://www.youtube.com/t/terms',
    ]);
  });

  it('says in the privacy text that the lock does not encrypt', async () => {
    await openSettings();

    await pressButton('Privacy');

    expect(await screen.findByText(/does not encrypt/)).toBeOnTheScreen();
  });
});
