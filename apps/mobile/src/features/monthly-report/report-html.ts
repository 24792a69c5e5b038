import type { MonthlyReport } from '@mood-habit-journal/domain';
import { getInsightText } from '../../i18n/insight-text';
import type { Locale } from '../../i18n/locale';
import { getTagLabel } from '../../i18n/tag-label';
import { renderAverages, renderHabitRates } from './comparison-tables';
import { html, type Html } from './html';
import { renderMoodOverview } from './mood-overview';
import { REPORT_STYLES } from './report-styles';

/** Returns a self-contained HTML document. It omits each section that has no data. */
export function renderReportHtml(report: MonthlyReport, locale: Locale): string {
  const { language, t, formatter } = locale;
  const monthName = formatter.formatDate(report.month.start, 'monthAndYear');
  const coverage =
    report.loggedDayCount > 0
      ? t('monthlyReport.loggedDays', {
          logged: report.loggedDayCount,
          total: report.heatmapCells.length,
        })
      : t('monthlyReport.noMoods');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('monthlyReport.title')} · ${monthName}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <h2>${t('monthlyReport.title')}</h2>
          <h1>${monthName}</h1>
          <p class="secondary">${coverage}</p>
        </header>
        ${renderMoodOverview(report, locale)} ${renderAverages(report, locale)}
        ${renderTopTags(report, locale)} ${renderHabitRates(report, locale)}
        ${renderInsights(report, locale)}
        <footer>${t('monthlyReport.disclaimer')}</footer>
      </body>
    </html>`.markup;
}

function renderTopTags({ topTags }: MonthlyReport, { t }: Locale): Html | null {
  if (topTags.length === 0) {
    return null;
  }
  const chips = topTags.map(
    ({ tag, dayCount }) =>
      html`<span class="tag">${getTagLabel(tag, t)} <b>×${dayCount}</b></span>`,
  );
  return html`<section>
    <h2>${t('monthlyReport.tags')}</h2>
    ${chips}
  </section>`;
}

function renderInsights({ insights }: MonthlyReport, locale: Locale): Html | null {
  if (insights.length === 0) {
    return null;
  }
  const { t, formatter } = locale;
  const rows = insights.map((insight) => {
    // The first insight can cover a whole year of imported days.
    const style = insight.kind === 'first' ? 'medium' : 'monthAndDay';
    const period = t('dataTransfer.summary.dateRange', {
      start: formatter.formatDate(insight.periodStart, style),
      end: formatter.formatDate(insight.periodEnd, style),
    });
    return html`<tr>
      <th class="secondary">${period}</th>
      <td>${getInsightText(insight, locale)}</td>
    </tr>`;
  });
  return html`<section class="insights">
    <h2>${t('monthlyReport.insights')}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}
