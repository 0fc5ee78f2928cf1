import {holds} from '../../../domain/geo/border';
import {CITY_CENTRES, DISTRICTS} from '../../../domain/geo/districts';
import {CITY_SHAPES} from '../../../domain/geo/outline';
import {
  aimAt,
  cameraOf,
  groundOf,
  METRES,
  moved,
  pointOf,
  toGround,
  toScreen,
} from '../../../src/components/map/camera';
import {labelsFor, overlap, pinBox} from '../../../src/components/map/labels';

const CARD = {width: 338, height: 124};
const EDITOR = {width: 338, height: 310};

function around(pin, size, metres = METRES.district) {
  const camera = cameraOf({...aimAt(pin), metres}, size);
  const box = pinBox(toScreen(camera, groundOf(pin)));
  return {camera, box, labels: labelsFor(camera, [box])};
}

test.each([6, 24, 48, 90, 180])(
  'at %d metres a point, names keep apart, off the pin and in their city',
  metres => {
    for (const pin of [...CITY_CENTRES, ...DISTRICTS]) {
      const {camera, box, labels} = around(pin, EDITOR, metres);
      expect(
        labels.filter((label, at) =>
          [box, ...labels.slice(0, at)].some(other => overlap(label, other)),
        ),
      ).toEqual([]);
      for (const label of labels.filter(({kind}) => kind === 'city')) {
        const under = CITY_SHAPES.find(({shape}) => holds(shape, pointOf(toGround(camera, label))));
        expect(under.name).toBe(label.text);
      }
    }
  },
);

test('the small map names the district that its pin stands on', () => {
  const unnamed = DISTRICTS.filter(
    place => !around(place, CARD).labels.some(({text}) => text === place.name),
  );
  expect(unnamed.map(({name}) => name)).toEqual([]);
});

test('the ground stays under the fingers through a pinch, even past the closest zoom', () => {
  const {camera} = around(DISTRICTS[0], EDITOR);
  const [from, to] = [
    {x: 40, y: 60},
    {x: 200, y: 100},
  ];
  for (const times of [0.5, 2, 1000]) {
    const now = toScreen(cameraOf(moved(camera, times, from, to), EDITOR), toGround(camera, from));
    expect(now).toEqual({x: expect.closeTo(to.x), y: expect.closeTo(to.y)});
  }
});
