import {
  buildMonthlyReport,
  getMonthRange,
  getReportInputRange,
  getReportMonth,
} from '@mood-habit-journal/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { fetchMonthlyReportInput } from '../../database/monthly-report-input';
import { observeMoodEntries } from '../../database/mood-entries';
import { useDatabase, useIsPaid, useServices, useToday } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useFocusedQuery } from '../../hooks/use-query';
import { useLocale } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { ButtonRow } from '../../ui/list-row';
import { ProBadge } from '../../ui/pro-badge';
import { Section } from '../../ui/section';
import { renderReportHtml } from './report-html';

export function MonthlyReportSection(): ReactNode {
  const locale = useLocale();
  const { t, formatter } = locale;
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { documentService, systemUiTracker } = useServices();
  const today = useToday();
  const isPaid = useIsPaid();
  const month = getReportMonth(today);
  const isMonthEmpty = useFocusedQuery(observeMoodEntries, month)?.length === 0;

  const shareReport = useAction(async () => {
    const input = await fetchMonthlyReportInput(database, getReportInputRange(today));
    const html = renderReportHtml(buildMonthlyReport(input, today), locale);
    const name = `mood-journal-report-${month.start.slice(0, 'YYYY-MM'.length)}.pdf`;
    await systemUiTracker.track(() => documentService.sharePdf({ name, html }));
  }, t('dataTransfer.fileFailed'));

  return (
    <Section>
      <ButtonRow
        icon={FileText}
        title={t('monthlyReport.title')}
        description={t(`monthlyReport.${isMonthEmpty ? 'emptyRowDescription' : 'rowDescription'}`, {
          month: formatter.formatDate(month.start, 'monthAndYear'),
          date: formatter.formatDate(getMonthRange(today, 1).start, 'monthAndDay'),
        })}
        trailing={isPaid ? <Icon icon={Share} size={20} /> : <ProBadge />}
        isPending={shareReport.isPending}
        onPress={
          isPaid ? shareReport.run : () => navigation.navigate('Paywall', { feature: 'report' })
        }
      />
    </Section>
  );
}
