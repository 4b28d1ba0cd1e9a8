import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../cells/row_group';
import {SwitchCell} from '../cells/switch_cell';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';
import {FormScreen} from './account_form';
import {CodeCard} from './code_card';
import {FormIntroduction} from './form_introduction';

// Dismissing the code takes two controls, so that a stray tap cannot lose it.
export function RecoveryCodeNotice({code}) {
  const {t} = useTranslation();
  const {account} = useStore();
  const [isSaved, setSaved] = useState(false);

  return (
    <FormScreen>
      <FormIntroduction
        icon="key"
        title={t('account.saveCodeTitle')}
        message={t('account.saveCodeMessage')}
      />
      <CodeCard label={t('account.recoveryCode')} code={code} />
      <RowGroup>
        <SwitchCell
          title={t('account.codeSaved')}
          isOn={isSaved}
          onChange={setSaved}
        />
      </RowGroup>
      <ActionButton
        label={t('common.done')}
        disabled={!isSaved}
        onPress={() => account.confirmRecoveryCodeSaved()}
      />
    </FormScreen>
  );
}
