const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Text that is already HTML. */
export type Markup = { markup: string };

type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated value except `Markup`. */
export const html = (strings: TemplateStringsArray, ...values: Content[]): Markup => ({
  markup: strings.map((text, index) => text + serializeContent(values[index])).join(''),
});
