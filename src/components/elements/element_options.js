import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {STICKERS} from '../../rendering/stickers';
import {STICKY_COLORS} from '../../stores/elements/element_drafts';
import {getNextFontSize} from '../../stores/elements/text_fitting';
import {TOOL_COLORS, TOOL_WIDTHS} from '../../stores/ToolStore';
import {ActionButton} from '../controls/action_button';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {
  ColorOptions,
  OptionButton,
  WidthOptions,
} from '../toolbar/style_options';
import {ToolbarSeparator} from '../toolbar/toolbar_separator';
import {SHAPE_ICONS} from '../toolbar/use_insert_tools';
import {StickerImage} from './sticker_image';
import {TableMenus} from './table_menus';

function FontSizeButtons({payload}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  return [
    {direction: -1, icon: 'textSmaller', label: t('elements.smallerText')},
    {direction: 1, icon: 'textLarger', label: t('elements.largerText')},
  ].map(({direction, icon, label}) => {
    const fontSize = getNextFontSize(payload.fontSize, direction);
    return (
      <IconButton
        key={icon}
        icon={icon}
        label={label}
        disabled={!fontSize}
        onPress={() => elements.updateContent(() => ({fontSize}))}
      />
    );
  });
}

function ElementColors({colors, payload}) {
  const {elements} = useStore();
  return (
    <>
      <ToolbarSeparator />
      <ColorOptions
        colors={colors}
        selectedColor={payload.color}
        onSelect={color => elements.updateStyle({color})}
      />
    </>
  );
}

function TextOptions({kind, payload}) {
  const colors = kind === 'sticky' ? STICKY_COLORS : TOOL_COLORS.pen;
  return (
    <>
      <FontSizeButtons payload={payload} />
      <ElementColors colors={colors} payload={payload} />
    </>
  );
}

function TableOptions({payload}) {
  return (
    <>
      <TableMenus />
      <ToolbarSeparator />
      <FontSizeButtons payload={payload} />
    </>
  );
}

function ShapeOptions({payload}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  return (
    <>
      {Object.entries(SHAPE_ICONS).map(([type, icon]) => (
        <OptionButton
          key={type}
          label={t(`shapes.${type}`)}
          isSelected={type === payload.type}
          onPress={() => elements.setShapeType(type)}>
          <Icon name={icon} size={24} />
        </OptionButton>
      ))}
      <ElementColors colors={TOOL_COLORS.pen} payload={payload} />
      <ToolbarSeparator />
      <WidthOptions
        widths={TOOL_WIDTHS.pen}
        selectedWidth={payload.strokeWidth}
        onSelect={strokeWidth => elements.updateStyle({strokeWidth})}
      />
    </>
  );
}

function StickerOptions({payload}) {
  const {t} = useTranslation();
  const {elements} = useStore();
  return Object.keys(STICKERS).map(stickerId => (
    <OptionButton
      key={stickerId}
      label={t(`stickers.${stickerId}`)}
      isSelected={stickerId === payload.stickerId}
      onPress={() => elements.updateStyle({stickerId})}>
      <StickerImage stickerId={stickerId} size={34} />
    </OptionButton>
  ));
}

function ImageOptions() {
  const {t} = useTranslation();
  const {elements, feedback} = useStore();
  return (
    <ActionButton
      variant="plain"
      icon="image"
      label={t('elements.replaceImage')}
      onPress={() => feedback.runReportingErrors(elements.replaceImage)}
    />
  );
}

const OPTIONS_BY_KIND = {
  text: TextOptions,
  sticky: TextOptions,
  table: TableOptions,
  shape: ShapeOptions,
  sticker: StickerOptions,
  image: ImageOptions,
};

// The toolbar's controls for the element that is being edited. The scroll indicator is visible
// before any scrolling, because the row can be clipped exactly between two controls.
export function ElementOptions({element: {kind, payload}}) {
  const Options = OPTIONS_BY_KIND[kind];
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.row}>
      <Options kind={kind} payload={payload} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1, marginHorizontal: 6},
  row: {alignItems: 'center'},
});
