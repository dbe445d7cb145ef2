import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { classifyGearName } from './classifyGearName';
import { parseGearDescription } from './parseGearDescription';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const MODEL_NAMES_FILE = 'model-names.jsonl';

const readFixture = (fileName: string) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const matchesLabel = (item, label) =>
  item.name
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .includes(label.expectedNameSubstring) &&
  item.category === label.category &&
  item.quantity === label.quantity &&
  item.highValue === (label.highValue ?? item.highValue);

function scoreDescriptions(descriptions) {
  let [correctCount, labelCount, itemCount] = [0, 0, 0];
  for (const { text, items: labels } of descriptions) {
    const unmatchedItems = parseGearDescription(text);
    labelCount += labels.length;
    itemCount += unmatchedItems.length;
    for (const label of labels) {
      const index = unmatchedItems.findIndex((item) => matchesLabel(item, label));
      if (index >= 0) correctCount += unmatchedItems.splice(index, 1).length;
    }
  }
  return { recall: correctCount / labelCount, precision: correctCount / itemCount };
}

const descriptionFiles = readdirSync(FIXTURE_DIRECTORY).filter(
  (name) => name.endsWith('.jsonl') && name !== MODEL_NAMES_FILE,
);

it.each(descriptionFiles)('has 95%% recall and precision on %s', (fileName) => {
  const { recall, precision } = scoreDescriptions(readFixture(fileName));

  expect(recall).toBeGreaterThanOrEqual(0.95);
  expect(precision).toBeGreaterThanOrEqual(0.95);
});

it.each([
  ['classifyGearName', (name: string) => classifyGearName(name).category],
  [
    'parseGearDescription',
    (name: string) =>
      parseGearDescription(name)
        .map((item) => item.category)
        .join(),
  ],
])('%s puts 98%% of camera and lens names in their category', (_, getCategory) => {
  const models = readFixture(MODEL_NAMES_FILE);

  const correctModels = models.filter(({ name, category }) => getCategory(name) === category);

  expect(correctModels.length / models.length).toBeGreaterThanOrEqual(0.98);
});
