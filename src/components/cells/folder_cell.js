import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuButton, MenuItemTouchable} from '../controls/menus';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {useFolderActions} from '../library/use_folder_actions';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

const ROW_PADDING = 12;
const LEVEL_INDENT = 12;

// folder is {id, name, level}. disclosure, for a row that expands, is {label, isExpanded, onPress}.
export const FolderCell = observer(function FolderCell({
  folder,
  disclosure,
  onSelect,
}) {
  const {t} = useTranslation();
  const tree = useStore().library.folder_tree;
  const actions = useFolderActions().getFolderActions(folder);
  const styles = useStyles();
  const isSelected = folder.id === tree.selected_id;
  const isRoot = folder.id === null;
  const indent = isRoot ? 0 : LEVEL_INDENT * (folder.level - 1);

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <MenuItemTouchable
        actions={actions}
        aria-label={folder.name}
        aria-selected={isSelected}
        onPress={() => onSelect(folder.id)}
        containerStyle={styles.flexible}
        style={[styles.folder, {paddingStart: ROW_PADDING + indent}]}>
        <Icon name={isRoot ? 'library' : 'folder'} color="accent" />
        <AppText
          variant={isSelected ? 'heading' : 'body'}
          numberOfLines={2}
          style={styles.flexible}>
          {folder.name}
        </AppText>
      </MenuItemTouchable>
      {isSelected && !isRoot && (
        <MenuButton
          actions={actions}
          color="accent"
          label={t('library.actionsFor', {name: folder.name})}
        />
      )}
      {disclosure && (
        <Touchable
          aria-label={disclosure.label}
          aria-expanded={disclosure.isExpanded}
          onPress={disclosure.onPress}
          style={styles.disclosure}>
          <Icon
            name={disclosure.isExpanded ? 'chevronDown' : 'chevronForward'}
            size={18}
            color="secondaryText"
          />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: 8},
  selectedRow: {backgroundColor: colors.accentSurface},
  flexible: {flex: 1},
  folder: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    paddingEnd: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  disclosure: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
