import {StyleSheet, View} from 'react-native';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parsePageNumber} from '../../export/page_range';
import {ChoiceCell} from '../cells/choice_cell';
import {RowGroup} from '../cells/row_group';
import {TextField} from '../controls/text_field';
import {useParsedField} from '../hooks/use_parsed_field';

function PageNumberField({control, name, label, pageCount}) {
  const fieldProps = useParsedField(control, name, text =>
    parsePageNumber(text, pageCount),
  );
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        {...fieldProps}
      />
    </View>
  );
}

// Edits the form values hasRange, firstPageText and lastPageText.
export function PageRangeFields({control, pageCount}) {
  const {t} = useTranslation();
  const {field: hasRange} = useController({control, name: 'hasRange'});
  return (
    <>
      <RowGroup>
        <ChoiceCell
          title={t('export.allPages')}
          isSelected={!hasRange.value}
          onPress={() => hasRange.onChange(false)}
        />
        <ChoiceCell
          title={t('export.pageRange')}
          isSelected={hasRange.value}
          onPress={() => hasRange.onChange(true)}
        />
      </RowGroup>
      {hasRange.value && (
        <View style={styles.fields}>
          <PageNumberField
            control={control}
            name="firstPageText"
            label={t('export.firstPage')}
            pageCount={pageCount}
          />
          <PageNumberField
            control={control}
            name="lastPageText"
            label={t('export.lastPage')}
            pageCount={pageCount}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: 12},
  field: {flex: 1},
});
