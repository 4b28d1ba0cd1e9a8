import {AccountSettingsGroup} from '../../components/account/account_settings_group';
import {BackupSettingsGroup} from '../../components/backup/backup_settings_group';
import {ScrollingScreen} from '../../components/controls/scrolling_screen';
import {AboutGroup} from '../../components/settings/about_group';
import {DisplayGroup} from '../../components/settings/display_group';
import {WritingGroup} from '../../components/settings/writing_group';

export function Settings() {
  return (
    <ScrollingScreen>
      <AccountSettingsGroup />
      <WritingGroup />
      <DisplayGroup />
      <BackupSettingsGroup />
      <AboutGroup />
    </ScrollingScreen>
  );
}
