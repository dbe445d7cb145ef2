import { html } from './html';

export const REPORT_STYLES = html`<style>
  @page {
    margin: 36pt;
  }
  body {
    margin: 0;
    color: #111;
    font:
      9.5pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
  }
  h1 {
    margin: 0;
    font-size: 22pt;
  }
  h2 {
    margin: 20pt 0 4pt;
    font-size: 13pt;
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 24pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid #0b2412;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    border-bottom: 0.5pt solid #ccc;
    text-align: left;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  td,
  p,
  figcaption {
    overflow-wrap: break-word;
  }
  thead th {
    color: #555;
    font-size: 8pt;
    text-transform: uppercase;
  }
  figure {
    display: inline-block;
    box-sizing: border-box;
    width: 25%;
    margin: 6pt 0;
    padding-right: 8pt;
    vertical-align: top;
    break-inside: avoid;
  }
  img {
    display: block;
    width: 100%;
    height: 110pt;
    margin-bottom: 3pt;
    object-fit: contain;
    object-position: left bottom;
  }
  .group {
    break-after: avoid;
  }
  .group th {
    padding-top: 12pt;
    border-bottom: 1pt solid #0b2412;
  }
  .total {
    break-before: avoid;
  }
  .total th {
    padding-top: 8pt;
    border-top: 2pt solid #0b2412;
    border-bottom: 0;
    font-size: 12pt;
  }
  .amount {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .figure {
    font-size: 20pt;
    font-weight: bold;
    white-space: nowrap;
  }
  .serial {
    font-family: Menlo, 'Roboto Mono', monospace;
    font-size: 9pt;
  }
  .muted {
    color: #555;
  }
  .flag {
    color: #a8190f;
    font-weight: bold;
  }
</style>`;
