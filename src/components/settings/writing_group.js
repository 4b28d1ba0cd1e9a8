import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {BACKGROUND_NAMES} from '../../rendering/backgrounds';
import {FINGER_DRAWING_MODES, PLAYER_SIDES} from '../../stores/SettingsStore';
import {RowGroup} from '../cells/row_group';
import {SwitchCell} from '../cells/switch_cell';
import {useStore} from '../hooks/store_context';
import {SettingChoiceRow} from './setting_choice_row';

const PREROLL_SECONDS_OPTIONS = [0, 2, 5, 10, 15, 30];

export const WritingGroup = observer(function WritingGroup() {
  const {t} = useTranslation();
  const {settings} = useStore();
  return (
    <RowGroup title={t('settings.writing')}>
      <SettingChoiceRow
        settingName="default_background"
        icon="background"
        title={t('settings.defaultBackground')}
        options={BACKGROUND_NAMES.map(value => ({
          value,
          title: t(`backgrounds.${value}`),
        }))}
      />
      <SettingChoiceRow
        settingName="finger_drawing"
        icon="finger"
        title={t('settings.fingerDrawing')}
        explanation={t('settings.fingerDrawingExplanation')}
        options={FINGER_DRAWING_MODES.map(value => ({
          value,
          title: t(`fingerDrawingModes.${value}`),
        }))}
      />
      <SwitchCell
        icon="shape"
        title={t('settings.holdToStraighten')}
        description={t('settings.holdToStraightenExplanation')}
        isOn={settings.hold_to_straighten}
        onChange={isOn => settings.updateSettings({hold_to_straighten: isOn})}
      />
      <SettingChoiceRow
        settingName="player_side"
        icon="playerSide"
        title={t('settings.playerSide')}
        explanation={t('settings.playerSideExplanation')}
        options={PLAYER_SIDES.map(value => ({
          value,
          title: t(`playerSides.${value}`),
        }))}
      />
      <SettingChoiceRow
        settingName="preroll_seconds"
        icon="history"
        title={t('settings.preroll')}
        explanation={t('settings.prerollExplanation')}
        options={PREROLL_SECONDS_OPTIONS.map(value => ({
          value,
          title: t('settings.seconds', {count: value}),
        }))}
      />
      <SwitchCell
        icon="pause"
        title={t('settings.pauseWhileWriting')}
        description={t('settings.pauseWhileWritingExplanation')}
        isOn={settings.pause_while_writing}
        onChange={isOn => settings.updateSettings({pause_while_writing: isOn})}
      />
    </RowGroup>
  );
});
