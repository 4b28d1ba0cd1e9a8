import {useTranslation} from 'react-i18next';
import {LANGUAGE_CODES, LANGUAGES} from '../../locales/languages';
import {APPEARANCES} from '../../stores/SettingsStore';
import {RowGroup} from '../cells/row_group';
import {SettingChoiceRow} from './setting_choice_row';

export function DisplayGroup() {
  const {t} = useTranslation();
  return (
    <RowGroup title={t('settings.languageAndAppearance')}>
      <SettingChoiceRow
        settingName="language"
        icon="language"
        title={t('settings.language')}
        options={[
          {value: null, title: t('settings.deviceLanguage')},
          ...LANGUAGE_CODES.map(value => ({
            value,
            title: LANGUAGES[value].name,
          })),
        ]}
      />
      <SettingChoiceRow
        settingName="appearance"
        icon="appearance"
        title={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          title: t(`appearances.${value}`),
        }))}
      />
    </RowGroup>
  );
}
