import {StyleSheet} from 'react-native';
import {render, screen} from '@testing-library/react-native';
import {AppText} from '../../src/components/controls/app_text';

it('aligns text with the interface without forcing its writing direction', () => {
  render(<AppText>مرحبا، Lecture 2</AppText>);

  const {textAlign, writingDirection} = StyleSheet.flatten(
    screen.root.props.style,
  );

  expect(textAlign).toBe('left');
  expect(writingDirection).toBeUndefined();
});
