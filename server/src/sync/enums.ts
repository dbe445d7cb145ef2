/** Parents come before their children, which is the order in which rows can be inserted. */
export const ENTITY_NAMES = [
  'accountSettings',
  'gearItem',
  'kit',
  'kitItem',
  'shoot',
  'shootItem',
  'flagEvent',
] as const;
export const GEAR_CATEGORIES = [
  'camera',
  'lens',
  'audio',
  'lighting',
  'drone',
  'power',
  'media',
  'support',
  'other',
] as const;
/** In the order in which a shoot passes through them. */
export const SHOOT_STATES = ['planned', 'packing', 'on_site', 'wrapping', 'done'] as const;
export const VERIFY_RESULTS = ['none', 'match', 'mismatch_override'] as const;
export const WRAP_RESULTS = ['pending', 'returned', 'missing', 'damaged'] as const;
export const FLAG_KINDS = ['missing', 'damaged'] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
