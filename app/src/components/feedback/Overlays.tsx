import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { useAnnouncement } from '../../helpers/hooks/useAnnouncement';
import { useStores } from '../../store/StoresContext';
import { AppText } from '../typography/AppText';
import { Dialog } from './Dialog';

const TOAST_MS = 3500;
const TAB_BAR_CLEARANCE = 84;
const KEYBOARD_CLEARANCE = 12;

/** Draws what the UI store holds: a question and a passing message. */
export const Overlays = observer(() => {
  const { ui } = useStores();
  const { question, message } = ui;
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const clearance = Math.max(bottom + TAB_BAR_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);

  useAnnouncement(message);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => ui.toast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [ui, message]);

  return (
    <>
      {message ? (
        <Toast role="status" $bottom={clearance}>
          <AppText variant="label" tone="page" isCentered>
            {message}
          </AppText>
        </Toast>
      ) : null}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          closeLabel={question.cancelLabel}
          actions={[
            {
              label: question.confirmLabel,
              kind: question.isDanger ? 'danger' : 'primary',
              onPress: () => ui.answer(true),
            },
          ]}
          onClose={() => ui.answer(false)}
        />
      )}
    </>
  );
});

const Toast = styled.View<{ $bottom: number }>`
  position: absolute;
  bottom: ${({ $bottom }) => $bottom}px;
  align-self: center;
  max-width: 88%;
  padding: 12px 18px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme }) => theme.colors.text};
  pointer-events: none;
`;
