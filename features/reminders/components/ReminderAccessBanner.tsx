import { StyleSheet } from 'react-native';

import { useServices } from '@/features/core';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { SPACING } from '@/shared/constants/layout';

import { REMINDER_WARNINGS, resolveWarning, useWarningKind } from '../reminderWarnings';

/** Says why reminders would not arrive on time, and leads to the remedy. Otherwise renders nothing. */
export function ReminderAccessBanner() {
  const services = useServices();
  const kind = useWarningKind();
  if (!kind) {
    return null;
  }
  const { title, message, actionLabel } = REMINDER_WARNINGS[kind];
  return (
    <Banner tone="warning" icon="bell-off" title={title} message={message}>
      <Button
        label={actionLabel}
        onPress={() => resolveWarning(services, kind)}
        style={styles.action}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: SPACING.sm } });
