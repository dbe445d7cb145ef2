import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { z } from 'zod';
import openApiDocument from '../../../server/openapi.json';
import { GRAMMAR, QUANTITY_WORDS } from '../gear-parser/catalog/grammar';
import { classifyGearName } from '../gear-parser/classifyGearName';
import { CATALOGS, listTerms } from '../gear-parser/lexicon';
import { MAX_DESCRIPTION_LENGTH, parseGearDescription } from '../gear-parser/parseGearDescription';
import { acceptProposals } from './acceptProposals';

const OPTIONS = { seed: 20_270_111, numRuns: 1_000 };

const { GearItemFields, GearCategory, KitItemFields } = openApiDocument.components.schemas;

// The server also refuses blank names, NUL and unpaired surrogates, which OpenAPI cannot express.
const serverGearSchema = z
  .fromJSONSchema({ ...GearItemFields, properties: { ...GearItemFields.properties, category: GearCategory } })
  .refine(
    ({ name, brand, model }) => name.trim() !== '' && !/[\0\p{Surrogate}]/u.test([name, brand, model].join()),
  );
const serverQuantitySchema = z.fromJSONSchema(KitItemFields.properties.quantity);

const pickTerm = (lists: string[]) => fc.constantFrom(...lists.flatMap((list) => listTerms(list)));
const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));

const fragment = fc.oneof(
  pickTerm(CATALOGS.flatMap(({ brands, nouns, models }) => [brands, nouns, ...Object.values(models)])).map(
    (term) => term.replaceAll('#', '5'),
  ),
  pickTerm([...Object.values(GRAMMAR), ...Object.values(QUANTITY_WORDS)]),
  fc.constantFrom(
    ...',.:-/+()\n\0\ud83d×',
    'x0',
    'x999',
    '24-70',
    'f/2.8',
    "'s",
    's',
    'constructor',
    '__proto__',
    'ß'.repeat(90),
  ),
  fc.nat(1_000).map(String),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);

const description = fc
  .oneof(
    fc.string({ unit: codeUnit, maxLength: MAX_DESCRIPTION_LENGTH, size: 'max' }),
    fc.string({ maxLength: MAX_DESCRIPTION_LENGTH, size: 'max' }),
    {
      weight: 4,
      arbitrary: fc
        .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '')), { maxLength: 80, size: 'max' })
        .map((parts) => parts.flat().join('')),
    },
  )
  .map((text) => text.slice(0, MAX_DESCRIPTION_LENGTH));

const parseAsServer = (fields) =>
  serverGearSchema.parse({ serial: null, value: null, purchaseDate: null, ...fields });

it('parses any description into items that the server accepts', () => {
  fc.assert(
    fc.property(description, (text) => {
      for (const { quantity, ...fields } of parseGearDescription(text)) {
        parseAsServer(fields);
        serverQuantitySchema.parse(quantity);
      }
    }),
    OPTIONS,
  );
});

it('accepts any description as gear that the server accepts', () => {
  fc.assert(
    fc.property(description, (text) => {
      const { changes, addedGear } = acceptProposals(new Map(), parseGearDescription(text), randomUUID);
      for (const { fields } of changes) parseAsServer(fields);
      for (const { quantity } of addedGear) serverQuantitySchema.parse(quantity);
    }),
    OPTIONS,
  );
});

it('classifies any name with fields that the server accepts', () => {
  fc.assert(
    fc.property(description, (text) => void parseAsServer({ name: 'Name', ...classifyGearName(text) })),
    OPTIONS,
  );
});
