import type {components} from '../../constants/apiSchema';
import {apiClient} from '../api/apiClient';

export async function postInstallReport(
  report: components['schemas']['InstallReport'],
): Promise<void> {
  await apiClient.post('/attribution', report);
}
