import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {
  ElementResult,
  LectureResult,
  NotebookResult,
  NoteResult,
} from './search_result_rows';

function SectionHeading({record: title}) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.caption}>
      {title}
    </AppText>
  );
}

const ROW_COMPONENTS = {
  heading: SectionHeading,
  notebooks: NotebookResult,
  notes: NoteResult,
  elements: ElementResult,
  lectures: LectureResult,
};

function createRows(results, titlesBySection) {
  return Object.entries(titlesBySection)
    .filter(([section]) => results[section].length > 0)
    .flatMap(([section, title]) => [
      {key: section, type: 'heading', record: title},
      // An element's id is unique only within its page.
      ...results[section].map(record => ({
        key: `${record.id} ${record.page_id}`,
        type: section,
        record,
      })),
    ]);
}

export const SearchResults = observer(function SearchResults({query}) {
  const {t} = useTranslation();
  const {search} = useStore().library;
  const results = search.findResults(query);
  const rows = createRows(results, {
    notebooks: t('search.notebooks'),
    notes: t('search.notes'),
    elements: t('search.pages'),
    lectures: t('search.lectures'),
  });
  const notice = [
    rows.length === 0 && t('search.scope'),
    results.hasMoreElements && t('search.truncated'),
    search.skips_locked_notebooks && t('search.lockedExcluded'),
  ]
    .filter(Boolean)
    .join('\n');
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  function renderRow({item: {type, record}}) {
    const Row = ROW_COMPONENTS[type];
    return <Row record={record} words={results.words} />;
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.noResults')}
        message={notice}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListFooterComponent={
        <AppText variant="detail" color="secondaryText" style={styles.notice}>
          {notice}
        </AppText>
      }
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

const styles = StyleSheet.create({
  caption: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
  notice: {padding: 16},
});
