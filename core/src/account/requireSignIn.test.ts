import { signInTestUser } from '../../test/accountBuilders';
import { createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import type { AppStore } from '../store/createStore';
import { closeSignInPrompt, expireSession, selectSignInReason } from './accountSlice';
import { requireSignIn } from './requireSignIn';

let store: AppStore;

beforeEach(async () => {
  store = await createTestStore(createFakeServer());
});

async function completePrompt() {
  await signInTestUser(store);
  store.dispatch(closeSignInPrompt());
}

test('runs the action without a prompt when the user is signed in', async () => {
  await signInTestUser(store);

  expect(await requireSignIn(store, 'save', () => 'saved')).toBe('saved');
});

test('prompts with the reason, and runs the action after sign-in', async () => {
  const result = requireSignIn(store, 'save', () => 'saved');
  expect(selectSignInReason(store.getState())).toBe('save');

  await completePrompt();

  expect(await result).toBe('saved');
});

test('drops the action when the prompt is dismissed', async () => {
  const action = jest.fn();
  const result = requireSignIn(store, 'save', action);

  store.dispatch(closeSignInPrompt());
  await result;

  expect(action).not.toHaveBeenCalled();
});

test('prompts and repeats an action during which the session expired', async () => {
  await signInTestUser(store);
  const action = jest.fn().mockResolvedValue('saved');
  action.mockImplementationOnce(() => {
    store.dispatch(expireSession());
    throw { code: 'unauthorized' };
  });

  const result = requireSignIn(store, 'save', action);
  await completePrompt();

  expect(await result).toBe('saved');
});

test('passes on any other error', async () => {
  await signInTestUser(store);

  const result = requireSignIn(store, 'save', () => Promise.reject({ code: 'network_error' }));

  await expect(result).rejects.toEqual({ code: 'network_error' });
});
