import {previewServer, projectRoot} from './baseConfig';

export const djangoPort = Number(new URL(previewServer.url).port) + 1000;

/** The development server with the canned model, whatever `server/.env` configures. */
export const djangoServer = {
  command: `npm run dev:server -- 127.0.0.1:${djangoPort} --noreload`,
  cwd: projectRoot,
  url: `http://127.0.0.1:${djangoPort}/health`,
  env: {LLM_BASE_URL: '', ASSISTANT_CLIENT_RATE: '1000/minute'},
};
