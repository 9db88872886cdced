import {NativeModules} from 'react-native';
import {apiClient} from '../../src/services/api/apiClient';
import {DEVELOPMENT_SERVER_PORT} from '../serverPort';

/** Points a phone debug build at the Django server on the machine that served its bundle. */
export function connectToDevelopmentServer(): void {
  const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  apiClient.defaults.baseURL = `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
