import '../../test/device/native_modules';

import {render, screen} from '@testing-library/react-native/pure';
import {Platform} from 'react-native';

import {ContextMenu} from '../../src/device/views/context_menu';
import {PdfViewer} from '../../src/device/views/pdf_viewer';
import {PointerInput} from '../../src/device/views/pointer_input';

describe('ContextMenu', () => {
  const actions = [
    {id: 'delete', title: 'Delete', sfSymbol: 'trash', isDestructive: true},
  ];

  it('converts an action, with its symbol only on iOS', () => {
    render(<ContextMenu actions={actions} trigger="press" />);

    expect(screen.root.props.actions).toEqual([
      {
        id: 'delete',
        title: 'Delete',
        image: Platform.select({ios: 'trash'}),
        attributes: {destructive: true, disabled: false},
      },
    ]);
  });

  it.each([
    ['longPress', true],
    ['press', false],
  ])(
    'sets shouldOpenOnLongPress for the trigger %s to %s',
    (trigger, expectedValue) => {
      render(<ContextMenu actions={actions} trigger={trigger} />);

      expect(screen.root.props.shouldOpenOnLongPress).toBe(expectedValue);
    },
  );

  it('checks an action that is switched on', () => {
    render(
      <ContextMenu
        actions={[{id: 'pages', title: 'Pages', isChecked: true}]}
      />,
    );

    expect(screen.root.props.actions).toMatchObject([{state: 'on'}]);
  });

  it('reports the id of the selected action', () => {
    const onSelect = jest.fn();
    render(
      <ContextMenu actions={actions} trigger="press" onSelect={onSelect} />,
    );

    screen.root.props.onPressAction({nativeEvent: {event: 'delete'}});

    expect(onSelect).toHaveBeenCalledWith('delete');
  });
});

it('PointerInput forwards the payload of the native event', () => {
  const pointerEvent = {
    pointerId: 1,
    pointerType: 'pen',
    phase: 'move',
    samples: [1, 2, 0.5, 100, 3, 4, 0.6, 104],
  };
  const onPointerInput = jest.fn();
  render(<PointerInput onPointerInput={onPointerInput} />);

  screen.root.props.onPointerInput({nativeEvent: pointerEvent});

  expect(onPointerInput).toHaveBeenCalledWith(pointerEvent);
});

it('PdfViewer overrides the default that trusts every certificate', () => {
  render(<PdfViewer uri="file:///a.pdf" />);

  expect(screen.root.props).toMatchObject({
    source: {uri: 'file:///a.pdf'},
    trustAllCerts: false,
  });
});
