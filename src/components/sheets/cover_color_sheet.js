import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {COVER_COLOR_NAMES} from '../../stores/LibraryStore';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {COVER_ASPECT_RATIO, CoverArt} from '../library/cover_art';
import {Sheet, useCloseSheet} from './sheet';

// Closes with the name of the chosen colour.
export function CoverColorSheet({payload: {selectedName}}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('library.coverColor')}>
      <View role="radiogroup" style={styles.grid}>
        {COVER_COLOR_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`coverColors.${name}`)}
            aria-checked={name === selectedName}
            onPress={() => closeSheet(name)}
            style={styles.option}>
            <View style={styles.cover}>
              <CoverArt colorName={name} />
              {name === selectedName && (
                <Icon name="checkCircle" size={28} color="onCover" />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 20},
  option: {width: '25%', alignItems: 'center'},
  cover: {
    width: 64,
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
