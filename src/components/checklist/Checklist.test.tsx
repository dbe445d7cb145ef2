import { screen } from '@testing-library/react-native';
import { buildLines } from '../../../test/buildShootWithItems';
import { press } from '../../../test/renderApp';
import { renderShoot } from '../../../test/renderShoot';

const listTextProps = () =>
  screen.root.findAll((node) => String(node.type) === 'Text').map((node) => node.props);

const getText = ({ children }) =>
  [children]
    .flat()
    .filter((child) => typeof child !== 'object')
    .join('');

/** Returns the visible texts that `action` renders. React gives each a new props object, even if its content is equal. */
async function listRenderedTexts(action: () => Promise<void>): Promise<string[]> {
  const propsBefore = new Set(listTextProps());
  await action();
  return screen
    .getAllByText(/./)
    .map((node) => node.props)
    .filter((props) => !propsBefore.has(props))
    .map(getText);
}

describe.each([
  {
    title: 'Pack',
    state: 'packing',
    expectedTexts: ['/41', 'Alder St listing', '40 required left', 'Support', '1/40', 'Item 03'],
  },
  {
    title: 'Wrap',
    state: 'wrapping',
    expectedTexts: ['/41', 'accounted for', 'Support', '1/40', 'Item 03', 'Returned', 'Finish · 40 left'],
  },
] as const)('a toggle on $title', ({ state, expectedTexts }) => {
  const packed = state === 'wrapping';
  const renderList = () =>
    renderShoot({ state }, { name: 'Wide', category: 'lens', packed }, ...buildLines(40, { packed }));

  it('renders only its row and the counters', async () => {
    await renderList();
    expect(await listRenderedTexts(() => press('Item 03', 'checkbox'))).toEqual(expectedTexts);
  });

  it('stores one value of under 1 KB', async () => {
    const { storage } = await renderList();
    const byteCounts: number[] = [];
    storage.beforeWrite = (_operation, key, value = '') =>
      void byteCounts.push(Buffer.byteLength(key + value));

    await press('Item 03', 'checkbox');

    expect(byteCounts).toHaveLength(1);
    expect(byteCounts[0]).toBeLessThan(1024);
  });
});

it('renders no other row when the first toggle changes the state of the shoot', async () => {
  await renderShoot({ state: 'planned' }, ...buildLines(5));
  const texts = await listRenderedTexts(() => press('Item 03', 'checkbox'));
  expect(texts.filter((text) => text.startsWith('Item'))).toEqual(['Item 03']);
});
