import {memo} from 'react';
import Svg from 'react-native-svg';
import {STICKERS} from '../../rendering/stickers';
import {VectorPaths} from './vector_paths';

export const StickerImage = memo(function StickerImage({stickerId, size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <VectorPaths primitives={STICKERS[stickerId]} />
    </Svg>
  );
});
