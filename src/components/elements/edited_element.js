import {Image, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Svg from 'react-native-svg';
import {inflateBounds} from '../../ink/item_bounds';
import {createTextBlock} from '../../rendering/element_layout';
import {createElementPrimitives} from '../../rendering/element_primitives';
import {getImagePath} from '../../utils/image_paths';
import {useServices, useStore} from '../hooks/store_context';
import {LIGHT_COLORS} from '../theme/palette';
import {ElementTextInput} from './element_text_input';
import {TableInputs} from './table_inputs';
import {VectorPaths} from './vector_paths';

// Room for arrowheads and shadows, in page points.
const ARTWORK_MARGIN = 32;

function getBoxStyle({x, y, w, h}, scale) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: w * scale,
    height: h * scale,
  };
}

function ElementArtwork({element, box, scale}) {
  const {files, fonts} = useServices();
  if (element.kind === 'image') {
    const uri = files.getUri(getImagePath(element.payload.fileName));
    return (
      <Image
        source={{uri}}
        resizeMode="stretch"
        style={getBoxStyle(box, scale)}
      />
    );
  }
  const area = inflateBounds(box, ARTWORK_MARGIN);
  return (
    <View style={getBoxStyle(area, scale)}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[area.x, area.y, area.w, area.h].join(' ')}>
        <VectorPaths primitives={createElementPrimitives(element, fonts)} />
      </Svg>
    </View>
  );
}

// Part of a page's overlay: the element that is being edited, which the page itself leaves out.
export const EditedElement = observer(function EditedElement({page, scale}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  const element = elements.edited_element;
  if (!element || elements.editor.editing_target.page_id !== page.id) {
    return null;
  }
  const {id, kind, w, h, rotation, payload} = element;
  const box = {x: 0, y: 0, w, h};
  return (
    <View
      key={id}
      style={[
        getBoxStyle(element, scale),
        {transform: [{rotate: `${rotation}deg`}]},
      ]}>
      <View style={styles.decoration}>
        <ElementArtwork element={element} box={box} scale={scale} />
        <View style={styles.outline} />
      </View>
      {kind === 'table' && <TableInputs table={element} scale={scale} />}
      {payload.text !== undefined && (
        <ElementTextInput
          autoFocus
          aria-label={t('elements.typeHere')}
          placeholder={t('elements.typeHere')}
          box={box}
          textBlock={createTextBlock(element, payload.text, box)}
          scale={scale}
          onChangeText={text => elements.updateContent(() => ({text}))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  decoration: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  outline: {
    position: 'absolute',
    inset: -4,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: LIGHT_COLORS.accent,
  },
});
