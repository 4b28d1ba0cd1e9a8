import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ClassroomCell} from '../cells/classroom_cell';
import {useLayoutSize} from '../hooks/use_layout_size';
import {NoClassrooms} from './no_classrooms';
import {QueryPlaceholder, ReadOnlyBanner} from './query_status';
import {useClassroomsQuery, useIsReadOnly} from './use_screen_query';

const MIN_CARD_WIDTH = 320;

export const ClassroomList = observer(function ClassroomList() {
  const navigation = useNavigation();
  const query = useClassroomsQuery();
  const isReadOnly = useIsReadOnly(query);
  const [{width}, handleLayout] = useLayoutSize();

  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <SafeAreaView
      edges={['left', 'right']}
      onLayout={handleLayout}
      style={styles.container}>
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
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  grid: {padding: 8},
});
