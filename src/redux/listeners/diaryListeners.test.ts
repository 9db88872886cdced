import {createTestStore} from '../../../test/createTestStore';
import {DEFAULT_NOW} from '../../../test/factories';
import {appStatusChanged} from '../actions';
import {dateSelected} from '../slices/diarySlice';

async function getSelectedDateAfterReturn(returnTime: string) {
  jest.useFakeTimers({now: new Date(DEFAULT_NOW)});
  const {store} = await createTestStore();
  store.dispatch(dateSelected('2027-01-10'));

  store.dispatch(appStatusChanged('background'));
  jest.setSystemTime(new Date(returnTime));
  store.dispatch(appStatusChanged('active'));
  await jest.advanceTimersByTimeAsync(0);
  return store.getState().diary.selectedDate;
}

test('keeps a past date after 2 minutes in the background', async () => {
  expect(await getSelectedDateAfterReturn('2027-01-14T14:22')).toBe('2027-01-10');
});

test('returns to today after 3 hours in the background', async () => {
  expect(await getSelectedDateAfterReturn('2027-01-14T17:20')).toBeNull();
});
