import { parseISO } from 'date-fns/parseISO';
import { CATEGORY_LABELS, groupByCategory, sortGearForDisplay } from '../gear/categories';
import { findActiveFlag, formatFlagLabel, listFlagHistory } from '../gear/gearStatus';
import type { MoneyFormatter } from '../money/createMoneyFormatter';
import type { GearItem, RecordReader } from '../records/types';
import { formatCount, joinDetails } from '../text/text';
import { html } from './html';
import { summarizeInventory, sumValues } from './inventorySummary';
import type { LatestPhoto } from './latestPhotos';
import { REPORT_STYLES } from './reportStyles';

/** `dataUri` is `null` for a photo that could not be loaded. */
export type ReportPhoto = LatestPhoto & { dataUri: string | null };

export type ReportOptions = {
  ownerEmail: string | null;
  createdAt: Date;
  photos: readonly ReportPhoto[];
  money: MoneyFormatter;
  formatDate(date: Date | string): string;
};

/** The number ties an item to its photo and flags where several items share a name. */
type NumberedGear = GearItem & { number: number };

/** An unknown value is not zero. */
const formatValues = (gearItems: GearItem[], money: MoneyFormatter) =>
  gearItems.some((gear) => gear.value !== null) ? money.format(sumValues(gearItems)) : '–';

function renderItemRow(records: RecordReader, gear: NumberedGear, { money, formatDate }: ReportOptions) {
  const flag = findActiveFlag(records, gear.id);
  const detailsNotInName = [gear.brand, gear.model].filter((text) => text && !gear.name.includes(text));
  return html`<tr>
    <td class="muted">${gear.number}</td>
    <td>
      ${gear.name} ${flag && html`<span class="flag">${formatFlagLabel(flag)}</span>`}
      <p class="muted">${joinDetails(...detailsNotInName)}</p>
    </td>
    <td class="serial">${gear.serial}</td>
    <td>${gear.purchaseDate && formatDate(parseISO(gear.purchaseDate))}</td>
    <td class="amount">${formatValues([gear], money)}</td>
  </tr>`;
}

function renderItemTable(records: RecordReader, gearItems: NumberedGear[], options: ReportOptions) {
  const { money } = options;
  const groups = groupByCategory(gearItems, (gear) => gear.category).map(
    ({ category, items }) =>
      html`<tr class="group">
          <th colspan="3">${CATEGORY_LABELS[category]}</th>
          <th colspan="2" class="amount">${formatValues(items, money)}</th>
        </tr>
        ${items.map((gear) => renderItemRow(records, gear, options))}`,
  );
  return html`<h2>Items</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 7%">No.</th>
          <th>Item</th>
          <th style="width: 22%">Serial</th>
          <th style="width: 15%">Purchased</th>
          <th style="width: 17%" class="amount">Value</th>
        </tr>
      </thead>
      <tbody>
        ${groups}
        <tr class="total">
          <th colspan="3">Total (${money.currency})</th>
          <th colspan="2" class="amount">${money.format(sumValues(gearItems))}</th>
        </tr>
      </tbody>
    </table>`;
}

function renderFlagHistory(records: RecordReader, gearItems: NumberedGear[], { formatDate }: ReportOptions) {
  const rows = gearItems.flatMap((gear) =>
    listFlagHistory(records, gear.id).map(
      (flag) =>
        html`<tr>
          <td class="muted">${gear.number}</td>
          <td>${gear.name}</td>
          <td>${formatDate(flag.at)}</td>
          <td class="${flag.cleared ? 'muted' : 'flag'}">
            ${formatFlagLabel(flag)}, ${flag.cleared ? 'cleared' : 'open'}
          </td>
          <td>
            ${flag.note}
            <p class="muted">${flag.shootTitleSnapshot}</p>
          </td>
        </tr>`,
    ),
  );
  if (rows.length === 0)
    return html`<h2>Flag history</h2>
      <p class="muted">No item has been flagged as missing or damaged.</p>`;
  return html`<h2>Flag history</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 7%">No.</th>
          <th style="width: 26%">Item</th>
          <th style="width: 15%">Date</th>
          <th style="width: 19%">Flag</th>
          <th>Note and shoot</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
}

function renderPhotos(gearItems: NumberedGear[], { photos, formatDate }: ReportOptions) {
  const photosByGearId = new Map(photos.map((photo) => [photo.gearId, photo]));
  const figures = gearItems.flatMap((gear) => {
    const photo = photosByGearId.get(gear.id);
    if (!photo) return [];
    return html`<figure>
      ${photo.dataUri && html`<img src="${photo.dataUri}" alt="${gear.name}" />`}
      <figcaption>
        ${gear.number}. ${gear.name}
        <p class="muted">For a shoot on ${formatDate(photo.shootStart)}</p>
        ${photo.isSerialMismatch && html`<p class="flag">Serial not confirmed</p>`}
        ${!photo.dataUri && html`<p class="flag">Photo could not be loaded</p>`}
      </figcaption>
    </figure>`;
  });
  return (
    figures.length > 0 &&
    html`<h2>Latest verification photos</h2>
      <div>${figures}</div>`
  );
}

/** Returns a self-contained HTML document for printing. */
export function renderInsuranceReport(records: RecordReader, options: ReportOptions): string {
  const gearItems = sortGearForDisplay(records.list('gearItem')).map((gear, index) => ({
    ...gear,
    number: index + 1,
  }));
  const { itemCount, valueCount, totalValue } = summarizeInventory(gearItems);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Gear inventory</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Gear inventory</h1>
            <p>${options.ownerEmail}</p>
            <p class="muted">Made with Kitcall on ${options.formatDate(options.createdAt)}</p>
          </div>
          <div class="amount">
            <p class="figure">${options.money.format(totalValue)}</p>
            <p>
              ${joinDetails(formatCount(itemCount, 'item'), valueCount < itemCount && `${itemCount - valueCount} without a value`)}
            </p>
            <p class="muted">Values as stated by the owner</p>
          </div>
        </header>
        ${renderItemTable(records, gearItems, options)} ${renderFlagHistory(records, gearItems, options)}
        ${renderPhotos(gearItems, options)}
      </body>
    </html>`.markup;
}
