import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useConfirmation } from '../../components/useConfirmation';
import { colors } from '../../constants/theme';
import { RecoveryCode } from '../components/RecoveryCode';
import { formatRecoveryCode } from '../models/recoveryCode';

interface CodeReminder {
  secret: Uint8Array;
  message: string;
  confirmLabel: string;
}

/** The last confirmation before this phone loses `secret`. Resolves to true for its confirm button. */
export function useCodeReminder(): (
  reminder: CodeReminder,
) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return ({ secret, message, confirmLabel }) =>
    requestConfirmation({
      title: 'Save your code',
      // The code comes first, so that it is in view with the button at any text size.
      content: (
        <>
          <RecoveryCode code={formatRecoveryCode(secret)} />
          <AppText
            variant="callout"
            color={colors.secondaryTextOnTint}
            style={styles.message}
          >
            {message}
          </AppText>
        </>
      ),
      confirmLabel,
      isDestructive: true,
    });
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 7 },
});
