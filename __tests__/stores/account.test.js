import {
  fillDraft,
  getDraft,
  getLogin,
  launchDevice,
  launchSignedInDevice,
  listFilePaths,
  PASSWORD,
  pollFeed,
  readStoredText,
  restartDevice,
  sendPost,
  signUp,
  startClassroom,
  startServer,
} from '../../test/classrooms';
import {seedNote} from '../../test/repositories';

describe('recovery code', () => {
  async function launchAfterSignUp() {
    const device = await launchDevice(await startServer());
    await device.store.account.signUp({...getLogin('A'), displayName: 'A'});
    return {device, recoveryCode: device.store.account.unsaved_recovery_code};
  }

  it('survives a restart until the user confirms having saved it', async () => {
    const {device, recoveryCode} = await launchAfterSignUp();

    const {store} = await restartDevice(device);

    expect(recoveryCode).not.toBeNull();
    expect(store.account.unsaved_recovery_code).toBe(recoveryCode);
  });

  it('leaves the device once it is confirmed', async () => {
    const {device, recoveryCode} = await launchAfterSignUp();

    await device.store.account.confirmRecoveryCodeSaved();

    expect(await device.services.keychain.readSecret('session')).not.toContain(
      recoveryCode,
    );
  });

  it('resets the password, which gives a new code', async () => {
    const {device, recoveryCode} = await launchAfterSignUp();
    const {account} = device.store;
    await account.signOut();

    await account.resetPassword({
      email: getLogin('A').email,
      recoveryCode,
      newPassword: 'another password',
    });

    expect(account.is_signed_in).toBe(true);
    expect([null, recoveryCode]).not.toContain(account.unsaved_recovery_code);
  });
});

it('signs in with a changed password', async () => {
  const {account} = (await launchSignedInDevice(await startServer(), 'A'))
    .store;
  await account.changePassword({
    currentPassword: PASSWORD,
    newPassword: 'another password',
  });
  await account.signOut();

  await account.signIn({...getLogin('A'), password: 'another password'});

  expect(account.is_signed_in).toBe(true);
});

describe('the end of a session', () => {
  let server, member, classroom, account;

  beforeEach(async () => {
    ({server, member, classroom} = await startClassroom());
    account = member.store.account;
    const post = await sendPost(member, classroom, {
      text: 'Cached post',
      imageCount: 1,
    });
    await pollFeed(member, classroom);
    await member.store.classrooms.media.loadAttachment(post, 0);
    await fillDraft(member, classroom, {text: 'Unsent draft', imageCount: 1});
  });

  async function expireSession() {
    await server.revokeSessions();
    await expect(pollFeed(member, classroom)).rejects.toBeDefined();
  }

  it.each([
    ['sign-out', () => account.signOut()],
    ['account deletion', () => account.deleteAccount({password: PASSWORD})],
  ])(
    'removes cached posts, drafts and media at %s',
    async (_title, endSession) => {
      expect(await readStoredText(member)).toMatch(/Cached post/);
      expect(listFilePaths(member)).toHaveLength(2);

      await endSession();

      expect(await readStoredText(member)).not.toMatch(
        /Cached post|Unsent draft|Physics/,
      );
      expect(listFilePaths(member)).toEqual([]);
    },
  );

  it('keeps the notes at sign-out', async () => {
    const {noteId} = seedNote(member.repositories);

    await account.signOut();

    expect(member.repositories.notes.getNote(noteId).title).toBe('Week 1');
  });

  it('signs out while offline', async () => {
    member.services.network.setOnline(false);

    await account.signOut();

    expect((await restartDevice(member)).store.account.is_signed_in).toBe(
      false,
    );
  });

  it('discards a response that arrives after sign-out', async () => {
    const creation = member.store.classrooms.createClassroom('Late');

    await account.signOut();

    await expect(creation).rejects.toMatchObject({code: 'unauthorized'});
    expect(member.store.classrooms.getCachedClassrooms()).toBeUndefined();
  });

  it('keeps the drafts of an expired session for the same account', async () => {
    await expireSession();
    const device = await restartDevice(member);

    await device.store.account.signIn(getLogin('B'));

    expect(await getDraft(device, classroom).sendPost()).toMatchObject({
      text: 'Unsent draft',
      attachments: [{kind: 'image'}],
    });
  });

  it('deletes the drafts of an expired session when another account signs in', async () => {
    await expireSession();

    await signUp(member, 'C');

    expect(await readStoredText(member)).not.toMatch(
      /Cached post|Unsent draft/,
    );
    expect(listFilePaths(member)).toEqual([]);
  });
});
