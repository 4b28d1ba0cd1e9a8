import {act, screen} from '@testing-library/react-native';
import {renderClassroom, renderDevice} from '../../test/classroom_screens';
import {
  launchDevice,
  PASSWORD,
  startClassroom,
  startServer,
} from '../../test/classrooms';
import {openTab, pressButton, pressControl, typeText} from '../../test/screens';

async function renderSignIn(server) {
  await renderDevice(await launchDevice(server));
  await openTab('Classrooms');
  await pressButton('Join with a code');
}

it('continues to the join form after sign-up and the recovery code', async () => {
  await renderSignIn(await startServer());

  await pressButton('Create account');
  await typeText('Display name', 'A');
  await typeText('Email', ' A@Example.com ');
  await typeText('Password', PASSWORD);
  await pressButton('Create account');
  expect(await screen.findByRole('button', {name: 'Done'})).toBeDisabled();
  await pressControl('switch', 'I saved this code');
  await pressButton('Done');

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

it('shows the error of each invalid field without a request', async () => {
  const server = await startServer();
  await renderSignIn(server);

  await typeText('Email', 'a.example.com');
  await pressButton('Sign in');

  expect(screen.getByText('Enter a valid email address.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(await act(() => server.getRequests())).toEqual([]);
});

it('shows a refused sign-in and keeps the input', async () => {
  await renderSignIn(await startServer());

  await typeText('Email', 'a@example.com');
  await typeText('Password', 'incorrect');
  await pressButton('Sign in');

  expect(
    await screen.findByText('The email or password is incorrect.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('a@example.com');
});

it('shows Account, with the reason, after a refused refresh', async () => {
  const {server, member} = await startClassroom();
  await renderClassroom(member);

  await act(() => server.revokeSessions());

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('b@example.com');
});

it('names the owned classrooms before it deletes the account', async () => {
  const {owner, member} = await startClassroom();
  await renderDevice(owner);
  await openTab('Settings');
  await pressButton('A, a@example.com');
  await pressButton('Delete account');

  expect(await screen.findByLabelText('Physics, 2 members')).toBeVisible();
  await typeText('Password', PASSWORD);
  await pressButton('Delete account');

  await screen.findByLabelText('Email');
  expect(await act(() => member.store.classrooms.fetchClassrooms())).toEqual(
    [],
  );
});
