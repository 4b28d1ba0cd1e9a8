import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseChipLabel} from '../../utils/chip_input';
import {formatTimestamp} from '../../utils/timestamps';
import {useAskInClassroom} from '../classrooms/use_ask_in_classroom';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {TextField} from '../controls/text_field';
import {useStore} from '../hooks/store_context';
import {useParsedField} from '../hooks/use_parsed_field';
import {TagPicker} from '../timestamps/tag_picker';
import {TimeField} from '../timestamps/time_field';
import {useCloseWithNote} from '../timestamps/use_close_with_note';
import {Sheet, useCloseSheet} from './sheet';

// Edits the label, tag and time of a chip.
export const TimestampSheet = observer(function TimestampSheet({
  payload: {pageId, chip},
}) {
  const {t} = useTranslation();
  const {playback, feedback} = useStore();
  const {chips} = playback;
  const askInClassroom = useAskInClassroom();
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
  const isSubmitted = formState.isSubmitSuccessful;
  useCloseWithNote();

  function saveChip(values) {
    if (formState.isDirty && !isSubmitted) {
      chips.updateChip(pageId, chip, values);
    }
    closeSheet();
  }

  const submitForm = handleSubmit(saveChip);
  const submitQuestion = handleSubmit(values => {
    saveChip(values);
    feedback.runReportingErrors(() =>
      askInClassroom({
        videoId: chip.payload.videoId,
        seconds: parseTime(values.timeText),
        label: parseChipLabel(values.labelText),
      }),
    );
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
      <ActionButton
        variant="secondary"
        icon="post"
        label={t('timestamps.askInClassroom')}
        disabled={isSubmitted}
        onPress={submitQuestion}
      />
    </Sheet>
  );
});
