import { createPosition } from '../../test/routeBuilders';
import { toCoordinate } from '../geometry/position';
import { projectShape } from './tourShape';

test('keeps the proportions on the ground, with north up', () => {
  const [start, end] = projectShape(
    [createPosition(0, 0), createPosition(2000, 1000)].map(toCoordinate),
  );

  expect((end.x - start.x) / (start.y - end.y)).toBeCloseTo(2, 2);
});

test('centres a line without extent', () => {
  const coordinate = toCoordinate(createPosition(0));

  expect(projectShape([coordinate, coordinate])[0]).toEqual({ x: 50, y: 50 });
});
