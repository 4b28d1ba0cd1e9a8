import {getCenter} from '../../src/ink/item_transforms';
import {openLectureScreen} from '../../test/lecture_screen';
import {listChips} from '../../test/playback';
import {getPlayerState, setPlayerTime} from '../../test/player';
import {tapPage} from '../../test/pointer_input';
import {pressButton} from '../../test/screens';

describe('4. Timestamp seek', () => {
  it('jumps from 10:00 to 2:05 and plays when the chip is tapped', async () => {
    const {editor} = await openLectureScreen();
    await setPlayerTime(125);
    await pressButton('Insert timestamp');
    await setPlayerTime(600);
    const {x, y} = getCenter(listChips(editor.current_page)[0]);

    await tapPage([x, y]);

    expect(getPlayerState()).toMatchObject({seconds: 125, isPlaying: true});
  });
});
