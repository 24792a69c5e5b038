import { PDF_PAGE_MARGIN } from '../../services/document-service';
import { lightTheme } from '../../ui/theme-tokens';
import { html } from './html';

const { colors } = lightTheme;

// No rule sets a background, since web views may omit backgrounds in print. Fills are inline SVG.
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PDF_PAGE_MARGIN}pt;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      13px/1.45 -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 30px;
    line-height: 1.25;
  }
  h1::first-letter,
  thead th::first-letter {
    text-transform: uppercase;
  }
  h2 {
    color: ${colors.accent};
    font-size: 14px;
    font-weight: 700;
  }
  section,
  footer {
    margin-top: 22px;
  }
  section > h2 {
    margin-bottom: 6px;
    break-after: avoid;
  }
  svg {
    display: block;
    width: 100%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  footer,
  .insights,
  .columns {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 0;
    border-bottom: 1px solid ${colors.divider};
    font-weight: 400;
    text-align: right;
  }
  tr > :first-child {
    padding-right: 12px;
    text-align: left;
  }
  thead th {
    vertical-align: bottom;
  }
  thead th,
  footer,
  .secondary {
    color: ${colors.textSecondary};
  }
  footer {
    font-size: 10px;
  }
  .number-column {
    width: 15%;
  }
  .bar-column {
    width: 20%;
  }
  .columns {
    display: flex;
    justify-content: space-between;
  }
  .columns > * {
    width: 47%;
  }
  .centered tr > * {
    padding-right: 0;
    text-align: center;
  }
  .tag {
    display: inline-block;
    margin: 0 6px 6px 0;
    padding: 2px 10px;
    border: 1px solid ${colors.divider};
    border-radius: 12px;
  }
  .insights tr > * {
    text-align: left;
    vertical-align: top;
  }
  .insights th {
    width: 25%;
  }
</style>`;
