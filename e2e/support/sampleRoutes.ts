import { SAMPLE_POSITION } from '../../dev/fakes/deviceSettings';
import type { Account } from './backend';

/** Returns the seeded route whose name contains `searchText`. */
export async function findSampleRoute({ api }: Account, searchText: string) {
  const { lat, lng } = SAMPLE_POSITION;
  const { items } = await api.get('/routes', { query: { lat, lng, q: searchText } });
  return api.get('/routes/{id}', { path: { id: items[0].id } });
}
