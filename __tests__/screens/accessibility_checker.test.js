import {Pressable, Text, TextInput, View} from 'react-native';
import {render} from '@testing-library/react-native';
import {listAccessibilityViolations} from '../../test/accessibility';

it.each([
  ['button has no label', <Pressable role="button" />],
  ['TextInput has no label', <TextInput placeholder="Title" />],
  [
    'link has no label',
    <Pressable role="link">
      <Text aria-hidden>★</Text>
    </Pressable>,
  ],
  ['Save has no role', <Pressable aria-label="Save" />],
  ['Pause has no state', <Pressable role="switch" aria-label="Pause" />],
  ['Feed has no state', <Pressable role="tab" aria-label="Feed" />],
  [
    'Position has no state',
    <View
      role="slider"
      aria-label="Position"
      onAccessibilityAction={() => {}}
    />,
  ],
  [
    'Save is inside an accessible view',
    <View accessible aria-label="Card">
      <Pressable role="button" aria-label="Save" />
    </View>,
  ],
])('reports "%s"', (expectedViolation, element) => {
  render(element);

  expect(listAccessibilityViolations()).toEqual([expectedViolation]);
});

it('accepts a labelled switch that is off', () => {
  render(<Pressable role="switch" aria-label="Pause" aria-checked={false} />);

  expect(listAccessibilityViolations()).toEqual([]);
});
