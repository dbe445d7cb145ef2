import { buildGear, buildRecords } from '../../../test/builders';
import { planCsvImport } from '../../../test/planCsvImport';
import { needsFormatChoice } from './planGearImport';

const listOwnedGear = (...gearFields) => buildRecords(...gearFields.map(buildGear)).records.list('gearItem');

describe('fields', () => {
  it('takes a known category from the file', () => {
    expect(planCsvImport('Name,Category\nOld faithful,LENSES').items[0].category).toBe('lens');
  });

  it.each(['', 'Van shelf 2'])('asks the parser when the category is "%s"', (category) => {
    const [item] = planCsvImport(`Name,Category\nCanon R6,${category}`).items;

    expect(item).toMatchObject({ category: 'camera', highValue: true });
  });

  it('classifies by brand and model when the name says nothing', () => {
    expect(planCsvImport('Name,Brand,Model\nBertha,Sony,A7 IV').items[0].category).toBe('camera');
  });

  it("lets the file's high-value column overrule the parser", () => {
    const { items } = planCsvImport('Name,High-value\nCanon R6,no\nTripod,TRUE');

    expect(items.map((item) => item.highValue)).toEqual([false, true]);
  });

  it('names an item after its brand and model when no column holds a name', () => {
    const { items } = planCsvImport('Brand,Model\nCanon,EOS R6\nSony,Sony FX3');

    expect(items.map((item) => item.name)).toEqual(['Canon EOS R6', 'Sony FX3']);
  });

  it('reads placeholders as no value', () => {
    const [item] = planCsvImport('Name,Serial,Value,Purchased\nTripod,N/A,-,0001-01-01').items;

    expect(item).toMatchObject({ serial: null, value: null, purchaseDate: null });
  });

  it('keeps the first row of a file without a header', () => {
    const { items } = planCsvImport('Tripod;123\nFlash;456', { mapping: { name: 0, serial: 1 } });

    expect(items.map((item) => item.serial)).toEqual(['123', '456']);
  });

  it('reports the currencies that the file names', () => {
    const plan = planCsvImport('Name,Value (CHF),Currency\nTripod,€12,\nFlash,30,GBP\nCable,5,');

    expect(plan.currencyMarks).toEqual(['€', 'GBP', 'CHF']);
  });
});

describe('bad rows', () => {
  it.each([
    [',123,,', 'Name: Give this item a name'],
    [`${'x'.repeat(81)},,,`, 'Name: Use 80 characters or fewer'],
    ['Flash,3.20211E+11,,', 'A spreadsheet rounded the serial to 3.20211E+11. Format it as text'],
    ['Flash,,cheap,', 'Value "cheap" isn\'t an amount such as 1299.50'],
    ['Flash,,-5,', 'Value "-5" isn\'t an amount such as 1299.50'],
    ['Flash,,1000000000,', 'Value: Use 999999999 or less'],
    ['Flash,,,2024-02-30', '"2024-02-30" isn\'t a date such as 2024-03-15'],
    ['Flash,,,45082', "45082 is a spreadsheet's day number. Format it as a date"],
    ['Flash,,,1955-01-01', 'Purchase date: Use a year from 1970 to 2199'],
    ['Flash,,1,299.00,2024-01-01', 'More cells than columns. Put text with a comma in quotes'],
    ['"5" monitor",,,', 'A quotation mark is out of place'],
    ['Total,,4500,', 'This is a total, not an item'],
  ])('reports %s and keeps the good rows', (line, reason) => {
    const plan = planCsvImport(`Name,Serial,Value,Purchased\nTripod,,,\n${line}\nCable,,,`);

    expect(plan.problemRows).toMatchObject([{ rowNumber: 3, reason }]);
    expect(plan.items.map((item) => item.name)).toEqual(['Tripod', 'Cable']);
  });

  it('says how many lines an unclosed quotation mark hides', () => {
    const [problem] = planCsvImport('Name\nTripod\n"Flash\nCable\nGimbal\n').problemRows;

    expect(problem.reason).toBe('An unclosed quotation mark hides this row and 2 lines below it');
  });
});

