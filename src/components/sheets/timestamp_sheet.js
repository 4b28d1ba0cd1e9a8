import {View} from 'react-native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseChipLabel} from '../../utils/chip_input';
import {formatTimestamp} from '../../utils/timestamps';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {TextField} from '../controls/text_field';
import {useStore} from '../hooks/store_context';
import {TagPicker} from '../timestamps/tag_picker';
import {TimeField} from '../timestamps/time_field';
import {useCloseWithNote} from '../timestamps/use_close_with_note';
import {Sheet, useCloseSheet} from './sheet';

// Returns the TextField props of a field that is valid if parseText(text) does not throw.
function useParsedField(control, name, parseText) {
  const {feedback} = useStore();

  function validateText(text) {
    try {
      parseText(text);
      return true;
    } catch (error) {
      return feedback.getErrorMessage(error);
    }
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateText},
  });
  return {
    value: field.value,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}

// Edits the label, tag and time of a chip.
export function TimestampSheet({payload: {pageId, chip}}) {
  const {t} = useTranslation();
  const {chips} = useStore().playback;
  const closeSheet = useCloseSheet();
  const {control, handleSubmit, trigger, formState} = useForm({
    defaultValues: {
      labelText: chip.payload.label,
      timeText: formatTimestamp(chip.payload.seconds),
      tag: chip.payload.tag,
    },
  });
  const parseTime = text => chips.parseTime(chip, text);
  const labelField = useParsedField(control, 'labelText', parseChipLabel);
  const timeField = useParsedField(control, 'timeText', parseTime);
  const {field: tagField} = useController({control, name: 'tag'});
  useCloseWithNote();

  const submitForm = handleSubmit(values => {
    if (formState.isDirty && !formState.isSubmitSuccessful) {
      chips.updateChip(pageId, chip, values);
    }
    closeSheet();
  });

  async function stepTime(differenceSeconds) {
    if (await trigger('timeText')) {
      const seconds = parseTime(timeField.value) + differenceSeconds;
      timeField.onChangeText(formatTimestamp(chips.clampTime(chip, seconds)));
    }
  }

  return (
    <Sheet
      title={t('timestamps.edit')}
      hasUnsavedInput={formState.isDirty}
      footer={<ActionButton label={t('common.save')} onPress={submitForm} />}>
      <TextField
        label={t('timestamps.label')}
        placeholder={t('timestamps.labelPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        {...labelField}
      />
      <View>
        <AppText variant="label" color="secondaryText">
          {t('timestamps.tag')}
        </AppText>
        <TagPicker
          selectedTag={tagField.value}
          nullLabel={t('timestamps.noTag')}
          onSelect={tagField.onChange}
        />
      </View>
      <TimeField
        returnKeyType="done"
        onSubmitEditing={submitForm}
        onStep={stepTime}
        {...timeField}
      />
    </Sheet>
  );
}
