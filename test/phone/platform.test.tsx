import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sampleNote } from '../support/storageSamples';
import { changeAppState, openSheet, settle, tap, typeInto } from './support/actions';
import { setConnected } from './support/network';
import { renderApp } from './support/renderApp';

const DATE = '2020-03-01';

const openModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);

/** Android tells the topmost modal, and the app's listeners only when there is none. */
const pressBack = async () => {
  const modal = openModals().at(-1);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await settle();
};

const expectTab = (name: string) => expect(screen.getByRole('tab', { name })).toBeSelected();

const askToDeleteNote = async () => {
  const app = await renderApp({
    as: 'guest',
    seed: (storage) => storage.notes.write(sampleNote(DATE, 'Rain on the roof')),
  });
  await tap('Profile');
  await tap(/^Notes/);
  await tap(/Rain on the roof/);
  await tap('Delete this note');
  return app;
};

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('closes a sheet before it leaves the tab', async () => {
      await renderApp({ as: 'guest' });
      await tap('Chart', 'tab');
      await openSheet(/^Moon, /);
      expect(screen.getByLabelText('Close')).toBeOnTheScreen();

      await pressBack();
      await waitFor(() => expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen());
      expectTab('Chart');

      await pressBack();
      expectTab('Week');
    });

    it('closes a question, then the note under it, then the screen', async () => {
      const { storage } = await askToDeleteNote();

      await pressBack();
      expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
      expect(screen.getByText('Delete this note')).toBeOnTheScreen();

      await pressBack();
      expect(openModals()).toHaveLength(0);
      expect(screen.getByText('1 note')).toBeOnTheScreen();

      await pressBack();
      expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
      expect(await storage.notes.ids()).toEqual([DATE]);
    });

    it('asks before it drops edited birth details, and takes a second press for "stay"', async () => {
      await renderApp({ as: 'guest' });
      await tap('Profile');
      await tap(/^Edit birth details/);
      await tap(/./, 'checkbox');

      await pressBack();
      expect(openModals()).toHaveLength(1);

      await pressBack();
      expect(openModals()).toHaveLength(0);
      expect(screen.getByRole('checkbox')).toBeChecked();
    });
  });
}

describe('modals', () => {
  it('are never stacked, and on iOS never fade out under the next one', async () => {
    await askToDeleteNote();
    expect(openModals().map(({ props }) => props.animationType)).toEqual([
      Platform.OS === 'ios' ? 'none' : 'fade',
    ]);
    expect(screen.queryByText('Delete this note')).not.toBeOnTheScreen();

    await tap('Delete');
    expect(openModals()).toHaveLength(0);
  });
});

describe('a screen reader', () => {
  it('gets each choice of a dropdown as a control of its own', async () => {
    const { stores } = await renderApp();
    fireEvent(screen.getByRole('button', { name: 'Language: English' }), 'accessibilityTap');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();

    await tap('Español', 'radio');
    expect(stores.settings.locale).toBe('es');
    expect(openModals()).toHaveLength(0);
  });

  it('cannot wander into the screen behind a sheet', async () => {
    await renderApp({ as: 'guest' });
    await tap('Chart', 'tab');
    const hiddenTabs = () =>
      screen.root
        .findAllByProps({ importantForAccessibility: 'no-hide-descendants' })
        .flatMap((view) => view.findAllByProps({ role: 'tablist' }))
        .filter((tabs) => within(tabs).queryByText('Dreams', { includeHiddenElements: true }));
    expect(hiddenTabs().length).toBe(0);

    await openSheet(/^Moon, /);
    expect(hiddenTabs().length).toBeGreaterThan(0);
  });

  it('is told of an error in a field, and of a failed request', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    const { api } = await renderApp({ as: 'guest' });
    await tap('Profile');
    await tap('Sign in');
    await tap('Send code');
    expect(announce).toHaveBeenLastCalledWith('Enter an address like name@example.com.');

    api.fail('POST /auth/code', 'timeout');
    await typeInto('Email', 'ana@example.com');
    await tap('Send code');
    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/No answer came in time/));
  });
});

describe('the keyboard', () => {
  it('does not cover a passing message', async () => {
    const { stores } = await renderApp({ as: 'guest' });
    jest
      .mocked(useKeyboardState)
      .mockImplementationOnce((select) => select({ isVisible: true, height: 300 }));
    act(() => stores.ui.toast('Sent'));
    expect(
      screen.root.find(({ type, props }) => type === 'View' && props.role === 'status'),
    ).toHaveStyle({ bottom: 312 });
  });
});

describe('coming back to the app', () => {
  it('finds a network that returned without a word', async () => {
    const { api } = await renderApp({ as: 'guest', isOffline: true });
    await tap('Book', 'tab');
    api.setReachable(true);
    setConnected(true, { isAnnounced: false });
    expect(screen.getByRole('button', { name: 'Write chapter 1' })).toBeDisabled();

    await act(async () => changeAppState('active'));
    expect(screen.getByRole('button', { name: 'Write chapter 1' })).toBeEnabled();
  });
});
