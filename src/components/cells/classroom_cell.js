import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import {getUuidColor} from '../account/avatar';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {CORNER_RADIUS, createThemedStyles, useColors} from '../theme/theme';

const BUBBLES_PATH =
  'M18 8h50a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12H32L18 62V50A12 12 0 0 1 6 38V20A12 12 0 0 1 18 8ZM64 56h28a10 10 0 0 1 10 10v6a10 10 0 0 1-8 10v9l-11-9H64a10 10 0 0 1-10-10v-6a10 10 0 0 1 10-10Z';
const HANDWRITING_PATH =
  'M20 34c5-14 10-14 9-5s5 9 9 0 8-7 8 1 6 6 10-1 6 3 11 2M66 69h24';

function CardArt() {
  const {onCover} = useColors();
  return (
    <Svg width={88} height={80} viewBox="0 0 108 98">
      <Path d={BUBBLES_PATH} fill={onCover} opacity={0.18} />
      <Path
        d={HANDWRITING_PATH}
        fill="none"
        stroke={onCover}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.7}
      />
    </Svg>
  );
}

export function ClassroomCell({classroom, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const memberCountText = t('classrooms.memberCount', {
    count: classroom.memberCount,
  });
  const roleText = classroom.role === 'owner' && t('members.owner');

  return (
    <Touchable
      aria-label={[classroom.name, memberCountText, roleText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}>
      <View
        style={[styles.cover, {backgroundColor: getUuidColor(classroom.id)}]}>
        <AppText
          variant="title"
          color="onCover"
          numberOfLines={3}
          style={styles.flexibleText}>
          {classroom.name}
        </AppText>
        <CardArt />
      </View>
      <View style={styles.footer}>
        <Icon name="classrooms" size={18} color="secondaryText" />
        <AppText
          variant="detail"
          color="secondaryText"
          style={styles.flexibleText}>
          {memberCountText}
        </AppText>
        {roleText && (
          <AppText variant="label" color="accent">
            {roleText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    margin: 8,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cover: {flexGrow: 1, padding: 16, flexDirection: 'row', gap: 8},
  flexibleText: {flex: 1},
  footer: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
