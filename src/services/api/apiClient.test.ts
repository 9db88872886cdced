afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

test.each([
  ['https://server.invalid', 'https://server.invalid'],
  ['http://server.invalid', undefined],
])('with EXPO_PUBLIC_SERVER_URL %s, the base URL is %s', (serverUrl, expected) => {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  jest.resetModules();

  const {apiClient} = require('./apiClient');

  expect(apiClient.defaults.baseURL).toBe(expected);
});
