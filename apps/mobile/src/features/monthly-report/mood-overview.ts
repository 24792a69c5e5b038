import type { MonthlyReport } from '@mood-habit-journal/domain';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Locale } from '../../i18n/locale';
import { formatMeanScore } from '../../i18n/score-summary-text';
import { lightTheme } from '../../ui/theme-tokens';
import { html, type Html } from './html';
import { renderBar, renderCalendarHeatmap } from './report-charts';

export function renderMoodOverview(report: MonthlyReport, locale: Locale): Html {
  const breakdowns =
    report.loggedDayCount > 0
      ? [renderDistribution(report, locale), renderWeekdayMeans(report, locale)]
      : [];
  return html`<div class="columns">
    <section>
      <h2>${locale.t('monthlyReport.calendar')}</h2>
      ${renderCalendarHeatmap(report, locale)}
    </section>
    <div>${breakdowns}</div>
  </div>`;
}

/** Also serves as the legend of the heatmap. */
function renderDistribution({ scoreCounts, loggedDayCount }: MonthlyReport, { t }: Locale): Html {
  const rows = [...scoreCounts].reverse().map(
    ({ score, dayCount }) =>
      html`<tr>
        <th><b>${score}</b>&ensp;${t(`mood.score.${score}`)}</th>
        <td>${renderBar(dayCount / loggedDayCount, lightTheme.moodColors[score].fill)}</td>
        <td class="number-column">${dayCount}</td>
      </tr>`,
  );
  return html`<section>
    <h2>${t('monthlyReport.distribution')}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderWeekdayMeans({ weekdayMoods }: MonthlyReport, { t, formatter }: Locale): Html {
  const headerCells = formatter.orderedWeekdays.map(
    (weekday) => html`<th>${formatter.formatWeekday(weekday, 'weekdayShort')}</th>`,
  );
  const valueCells = formatter.orderedWeekdays.map((weekday) => {
    const mood = weekdayMoods.find((candidate) => candidate.weekday === weekday);
    const mean = mood && formatMeanScore(mood.meanScore, formatter);
    return html`<td>${mean ?? MISSING_VALUE}</td>`;
  });
  return html`<section>
    <h2>${t('monthlyReport.weekdays')}</h2>
    <table class="centered">
      <tr class="secondary">
        ${headerCells}
      </tr>
      <tr>
        ${valueCells}
      </tr>
    </table>
  </section>`;
}
