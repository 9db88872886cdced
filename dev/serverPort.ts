export const DEVELOPMENT_SERVER_PORT = '8000';

/** The localStorage key through which a browser test points the preview at its own server. */
export const SERVER_PORT_KEY = 'serverPort';
