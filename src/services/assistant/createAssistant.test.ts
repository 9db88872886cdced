import {AxiosError, type AxiosResponse} from 'axios';
import {apiClient} from '../api/apiClient';
import {createAssistant} from './createAssistant';

const request = {
  question: 'Are naps on track?',
  ageWeeks: 10,
  summary: {sleepHoursPerDay: Array(7).fill(null), feedCount: 0, diaperCount: 0, lastTempC: null},
};
const adapter = jest.fn();

function buildResponseError(status: number, data: unknown) {
  return new AxiosError('Request failed', undefined, undefined, {}, {
    status,
    data,
  } as AxiosResponse);
}

beforeEach(() => {
  adapter.mockReset().mockResolvedValue({data: '{"text": "Short naps are common."}'});
  Object.assign(apiClient.defaults, {adapter, baseURL: 'https://server.invalid'});
});

test('posts the request with a 20 s timeout', async () => {
  await createAssistant().askQuestion(request);

  expect(adapter.mock.calls).toMatchObject([
    [{method: 'post', url: '/assistant', data: JSON.stringify(request), timeout: 20_000}],
  ]);
});

test('resolves to the reply', async () => {
  await expect(createAssistant().askQuestion(request)).resolves.toEqual({
    text: 'Short naps are common.',
  });
});

test.each([
  ['a network error', 'offline', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
  ['a request timeout', 'timeout', new AxiosError('timeout', AxiosError.ECONNABORTED)],
  ['a model timeout', 'timeout', buildResponseError(504, {code: 'model_timeout'})],
  ['the client limit', 'throttled', buildResponseError(429, {code: 'throttled'})],
  ['the daily cap', 'dailyCapReached', buildResponseError(503, {code: 'daily_cap_reached'})],
  ['a refusal', 'refused', buildResponseError(422, {code: 'model_refused'})],
  ["a proxy's error page", 'unavailable', buildResponseError(502, '<html></html>')],
])('reports %s as %s', async (_description, code, error) => {
  adapter.mockRejectedValue(error);

  await expect(createAssistant().askQuestion(request)).rejects.toMatchObject({code});
});

test('rejects a successful response that is not a reply', async () => {
  adapter.mockResolvedValue({data: '<html></html>'});

  await expect(createAssistant().askQuestion(request)).rejects.toMatchObject({code: 'unavailable'});
});

test('sends nothing without a server address', async () => {
  apiClient.defaults.baseURL = undefined;

  await expect(createAssistant().askQuestion(request)).rejects.toMatchObject({code: 'unavailable'});
  expect(adapter).not.toHaveBeenCalled();
});
