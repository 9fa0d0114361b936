import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import type { Account, Backend } from './backend';
import type { Phone, PhoneOptions } from './phone';
import { logInToSeed } from './seed';

/** Returns the seeded route whose name contains `searchText`. */
/** A seeded parent's phone, on Discover with its first thumbnails drawn. */
export async function openSeededPhone(
  backend: Backend,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
) {
  const phone = await openPhone({ account: await logInToSeed(backend) });
  await phone.page.getByTestId('basemap-snapshot').nth(1).waitFor({ timeout: 60_000 });
  return phone;
}

export async function findSampleRoute({ api }: Account, searchText: string) {
  const { lat, lng } = SAMPLE_POSITION;
  const { items } = await api.get('/routes', { query: { lat, lng, q: searchText } });
  return api.get('/routes/{id}', { path: { id: items[0].id } });
}
