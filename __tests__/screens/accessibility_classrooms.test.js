import {expectAccessibleScreen} from '../../test/accessibility';
import {
  chooseMenuAction,
  renderClassroom,
  renderDevice,
} from '../../test/classroom_screens';
import {
  fillDraft,
  PASSWORD,
  sendPost,
  startClassroom,
} from '../../test/classrooms';
import {matchTitle, openNoteFromLibrary} from '../../test/library';
import {createChip} from '../../test/playback';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {
  chooseLongPressAction,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  TABLET_SIZE,
  typeText,
} from '../../test/screens';

describe('signed out, the controls are accessible', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Classrooms');
  });

  it('on the Classrooms tab', async () => {
    await expectAccessibleScreen('Join with a code');
  });

  it('in the sign-in form', async () => {
    await pressButton('Join with a code');

    await expectAccessibleScreen('Show password');
  });

  it.each([
    ['Create account', 'Display name'],
    ['Forgot password?', 'Recovery code'],
  ])('in the "%s" form', async (buttonName, expectedLabel) => {
    await pressButton('Join with a code');
    await pressButton(buttonName);

    await expectAccessibleScreen(expectedLabel);
  });
});

describe('a classroom has accessible controls', () => {
  let owner, classroom;

  beforeEach(async () => {
    const devices = await startClassroom();
    ({owner, classroom} = devices);
    const post = await sendPost(owner, classroom, {
      text: 'See https://example.com',
      imageCount: 2,
    });
    await devices.member.store.classrooms.reportPost(post);
    seedNote(owner.repositories, {
      video: TEST_VIDEO,
      items: [createChip({seconds: 125, label: 'Why?'})],
    });
  });

  it('in the classroom list', async () => {
    await renderDevice(owner);
    await openTab('Classrooms');

    await expectAccessibleScreen(matchTitle('Physics'));
  });

  it('in the feed and the composer', async () => {
    await fillDraft(owner, classroom, {imageCount: 1});
    await renderClassroom(owner);

    await expectAccessibleScreen('Image 1 of 2');
  });

  it('in the attachment viewer', async () => {
    await renderClassroom(owner);
    await pressButton('Image 1 of 2');

    await expectAccessibleScreen('Next image');
  });

  it('on the Members tab', async () => {
    await renderClassroom(owner);
    await pressControl('tab', 'Members');

    await expectAccessibleScreen('Keep post');
    await expectAccessibleScreen('Remove B');
  });

  it('in the note picker', async () => {
    await renderClassroom(owner);
    await chooseMenuAction('Attach', 'Note as PDF');
    await pressButton(matchTitle('Algebra'));

    await expectAccessibleScreen(/^Week 1/);
  });

  it('in the "Ask in classroom" sheet', async () => {
    await renderDevice(owner, TABLET_SIZE);
    await openNoteFromLibrary('Algebra', 'Week 1');
    await chooseLongPressAction('2:05, Why?', 'Ask in classroom');

    await expectAccessibleScreen('Write a post');
  });
});

describe('Account has accessible controls', () => {
  beforeEach(async () => {
    const {owner} = await startClassroom();
    await renderDevice(owner);
    await openTab('Settings');
    await pressButton('A, a@example.com');
  });

  it('in the account details', async () => {
    await expectAccessibleScreen('Sign out');
  });

  it.each([
    ['Change password', 'Current password'],
    ['Get a new recovery code', 'Password'],
    ['Delete account', 'Password'],
  ])('in the "%s" form', async (buttonName, expectedLabel) => {
    await pressButton(buttonName);

    await expectAccessibleScreen(expectedLabel);
  });

  it('in the recovery code notice', async () => {
    await pressButton('Get a new recovery code');
    await typeText('Password', PASSWORD);
    await pressButton('Get a new recovery code');

    await expectAccessibleScreen('I saved this code');
  });
});
