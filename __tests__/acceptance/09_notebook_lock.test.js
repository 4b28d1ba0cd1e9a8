import {screen} from '@testing-library/react-native';
import {matchTitle} from '../../test/library';
import {openTestRepositories, seedNote} from '../../test/repositories';
import {
  chooseLongPressAction,
  pressButton,
  renderApp,
} from '../../test/screens';
import {createTestServices} from '../../test/store';

const LOCKED_COVER = 'Algebra, 1 note, Locked';

async function renderLockedNotebook() {
  const services = createTestServices();
  seedNote(await openTestRepositories(services), {title: 'Exam answers'});
  const app = await renderApp(services);
  await chooseLongPressAction(matchTitle('Algebra'), 'Lock');
  return app;
}

describe('9. Notebook lock', () => {
  it('returns to the Library without showing the contents when biometrics are cancelled', async () => {
    const {services} = await renderLockedNotebook();
    services.biometrics.result = 'cancelled';

    await pressButton(LOCKED_COVER);

    expect(services.biometrics.promptCount).toBe(1);
    expect(screen.getByRole('button', {name: LOCKED_COVER})).toBeVisible();
    expect(
      screen.queryByText('Exam answers', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('shows no contents while the prompt is open', async () => {
    const {services} = await renderLockedNotebook();
    services.biometrics.result = new Promise(() => {});

    await pressButton(LOCKED_COVER);

    expect(screen.getByText('This notebook is locked')).toBeVisible();
    expect(
      screen.queryByText('Exam answers', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('shows the contents when biometrics succeed', async () => {
    await renderLockedNotebook();

    await pressButton(LOCKED_COVER);

    expect(await screen.findByText('Exam answers')).toBeOnTheScreen();
  });
});
