import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import type { Account } from './backend';
import type { Phone } from './phone';

export function hostEvent(host: Account, overrides = {}) {
  return host.api.post('/events', {
    body: {
      id: randomUUID(),
      title: 'Feed the ducks',
      startsAt: addDays(new Date(), 2).toISOString(),
      durationMin: 60,
      meetLat: SAMPLE_POSITION.lat,
      meetLng: SAMPLE_POSITION.lng,
      meetLabel: 'Park gates',
      ...overrides,
    },
  });
}

export function joinEvent(account: Account, { id }: { id: string }) {
  return account.api.post('/events/{id}/attendance', { path: { id } });
}

export async function openEvent(phone: Phone, title: string) {
  await phone.openTab('Events');
  await phone.pressButton(new RegExp(`^${title}`));
}

/** Starts in the event editor. */
export async function searchMeetingPoint(phone: Phone, searchText: string) {
  await phone.pressButton(/^Meeting point/);
  await phone.page.getByRole('searchbox', { name: 'Address or postcode' }).fill(searchText);
  await phone.page.getByRole('button', { name: searchText }).first().click();
  await phone.pressButton('Use this spot');
}
