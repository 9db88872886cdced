import type {Attribution} from '../../src/services/attribution/types';

type FakeAttribution = Attribution & {startCount: number; isReachable: boolean};

export function createFakeAttribution(): FakeAttribution {
  const fake: FakeAttribution = {
    startCount: 0,
    isReachable: true,
    async start() {
      fake.startCount += 1;
      if (!fake.isReachable) {
        throw new Error('The fake attribution server is unreachable');
      }
    },
  };
  return fake;
}
