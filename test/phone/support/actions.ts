import { act, fireEvent, screen } from '@testing-library/react-native';

/** Taps a control once it is there, and lets what follows from the tap settle. */
export const tap = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};

export const typeInto = async (label: string | RegExp, text: string) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** A reply that arrives when the test says so. */
export const heldBack = () => {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  return {
    answer: (input, usual) => released.then(() => usual(input)),
    release: () => act(async () => release()),
  };
};

export const signIn = async (api, email = 'ana@example.com') => {
  await typeInto('Email', email);
  await tap('Send code');
  await typeInto('Code', api.state.code);
  await tap('Confirm');
};
