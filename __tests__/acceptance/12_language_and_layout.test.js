import {NavigationContainer} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import arabicMessages from '../../src/locales/ar.json';
import {createFakeLayoutDirection} from '../../test/layout_direction';
import {renderApp} from '../../test/screens';
import {createTestServices} from '../../test/store';

describe('12. Language and layout', () => {
  it('launches in Arabic, right to left, on a device in Arabic', async () => {
    const layoutDirection = createFakeLayoutDirection();

    await renderApp(
      createTestServices({
        layoutDirection,
        locale: {getLanguageTags: () => ['ar-EG']},
      }),
    );

    expect(screen.getByText(arabicMessages.library.empty)).toBeOnTheScreen();
    expect(layoutDirection.applyDirection).toHaveBeenCalledWith(true);
    expect(screen.UNSAFE_getByType(NavigationContainer).props.direction).toBe(
      'rtl',
    );
  });
});
