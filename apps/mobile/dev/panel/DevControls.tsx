import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';

import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import type { AppThunk } from '../../src/store/types';
import { eraseDevice, loadHistory, signInAsTestAccount } from '../learner/learnerThunks';
import { TEST_ACCOUNTS } from '../server/routes';
import { Chip, Choices, Section } from './controls';
import type { DevEnvironment, DevSettings } from './devEnvironment';

const CLOCK_STEPS_MS = { '+30 min': 30 * MINUTE_MS, '+1 day': DAY_MS, '+30 days': 30 * DAY_MS };
const HISTORY_DAY_COUNTS = [7, 90, 180];
const BILLING_OUTCOMES = ['success', 'cancelled', 'failed', 'pending', 'unavailable'] as const;

export interface DevControlsProps {
  environment: DevEnvironment;
  /** Runs `thunk` on the stored state while the app is unmounted. */
  restartApp(thunk?: AppThunk<Promise<void>>): Promise<void>;
}

export function DevControls({ environment, restartApp }: DevControlsProps): ReactElement {
  const [settings, setSettings] = useState(environment.getSettings);
  const [isRestarting, setIsRestarting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function updateSettings(changes: Partial<DevSettings>): void {
    environment.updateSettings(changes);
    setSettings(environment.getSettings());
  }

  async function restartWithThunk(thunk?: AppThunk<Promise<void>>): Promise<void> {
    setErrorMessage(null);
    setIsRestarting(true);
    await restartApp(thunk).catch((error: unknown) => setErrorMessage(String(error)));
    setIsRestarting(false);
  }

  function restartWithSettings(changes: Partial<DevSettings>): void {
    updateSettings(changes);
    restartWithThunk();
  }

  if (isRestarting) {
    return <ActivityIndicator aria-label="Restarting the app" />;
  }
  return (
    <>
      {errorMessage !== null && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      <Section title="Server">
        <Choices
          valuesByLabel={{ Django: false, 'In memory': true }}
          selectedValue={settings.usesInMemoryServer}
          onSelect={(usesInMemoryServer) => restartWithSettings({ usesInMemoryServer })}
        />
      </Section>
      {environment.inMemoryServer.listLoginCodes().map(({ email, code }) => (
        <Text key={email} selectable style={styles.loginCode}>
          Login code for {email}: {code}
        </Text>
      ))}
      <Section title="Network">
        <Choices
          valuesByLabel={{ Online: false, Offline: true }}
          selectedValue={settings.isOffline}
          onSelect={(isOffline) => updateSettings({ isOffline })}
        />
      </Section>
      <Section title="Latency">
        <Choices
          valuesByLabel={{ None: undefined, '0.5 s': 500, '3 s': 3000, Timeout: MINUTE_MS }}
          selectedValue={settings.latencyMs}
          onSelect={(latencyMs) => updateSettings({ latencyMs })}
        />
      </Section>
      <Section title="Responses">
        <Choices
          valuesByLabel={{ Normal: undefined, 'All 401': 401, 'All 403': 403, 'All 500': 500 }}
          selectedValue={settings.errorStatus}
          onSelect={(errorStatus) => updateSettings({ errorStatus })}
        />
      </Section>
      <Section title={`Clock: ${moment().add(settings.clockOffsetMs).format('YYYY-MM-DD HH:mm')}`}>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => restartWithSettings({ clockOffsetMs: settings.clockOffsetMs + stepMs })}
          />
        ))}
        <Chip label="Reset" onPress={() => restartWithSettings({ clockOffsetMs: 0 })} />
      </Section>
      <Section title="Sign in as a test user">
        {TEST_ACCOUNTS.map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => restartWithThunk(signInAsTestAccount(name))}
          />
        ))}
      </Section>
      <Section title="Learner history">
        {HISTORY_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`${dayCount} days`}
            onPress={() => restartWithThunk(loadHistory(dayCount))}
          />
        ))}
        <Chip label="Erase device" onPress={() => restartWithThunk(eraseDevice())} />
      </Section>
      <Section title="Purchase outcome">
        <Choices
          valuesByLabel={Object.fromEntries(BILLING_OUTCOMES.map((name) => [name, name]))}
          selectedValue={settings.billingOutcome}
          onSelect={(billingOutcome) => updateSettings({ billingOutcome })}
        />
        <Chip
          label="Approve pending"
          onPress={() => {
            environment.billing.completePendingPurchase();
            restartWithThunk();
          }}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  error: { color: '#FF6B50' },
  loginCode: { color: '#FFE566' },
});
