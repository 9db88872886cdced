import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

// Inlined when the bundle is built. The development entry points replace `defaults.baseURL`.
const releaseServerUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export const apiClient = axios.create({
  baseURL: releaseServerUrl?.startsWith('https://') ? releaseServerUrl : undefined,
  timeout: REQUEST_TIMEOUT_MS,
});

apiClient.interceptors.request.use(config => {
  if (!config.baseURL) {
    throw new Error(`Expected an HTTPS EXPO_PUBLIC_SERVER_URL, received ${releaseServerUrl}`);
  }
  return config;
});
