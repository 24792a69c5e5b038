import { getRecentHealthRange, toLocalDate } from '@mood-habit-journal/domain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHealthStatus, saveHealthConnection } from '../../database/health-connection';
import { deleteHealthDays } from '../../database/health-days';
import { useDatabase, useServices, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useDestructiveAction } from '../../hooks/use-destructive-action';
import { useFocusedQuery } from '../../hooks/use-query';
import { ButtonRow, SwitchRow } from '../../ui/list-row';
import { NoticeRow } from '../../ui/notice-row';
import { Section } from '../../ui/section';
import { readHealthDays } from './sync-health-days';

export function HealthSection(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clock, healthSource } = useServices();
  const { healthEnabled } = useSettings();
  const status = useFocusedQuery(observeHealthStatus);

  const saveRequestResult = useAction((hasData: boolean) =>
    saveHealthConnection(
      database,
      hasData ? { healthEnabled: true } : { healthEnabled: false, problem: 'noData' },
    ),
  );

  const connectHealth = useAction(async () => {
    await healthSource.requestAccess();
    const now = clock.getNow();
    const recentRange = getRecentHealthRange(toLocalDate(now));
    // HealthKit reports a denied read as an empty result.
    const recentDays = await readHealthDays(healthSource, recentRange, now);
    await saveRequestResult.run(recentDays.length > 0);
  }, t('health.readFailed'));

  const offerRemoval = useDestructiveAction(
    {
      title: t('health.removeTitle'),
      message: t('health.removeMessage'),
      confirmLabel: t('health.remove'),
      cancelLabel: t('health.keep'),
    },
    () => deleteHealthDays(database),
  );

  const disconnectHealth = useAction(async () => {
    await saveHealthConnection(database, { healthEnabled: false });
    if (status?.hasStoredDays) {
      await offerRemoval.run();
    }
  });

  if (!healthSource.isAvailable) {
    return null;
  }
  const isSwitchOn = healthEnabled || connectHealth.isPending;
  return (
    <Section title={t('health.title')} footnote={t('health.footnote')}>
      <SwitchRow
        icon={HeartPulse}
        title={t('health.switchLabel')}
        value={isSwitchOn}
        disabled={connectHealth.isPending}
        onValueChange={(isOn) => (isOn ? connectHealth.run() : disconnectHealth.run())}
      />
      {!isSwitchOn && status?.problem && (
        <NoticeRow message={t(`health.problem.${status.problem}`)} />
      )}
      {!isSwitchOn && status?.hasStoredDays && (
        <ButtonRow
          icon={Trash}
          title={t('health.removeData')}
          isDestructive
          trailing={null}
          onPress={offerRemoval.run}
        />
      )}
    </Section>
  );
}
