import {Suspense, use, useDeferredValue} from 'react';
import {Text} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

const SHORT_DATA = [{id: 'Algebra'}];
const LONG_DATA = [{id: 'Algebra'}, {id: 'Biology'}, {id: 'Chemistry'}];
const PENDING_PROMISE = new Promise(() => {});

function Suspension() {
  return use(PENDING_PROMISE);
}

// Renders a change of data and never commits it. A phone is in that state between the time slices
// of a deferred render, such as that of the search results.
function DeferredList({initialData, data}) {
  const deferredData = useDeferredValue(data);
  return (
    <Suspense>
      <FlashList
        testID="list"
        data={deferredData}
        keyExtractor={item => item.id}
        renderItem={({item}) => <Text role="listitem">{item.id}</Text>}
      />
      {deferredData !== initialData && <Suspension />}
    </Suspense>
  );
}

async function renderUncommittedChange(initialData, data) {
  await renderAsync(
    <DeferredList initialData={initialData} data={initialData} />,
  );
  await screen.rerenderAsync(
    <DeferredList initialData={initialData} data={data} />,
  );
}

function resizeView(element) {
  return fireEventAsync(element, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 400, height: 500}},
  });
}

describe('while a change of data is rendered but not committed', () => {
  it('accepts the layout event of a row that the change removes', async () => {
    await renderUncommittedChange(LONG_DATA, SHORT_DATA);

    await resizeView(screen.getByText('Chemistry'));

    expect(screen.getAllByRole('listitem')).toHaveLength(LONG_DATA.length);
  });

  it.each([
    ['fewer', LONG_DATA, SHORT_DATA],
    ['more', SHORT_DATA, LONG_DATA],
  ])(
    'keeps the committed rows at a resize, when the change has %s',
    async (_, initialData, data) => {
      await renderUncommittedChange(initialData, data);

      await resizeView(screen.getByTestId('list'));

      expect(screen.getAllByRole('listitem')).toHaveLength(initialData.length);
    },
  );
});
