import {createFakeServices} from './createFakeServices';

/** Fakes whose store account has a yearly plan. Use fake timers: a subscriber's recheck is a timer. */
export function createPremiumServices() {
  const services = createFakeServices();
  services.billing.setState('yearly');
  return services;
}
