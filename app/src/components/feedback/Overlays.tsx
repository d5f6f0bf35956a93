import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { useStores } from '../../store/StoresContext';
import { AppText } from '../typography/AppText';
import { Dialog } from './Dialog';

const TOAST_MS = 3500;
const TAB_BAR_CLEARANCE = 84;

/** Draws what the UI store holds: a question and a passing message. */
export const Overlays = observer(() => {
  const { ui } = useStores();
  const { question, message } = ui;
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => ui.toast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [ui, message]);

  return (
    <>
      {message ? (
        <Toast role="status" $bottom={bottom + TAB_BAR_CLEARANCE}>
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
