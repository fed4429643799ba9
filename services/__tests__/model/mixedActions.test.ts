import { createRandom } from '@/dev/demo/random';
import { createTestServices } from '@/dev/testing/createTestServices';

import { ACTIONS, createModel, exportAndRestore } from './actions';
import { expectInvariants } from './invariants';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 1000);
const SEED = Number(process.env.TEST_SEED ?? 1);
const ACTIONS_PER_CHECK = 50;
const ACTIONS_PER_RESTORE = 500;
const TIMEOUT_MS = 30 * 60_000;

it(
  `matches the model through ${ACTION_COUNT} mixed actions with seed ${SEED}`,
  async () => {
    const random = createRandom(SEED);
    const state = { services: await createTestServices(), model: createModel(), random };

    for (let actionCount = 1; actionCount <= ACTION_COUNT; actionCount += 1) {
      await random.pickItem(Object.values(ACTIONS))(state);
      if (actionCount % ACTIONS_PER_RESTORE === 0) {
        await exportAndRestore(state);
      }
      if (actionCount % ACTIONS_PER_CHECK === 0) {
        await expectInvariants(state);
      }
    }
  },
  TIMEOUT_MS,
);
