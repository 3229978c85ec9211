import type { Speech } from '../src/platform/rideServices';

/** `runningCount` is the number of starts that have not been stopped. */
function createFakeResource() {
  const resource = {
    runningCount: 0,
    start() {
      resource.runningCount++;
      return () => void resource.runningCount--;
    },
  };
  return resource;
}

export function createFakeRideServices() {
  const keepAwake = createFakeResource();
  return {
    foregroundService: createFakeResource(),
    keepAwake: Object.assign(keepAwake, { activate: keepAwake.start }),
    speech: { speak: jest.fn(), stop: jest.fn() } satisfies Speech,
  };
}
