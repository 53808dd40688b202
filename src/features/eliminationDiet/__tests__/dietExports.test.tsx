import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildPet } from '@dev/testing/builders';
import { buildChallenge, buildChecks, buildPlan, buildTrialFood } from '@dev/testing/dietBuilders';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';
import { buildPersonalFood } from '@dev/testing/scanBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

import { useDietStatusLine, useTodayCheckIns } from '..';

const CURRENT_TIME = '2027-01-09T12:00';

// The records below are dated when the module loads.
setCurrentTime(CURRENT_TIME);
beforeEach(() => setCurrentTime(CURRENT_TIME));

const pet = buildPet();
const plan = buildPlan({ petId: pet.id });

describe('TrialFoodNotice on a result', () => {
  const food = buildPersonalFood();

  function renderResult(records = {}) {
    return renderApp({
      route: { name: 'ScanResult', params: { personalFoodId: food.id } },
      records: { pet: [pet], eliminationPlan: [plan], personalFood: [food], ...records },
    });
  }

  it.each([
    ['Only rabbit and potato for 33 more days.', []],
    ['Only rabbit and potato, plus beef for the challenge.', [buildChallenge(plan)]],
  ])('says %j', async (expected, challenges) => {
    await renderResult({ challenge: challenges });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('marks a trial food', async () => {
    const { user } = await renderResult();

    await user.press(await screen.findByRole('button', { name: 'Mark as a trial food' }));

    expect(await screen.findByText('One of the trial’s foods')).toBeOnTheScreen();
  });

  it('unmarks a trial food', async () => {
    const { user } = await renderResult({ trialFood: [buildTrialFood(plan, { personalFoodId: food.id })] });

    await user.press(await screen.findByRole('button', { name: 'Remove from the trial’s foods' }));

    expect(await screen.findByText('Not part of Mila’s diet')).toBeOnTheScreen();
  });
});

describe('diet summaries', () => {
  async function readHookResult<Result>(useHook: () => Result, records = {}) {
    const { store } = await renderApp({ records: { pet: [pet], eliminationPlan: [plan], ...records } });
    const { result } = renderHook(useHook, {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    });
    await flushUpdates();
    return result;
  }

  it.each([
    ['a due check', {}, [{ isDone: false }]],
    ['a saved check', { dailyCheck: buildChecks(plan, '1'.repeat(23)) }, [{ isDone: true }]],
  ])('lists %s', async (_description, records, expected) => {
    const result = await readHookResult(useTodayCheckIns, records);

    await waitFor(() => expect(result.current).toMatchObject(expected));
  });

  it('gives a future plan a status line and no check', async () => {
    function useSummaries() {
      return [useDietStatusLine(pet.id), useTodayCheckIns()];
    }

    const result = await readHookResult(useSummaries, {
      eliminationPlan: [buildPlan({ petId: pet.id, dayNumber: 0 })],
    });

    await waitFor(() => expect(result.current).toEqual(['Starts tomorrow', []]));
  });
});
