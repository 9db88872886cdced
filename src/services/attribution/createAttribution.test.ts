import InstallAttribution from '../../../modules/install-attribution';
import {apiClient} from '../api/apiClient';
import {createAttribution} from './createAttribution';

jest.mock('../../../modules/install-attribution', () => ({getInstallCampaign: jest.fn()}));

const getInstallCampaign = jest.mocked(InstallAttribution.getInstallCampaign);
const post = jest.spyOn(apiClient, 'post').mockResolvedValue({});

afterEach(() => jest.clearAllMocks());

test.each([
  [{source: 'apple-ads', campaign: '542370539'}, 'apple-ads/542370539'],
  [{source: 'newsletter', campaign: null}, 'newsletter/unknown'],
  [{source: null, campaign: null}, 'organic'],
  [{}, 'organic'],
])('reports %j as %s', async (installCampaign, campaign) => {
  getInstallCampaign.mockResolvedValue(installCampaign);

  await createAttribution().start();

  expect(post.mock.calls).toEqual([['/attribution', {platform: 'ios', campaign}]]);
});

test("truncates a campaign to the server's limit", async () => {
  getInstallCampaign.mockResolvedValue({source: 'ads', campaign: 'x'.repeat(300)});

  await createAttribution().start();

  expect(post.mock.calls[0][1]).toMatchObject({campaign: `ads/${'x'.repeat(196)}`});
});

test('reports nothing when the store is unavailable', async () => {
  getInstallCampaign.mockRejectedValue(new Error('responseCode 1'));

  await expect(createAttribution().start()).rejects.toThrow('responseCode 1');
  expect(post).not.toHaveBeenCalled();
});
