/** Reads a stand-in's setting, which the console or a test sets as `localStorage['standIn.<name>']`. */
export const getStandInSetting = (name: string): string | null => localStorage.getItem(`standIn.${name}`);

export const setStandInSetting = (name: string, value: string): void =>
  localStorage.setItem(`standIn.${name}`, value);
