import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {TimestampCell} from '../cells/timestamp_cell';
import {AppText} from '../controls/app_text';
import {useLayoutSize} from '../hooks/use_layout_size';
import {TagPicker} from './tag_picker';

// Puts a heading before the chips of each lecture except untitledVideoId.
function buildRows(chips, untitledVideoId) {
  return chips.flatMap((chip, index) => {
    const {videoId} = chip.payload;
    const previousVideoId =
      chips[index - 1]?.payload.videoId ?? untitledVideoId;
    const row = {type: 'chip', key: chip.page_id + chip.id, chip};
    return videoId === previousVideoId
      ? [row]
      : [{type: 'heading', key: videoId, title: chip.lecture_title}, row];
  });
}

// chips are ordered by lecture and time.
export function TimestampList({
  chips,
  currentChip,
  untitledVideoId,
  getActions,
  onSelect,
}) {
  const {t} = useTranslation();
  const [tag, setTag] = useState(null);
  const [{width}, handleLayout] = useLayoutSize();
  const rows = buildRows(
    chips.filter(chip => tag === null || chip.payload.tag === tag),
    untitledVideoId,
  );

  function renderRow({item: row}) {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="heading" style={styles.heading}>
          {row.title ?? t('playback.otherLecture')}
        </AppText>
      );
    }
    return (
      <TimestampCell
        chip={row.chip}
        width={width}
        isCurrent={row.chip === currentChip}
        actions={getActions?.(row.chip)}
        onPress={() => onSelect(row.chip)}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.list}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.filterContent}>
        <TagPicker
          selectedTag={tag}
          nullLabel={t('timestamps.all')}
          onSelect={setTag}
        />
      </ScrollView>
      <FlashList
        key={tag}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <AppText variant="detail" color="secondaryText" style={styles.empty}>
            {t('timestamps.noMatches')}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  filter: {flexGrow: 0, flexShrink: 0},
  filterContent: {paddingHorizontal: 16},
  rows: {paddingBottom: 12},
  heading: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
  empty: {padding: 24, textAlign: 'center'},
});
