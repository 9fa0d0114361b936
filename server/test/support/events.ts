import { dispatchNotifications } from '../../src/resources/notifications/dispatcher.js';
import { createEvent, createUser } from './factories.js';
import { listAllItems } from './pages.js';
import type { TestServer } from './testServer.js';

export function getTimeFromNow(hours: number) {
  return new Date(Date.now() + hours * 60 * 60 * 1000);
}

export function joinEvent(user, event) {
  return user.api.post(`/events/${event.id}/attendance`);
}

export async function createAttendee(server: TestServer, event, overrides = {}) {
  const user = await createUser(server, overrides);
  await joinEvent(user, event).expect(200);
  return user;
}

/** An event with a host and one attendee. */
export async function createAttendedEvent(server: TestServer, overrides = {}) {
  const host = await createUser(server);
  const event = await createEvent(server, host, overrides);
  return { host, event, attendee: await createAttendee(server, event) };
}

export async function getEvent(user, event) {
  return (await user.api.get(`/events/${event.id}`).expect(200)).body;
}

export async function listNotificationKinds(user) {
  return (await listAllItems(user, '/me/notifications')).map(({ kind }) => kind);
}

/** Sends whatever is due, and returns the user's emails. */
export async function sendDueEmails(server: TestServer, user, emails = server.emails) {
  await dispatchNotifications(server);
  await server.runJobs();
  return emails.filter(({ to }) => to === user.email);
}
