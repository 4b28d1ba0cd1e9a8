import {PointerInputView} from '../../../modules/pointer-input';

export function PointerInput({style, onPointerInput}) {
  return (
    <PointerInputView
      style={style}
      onPointerInput={event => onPointerInput(event.nativeEvent)}
    />
  );
}
