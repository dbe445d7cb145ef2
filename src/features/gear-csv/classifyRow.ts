import type { GearFields } from '../gear/gearChanges';
import { classifyGearName } from '../gear-parser/classifyGearName';
import type { GearCategory } from '../records/types';

const CATEGORY_PATTERNS: [GearCategory, RegExp][] = [
  ['camera', /^(cameras?|(camera )?bod(y|ies))$/],
  ['lens', /^(lens(es)?|glass|optics)$/],
  ['audio', /^(audio|sound|mics?|microphones?)$/],
  ['lighting', /^(lighting|lights?|flash(es)?|strobes?)$/],
  ['drone', /^(drones?|uavs?)$/],
  ['power', /^(power|batter(y|ies))$/],
  ['media', /^(media|storage|(memory )?cards?)$/],
  ['support', /^(supports?|grip|tripods?|stands?|gimbals?)$/],
  ['other', /^other$/],
];

type RowTexts = Record<'name' | 'brand' | 'model' | 'category', string>;

function classifyDescription({ name, brand, model }: RowTexts) {
  const fromName = classifyGearName(name);
  return fromName.category === 'other' && model ? classifyGearName(`${brand} ${model} ${name}`) : fromName;
}

/** Takes the file's category where it is a known one. The rest comes from the gear parser. */
export function classifyRow(texts: RowTexts): Pick<GearFields, 'category' | 'highValue'> {
  const guess = classifyDescription(texts);
  const categoryText = texts.category.toLowerCase();
  const category = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(categoryText))?.[0] ?? guess.category;
  return { category, highValue: guess.highValue && category === guess.category };
}
