import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

async function arrangePost({ isOwnPost = false } = {}) {
  const api = await startTestApi();
  const otherUser = api.community.addProfile();
  const post = api.community.addPost(isOwnPost ? api.accounts.user : otherUser);
  api.community.addComment(otherUser, post, { text: 'First!' });
  await renderApp(api);
  await openTab('Feed');
  await screen.findByText(post.caption);
  return { api, otherUser, post };
}

async function openComments() {
  await pressButton(/^Comment,/);
  await screen.findByText('First!');
}

async function sendComment(text) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
}

test('a sent comment appears and empties the field', async () => {
  await arrangePost();
  await openComments();

  await sendComment(' So sunny ');

  expect(await screen.findByText('So sunny')).toBeVisible();
  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));
});

test('sending again after a lost response repeats the same comment', async () => {
  const { api } = await arrangePost();
  await openComments();
  api.failNext('POST /posts/{id}/comments', 'lostResponse');
  await sendComment('So sunny');
  await screen.findByText(/Can’t reach Pramble. Check/);

  await pressButton('Send comment');

  await waitFor(() => expect(api.listRequests('POST /posts/{id}/comments')).toHaveLength(2));
  const [first, second] = api.listRequests('POST /posts/{id}/comments');
  expect(second.body).toEqual(first.body);
});

test('an over-long comment gets a message and is not sent', async () => {
  const { api } = await arrangePost();
  await openComments();

  await sendComment('a'.repeat(301));

  expect(await screen.findByText('Use 300 characters or fewer.')).toBeVisible();
  expect(api.listRequests('POST /posts/{id}/comments')).toEqual([]);
});

test('another parent’s comment arrives live', async () => {
  const { api, otherUser, post } = await arrangePost();
  await openComments();
  await waitFor(() => expect(api.realtime.isSubscribed(`post:${post.id}`)).toBe(true));

  const comment = api.community.addComment(otherUser, post, { text: 'See you there' });
  api.realtime.emit('comment:new', comment, `post:${post.id}`);

  expect(await screen.findByText('See you there')).toBeVisible();
});

test('a comment made during a disconnection appears after reconnecting', async () => {
  const { api, otherUser, post } = await arrangePost();
  await openComments();
  await waitFor(() => expect(api.realtime.isSubscribed(`post:${post.id}`)).toBe(true));

  api.realtime.server.disconnectSockets();
  api.community.addComment(otherUser, post, { text: 'See you there' });

  expect(await screen.findByText('See you there')).toBeVisible();
});

test('the post’s author can delete another parent’s comment', async () => {
  await arrangePost({ isOwnPost: true });
  await openComments();

  await pressButton('Options for Priya’s comment');
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText(/No comments yet/)).toBeVisible();
});

test('a reader cannot delete another parent’s comment', async () => {
  await arrangePost();
  await openComments();

  await pressButton('Options for Priya’s comment');

  await screen.findByRole('button', { name: 'Report comment' });
  expect(screen.queryByRole('button', { name: 'Delete comment' })).toBeNull();
});

test('opening a removed post says so', async () => {
  const { api, post } = await arrangePost();
  api.community.posts.delete(post.id);

  await pressButton(/^Comment,/);

  expect(await screen.findByText('This post is no longer available.')).toBeVisible();
});
