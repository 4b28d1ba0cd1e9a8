import fc from 'fast-check';
import {Skia} from '@shopify/react-native-skia';
import {getNextZ} from '../../src/ink/item_list';
import {createElement, createStroke} from '../../test/item_factories';
import {countDifferentPixels} from '../../test/pixels';
import {drawPageBitmap, HIGHLIGHTER} from '../../test/rendering';
import {
  createDrawnCache,
  drawFromTiles,
  TILED_AREAS,
  TILED_BOUNDS,
} from '../../test/tiles';

// More than TiledPage tracks item by item.
const LARGE_ITEM_COUNT = 210;
// Skia's anti-aliasing of a path depends on the clip by up to this much, out of 255.
const COLOR_TOLERANCE = 40;

function createItem(kind, x, y) {
  if (kind === 'shape' || kind === 'sticky') {
    return createElement(kind, {x, y, w: 40, h: 30});
  }
  const coordinates = [
    [x, y],
    [x + 24, y],
  ];
  return createStroke(coordinates, kind === 'pen' ? {} : HIGHLIGHTER);
}

function addItems(items, {kind, x, y, itemCount}) {
  const addedItems = Array.from({length: itemCount}, (_, index) => ({
    ...createItem(kind, (x + 37 * index) % 280, (y + 11 * index) % 280),
    z: getNextZ(items) + index,
    video_id: 'a',
    video_time_ms: x,
  }));
  return items.concat(addedItems);
}

// Returns the content after change. contents lists the earlier ones, newest first.
function applyChange(contents, change) {
  const [content] = contents;
  const {items} = content;
  const target = items.at(-1 - (change.index % items.length));
  switch (change.type) {
    case 'add':
      return {...content, items: addItems(items, change)};
    case 'remove':
      return {...content, items: items.filter(item => item !== target)};
    case 'recolor':
      return {
        ...content,
        items: items.map(item =>
          item === target ? {...item, color: '#FF0000'} : item,
        ),
      };
    case 'hide':
      return {...content, hiddenIds: new Set([target?.id])};
    case 'revert':
      return {
        ...content,
        items: contents[change.index % contents.length].items,
      };
    default:
      return {...content, [change.type]: change[change.type]};
  }
}

const changeArbitrary = fc.record({
  type: fc.oneof(
    {weight: 3, arbitrary: fc.constantFrom('add', 'revert')},
    {weight: 2, arbitrary: fc.constantFrom('remove', 'recolor', 'hide')},
    {weight: 1, arbitrary: fc.constantFrom('background', 'fade')},
  ),
  kind: fc.constantFrom('pen', 'highlighter', 'shape', 'sticky'),
  x: fc.integer({min: 200, max: 279}),
  y: fc.integer({min: 200, max: 279}),
  itemCount: fc.constantFrom(1, 1, 1, 3, 20, LARGE_ITEM_COUNT),
  index: fc.nat(4),
  background: fc.constantFrom('plain', 'yellowGrid'),
  fade: fc.option(fc.record({videoId: fc.constant('a'), timeMs: fc.nat(280)})),
});

// A budget of 0 does one step of work, which leaves searches and redraws unfinished.
const updateArbitrary = fc.record({
  bounds: fc.constantFrom(TILED_BOUNDS, {x: 240, y: 240, w: 10, h: 60}),
  scale: fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1.5),
  budgetMs: fc.constantFrom(0, 0, Infinity),
});

const stepsArbitrary = fc.array(
  fc.record({
    change: changeArbitrary,
    updates: fc.array(updateArbitrary, {maxLength: 3}),
  }),
  {minLength: 1, maxLength: 16, size: 'max'},
);

// Returns a cache that has gone through steps, and its last content.
function applySteps(steps) {
  const {cache, setContent} = createDrawnCache([]);
  const contents = [{items: []}];
  steps.forEach(({change, updates}) => {
    contents.unshift(applyChange(contents, change));
    setContent(contents[0]);
    updates.forEach(({bounds, scale, budgetMs}) =>
      cache.updateTiles([{pageId: 'page', bounds}], scale, budgetMs),
    );
  });
  return {cache, content: contents[0]};
}

// Returns a Set that holds each new surface, and each of its snapshots, until it is disposed.
function trackUndisposedObjects() {
  const undisposedObjects = new Set();
  const createSurface = Skia.Surface.Make.bind(Skia.Surface);

  function trackObject(skiaObject) {
    const disposeObject = skiaObject.dispose.bind(skiaObject);
    undisposedObjects.add(skiaObject);
    skiaObject.dispose = () => {
      undisposedObjects.delete(skiaObject);
      disposeObject();
    };
    return skiaObject;
  }

  jest.spyOn(Skia.Surface, 'Make').mockImplementation((width, height) => {
    const surface = createSurface(width, height);
    const createSnapshot = surface.makeImageSnapshot.bind(surface);
    surface.makeImageSnapshot = rect => trackObject(createSnapshot(rect));
    return trackObject(surface);
  });
  return undisposedObjects;
}

afterEach(() => jest.restoreAllMocks());

describe('a TileCache after any edits, zooms and unfinished updates', () => {
  it('looks like a direct drawing', () => {
    const property = fc.property(stepsArbitrary, steps => {
      const {cache, content} = applySteps(steps);

      cache.updateTiles(TILED_AREAS, 1);

      const expectedBitmap = drawPageBitmap(content, {bounds: TILED_BOUNDS});
      expect(
        countDifferentPixels(
          drawFromTiles(cache),
          expectedBitmap,
          COLOR_TOLERANCE,
        ),
      ).toBe(0);
      cache.dispose();
    });

    fc.assert(property, {seed: 1, numRuns: 80});
  });

  it('disposes all its surfaces and images', () => {
    const undisposedObjects = trackUndisposedObjects();
    const property = fc.property(stepsArbitrary, steps => {
      const {cache} = applySteps(steps);

      cache.dispose();

      expect(undisposedObjects.size).toBe(0);
    });

    fc.assert(property, {seed: 1, numRuns: 30});
  });
});
