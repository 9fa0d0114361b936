import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBlock,
  createPhoto,
  createReview,
  createRoute,
  createUser,
  createWalk,
  findRow,
  hideRow,
  updateRow,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let owner;
let viewer;
let route;
let path;

beforeEach(async () => {
  [owner, viewer] = await Promise.all([createUser(server), createUser(server)]);
  const [walk, photo] = await Promise.all([createWalk(server, owner), createPhoto(server, owner)]);
  route = await createRoute(server, owner, { sourceWalkId: walk.id, photoIds: [photo.id] });
  path = `/routes/${route.id}`;
});

describe('GET /routes/:id', () => {
  it('returns the unsimplified track', async () => {
    const { body } = await viewer.api.get(path).expect(200);
    expect(body.polyline).toBe(route.polyline);
  });

  it('rounds the distance to 100 m for everyone but the owner', async () => {
    await updateRow(server, 'routes', route.id, { distanceM: 1963 });
    expect((await owner.api.get(path)).body.distanceM).toBe(1963);
    expect((await viewer.api.get(path)).body.distanceM).toBe(2000);
  });

  it('returns photo IDs to the owner only', async () => {
    expect((await owner.api.get(path)).body.photoIds).toEqual(route.photoIds);
    expect((await viewer.api.get(path)).body.photoIds).toBeUndefined();
  });

  it('includes the photos of visible reviews only', async () => {
    const [shown, hidden] = [await createPhoto(server, viewer), await createPhoto(server, owner)];
    await createReview(server, viewer, route, { photoIds: [shown.id] });
    await createReview(server, owner, route, { photoIds: [hidden.id], hidden: true });
    const { body } = await viewer.api.get(path);
    expect(body.reviewPhotoUrls).toEqual([expect.stringContaining(shown.id)]);
  });

  it('includes the viewer’s own review', async () => {
    const review = await createReview(server, viewer, route);
    await createReview(server, owner, route);
    expect((await viewer.api.get(path)).body.ownReview.id).toBe(review.id);
  });

  it('has no owner once the owner’s account is deleted', async () => {
    await updateRow(server, 'users', owner.id, { deletionRequestedAt: new Date() });
    expect((await viewer.api.get(path).expect(200)).body.owner).toBeNull();
  });

  it('answers 404 for a hidden route', async () => {
    await hideRow(server, 'routes', route.id);
    await viewer.api.get(path).expect(404);
  });

  it('answers 404 for the route of a blocked user', async () => {
    await createBlock(server, viewer, owner);
    await viewer.api.get(path).expect(404);
  });
});

describe('PATCH /routes/:id', () => {
  it('changes only the given attributes', async () => {
    const { body } = await owner.api.patch(path).send({ name: ' Quay ', buggyFriendly: false });
    expect(body).toMatchObject({ name: 'Quay', hasBuggyBadge: false, surface: 'paved' });
  });

  it('accepts an empty change', async () => {
    await owner.api.patch(path).send({}).expect(200);
  });

  it('refuses a blank name', async () => {
    const { body } = await owner.api.patch(path).send({ name: '  ' }).expect(400);
    expect(body.fields).toEqual({ name: 'Route name is required.' });
  });

  it('refuses another user’s photo', async () => {
    const photo = await createPhoto(server, viewer);
    await owner.api
      .patch(path)
      .send({ photoIds: [photo.id] })
      .expect(400);
  });

  it('refuses anyone but the owner', async () => {
    await viewer.api.patch(path).send({ name: 'Mine' }).expect(403);
  });
});

describe('DELETE /routes/:id', () => {
  it('removes a reviewed route and keeps its walk', async () => {
    await createReview(server, viewer, route);
    await owner.api.delete(path).expect(204);
    await viewer.api.get(path).expect(404);
    expect(await findRow(server, 'walks', route.sourceWalkId)).toBeDefined();
  });

  it('refuses anyone but the owner', async () => {
    await viewer.api.delete(path).expect(403);
  });
});

describe('favourites', () => {
  const addFavourite = ({ id }) => viewer.api.put(`/me/favourites/${id}`);
  const listFavouriteIds = async () =>
    (await viewer.api.get('/me/favourites').expect(200)).body.items.map(item => item.id);

  it('lists the most recently saved route first', async () => {
    const secondRoute = await createRoute(server, owner);
    await addFavourite(secondRoute);
    await addFavourite(route);
    expect(await listFavouriteIds()).toEqual([route.id, secondRoute.id]);
  });

  it('ignores a repeated request', async () => {
    await Promise.all([addFavourite(route).expect(204), addFavourite(route).expect(204)]);
    expect(await listFavouriteIds()).toEqual([route.id]);
  });

  it('marks the route for that user only', async () => {
    await addFavourite(route);
    expect((await viewer.api.get(path)).body.isFavourite).toBe(true);
    expect((await owner.api.get(path)).body.isFavourite).toBe(false);
  });

  it('removes a favourite', async () => {
    await addFavourite(route);
    await viewer.api.delete(`/me/favourites/${route.id}`).expect(204);
    expect(await listFavouriteIds()).toEqual([]);
  });

  it('omits a favourite that was hidden', async () => {
    await addFavourite(route);
    await hideRow(server, 'routes', route.id);
    expect(await listFavouriteIds()).toEqual([]);
  });

  it('refuses a route that the user cannot see', async () => {
    await createBlock(server, owner, viewer);
    await addFavourite(route).expect(404);
  });
});
