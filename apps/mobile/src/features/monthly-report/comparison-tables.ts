import type { MonthlyAverage, MonthlyReport, ReportHabitRate } from '@mood-habit-journal/domain';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Locale } from '../../i18n/locale';
import { lightTheme } from '../../ui/theme-tokens';
import { html, type Html } from './html';
import { renderBar } from './report-charts';

export function renderAverages(report: MonthlyReport, locale: Locale): Html | null {
  if (report.averages.length === 0) {
    return null;
  }
  const { t } = locale;
  return html`<section>
    <table>
      <thead>
        <tr>
          <th><h2>${t('monthlyReport.averages')}</h2></th>
          ${renderMonthHeaders(report, locale)}
          <th class="number-column">${t('monthlyReport.change')}</th>
        </tr>
      </thead>
      ${report.averages.map((average) => renderAverageRow(average, locale))}
      <tr class="secondary">
        <th>${t('monthlyReport.loggedDayCount')}</th>
        <td>${report.loggedDayCount}</td>
        <td>${report.previousLoggedDayCount}</td>
        <td></td>
      </tr>
    </table>
  </section>`;
}

export function renderHabitRates(report: MonthlyReport, locale: Locale): Html | null {
  if (report.habitRates.length === 0) {
    return null;
  }
  const { t } = locale;
  return html`<section>
    <table>
      <col />
      <col class="bar-column" />
      <thead>
        <tr>
          <th colspan="2"><h2>${t('monthlyReport.habits')}</h2></th>
          <th class="number-column">${t('monthlyReport.doneDays')}</th>
          ${renderMonthHeaders(report, locale)}
        </tr>
      </thead>
      ${report.habitRates.map((habitRate) => renderHabitRow(habitRate, locale))}
    </table>
  </section>`;
}

function renderMonthHeaders(
  { month, previousMonth }: MonthlyReport,
  { formatter }: Locale,
): Html[] {
  return [month, previousMonth].map(
    ({ start }) => html`<th class="number-column">${formatter.formatDate(start, 'month')}</th>`,
  );
}

function renderAverageRow(
  { metric, mean, previousMean, change }: MonthlyAverage,
  { t, formatter }: Locale,
): Html {
  const formatValue = (value: number | null): string =>
    value === null
      ? MISSING_VALUE
      : formatter.formatNumber(value, metric === 'steps' ? 'integer' : 'decimal');
  const plusSign = change !== null && change > 0 ? '+' : '';
  return html`<tr>
    <th>${t(`monthlyReport.metric.${metric}`)}</th>
    <td><b>${formatValue(mean)}</b></td>
    <td>${formatValue(previousMean)}</td>
    <td>${plusSign + formatValue(change)}</td>
  </tr>`;
}

function renderHabitRow(
  { habit, rate, previousRate }: ReportHabitRate,
  { t, formatter }: Locale,
): Html {
  const dayRatio = t('monthlyReport.dayRatio', {
    done: rate.doneDayCount,
    scheduled: rate.scheduledDayCount,
  });
  const previousPercent = previousRate && formatter.formatNumber(previousRate.ratio, 'percent');
  return html`<tr>
    <th>${habit.name}</th>
    <td>${renderBar(rate.ratio, lightTheme.habitColors[habit.color])}</td>
    <td>${dayRatio}</td>
    <td><b>${formatter.formatNumber(rate.ratio, 'percent')}</b></td>
    <td>${previousPercent ?? MISSING_VALUE}</td>
  </tr>`;
}