describe('ambiguous cells', () => {
  it.each(['Value\nTripod;1.234', 'Value\nTripod;1,234', 'Purchased\nTripod;01/02/2024'])(
    'asks about %j',
    (text) => {
      const plan = planCsvImport(`Name;${text}`);

      expect(needsFormatChoice(plan)).toBe(true);
      expect(plan.items).toEqual([]);
    },
  );

  it('reads them in the formats that the user chose', () => {
    const plan = planCsvImport('Name;Value;Purchased\nTripod;1.234;01/02/2024', {
      decimalSeparator: ',',
      dateOrder: 'dayFirst',
    });

    expect(plan.items).toMatchObject([{ value: 1234, purchaseDate: '2024-02-01' }]);
  });

  it('follows a later cell that fits one format only, and reports that reading', () => {
    const plan = planCsvImport('Name;Value;Purchased\nTripod;1,234;01/02/2024\nFlash;99.50;12/31/2023');

    expect(plan.items[0]).toMatchObject({ value: 1234, purchaseDate: '2024-01-02' });
    expect(plan).toMatchObject({ valueAmbiguity: { format: '.' }, dateAmbiguity: { format: 'monthFirst' } });
  });

  it('asks when the other cells contradict each other', () => {
    const plan = planCsvImport('Name,Purchased\nTripod,01/02/2024\nFlash,12/31/2023\nCable,31/12/2023');

    expect(needsFormatChoice(plan)).toBe(true);
  });

  it('does not ask about a date that is the same in both orders', () => {
    expect(planCsvImport('Name,Purchased\nTripod,05/05/2024').dateAmbiguity).toBeUndefined();
  });
});

describe('duplicates', () => {
  it('matches an owned serial whatever the name, case and dashes', () => {
    const ownedGear = listOwnedGear({ name: 'Main body', serial: 'AB-1234' });

    const plan = planCsvImport('Name,Serial\nCanon R6,ab 1234', { ownedGear });

    expect(plan.duplicateRows).toMatchObject([{ reason: 'Same serial as Main body in your gear' }]);
  });

  it('matches a serial from an earlier row', () => {
    const plan = planCsvImport('Name,Serial\nCanon R6,1\nCanon R5,1', { includesRepeats: true });

    expect(plan.duplicateRows).toMatchObject([{ rowNumber: 3, reason: 'Same serial as row 2' }]);
  });

  it.each([
    ['one name with two serials', 'Canon R6,,1\nCanon R6,,2'],
    ['one serial from two brands', 'Body,Canon,1\nLens,Sigma,1'],
    ['one name from two brands', 'Battery,Canon,\nBattery,Sony,'],
    ['placeholder serials', 'Tripod,,n/a\nFlash,,n/a'],
  ])('keeps %s', (_description, lines) => {
    expect(planCsvImport(`Name,Brand,Serial\n${lines}`).items).toHaveLength(2);
  });

  it('matches a name when only one side gives a brand', () => {
    const ownedGear = listOwnedGear({ name: 'Tripod', brand: 'Gitzo' }, { name: 'Flash' });

    expect(planCsvImport('Name,Brand\ntripod,\nFlash,Godox', { ownedGear }).items).toEqual([]);
  });

  it('skips a repeated row by default', () => {
    const plan = planCsvImport('Name\nBattery\nBattery');

    expect(plan.duplicateRows).toMatchObject([{ rowNumber: 3, reason: 'Repeats row 2' }]);
  });

  it('imports only the repeats beyond those that the user owns', () => {
    const ownedGear = listOwnedGear({ name: 'Battery' }, { name: 'Battery' });

    const plan = planCsvImport('Name\nBattery\nBattery\nBattery', { ownedGear, includesRepeats: true });

    expect(plan.readyRows).toMatchObject([{ rowNumber: 4 }]);
  });

  it('does not count a bad row as the original of a later one', () => {
    expect(planCsvImport('Name,Serial,Value\nFlash,1,cheap\nFlash,1,20').items).toHaveLength(1);
  });
});
