import {StyleSheet, useWindowDimensions} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {ClassroomCell} from '../cells/classroom_cell';
import {SafeArea} from '../controls/safe_area';
import {NoClassrooms} from './no_classrooms';
import {QueryPlaceholder, ReadOnlyBanner} from './query_status';
import {useClassroomsQuery, useIsReadOnly} from './use_screen_query';

const MIN_CARD_WIDTH = 320;

export const ClassroomList = observer(function ClassroomList() {
  const navigation = useNavigation();
  const query = useClassroomsQuery();
  const isReadOnly = useIsReadOnly(query);
  const {width} = useWindowDimensions();

  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <SafeArea edges={['left', 'right']}>
      {isReadOnly && <ReadOnlyBanner query={query} />}
      {query.data.length === 0 ? (
        <NoClassrooms />
      ) : (
        <FlashList
          data={query.data}
          numColumns={Math.max(1, Math.floor(width / MIN_CARD_WIDTH))}
          keyExtractor={classroom => classroom.id}
          contentContainerStyle={styles.grid}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) => (
            <ClassroomCell
              classroom={item}
              onPress={() =>
                navigation.navigate('Classroom', {classroomId: item.id})
              }
            />
          )}
        />
      )}
    </SafeArea>
  );
});

const styles = StyleSheet.create({
  grid: {padding: 8},
});
