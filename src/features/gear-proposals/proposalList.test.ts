import {
  changeText,
  correctProposal,
  EMPTY_PROPOSAL_LIST,
  getCorrection,
  listProposals,
} from './proposalList';

function createCorrectedList(text: string, correction) {
  const list = changeText(EMPTY_PROPOSAL_LIST, text);
  return correctProposal(list, list.parsedItems[0].key, correction);
}

/** Types `addition` at the end of the text, one character at a time. */
const appendText = (list, addition: string) =>
  [...addition].reduce((current, character) => changeText(current, current.text + character), list);

it('merges an item that is named twice', () => {
  const list = changeText(EMPTY_PROPOSAL_LIST, 'two SD cards, a tripod and an SD card');

  expect(listProposals(list)).toMatchObject([{ name: 'SD card', quantity: 3 }, { name: 'Tripod' }]);
});

it('keeps a correction through every keystroke of the next item', () => {
  const list = appendText(createCorrectedList('a tripod', { highValue: true }), ' with a flash');

  expect(listProposals(list)).toMatchObject([{ highValue: true }, { name: 'Flash', highValue: false }]);
});

it('keeps an item removed while the text grows', () => {
  const list = appendText(createCorrectedList('a tripod', { isRemoved: true }), ' plus a flash');

  expect(listProposals(list)).toMatchObject([{ name: 'Flash' }]);
});

it('keeps a correction when the name is completed', () => {
  const list = appendText(createCorrectedList('Canon R6', { highValue: false }), ' Mark II');

  expect(listProposals(list)).toMatchObject([{ name: 'Canon R6 Mark II', highValue: false }]);
});

it('does not pass a correction on to an accessory of the item', () => {
  const list = appendText(createCorrectedList('Canon R6', { name: 'Main body' }), ' battery');

  expect(listProposals(list)).toMatchObject([{ name: 'Canon R6 battery', category: 'power' }]);
});

it('prefers a quantity that is typed after the correction', () => {
  const list = changeText(createCorrectedList('two flashes', { quantity: 5 }), 'three flashes');

  expect(listProposals(list)).toMatchObject([{ quantity: 3 }]);
});

it('forgets corrections when the text is cleared', () => {
  const cleared = changeText(createCorrectedList('a tripod', { isRemoved: true }), '');

  expect(listProposals(changeText(cleared, 'a tripod'))).toHaveLength(1);
});

it('takes the brand and model from a corrected name', () => {
  const [proposal] = listProposals(changeText(EMPTY_PROPOSAL_LIST, 'Canon R6'));

  expect(getCorrection(proposal, { name: 'Nikon Z8', quantity: 1 })).toEqual({
    name: 'Nikon Z8',
    brand: 'Nikon',
    model: 'Z8',
  });
});
