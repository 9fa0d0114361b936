import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Refusal } from '../../../dev/inMemoryApi/handlerTypes';
import { fillField, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';

async function openSignedOutScreen(buttonName) {
  const api = await startTestApi();
  const device = await renderApp(api, { isSignedIn: false });
  await pressButton(buttonName);
  return { api, device };
}

async function submitSignUp({ displayName = 'Sam', email = 'sam@example.com' } = {}) {
  await fillField('Display name', displayName);
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Create account');
}

async function submitSignIn() {
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

async function submitCode() {
  await fillField('Email', 'sam@example.com');
  await pressButton('Send code');
  await fillField('6-digit code', '123 456');
  await pressButton('Sign in');
}

describe('sign-up', () => {
  it('leads to the location prompt', async () => {
    await openSignedOutScreen('Create a free account');
    await submitSignUp();
    expect(await screen.findByText('Find walks near you')).toBeVisible();
  });

  it('sends the email trimmed and in lower case', async () => {
    const { api } = await openSignedOutScreen('Create a free account');
    await submitSignUp({ email: ' Sam@Example.com ' });
    await screen.findByText('Find walks near you');
    expect(api.accounts.user.email).toBe('sam@example.com');
  });

  it('refuses a display name of one character', async () => {
    await openSignedOutScreen('Create a free account');
    await submitSignUp({ displayName: 'S' });
    expect(await screen.findByText('Use at least 2 characters.')).toBeVisible();
  });

  it('shows a field error from the server and keeps the input', async () => {
    const { api } = await openSignedOutScreen('Create a free account');
    const fields = { email: 'That email already has an account.' };
    api.failNext('POST /auth/signup', new Refusal(409, { code: 'conflict', message: '', fields }));
    await submitSignUp();
    expect(await screen.findByText(fields.email)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });
});

describe('sign-in', () => {
  it("shows the server's refusal", async () => {
    const { api } = await openSignedOutScreen('Sign in');
    const body = { code: 'invalid_credentials', message: 'Wrong email or password.' };
    api.failNext('POST /auth/login', new Refusal(401, body));
    await submitSignIn();
    expect(await screen.findByText(body.message)).toBeVisible();
  });

  it('succeeds through the retry banner after a network failure', async () => {
    const { api } = await openSignedOutScreen('Sign in');
    api.failNext('POST /auth/login', 'lostRequest');
    await submitSignIn();
    await pressButton('Retry');
    expect(await screen.findByText('Find walks near you')).toBeVisible();
  });

  it('announces a field’s error to a screen reader', async () => {
    await openSignedOutScreen('Sign in');
    await pressButton('Sign in');
    const message = 'Enter your password.';
    await screen.findByText(message);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  });

  it('offers a new password after a forgotten-password code', async () => {
    await openSignedOutScreen('Sign in');
    await pressButton('Forgotten your password?');
    await submitCode();
    expect(await screen.findByLabelText('New password')).toBeVisible();
  });

  it('asks a new address for a display name', async () => {
    const { api } = await openSignedOutScreen('Email me a code instead');
    const body = { code: 'display_name_required', message: 'Choose a display name.' };
    api.failNext('POST /auth/code/verify', new Refusal(400, body));
    await submitCode();
    expect(await screen.findByLabelText('Display name')).toBeVisible();
  });
});
