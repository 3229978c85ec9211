import { act, fireEvent, screen } from '@testing-library/react-native';

/** Long enough for a request to the fake server and the render that follows it. */
const SETTLE_TIME_MS = 100;

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
