import {screen} from '@testing-library/react-native';
import {openLectureScreen} from '../../test/lecture_screen';
import {setPlayerTime} from '../../test/player';
import {pressButton} from '../../test/screens';

describe('3. Timestamp insert', () => {
  it('puts a 2:05 chip on the page while the video plays at 2:05', async () => {
    await openLectureScreen();
    await pressButton('Play');
    await setPlayerTime(125.7);

    await pressButton('Insert timestamp');

    const chip = screen.getByRole('button', {name: 'Play from 2:05'});
    expect(chip).toHaveTextContent('2:05');
    expect(screen.getByTestId('page-0')).toContainElement(chip);
  });
});
