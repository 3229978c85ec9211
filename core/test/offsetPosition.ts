import { METERS_PER_DEGREE, type Position } from '../src/geometry/position';

export function offsetPosition({ lat, lon }: Position, eastM: number, northM: number): Position {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}
