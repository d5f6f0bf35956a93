import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, FlatList, type AppStateStatus } from 'react-native';

const SETTLING_MS = 100;

/** Tabs, sheets and lists finish a change on timers of their own. */
export const settle = async () =>
  act(() => new Promise((resolve) => setTimeout(resolve, SETTLING_MS)));

/** Taps a control once it is there, and lets what follows from the tap settle. */
export const tap = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
  if (role === 'tab' || screen.UNSAFE_queryByType(FlatList)) await settle();
};

/** A sheet neither slides in nor out until it has been measured. */
export const openSheet = async (name: string | RegExp) => {
  await tap(name);
  await settle();
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () =>
    measured.forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })),
  );
  await settle();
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

export const changeAppState = (state: AppStateStatus) =>
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([event, listener], call) => {
    const { remove } = jest.mocked(AppState.addEventListener).mock.results[call].value;
    if (event === 'change' && remove.mock.calls.length === 0) listener(state);
  });

export const signIn = async (api, email = 'ana@example.com') => {
  await typeInto('Email', email);
  await tap('Send code');
  await typeInto('Code', api.state.code);
  await tap('Confirm');
};
