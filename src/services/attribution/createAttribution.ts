import {Platform} from 'react-native';
import InstallAttribution, {type InstallCampaign} from '../../../modules/install-attribution';
import {postInstallReport} from './postInstallReport';
import type {Attribution} from './types';

/** The server's limit for `campaign`. */
const MAX_CAMPAIGN_LENGTH = 200;

function formatCampaign({source, campaign}: InstallCampaign): string {
  if (!source && !campaign) {
    return 'organic';
  }
  return `${source || 'unknown'}/${campaign || 'unknown'}`.slice(0, MAX_CAMPAIGN_LENGTH);
}

export function createAttribution(): Attribution {
  return {
    async start() {
      await postInstallReport({
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        campaign: formatCampaign(await InstallAttribution.getInstallCampaign()),
      });
    },
  };
}
